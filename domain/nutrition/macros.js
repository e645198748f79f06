import { mapValues, sumBy } from 'es-toolkit';

export const NUTRIENT_NAMES = ['kcal', 'proteinG', 'carbG', 'fatG'];

/** Unrounded. An unknown (null) macro stays unknown. */
export function calculateNutrients(per100g, grams) {
  return mapValues(per100g, (value) => (value === null ? null : (value * grams) / 100));
}

/** An unknown macro adds nothing to its total. */
export function sumNutrients(entries) {
  return Object.fromEntries(NUTRIENT_NAMES.map((name) => [name, sumBy(entries, (entry) => entry[name] ?? 0)]));
}
