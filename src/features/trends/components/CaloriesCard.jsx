import { formatNumber } from '@plateline/domain';
import { useNavigation } from '@react-navigation/native';
import { meanBy } from 'es-toolkit';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { Button, MessageCard } from '@/shared/components';
import { colors } from '@/shared/theme';
import { CaloriesChart } from '../charts/CaloriesChart';
import { ChartCard } from './ChartCard';

function summarizeCalories(days) {
  const fullDays = days.filter(({ loggingState }) => loggingState === 'full');
  if (fullDays.length === 0) return { summary: 'The average starts after one fully logged day' };

  const meanKcal = meanBy(fullDays, ({ kcal }) => kcal);
  const gapKcal = meanKcal - meanBy(fullDays, ({ targetKcal }) => targetKcal);
  return {
    summary: `Average ${formatNumber(meanKcal)} kcal, counting ${fullDays.length} of ${days.length} days`,
    change: { value: gapKcal, unit: 'kcal vs target', color: colors.accent },
  };
}

/** `days` ends with today. */
export function CaloriesCard({ days }) {
  const navigation = useNavigation();

  if (days.every(({ loggingState }) => loggingState === 'empty')) {
    return (
      <MessageCard
        icon={ChartColumn}
        title="No calories yet"
        message="Each day you log gets a bar against your target."
      >
        <Button
          isCompact
          variant="secondary"
          title="Log food"
          onPress={() => navigation.navigate('AddFood', { date: days.at(-1).date })}
        />
      </MessageCard>
    );
  }

  return (
    <ChartCard title="Calories" {...summarizeCalories(days)}>
      <CaloriesChart days={days} />
    </ChartCard>
  );
}
