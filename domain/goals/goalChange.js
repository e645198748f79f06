import { calculateGoalOffsetKcal, calculateProteinTarget, clampTargetKcal } from '../targets/adaptiveTargets.js';
import { findTargetsForDate } from '../targets/targetsHistory.js';

/** The fields of today's Targets and of each Targets not yet in force. An edit applies to these; past days keep theirs. */
export function listEditableTargets(targetsHistory, today) {
  const current = { ...findTargetsForDate(targetsHistory, today), effectiveFrom: today };
  const upcoming = targetsHistory.filter(({ effectiveFrom }) => effectiveFrom > today);
  return [current, ...upcoming].map(({ effectiveFrom, kcal, proteinG, mode, tdeeKcal }) => ({
    id: effectiveFrom,
    effectiveFrom,
    kcal,
    proteinG,
    mode,
    tdeeKcal,
  }));
}

/** Returns the Targets fields to write when the goal, rate or protein of `profile` becomes that of `nextProfile`. */
export function applyGoalChange({ profile, nextProfile, targetsHistory, today, weightKg }) {
  const kcalChange = calculateGoalOffsetKcal(nextProfile) - calculateGoalOffsetKcal(profile);
  const { proteinGPerKg } = nextProfile;
  const isProteinChanged = proteinGPerKg !== profile.proteinGPerKg;
  if (kcalChange === 0 && !isProteinChanged) return [];

  return listEditableTargets(targetsHistory, today).map((targets) => ({
    ...targets,
    kcal: clampTargetKcal(targets.kcal + kcalChange),
    proteinG: isProteinChanged ? calculateProteinTarget({ weightKg, proteinGPerKg }) : targets.proteinG,
  }));
}
