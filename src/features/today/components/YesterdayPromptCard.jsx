import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { Button, Card, Touchable } from '@/shared/components';
import { colors, layoutStyles, sizes, spacing, textStyles } from '@/shared/theme';
import { formatTotalKcal } from '../entryLabels';
import { useDayStatusWrite } from '../hooks/useDayStatusWrite';

const ANSWERS = [
  { title: 'That was everything I ate', status: 'complete' },
  { title: 'Leave it out', status: 'partial' },
];

/** Asks about a `yesterday` (a result of `useJournalDay`) that does not count, until the user marks it. */
export function YesterdayPromptCard({ yesterday, onShowDate }) {
  const { date, entries, completeness } = yesterday;
  const markDay = useDayStatusWrite(date);

  if (completeness !== 'incomplete' && completeness !== 'empty') return null;
  return (
    <Card tint={colors.warning} style={styles.card}>
      <Touchable accessibilityHint="Opens yesterday" style={layoutStyles.row} onPress={() => onShowDate(date)}>
        <Text style={styles.message}>
          {completeness === 'empty'
            ? 'Yesterday is empty, so it doesn’t count towards your targets, unless you fasted.'
            : `Yesterday has only ${formatTotalKcal(entries)}, so it doesn’t count towards your targets.`}
        </Text>
        <ChevronRight size={sizes.smallIcon} color={colors.warning} />
      </Touchable>
      <View style={styles.actions}>
        {ANSWERS.map(({ title, status }) => (
          <Button
            key={status}
            isCompact
            variant="secondary"
            title={title}
            style={styles.action}
            onPress={() => markDay(status)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.sm + spacing.xs },
  message: { ...textStyles.secondary, flex: 1, color: colors.text },
  actions: { ...layoutStyles.row, flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
