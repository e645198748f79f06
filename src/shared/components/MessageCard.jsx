import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, textStyles } from '../theme';
import { Card } from './Card';

/** An empty or error state: an icon, a title, one sentence, and the actions as children. */
export function MessageCard({ icon: Icon, title, message, children }) {
  return (
    <Card style={styles.card}>
      <Icon size={spacing.xl} color={colors.textTertiary} />
      <Text role="heading" style={[textStyles.title, styles.text]}>
        {title}
      </Text>
      <Text style={[textStyles.secondary, styles.text]}>{message}</Text>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.lg },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
