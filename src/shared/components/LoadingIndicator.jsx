import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, spacing, textStyles } from '../theme';

export function LoadingIndicator({ message }) {
  return (
    <View accessible role="progressbar" aria-label={message ?? 'Loading'} style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      {message && <Text style={textStyles.secondary}>{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
