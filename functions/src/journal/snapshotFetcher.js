import { setImmediate } from 'node:timers/promises';
import { DocumentReference } from 'firebase-admin/firestore';

/**
 * Returns `fetchSnapshot(referenceOrQuery)`, which reads without a lock or a cache. Documents that are requested in the
 * same turn of the event loop share one round trip.
 */
export function createSnapshotFetcher(firestore) {
  let pendingReferences = [];
  let pendingSnapshots;

  async function fetchPendingDocuments() {
    await setImmediate();
    const references = pendingReferences;
    pendingReferences = [];
    return firestore.getAll(...references);
  }

  return async function fetchSnapshot(referenceOrQuery) {
    if (!(referenceOrQuery instanceof DocumentReference)) return referenceOrQuery.get();

    const index = pendingReferences.push(referenceOrQuery) - 1;
    if (index === 0) pendingSnapshots = fetchPendingDocuments();
    return (await pendingSnapshots)[index];
  };
}
