import { formatDayLabel } from './dateLabels.js';

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-10', 'Sun 10 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('labels %s as "%s" on 2027-01-12', (date, expected) => {
  expect(formatDayLabel(date, '2027-01-12')).toBe(expected);
});
