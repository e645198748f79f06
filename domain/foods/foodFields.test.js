import { range } from 'es-toolkit';
import { createCustomFood } from './customFoods.js';
import { createFoodFields } from './foodFields.js';

const food = createCustomFood({ id: 'bar', name: 'Energy Bars', brand: 'Clif', basisGrams: 100, kcal: 368 });

test('derives the search tokens from the name and the brand', () => {
  expect(createFoodFields(food)).toEqual({ ...food, usual: false, searchTokens: ['energy', 'bar', 'clif'] });
});

test('keeps a food pinned', () => {
  expect(createFoodFields({ ...food, usual: true }).usual).toBe(true);
});

test('stores at most 40 search tokens', () => {
  expect(createFoodFields({ ...food, name: range(60).join(' ') }).searchTokens).toHaveLength(40);
});
