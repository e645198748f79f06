import { buildProfile, buildTargets, TODAY } from '../../test/support/builders.js';
import { applyGoalChange } from './goalChange.js';

function changeGoal(fields, targetsHistory = [buildTargets()]) {
  const profile = buildProfile({ goal: 'lose', rateKgPerWeek: 0.5, proteinGPerKg: 1.8 });
  return applyGoalChange({
    profile,
    nextProfile: { ...profile, ...fields },
    targetsHistory,
    today: TODAY,
    weightKg: 78,
  });
}

test('moves calories from today by the change in signed rate × 1,100', () => {
  expect(changeGoal({ goal: 'gain', rateKgPerWeek: 0.25 })).toEqual([
    { id: TODAY, effectiveFrom: TODAY, kcal: 3025, proteinG: 144, mode: 'provisional', tdeeKcal: null },
  ]);
});

test('clamps calories at the floor', () => {
  expect(changeGoal({ rateKgPerWeek: 0.75 }, [buildTargets({ kcal: 1300 })])).toMatchObject([{ kcal: 1200 }]);
});

test('a protein edit changes only protein', () => {
  expect(changeGoal({ proteinGPerKg: 2 })).toMatchObject([{ kcal: 2200, proteinG: 156 }]);
});

test('also moves targets that are not yet in force', () => {
  const targetsHistory = [buildTargets(), buildTargets({ effectiveFrom: '2027-01-13', kcal: 2100 })];

  expect(changeGoal({ goal: 'maintain' }, targetsHistory)).toMatchObject([
    { id: TODAY, kcal: 2750 },
    { id: '2027-01-13', kcal: 2650 },
  ]);
});

test('writes nothing when nothing changed', () => {
  expect(changeGoal({})).toEqual([]);
});
