import { sortBy } from 'es-toolkit';
import { shiftDate } from '../calendar/dates.js';

const MAX_DEVIATION_RATIO = 0.05;
const MEDIAN_RADIUS_DAYS = 14;
export const CONFIRMATION_WINDOW_DAYS = 28;

function isDeviating(kg, referenceKg) {
  return Math.abs(kg - referenceKg) > referenceKg * MAX_DEVIATION_RATIO;
}

function getLowerMedianKg(weighIns, centerDate) {
  const fromDate = shiftDate(centerDate, -MEDIAN_RADIUS_DAYS);
  const toDate = shiftDate(centerDate, MEDIAN_RADIUS_DAYS);
  const weights = weighIns.filter(({ date }) => date >= fromDate && date <= toDate).map(({ kg }) => kg);
  return weights.sort((left, right) => left - right)[Math.floor((weights.length - 1) / 2)];
}

/** Returns the weigh-ins in chronological order, each with `isOutlier`. */
export function markOutliers(weighIns) {
  return sortBy(weighIns, ['date', 'time']).map((weighIn) => ({
    ...weighIn,
    isOutlier: isDeviating(weighIn.kg, getLowerMedianKg(weighIns, weighIn.date)),
  }));
}

/** Returns the last accepted weigh-in of the 28 days up to `date` when `kg` is more than 5% from it, else null. */
export function findConflictingWeighIn({ kg, date, weighIns }) {
  const fromDate = shiftDate(date, -CONFIRMATION_WINDOW_DAYS);
  const lastAccepted = markOutliers(weighIns).findLast(
    (weighIn) => !weighIn.isOutlier && weighIn.date >= fromDate && weighIn.date <= date,
  );
  return lastAccepted && isDeviating(kg, lastAccepted.kg) ? lastAccepted : null;
}
