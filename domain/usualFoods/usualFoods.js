import { groupBy, keyBy, memoize, orderBy, sumBy, uniqBy } from 'es-toolkit';
import { countDaysBetween, shiftDate } from '../calendar/dates.js';
import { sortEntries } from '../nutrition/entries.js';

const USAGE_WINDOW_DAYS = 28;
const RECENCY_HALF_LIFE_DAYS = 14;
const PROXIMITY_HALF_LIFE_HOURS = 2;
// Without this minimum, a food eaten once at this hour would outrank one eaten daily at another.
const MIN_PROXIMITY_WEIGHT = 0.1;

/** The inclusive `{ from, to }` dates of the entries that the ranking reads. */
export function getUsageRange(today) {
  return { from: shiftDate(today, 1 - USAGE_WINDOW_DAYS), to: today };
}

function convertToHours(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour + minute / 60;
}

function calculateProximityWeight(entryTime, time) {
  const differenceHours = Math.abs(convertToHours(entryTime) - convertToHours(time));
  const distanceHours = Math.min(differenceHours, 24 - differenceHours);
  return Math.max(MIN_PROXIMITY_WEIGHT, 0.5 ** (distanceHours / PROXIMITY_HALF_LIFE_HOURS));
}

/**
 * Returns `{ foodId, useCount, lastAmount, score }` for each food logged within the usage range, highest score first.
 * Every entry adds to its food's score: more when it is recent, and more when its time of day is close to `time`.
 */
export function rankFoodUsage({ entries, today, time }) {
  const { from, to } = getUsageRange(today);
  const foodEntries = entries.filter(({ foodId, date }) => foodId !== null && date >= from && date <= to);
  const getRecencyWeight = memoize((date) => 0.5 ** (countDaysBetween(date, today) / RECENCY_HALF_LIFE_DAYS));

  const usages = Object.values(groupBy(foodEntries, ({ foodId }) => foodId)).map((uses) => {
    const { foodId, grams, portion } = sortEntries(uses).at(-1);
    const score = sumBy(uses, (entry) => getRecencyWeight(entry.date) * calculateProximityWeight(entry.time, time));
    return { foodId, useCount: uses.length, lastAmount: { grams, portion }, score };
  });
  return orderBy(usages, ['score', 'foodId'], ['desc', 'asc']);
}

/**
 * Returns `{ food, useCount, lastAmount }` for the pinned `foods`, then for the others that `rankFoodUsage` lists.
 * `foods` need hold only the pinned foods and the top foods of `rankFoodUsage`, and may repeat one.
 * `lastAmount` is null for a pinned food with no entry in the usage range.
 */
export function rankUsualFoods({ entries, foods, today, time }) {
  const usagesByFoodId = keyBy(rankFoodUsage({ entries, today, time }), ({ foodId }) => foodId);
  const usualFoods = uniqBy(foods, ({ id }) => id).filter(({ id, usual }) => usual || usagesByFoodId[id]);
  const getScore = ({ id }) => usagesByFoodId[id]?.score ?? 0;

  return orderBy(usualFoods, ['usual', getScore, 'name'], ['desc', 'desc', 'asc']).map((food) => {
    const { useCount = 0, lastAmount = null } = usagesByFoodId[food.id] ?? {};
    return { food, useCount, lastAmount };
  });
}
