import { findPortion } from '../foods/portions.js';
import { KG_PER_LB } from '../units/conversions.js';
import { createAmountInputSchema, OUNCE_PORTION } from './amountInput.js';

const WEIGHT_UNITS = [
  { names: ['g', 'gm', 'gr', 'gram', 'gramme'], portion: null },
  { names: ['kg', 'kilo', 'kilogram'], portion: { label: '1 kg', grams: 1000 } },
  { names: ['oz', 'ounce'], portion: OUNCE_PORTION },
  { names: ['lb', 'pound'], portion: { label: '1 lb', grams: KG_PER_LB * 1000 } },
];
const VOLUME_UNITS = 'cup|tbsp|tablespoon|tsp|teaspoon|ml|millilit(?:re|er)|l|lit(?:re|er)|pint|fl\\.? oz|fluid ounce';
const SERVING_UNITS = 'serving|portion|slice|piece|scoop|handful|bowl|glass(?:es)?|can|bottle|container|packet|clove';
const SIZES = 'small|medium|large|extra[ -]large|jumbo|thin|thick';
const MEASURES = `(?:${VOLUME_UNITS}|${SERVING_UNITS}|${WEIGHT_UNITS.flatMap(({ names }) => names).join('|')})s?`;

/** The source of a regular expression that matches a typed unit, such as "g", "cups", "large" or "thin slices". */
export const UNIT_SOURCE = `(?:(?:${SIZES}) )?${MEASURES}|${SIZES}`;

function findWeightUnit(unit) {
  const singular = unit.replace(/s$/, '');
  return WEIGHT_UNITS.find(({ names }) => names.includes(singular));
}

/**
 * Applies a quantity from `parseFoodQuery` to `food`. Returns one of:
 *   { amount }         `{ grams, portion }`, always within the storable range
 *   { error }          a user-facing message for a count that is unreadable or out of range
 *   { missingUnit }    the food has no gram weight for this unit; it is '' for a bare count
 */
export function resolveQuantity({ countText, unit }, food) {
  const weightUnit = findWeightUnit(unit);
  const portion = weightUnit ? weightUnit.portion : findPortion(food, unit);
  if (!weightUnit && !portion) return { missingUnit: unit };

  const { data, error } = createAmountInputSchema(portion).safeParse(countText);
  return error ? { error: error.issues[0].message } : { amount: data };
}
