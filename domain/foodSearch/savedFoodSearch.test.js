import { buildFood } from '../../test/support/builders.js';
import { createFoodFields } from '../foods/foodFields.js';
import { createSavedFoodSearch } from './savedFoodSearch.js';

function buildSavedFood(name, brand = null) {
  return createFoodFields(buildFood({ id: name, name, brand }));
}

const FOODS = [
  ...[
    'Chicken, breast, roasted',
    'Chickpeas',
    'Cheddar',
    'Blueberries, raw',
    'Müsli',
    'Eggplant, raw',
    'Peas',
    'Pears',
    '豆腐',
  ].map((name) => buildSavedFood(name)),
  buildSavedFood('Greek yogurt', 'Fage'),
];

function searchNames(query, recentFoodIds) {
  return createSavedFoodSearch(FOODS, recentFoodIds)(query).map(({ name }) => name);
}

test.each([
  ['a prefix', 'blueberri', 'Blueberries, raw'],
  ['a singular', 'blueberry', 'Blueberries, raw'],
  ['words in another order and case', 'BREASTS chick', 'Chicken, breast, roasted'],
  ['a name without its accent', 'musli', 'Müsli'],
  ['a British name', 'aubergine', 'Eggplant, raw'],
  ['a brand', 'fage', 'Greek yogurt'],
  ['another script', '豆', '豆腐'],
  ['a missing letter', 'chiken breast', 'Chicken, breast, roasted'],
  ['an extra letter', 'yougurt', 'Greek yogurt'],
  ['swapped letters', 'chedadr', 'Cheddar'],
  ['a wrong first letter', 'xheddar', 'Cheddar'],
])('finds a food by %s', (_, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('offers no typo match when a prefix matches', () => {
  expect(searchNames('peas')).toEqual(['Peas']);
});

test('lists shorter names first', () => {
  expect(searchNames('ch')).toEqual(['Cheddar', 'Chickpeas', 'Chicken, breast, roasted']);
});

test('lists recently used foods before the others', () => {
  expect(searchNames('ch', ['Chicken, breast, roasted'])).toEqual(['Chicken, breast, roasted', 'Cheddar', 'Chickpeas']);
});

test.each(['chicken soup', 'salmon', '?!'])('finds nothing for %j', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('returns at most 12 foods', () => {
  const foods = Array.from({ length: 50 }, (_, index) => buildSavedFood(`Soup ${index}`));

  expect(createSavedFoodSearch(foods)('soup')).toHaveLength(12);
});
