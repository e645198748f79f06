import { randomUUID } from 'node:crypto';
import { createNextVersion } from '@plateline/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { createRecordReader } from './recordReader.js';
import { getRecordReference, getUserReference } from './references.js';

const SERVER_WRITER_ID = 'server';

/** One user's journal on the server. Every server write to it goes through `runTransaction`. */
export function createServerJournal({ firestore, clock, userId }) {
  const userReference = getUserReference(firestore, userId);

  /**
   * Runs `operation(transaction)`, which Firestore may repeat and in which all reads precede all writes.
   * `transaction` has the journal's read functions, `writeRecord`, and `firestoreTransaction` for server-only documents.
   */
  function runTransaction(operation) {
    return firestore.runTransaction(async (firestoreTransaction) => {
      // Consecutive milliseconds make `createdAt` keep the order of the writes.
      let nextWriteMs = clock.now().getTime();

      /** `previous` is the version read in this transaction, or null for a new record. Returns the written record. */
      function writeRecord(collection, fields, previous = null) {
        const id = previous?.id ?? fields.id ?? randomUUID();
        const record = createNextVersion({
          collection,
          previous,
          fields: { ...fields, id },
          now: new Date(nextWriteMs++),
          writerId: SERVER_WRITER_ID,
        });
        firestoreTransaction.set(getRecordReference(userReference, collection, id), {
          ...record,
          syncedAt: FieldValue.serverTimestamp(),
        });
        return record;
      }

      const reader = createRecordReader(userReference, (source) => firestoreTransaction.get(source));
      // Checked inside the transaction, so that a write racing with account deletion cannot recreate data.
      await reader.assertUserNotDeleted();
      return operation({ ...reader, writeRecord, firestoreTransaction });
    });
  }

  return { ...createRecordReader(userReference, (source) => source.get()), runTransaction };
}
