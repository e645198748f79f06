import { findTargetsForDate, selectTargetsFrom } from './targetsHistory.js';

const TARGETS_HISTORY = [
  { effectiveFrom: '2027-01-11', kcal: 2150 },
  { effectiveFrom: '2027-01-04', kcal: 2300 },
];

test.each([
  ['the day before a change', '2027-01-10', 2300],
  ['the day of a change', '2027-01-11', 2150],
  ['a day before the first targets', '2027-01-01', 2300],
])('finds the targets of %s', (_description, date, expectedKcal) => {
  expect(findTargetsForDate(TARGETS_HISTORY, date).kcal).toBe(expectedKcal);
});

test('returns null without targets', () => {
  expect(findTargetsForDate([], '2027-01-10')).toBeNull();
});

test.each([
  ['2027-01-10', [2150, 2300]],
  ['2027-01-11', [2150]],
])('selects the targets in force on or after %s', (fromDate, expectedKcalValues) => {
  expect(selectTargetsFrom(TARGETS_HISTORY, fromDate).map(({ kcal }) => kcal)).toEqual(expectedKcalValues);
});
