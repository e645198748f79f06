import { formatSets } from './setLabels.js';
import { createSetInputSchema, parseSetText } from './trainingInput.js';

function parseSetInput(texts, units = 'kg') {
  return createSetInputSchema({ loadKg: 100 }, units).safeParse({ loadKg: '100', reps: '5', ...texts });
}

test.each([
  ['42,5', 42.5],
  [' 42.5 ', 42.5],
  ['0', 0],
])('reads the load "%s" as %d kg', (text, expectedKg) => {
  expect(parseSetInput({ loadKg: text }).data.loadKg).toBe(expectedKg);
});

test('a load left as displayed in lb keeps its unrounded value', () => {
  expect(parseSetInput({ loadKg: '220.46' }, 'lb').data.loadKg).toBe(100);
});

test.each([
  [{ loadKg: '1001' }, 'Load must be a number from 0 to 1,000 kg.'],
  [{ loadKg: '' }, 'Load must be a number from 0 to 1,000 kg.'],
  [{ reps: '0' }, 'Reps must be a whole number from 1 to 100.'],
  [{ reps: '4.5' }, 'Reps must be a whole number from 1 to 100.'],
])('refuses %j', (texts, expectedMessage) => {
  expect(parseSetInput(texts).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  ['bench 60x8', { name: 'bench', loadKg: 60, reps: 8 }],
  [' Front  squat 42,5 KG × 5 ', { name: 'Front squat', loadKg: 42.5, reps: 5 }],
  ['row 100lbs*10', { name: 'row', loadKg: 45.359237, reps: 10 }],
  ['bench 60x', { name: 'bench', loadKg: 60, reps: null }],
  ['45 degree back extension', { name: '45 degree back extension', loadKg: null, reps: null }],
  ['bench 1,200x5', { name: 'bench 1,200x5', loadKg: null, reps: null }],
])('splits "%s" into a name, a load and reps', (text, expected) => {
  expect(parseSetText(text, 'kg')).toEqual(expected);
});

test('consecutive sets at one load are written together', () => {
  const sets = [
    { loadKg: 0, reps: 8 },
    { loadKg: 20, reps: 5 },
    { loadKg: 20, reps: 4 },
  ];

  expect(formatSets(sets, 'kg')).toBe('Body weight × 8; 20 kg × 5, 4');
});
