import { groupBy, meanBy, minBy, sortBy } from 'es-toolkit';
import { countDaysBetween, shiftDate } from '../calendar/dates.js';
import { markOutliers } from './outliers.js';

export const TREND_WINDOW_DAYS = 180;
const MAX_GAP_DAYS = 28;
const SMOOTHING_FACTOR = 0.1;
const SEED_DAY_COUNT = 7;

function selectCurrentWeighIns(weighIns, today) {
  const fromDate = shiftDate(today, -TREND_WINDOW_DAYS);
  const sorted = sortBy(
    weighIns.filter(({ date }) => date >= fromDate && date <= today),
    ['date'],
  );
  const startIndex = sorted.findLastIndex(
    ({ date }, index) => index === 0 || countDaysBetween(sorted[index - 1].date, date) > MAX_GAP_DAYS,
  );
  return sorted.slice(startIndex);
}

/**
 * Returns one `{ date, kg, trendKg, lagDays }` per weighed date, oldest first. `kg` is the date's lowest weigh-in that
 * is not an outlier. `lagDays` is how far skipped days hold the moving average back; it stays 0 with daily weigh-ins.
 */
export function calculateTrend({ weighIns, today }) {
  const accepted = markOutliers(selectCurrentWeighIns(weighIns, today)).filter(({ isOutlier }) => !isOutlier);
  const weights = Object.values(groupBy(accepted, ({ date }) => date)).map((group) => minBy(group, ({ kg }) => kg));
  if (weights.length === 0) return [];

  const [first, ...rest] = weights;
  const seedEndDate = shiftDate(first.date, SEED_DAY_COUNT);
  const seedKg = meanBy(
    weights.filter(({ date }) => date < seedEndDate),
    ({ kg }) => kg,
  );

  const points = [{ date: first.date, kg: first.kg, trendKg: seedKg, lagDays: 0 }];
  for (const { date, kg } of rest) {
    const previous = points.at(-1);
    const skippedDayCount = countDaysBetween(previous.date, date) - 1;
    points.push({
      date,
      kg,
      trendKg: previous.trendKg + SMOOTHING_FACTOR * (kg - previous.trendKg),
      lagDays: (1 - SMOOTHING_FACTOR) * (previous.lagDays + skippedDayCount),
    });
  }
  return points;
}
