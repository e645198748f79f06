import { StyleSheet, Text, View } from 'react-native';
import { Button, Card } from '@/shared/components';
import { colors, layoutStyles, spacing, textStyles } from '@/shared/theme';
import { formatTotalKcal } from '../entryLabels';
import { useDayStatusWrite } from '../hooks/useDayStatusWrite';

const ANSWERS = [
  { title: 'That was everything I ate', status: 'complete' },
  { title: 'Leave it out', status: 'partial' },
];

/** Asks about a `yesterday` (a result of `useJournalDay`) that does not count, until the user marks it. */
export function YesterdayPromptCard({ yesterday }) {
  const { date, entries, completeness } = yesterday;
  const markDay = useDayStatusWrite(date);

  if (completeness !== 'incomplete' && completeness !== 'empty') return null;
  return (
    <Card tint={colors.warning}>
      <Text style={styles.message}>
        {completeness === 'empty'
          ? 'Yesterday is empty, so it doesn’t count towards your targets, unless you fasted.'
          : `Yesterday has only ${formatTotalKcal(entries)}, so it doesn’t count towards your targets.`}
      </Text>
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
  message: { ...textStyles.secondary, color: colors.text },
  actions: { ...layoutStyles.row, flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
