import { clamp, pick, sumBy } from 'es-toolkit';
import { shiftDate } from '../calendar/dates.js';
import { LIMITS } from '../limits.js';
import { calculateAdaptiveTargets, calculateGoalOffsetKcal } from '../targets/adaptiveTargets.js';
import { findTargetsForDate } from '../targets/targetsHistory.js';

export const MAX_WEEKLY_CHANGE_KCAL = 150;

// Goal edits also write Targets but are exempt from the limit, so the earlier changes come from Reviews.
function calculateAllowedChangeKcal(previousReviews, effectiveFrom) {
  const fromDate = shiftDate(effectiveFrom, -6);
  const recentReviews = previousReviews.filter(({ figures }) => figures && figures.effectiveFrom >= fromDate);
  const usedKcal = sumBy(recentReviews, ({ oldTargets, newTargets }) => Math.abs(newTargets.kcal - oldTargets.kcal));
  return Math.max(0, MAX_WEEKLY_CHANGE_KCAL - usedKcal);
}

/** Applies each `[id, limitKcal]` step in order. `limits` lists those that changed the value, with their result. */
function applyLimits(initialKcal, steps) {
  const limits = [];
  let kcal = initialKcal;
  for (const [id, limitKcal] of steps) {
    const limitedKcal = limitKcal(kcal);
    if (limitedKcal !== kcal) limits.push({ id, kcal: limitedKcal });
    kcal = limitedKcal;
  }
  return { kcal, limits };
}

/** The targets before and after a review that runs on `today`. Without an estimate they hold and `calculation` is null. */
export function calculateTargetChange({ sunday, today, profile, estimate, weight, targetsHistory, previousReviews }) {
  const effectiveFrom = today > sunday ? today : shiftDate(sunday, 1);
  const oldTargets = pick(findTargetsForDate(targetsHistory, effectiveFrom), ['kcal', 'proteinG']);
  if (estimate.tdeeKcal === null) {
    return { effectiveFrom, oldTargets, newTargets: oldTargets, unclampedKcal: null, calculation: null };
  }

  const { unclampedKcal, proteinG } = calculateAdaptiveTargets(estimate, profile);
  const allowedChangeKcal = calculateAllowedChangeKcal(previousReviews, effectiveFrom);
  const { kcal, limits } = applyLimits(Math.round(unclampedKcal), [
    ['maintenance', (value) => (weight.needsMaintenance ? Math.round(estimate.tdeeKcal) : value)],
    ['floor', (value) => Math.max(value, LIMITS.targetKcal.min)],
    ['ceiling', (value) => Math.min(value, LIMITS.targetKcal.max)],
    ['noDecrease', (value) => (weight.isLosingRapidly ? Math.max(value, oldTargets.kcal) : value)],
    ['weeklyChange', (value) => clamp(value, oldTargets.kcal - allowedChangeKcal, oldTargets.kcal + allowedChangeKcal)],
  ]);

  return {
    effectiveFrom,
    oldTargets,
    newTargets: { kcal, proteinG },
    unclampedKcal,
    calculation: {
      goalOffsetKcal: calculateGoalOffsetKcal(profile),
      proteinGPerKg: profile.proteinGPerKg,
      allowedChangeKcal,
      limits,
    },
  };
}
