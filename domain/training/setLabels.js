import { formatMass } from '../units/formatting.js';

export function formatLoad(loadKg, units) {
  return loadKg === 0 ? 'Body weight' : formatMass(loadKg, units);
}

/** Consecutive sets at one load share it: "60 kg × 8; 100 kg × 5, 5, 4". */
export function formatSets(sets, units) {
  return sets
    .map(({ loadKg, reps }, index) => {
      if (sets[index - 1]?.loadKg === loadKg) return `, ${reps}`;
      return `${index > 0 ? '; ' : ''}${formatLoad(loadKg, units)} × ${reps}`;
    })
    .join('');
}

/** Minutes and seconds, such as "2:05". */
export function formatRestTime(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatPrescription({ sets, reps, loadKg, restSec }, units) {
  return `${sets} × ${reps} · ${formatLoad(loadKg, units)} · ${formatRestTime(restSec)} rest`;
}
