import { calculateGoalOffsetKcal, calculateProteinTarget, clampTargetKcal } from '../targets/adaptiveTargets.js';

const ASSUMED_AGE_YEARS = 35;
const ASSUMED_ACTIVITY_FACTOR = 1.5;
const SEX_OFFSET_KCAL = { f: -161, m: 5 };

/** Mifflin-St Jeor. Only onboarding's editable guess uses it; adaptive targets never do. */
function guessExpenditureKcal({ sex, heightCm, weightKg }) {
  return (10 * weightKg + 6.25 * heightCm - 5 * ASSUMED_AGE_YEARS + SEX_OFFSET_KCAL[sex]) * ASSUMED_ACTIVITY_FACTOR;
}

/** `answers` holds the profile's fields and `weightKg`. Calories are rounded to 10, as befits a guess. */
export function guessStartingTargets(answers) {
  const kcal = guessExpenditureKcal(answers) + calculateGoalOffsetKcal(answers);
  return { kcal: clampTargetKcal(Math.round(kcal / 10) * 10), proteinG: calculateProteinTarget(answers) };
}
