import { meanBy, takeRightWhile } from 'es-toolkit';
import { countDaysBetween, shiftDate } from '../calendar/dates.js';
import { calculateTrend } from '../weight/trend.js';
import { isFullyLogged } from './dailyIntakes.js';

export const KCAL_PER_KG = 7700;
export const ESTIMATE_WINDOW_DAYS = 28;
export const MAX_WEIGHT_AGE_DAYS = 7;

function countPointsFrom(trendPoints, fromDate) {
  return takeRightWhile(trendPoints, ({ date }) => date >= fromDate).length;
}

/** Each requirement is `{ id, count, requiredCount }` and is met when `count >= requiredCount`. */
function listRequirements({ today, historyDayCount, fullyLoggedDayCount, weightCount, trendPoints }) {
  const recentWeightCount = countPointsFrom(trendPoints, shiftDate(today, -MAX_WEIGHT_AGE_DAYS));
  const trendAgeDays = countDaysBetween(trendPoints[0]?.date ?? today, today);
  return [
    { id: 'historyDays', count: historyDayCount, requiredCount: 14 },
    { id: 'fullyLoggedDays', count: fullyLoggedDayCount, requiredCount: 10 },
    { id: 'trendAgeDays', count: trendAgeDays, requiredCount: 14 },
    { id: 'weights', count: weightCount, requiredCount: 3 },
    { id: 'recentWeights', count: recentWeightCount, requiredCount: 1 },
  ];
}

/** The change from the last point on or before `fromDate` (else the first point) to the latest point. */
function measureTrendChange(trendPoints, fromDate) {
  if (trendPoints.length === 0) return { startPoint: null, endPoint: null, trendChangeKg: null, elapsedDayCount: null };

  const startPoint = trendPoints.findLast(({ date }) => date <= fromDate) ?? trendPoints[0];
  const endPoint = trendPoints.at(-1);
  return {
    startPoint,
    endPoint,
    trendChangeKg: endPoint.trendKg - startPoint.trendKg,
    elapsedDayCount: countDaysBetween(startPoint.date, endPoint.date) - (endPoint.lagDays - startPoint.lagDays),
  };
}

/**
 * Estimates daily energy expenditure from the 28 days before `today`:
 * tdeeKcal = meanIntakeKcal − trendChangeKg × 7700 / elapsedDayCount.
 * `tdeeKcal` is null while `missingRequirements` is not empty. Neither input list needs to be sorted.
 */
export function estimateExpenditure({ today, dailyIntakes, weighIns }) {
  const windowStartDate = shiftDate(today, -ESTIMATE_WINDOW_DAYS);
  const days = dailyIntakes.filter(({ date }) => date >= windowStartDate && date < today);
  const fullyLoggedDays = days.filter(isFullyLogged);
  const historyStartDate = days.map(({ date }) => date).sort()[0] ?? today;
  const trendPoints = calculateTrend({ weighIns, today });

  const terms = {
    historyStartDate,
    historyDayCount: countDaysBetween(historyStartDate, today),
    fullyLoggedDayCount: fullyLoggedDays.length,
    meanIntakeKcal: fullyLoggedDays.length > 0 ? meanBy(fullyLoggedDays, ({ kcal }) => kcal) : null,
    weightCount: countPointsFrom(trendPoints, historyStartDate),
    trendPoints,
    trendKg: trendPoints.at(-1)?.trendKg ?? null,
    ...measureTrendChange(trendPoints, historyStartDate),
  };
  const missingRequirements = listRequirements({ today, ...terms }).filter(
    ({ count, requiredCount }) => count < requiredCount,
  );
  if (missingRequirements.length > 0) return { tdeeKcal: null, missingRequirements, ...terms };

  const tdeeKcal = terms.meanIntakeKcal - (terms.trendChangeKg * KCAL_PER_KG) / terms.elapsedDayCount;
  return { tdeeKcal, missingRequirements, ...terms };
}
