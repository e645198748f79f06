import { parseNumber } from './parseNumber.js';

test.each([
  ['82,4', 82.4],
  ['82.4', 82.4],
  [' 82.4 ', 82.4],
  ['.5', 0.5],
  ['82.', 82],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['８２', 82],
])('reads "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '.', '-5', '1e3', '12abc', '8 2', '1.2.3', '0x10', '1/2', '1,200'])('refuses "%s"', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test.each([
  ['1,200', 1200],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['12,5', 12.5],
  ['1.200', null],
])('with thousands allowed, reads "%s" as %p', (text, expected) => {
  expect(parseNumber(text, { allowsThousands: true })).toBe(expected);
});

test.each([
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1/0', null],
])('with fractions allowed, reads "%s" as %p', (text, expected) => {
  expect(parseNumber(text, { allowsFractions: true })).toBe(expected);
});
