import { buildProfile } from '../../test/support/builders.js';
import { calculateAdaptiveTargets } from './adaptiveTargets.js';

test.each([
  ['lose', 0.5, 2200],
  ['maintain', 0.5, 2750],
  ['gain', 0.25, 3025],
])(
  'at an expenditure of 2,750, the goal %s with a rate of %d kg gives %d kcal',
  (goal, rateKgPerWeek, expectedKcal) => {
    const targets = calculateAdaptiveTargets({ tdeeKcal: 2750, trendKg: 80 }, buildProfile({ goal, rateKgPerWeek }));

    expect(targets.kcal).toBe(expectedKcal);
  },
);

test.each([
  [1500, { kcal: 1200, unclampedKcal: 950 }],
  [6000, { kcal: 5000, unclampedKcal: 5450 }],
])('clamps the target at an expenditure of %d', (tdeeKcal, expectedTargets) => {
  expect(calculateAdaptiveTargets({ tdeeKcal, trendKg: 80 }, buildProfile())).toMatchObject(expectedTargets);
});

test('sets protein from the trend weight in whole grams', () => {
  const targets = calculateAdaptiveTargets({ tdeeKcal: 2750, trendKg: 82.6 }, buildProfile({ proteinGPerKg: 1.8 }));

  expect(targets.proteinG).toBe(149);
});
