import { LIMITS } from '../limits.js';
import { formatMass } from '../units/formatting.js';
import { createMassInputSchema, createNumberInputSchema } from './numberInput.js';

const gramsSchema = createNumberInputSchema({ label: 'Amount', range: LIMITS.grams, unit: 'g', allowsThousands: true });

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

test.each(['0', '5001', '40x', ''])('names the field and its range for "%s"', (text) => {
  expect(getErrorMessage(gramsSchema, text)).toBe('Amount must be a number from 1 to 5,000 g.');
});

test('names an ambiguous separator as the cause', () => {
  expect(getErrorMessage(gramsSchema, '1.200')).toMatch(/^“1\.200” could mean decimals or thousands\./);
});

test('refuses a decimal in an integer field', () => {
  const repsSchema = createNumberInputSchema({ label: 'Reps', range: LIMITS.reps, isInteger: true });

  expect(getErrorMessage(repsSchema, '5,5')).toBe('Reps must be a whole number from 1 to 100.');
});

test('reads an empty optional field as null', () => {
  expect(createNumberInputSchema({ label: 'Fat', range: LIMITS.grams, isOptional: true }).parse(' ')).toBeNull();
});

test('a weight typed in lb reads back as typed', () => {
  const kg = createMassInputSchema({ label: 'Weight', rangeKg: LIMITS.weightKg, units: 'lb' }).parse('181.4');

  expect(formatMass(kg, 'lb')).toBe('181.4 lb');
});
