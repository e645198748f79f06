import { createCustomFood, findImpossibleValue } from './customFoods.js';

const createFood = (values) => createCustomFood({ id: 'flapjack', name: 'Flapjack', ...values });

test('converts values for a serving to values per 100 g', () => {
  expect(createFood({ basisGrams: 30, kcal: 150, proteinG: 3, carbG: 18, fatG: 7.5 })).toMatchObject({
    per100g: { kcal: 500, proteinG: 10, carbG: 60, fatG: 25 },
    servingG: 30,
    portions: [{ label: '1 serving', grams: 30 }],
  });
});

test('stores values per 100 g exactly as typed, without a serving', () => {
  expect(createFood({ basisGrams: 100, kcal: 379, fatG: 0.07 })).toMatchObject({
    per100g: { kcal: 379, fatG: 0.07 },
    servingG: null,
    portions: [],
  });
});

test('stores an omitted macro as unknown', () => {
  expect(createFood({ basisGrams: 50, kcal: 100, fatG: 0 }).per100g).toEqual({
    kcal: 200,
    proteinG: null,
    carbG: null,
    fatG: 0,
  });
});

test('accepts values at the limits', () => {
  expect(findImpossibleValue({ basisGrams: 100, kcal: 902, proteinG: 5, fatG: 100 })).toBeNull();
});

test('refuses a serving with more than 902 kcal per 100 g', () => {
  expect(findImpossibleValue({ basisGrams: 30, kcal: 300 })).toEqual({
    field: 'kcal',
    message: 'That is 1,000 kcal per 100 g. No food has more than 902.',
  });
});

test('refuses macros that add up to more than 105 g per 100 g', () => {
  expect(findImpossibleValue({ basisGrams: 50, kcal: 200, proteinG: 20, carbG: 20, fatG: 13 }).field).toBe('macros');
});

test('throws rather than creating an impossible food', () => {
  expect(() => createFood({ basisGrams: 100, kcal: 903 })).toThrow(RangeError);
});
