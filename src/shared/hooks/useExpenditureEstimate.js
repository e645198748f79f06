import {
  ESTIMATE_WINDOW_DAYS,
  estimateExpenditure,
  shiftDate,
  summarizeDailyIntakes,
  TREND_WINDOW_DAYS,
} from '@plateline/domain';
import { useMemo } from 'react';
import { useToday } from './useClockValue';
import { useRecords } from './useRecords';

/** Today's estimate with its inputs. It is recomputed whenever one of them changes. */
export function useExpenditureEstimate() {
  const today = useToday();
  const intakeRange = { from: shiftDate(today, -ESTIMATE_WINDOW_DAYS), to: today };
  const results = [
    useRecords('foodEntries', intakeRange),
    useRecords('dayStatuses', intakeRange),
    useRecords('targets'),
    useRecords('weighIns', { from: shiftDate(today, -TREND_WINDOW_DAYS), to: today }),
  ];
  const [entries, dayStatuses, targetsHistory, weighIns] = results.map(({ records }) => records);

  const derived = useMemo(() => {
    const dailyIntakes = summarizeDailyIntakes({ entries, dayStatuses, targetsHistory });
    return { dailyIntakes, estimate: estimateExpenditure({ today, dailyIntakes, weighIns }) };
  }, [today, entries, dayStatuses, targetsHistory, weighIns]);

  return { ...derived, today, weighIns, targetsHistory, isLoading: results.some(({ isLoading }) => isLoading) };
}
