import { parseTimeOfDay } from './timeInput.js';

test.each([
  ['8:30', '08:30'],
  [' 08.30 ', '08:30'],
  ['830', '08:30'],
  ['1945', '19:45'],
  ['8', '08:00'],
  ['8:30 PM', '20:30'],
  ['12am', '00:00'],
  ['12:15 p.m.', '12:15'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});

test.each(['', '24:00', '8:60', '8:5', '13pm', 'noon'])('refuses "%s"', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});
