import { mapValues } from 'es-toolkit';
import { LIMITS } from '../limits.js';
import { formatNumber } from '../units/formatting.js';
import { createServingPortion } from './portions.js';

function calculatePer100g({ basisGrams, kcal, proteinG = null, carbG = null, fatG = null }) {
  const values = { kcal, proteinG, carbG, fatG };
  if (basisGrams === 100) return values;
  return mapValues(values, (value) => (value === null ? null : (value * 100) / basisGrams));
}

/**
 * Checks non-negative label values for `basisGrams` of a food. Returns null when a food can hold them, otherwise
 * `{ field, message }`, where `field` is 'kcal' or 'macros' and `message` is user-facing.
 */
export function findImpossibleValue(values) {
  const { kcal, proteinG, carbG, fatG } = calculatePer100g(values);
  if (kcal > LIMITS.kcalPer100g.max) {
    const message = `That is ${formatNumber(kcal, 1)} kcal per 100 g. No food has more than ${LIMITS.kcalPer100g.max}.`;
    return { field: 'kcal', message };
  }

  const macroGrams = (proteinG ?? 0) + (carbG ?? 0) + (fatG ?? 0);
  if (macroGrams > LIMITS.macrosPer100g.max) {
    const message = `Protein, carbs and fat add up to ${formatNumber(macroGrams, 1)} g per 100 g, more than the food weighs.`;
    return { field: 'macros', message };
  }
  return null;
}

/**
 * A food from label values for `basisGrams`: 100, or the weight of one serving. An omitted macro is unknown. Throws a
 * RangeError for values that `findImpossibleValue` refuses.
 */
export function createCustomFood({ id, name, brand = null, barcode = null, ...values }) {
  const issue = findImpossibleValue(values);
  if (issue) throw new RangeError(issue.message);

  const servingG = values.basisGrams === 100 ? null : values.basisGrams;
  return {
    id,
    source: 'custom',
    sourceId: null,
    name,
    brand,
    barcode,
    per100g: calculatePer100g(values),
    servingG,
    portions: servingG === null ? [] : [createServingPortion(servingG)],
  };
}
