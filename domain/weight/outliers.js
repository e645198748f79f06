import { sortBy } from 'es-toolkit';
import { shiftDate } from '../calendar/dates.js';
import { toDayNumber } from './dayNumber.js';

const MAX_DEVIATION_RATIO = 0.05;
export const MEDIAN_RADIUS_DAYS = 14;
export const CONFIRMATION_WINDOW_DAYS = 28;

function isDeviating(kg, referenceKg) {
  return Math.abs(kg - referenceKg) > referenceKg * MAX_DEVIATION_RATIO;
}

export function sortWeighIns(weighIns) {
  return sortBy(weighIns, ['date', 'time', 'createdAt']);
}

/** Returns the weigh-ins in chronological order, each with `isOutlier`. */
export function markOutliers(weighIns) {
  const sorted = sortWeighIns(weighIns);
  const dayNumbers = sorted.map(({ date }) => toDayNumber(date));
  // A typed array sorts numerically without calling a comparator.
  const weights = new Float64Array(sorted.map(({ kg }) => kg));
  let startIndex = 0;
  let endIndex = 0;

  return sorted.map((weighIn, index) => {
    while (dayNumbers[startIndex] < dayNumbers[index] - MEDIAN_RADIUS_DAYS) startIndex += 1;
    while (dayNumbers[endIndex] <= dayNumbers[index] + MEDIAN_RADIUS_DAYS) endIndex += 1;
    const windowWeights = weights.slice(startIndex, endIndex).sort();
    const lowerMedianKg = windowWeights[Math.floor((windowWeights.length - 1) / 2)];
    return { ...weighIn, isOutlier: isDeviating(weighIn.kg, lowerMedianKg) };
  });
}

/** Returns the last accepted weigh-in of the 28 days up to `date` when `kg` is more than 5% from it, else null. */
export function findConflictingWeighIn({ kg, date, weighIns }) {
  const fromDate = shiftDate(date, -CONFIRMATION_WINDOW_DAYS);
  const lastAccepted = markOutliers(weighIns).findLast(
    (weighIn) => !weighIn.isOutlier && weighIn.date >= fromDate && weighIn.date <= date,
  );
  return lastAccepted && isDeviating(kg, lastAccepted.kg) ? lastAccepted : null;
}
