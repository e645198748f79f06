import { tokenizeFoodText } from './tokens.js';

test.each([
  ['case and punctuation', '  OATS, "fine" (2%)', ['oat', 'fine', '2']],
  ['accents', 'Crème Brûlée Müsli', ['creme', 'brulee', 'musli']],
  ['apostrophes', "McDonald’s Lay's", ['mcdonald', 'lay']],
  ['plurals', 'berries tomatoes leaves cookies', ['berry', 'tomato', 'leaf', 'cookie']],
  ['British words', 'Aubergines and beef mince', ['eggplant', 'and', 'beef', 'ground']],
  ['British phrases', 'semi-skimmed milk, spring onions', ['reduced', 'fat', 'milk', 'green', 'onion']],
  ['repeated words', 'egg, Eggs', ['egg']],
])('normalizes %s', (_, text, expected) => {
  expect(tokenizeFoodText(text)).toEqual(expected);
});

test('keeps singular words that end in s', () => {
  expect(tokenizeFoodText('hummus molasses swiss')).toEqual(['hummus', 'molasses', 'swiss']);
});

test('reads only the plural "crisps" as potato chips', () => {
  expect(tokenizeFoodText('crisps, apple crisp')).toEqual(['potato', 'chip', 'apple', 'crisp']);
});

test('keeps words in other scripts', () => {
  expect(tokenizeFoodText('Йогурт, 豆腐、दही')).toEqual(['йогурт', '豆腐', 'दही']);
});

test('treats the name of an Object property as a word', () => {
  expect(tokenizeFoodText('constructor')).toEqual(['constructor']);
});

test('gives no token for text without a word', () => {
  expect(tokenizeFoodText(' (?!) ')).toEqual([]);
});
