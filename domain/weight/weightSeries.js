import { groupBy, keyBy } from 'es-toolkit';
import { listDates, shiftDate } from '../calendar/dates.js';
import { markOutliers } from './outliers.js';

/**
 * Returns `{ date, weighIns, trendKg }` for each of the `dayCount` dates that end on `today`. Each weigh-in has
 * `isOutlier`, and `trendKg` is null on a date without a trend point. Another person's weigh-ins are omitted.
 */
export function listWeightDays({ weighIns, trendPoints, today, dayCount }) {
  const fromDate = shiftDate(today, 1 - dayCount);
  const ownWeighIns = markOutliers(weighIns).filter(({ isForeign }) => !isForeign);
  const weighInsByDate = groupBy(ownWeighIns, ({ date }) => date);
  const pointsByDate = keyBy(trendPoints, ({ date }) => date);

  return listDates(fromDate, today).map((date) => ({
    date,
    weighIns: weighInsByDate[date] ?? [],
    trendKg: pointsByDate[date]?.trendKg ?? null,
  }));
}
