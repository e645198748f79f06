import { z } from 'zod';
import { parseInput } from './parseInput.js';

const schema = z.strictObject({
  name: z.string().trim().max(5, 'At most 5 characters'),
  counts: z.array(z.int('Expected an integer')).max(2, 'At most 2 items').optional(),
});

test('returns the parsed input', () => {
  expect(parseInput(schema, { name: ' Oats ' })).toEqual({ name: 'Oats' });
});

test.each([
  ['the value before any transform', { name: ' Porridge ' }, 'name: At most 5 characters (received " Porridge ")'],
  ['a nested value', { name: '', counts: [1, 2.5] }, 'counts.1: Expected an integer (received 2.5)'],
  [
    'the length of an array',
    { name: '', counts: [1, 2, 3] },
    'counts: At most 2 items (received an array of length 3)',
  ],
  ['the start of a long value', { name: 'a'.repeat(500) }, `(received "${'a'.repeat(79)}…)`],
  ['a missing value', {}, /^name: Expected string \(received nothing\)$/],
  ['input that is not an object', null, /^arguments: .*\(received null\)$/],
  ['every invalid argument', { name: 'Porridge', counts: [0.5] }, /^name: .*; counts\.0: /],
])('an error names %s', (_, input, expectedMessage) => {
  expect(() => parseInput(schema, input)).toThrow(expectedMessage);
});

test('omits a refinement that fails only because a key is invalid', () => {
  const amountSchema = z
    .object({ grams: z.number().min(1, 'At least 1') })
    .refine(({ grams }) => grams, 'Expected grams');

  expect(() => parseInput(amountSchema, { grams: 0 })).toThrow(/^grams: At least 1 \(received 0\)$/);
});
