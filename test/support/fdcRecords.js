const NUTRIENT_IDS = {
  fat: 1004,
  carbohydrate: 1005,
  kcal: 1008,
  kj: 1062,
  atwaterGeneral: 2047,
  atwaterSpecific: 2048,
};

/** A FoodData Central search hit. The response lists `nutrients` in the order of their keys. */
export function buildFdcHit({ nutrients = { kcal: 100 }, ...fields } = {}) {
  const foodNutrients = Object.entries(nutrients).map(([name, value]) => ({ nutrientId: NUTRIENT_IDS[name], value }));
  return { fdcId: 1, dataType: 'SR Legacy', description: 'Oats', foodNutrients, ...fields };
}

export function buildBrandedHit(fields) {
  return buildFdcHit({ dataType: 'Branded', description: 'GRANOLA', servingSize: 30, servingSizeUnit: 'g', ...fields });
}

export function buildSearchBody(hits) {
  return { totalHits: hits.length, foods: hits };
}
