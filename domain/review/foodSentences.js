import { groupBy, maxBy, medianBy, minBy, sumBy } from 'es-toolkit';
import { calculateNutrients } from '../nutrition/macros.js';
import { EVENING_START_TIME } from '../targets/dailyIntakes.js';
import { formatNumber } from '../units/formatting.js';
import { calculateShortfallKcal, calculateSurplusKcal, roundToStep } from './kcalGaps.js';
import { shortenFoodName } from './names.js';
import { describeFollowTarget } from './sentences.js';

const DAY_PARTS = [
  { name: 'late nights', fromTime: '00:00' },
  { name: 'mornings', fromTime: '04:00' },
  { name: 'lunchtimes', fromTime: '11:00' },
  { name: 'afternoons', fromTime: '14:30' },
  { name: 'evenings', fromTime: EVENING_START_TIME },
  { name: 'late nights', fromTime: '22:00' },
];
const AMOUNT_STEP_GRAMS = 5;
// No advice asks for more than this multiple of the portion that the user normally eats.
const MAX_PORTION_MULTIPLE = 2;
const MIN_USUAL_USE_COUNT = 2;
// These exclude foods such as black coffee and spinach, which cannot close a gap in a realistic amount.
const MIN_PORTION_KCAL = 50;
const MIN_PORTION_PROTEIN_G = 6;
const MIN_PROTEIN_G_PER_KCAL = 0.05;

/** One `{ name, per100g, useCount, totalKcal, portionGrams, portion }` per food logged on `days`, without quick adds. */
function summarizeFoods(days) {
  const entries = days.flatMap((day) => day.entries).filter(({ foodId, grams, per100g }) => foodId && grams && per100g);
  return Object.values(groupBy(entries, ({ foodId }) => foodId)).map((uses) => {
    const { name, per100g } = uses.at(-1);
    const portionGrams = medianBy(uses, ({ grams }) => grams);
    return {
      name: shortenFoodName(name),
      per100g,
      useCount: uses.length,
      totalKcal: sumBy(uses, ({ kcal }) => kcal),
      portionGrams,
      portion: calculateNutrients(per100g, portionGrams),
    };
  });
}

function listUsualFoods(days) {
  return summarizeFoods(days).filter(({ useCount }) => useCount >= MIN_USUAL_USE_COUNT);
}

function summarizeDayParts(days) {
  const entriesByPart = groupBy(
    days.flatMap(({ entries }) => entries),
    ({ time }) => DAY_PARTS.findLast(({ fromTime }) => time >= fromTime).name,
  );
  return Object.entries(entriesByPart).map(([name, entries]) => ({
    name,
    totalKcal: sumBy(entries, ({ kcal }) => kcal),
  }));
}

/** The sentence that adds `food` to close a daily `gap` in `nutrient`, or as much of it as a realistic amount can. */
function describeAddition({ food, nutrient, gap, unit, gapName }) {
  const requiredGrams = (gap / food.per100g[nutrient]) * 100;
  const maxGrams = food.portionGrams * MAX_PORTION_MULTIPLE;
  const grams = Math.max(AMOUNT_STEP_GRAMS, roundToStep(Math.min(requiredGrams, maxGrams), AMOUNT_STEP_GRAMS));
  const isPartial = grams < roundToStep(requiredGrams, AMOUNT_STEP_GRAMS);
  const share = isPartial ? `${formatNumber(calculateNutrients(food.per100g, grams)[nutrient])} ${unit} of ` : '';
  return `Add ${formatNumber(grams)} g of your ${food.name} each day to close ${share}${formatWithArticle(gap)} ${unit} ${gapName}.`;
}

/** "a 17" or "an 18": the article follows the spoken number. */
function formatWithArticle(value) {
  const text = formatNumber(value);
  return `${/^(8|1[18](,|$))/.test(text) ? 'an' : 'a'} ${text}`;
}

// The next two sentences measure the gap to the new target, which can itself have closed it.
export function describeOverTarget({ week, targets }) {
  const { countedDays } = week;
  const surplusKcal = calculateSurplusKcal({ ...week, meanTargetKcal: targets.newTargets.kcal });
  if (surplusKcal <= 0) return describeFollowTarget({ targets });

  const getDailyKcal = ({ totalKcal }) => totalKcal / countedDays.length;
  const topFood = maxBy(summarizeFoods(countedDays), getDailyKcal);
  // A food is named only when it alone could supply the cut.
  const source =
    topFood && getDailyKcal(topFood) >= surplusKcal ? topFood : maxBy(summarizeDayParts(countedDays), getDailyKcal);
  const contribution = `which added the most at ${formatNumber(getDailyKcal(source))} kcal a day`;
  return `Trim about ${formatNumber(surplusKcal)} kcal a day, starting with your ${source.name}, ${contribution}.`;
}

export function describeUnderTarget({ week, month, targets }) {
  const gap = calculateShortfallKcal({ ...week, meanTargetKcal: targets.newTargets.kcal });
  if (gap <= 0) return describeFollowTarget({ targets });

  const candidates = listUsualFoods(month.days).filter(({ portion }) => portion.kcal >= MIN_PORTION_KCAL);
  const food = minBy(candidates, ({ portion }) => Math.abs(portion.kcal - gap));
  if (!food) return `Add a snack of about ${formatNumber(gap)} kcal each day to reach your target.`;
  return describeAddition({ food, nutrient: 'kcal', gap, unit: 'kcal', gapName: 'gap' });
}

export function describeLowProtein({ protein, month }) {
  const gap = Math.round(protein.meanTargetG - protein.meanG);
  const getProteinPerKcal = ({ per100g }) => per100g.proteinG / per100g.kcal;
  const candidates = listUsualFoods(month.days).filter(
    (food) => food.portion.proteinG >= MIN_PORTION_PROTEIN_G && getProteinPerKcal(food) >= MIN_PROTEIN_G_PER_KCAL,
  );
  const food = maxBy(candidates, getProteinPerKcal);
  if (!food) return `Add yogurt, tofu or fish each day to close ${formatWithArticle(gap)} g protein gap.`;
  return describeAddition({ food, nutrient: 'proteinG', gap, unit: 'g', gapName: 'protein gap' });
}
