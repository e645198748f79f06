import { sumNutrients } from '@plateline/domain';

export function listRecordsOnDate(reader, collection, date) {
  return reader.listRecords(collection, (query) => query.where('date', '==', date));
}

/** Resolves to the Targets in force on `date`; a date before the first Targets uses the first. */
export async function loadTargets({ journal }, date) {
  const inForce = await journal.findFirstRecord('targets', (query) =>
    query.where('effectiveFrom', '<=', date).orderBy('effectiveFrom', 'desc'),
  );
  return inForce ?? journal.findFirstRecord('targets', (query) => query.orderBy('effectiveFrom'));
}

/** `remaining` is negative above a target, and null without `targets`. */
export function calculateDayBalance(dayEntries, targets) {
  const totals = sumNutrients(dayEntries);
  const remaining = targets && { kcal: targets.kcal - totals.kcal, proteinG: targets.proteinG - totals.proteinG };
  return { totals, remaining };
}
