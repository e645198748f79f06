import { calculateNutrients, sumNutrients } from './macros.js';

const OATS_PER_100G = { kcal: 379, proteinG: 13.2, carbG: 67.7, fatG: 6.5 };

describe('calculateNutrients', () => {
  test('scales every nutrient by the weight', () => {
    expect(calculateNutrients(OATS_PER_100G, 40)).toEqual({ kcal: 151.6, proteinG: 5.28, carbG: 27.08, fatG: 2.6 });
  });

  test('does not round', () => {
    expect(calculateNutrients(OATS_PER_100G, 12.5).kcal).toBe(47.375);
  });

  test('keeps an unknown macro null', () => {
    expect(calculateNutrients({ ...OATS_PER_100G, fatG: null }, 40).fatG).toBeNull();
  });
});

describe('sumNutrients', () => {
  test('adds the known values and skips unknown macros', () => {
    const entries = [
      { kcal: 300, proteinG: 20, carbG: 30, fatG: 10 },
      { kcal: 500, proteinG: 25, carbG: null, fatG: null },
    ];

    expect(sumNutrients(entries)).toEqual({ kcal: 800, proteinG: 45, carbG: 30, fatG: 10 });
  });

  test('returns zeros for no entries', () => {
    expect(sumNutrients([])).toEqual({ kcal: 0, proteinG: 0, carbG: 0, fatG: 0 });
  });
});
