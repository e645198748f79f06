import { DATE_FIELDS, idSchema, RECORD_SCHEMAS, shiftDate } from '@plateline/domain';
import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { DELETED_USERS_COLLECTION } from '../serverCollections.js';
import { getRecordReference } from './references.js';

/** Rules check only the type and size of a list, so a client-written document can be invalid. It then reads as null. */
function parseDocument(collection, document) {
  if (!document.exists) return null;
  const result = RECORD_SCHEMAS[collection].safeParse({ ...document.data(), id: document.id });
  if (!result.success) warn(`Skipped invalid document ${document.ref.path}`);
  return result.data ?? null;
}

/** Reads one user's records. `fetchSnapshot(referenceOrQuery)` reads either directly or within a transaction. */
export function createRecordReader(userReference, fetchSnapshot) {
  /** Resolves to the record, its tombstone or null. An `id` that is not a single path segment matches nothing. */
  async function getVersion(collection, id) {
    if (!idSchema.safeParse(id).success) return null;
    return parseDocument(collection, await fetchSnapshot(getRecordReference(userReference, collection, id)));
  }

  async function getRecord(collection, id) {
    const record = await getVersion(collection, id);
    return record?.deleted ? null : record;
  }

  async function getProfile() {
    const profile = await getRecord('profile', userReference.id);
    if (!profile) throw new HttpsError('failed-precondition', 'The user has no profile: onboarding is not finished.');
    return profile;
  }

  /** `refineQuery` receives the Firestore collection. Tombstones are dropped after the query, so they count in a limit. */
  async function listRecords(collection, refineQuery = (query) => query) {
    const { docs } = await fetchSnapshot(refineQuery(userReference.collection(collection)));
    return docs.map((document) => parseDocument(collection, document)).filter((record) => record && !record.deleted);
  }

  /** Both dates are inclusive; see `getRecordDate`. */
  function listRecordsBetween(collection, fromDate, toDate) {
    const field = DATE_FIELDS[collection];
    return listRecords(collection, (query) =>
      query.where(field, '>=', fromDate).where(field, '<', shiftDate(toDate, 1)),
    );
  }

  async function isUserDeleted() {
    const markerReference = userReference.firestore.collection(DELETED_USERS_COLLECTION).doc(userReference.id);
    return (await fetchSnapshot(markerReference)).exists;
  }

  async function assertUserNotDeleted() {
    if (await isUserDeleted()) throw new HttpsError('unauthenticated', 'The account has been deleted.');
  }

  return { getVersion, getRecord, getProfile, listRecords, listRecordsBetween, isUserDeleted, assertUserNotDeleted };
}
