import { random, retry } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { createSnapshotFetcher } from './snapshotFetcher.js';

const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];
const MAX_RETRY_COUNT = 40;
const BACKOFF_STEP_MS = 25;

/**
 * Runs `operation({ fetchSnapshot, writeDocument, firestoreTransaction })` and commits its writes atomically, on the
 * condition that each written document is still as `fetchSnapshot` read it, or absent if it was not read. On a conflict
 * it runs `operation` again.
 *
 * `fetchSnapshot` takes no lock. Two ordinary transactions that read and then write one document deadlock, and the SDK
 * retries the aborted one only after about a second; here the retry starts within milliseconds.
 */
export function runWithPreconditions(firestore, operation) {
  const fetchLatestSnapshot = createSnapshotFetcher(firestore);
  let isCommitting = false;

  async function runAttempt(firestoreTransaction) {
    const updateTimesByPath = new Map();

    async function fetchSnapshot(referenceOrQuery) {
      const snapshot = await fetchLatestSnapshot(referenceOrQuery);
      for (const { ref, updateTime } of snapshot.docs ?? [snapshot]) {
        if (!updateTimesByPath.has(ref.path)) updateTimesByPath.set(ref.path, updateTime);
      }
      return snapshot;
    }

    function writeDocument(reference, data) {
      const lastUpdateTime = updateTimesByPath.get(reference.path);
      if (lastUpdateTime) firestoreTransaction.update(reference, data, { lastUpdateTime });
      else firestoreTransaction.create(reference, data);
    }

    isCommitting = false;
    const result = await operation({ fetchSnapshot, writeDocument, firestoreTransaction });
    isCommitting = true;
    return result;
  }

  return retry(() => firestore.runTransaction(runAttempt), {
    retries: MAX_RETRY_COUNT,
    delay: (attemptIndex) => random(0, BACKOFF_STEP_MS * (attemptIndex + 1)),
    // A query without its index also fails with FAILED_PRECONDITION, but before the commit.
    shouldRetry: (error) => isCommitting && CONFLICT_CODES.includes(error.code),
  });
}
