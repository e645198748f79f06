import { formatBrand, formatBrandedName, formatGenericName } from './foodNames.js';

test.each([
  ["Pears, raw (Includes foods for USDA's Food Distribution Program)", 'Pears, raw'],
  ['Milk, NFS', 'Milk'],
  ['Bread, NS as to major flour, toasted', 'Bread, toasted'],
  ['Pork bacon, NS as to fresh, smoked or cured, cooked', 'Pork bacon, cooked'],
  ['Chicken, broilers or fryers, wing, raw', 'Chicken, wing, raw'],
  ['Crustaceans, shrimp, mixed species, raw', 'Shrimp, raw'],
  ['Fish, smoked', 'Fish, smoked'],
  ['Nuts, NFS', 'Nuts'],
])('shows the generic description %j as %j', (description, expected) => {
  expect(formatGenericName(description)).toBe(expected);
});

test.each([
  ["LAY'S, CLASSIC POTATO CHIPS", 'Classic Potato Chips'],
  ['HOT SALSA WITH LIME, HOT', 'Hot Salsa with Lime'],
  ['BOLD ALMONDS, HABANERO BBQ', 'Bold Almonds, Habanero BBQ'],
  ['Fanta Orange, 500 mL', 'Fanta Orange, 500 mL'],
  ["LAY'S", "Lay's"],
])('shows the Branded description %j as %j', (description, expected) => {
  expect(formatBrandedName(description, "Lay's")).toBe(expected);
});

test('truncates a name to the 200 characters that a record holds', () => {
  expect(formatBrandedName('A'.repeat(300), null)).toHaveLength(200);
});

test.each([
  ['Chobani, Inc.', 'Chobani'],
  ['The Coca-Cola Company-0049000000016', 'The Coca-Cola Company'],
  ['GOOD & GATHER', 'Good & Gather'],
  ['NOT A BRANDED ITEM', null],
  ['', null],
])('shows the brand %j as %j', (brandText, expected) => {
  expect(formatBrand(brandText)).toBe(expected);
});
