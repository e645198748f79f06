import { buildProfile } from '../../test/support/builders.js';
import { createGoalInputSchema, formatGoalInput } from './goalInput.js';

const schema = createGoalInputSchema({ units: 'kg', weightKg: 80 });

test.each([
  ['lose', '0.81', 'Weekly rate must be a number from 0.04 to 0.8 kg.'],
  ['gain', '0.6', 'Weekly rate must be a number from 0.04 to 0.5 kg.'],
])('refuses to %s %s kg a week at 80 kg', (goal, rate, expected) => {
  expect(schema.safeParse({ goal, rate, protein: '1.8' }).error.issues[0].message).toBe(expected);
});

test('maintaining ignores the rate field', () => {
  expect(schema.parse({ goal: 'maintain', rate: 'x', protein: '1,6' })).toEqual({
    goal: 'maintain',
    rateKgPerWeek: 0,
    proteinGPerKg: 1.6,
  });
});

test('converts a rate in lb and protein per lb', () => {
  const fields = createGoalInputSchema({ units: 'lb', weightKg: 80 }).parse({ goal: 'lose', rate: '1', protein: '1' });

  expect(fields).toMatchObject({ rateKgPerWeek: 0.45359237, proteinGPerKg: expect.closeTo(2.2046, 4) });
});

test('an unchanged form in lb keeps the stored values', () => {
  const currentProfile = buildProfile({ units: 'lb', rateKgPerWeek: 0.5, proteinGPerKg: 1.8 });

  const fields = createGoalInputSchema({ units: 'lb', weightKg: 80, currentProfile }).parse(
    formatGoalInput(currentProfile),
  );

  expect(fields).toEqual({ goal: 'lose', rateKgPerWeek: 0.5, proteinGPerKg: 1.8 });
});
