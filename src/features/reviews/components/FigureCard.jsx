import { StyleSheet, Text, View } from 'react-native';
import { Card, Pill } from '@/shared/components';
import { layoutStyles, spacing, textStyles } from '@/shared/theme';

/** A card with a title, an optional `pill` (the props of `Pill`) and one summary line above its content. */
export function FigureCard({ title, pill, summary, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" style={textStyles.heading}>
            {title}
          </Text>
          {pill && <Pill {...pill} />}
        </View>
        {summary ? <Text style={textStyles.secondary}>{summary}</Text> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + spacing.xs },
  header: { gap: spacing.xs },
  titleRow: { ...layoutStyles.row, flexWrap: 'wrap', justifyContent: 'space-between' },
});
