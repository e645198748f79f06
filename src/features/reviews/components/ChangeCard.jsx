import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/shared/components';
import { colors, layoutStyles, spacing, textStyles } from '@/shared/theme';
import { RuleIcon } from './RuleIcon';
import { WeekHighlights } from './WeekHighlights';

export function ChangeCard({ review }) {
  return (
    <Card tint={colors.accent} style={styles.card}>
      <View style={styles.header}>
        <RuleIcon ruleId={review.ruleId} />
        <Text role="heading" style={styles.label}>
          Your one change
        </Text>
      </View>
      <Text style={styles.change}>{review.change}</Text>
      <Text style={textStyles.secondary}>{review.summary}</Text>
      {review.figures && <WeekHighlights figures={review.figures} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + spacing.xs },
  header: { ...layoutStyles.row, gap: spacing.sm + spacing.xs },
  label: { ...textStyles.label, flex: 1, color: colors.accent },
  change: { ...textStyles.title, lineHeight: textStyles.title.fontSize * 1.35 },
});
