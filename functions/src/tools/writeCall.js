import { randomUUID } from 'node:crypto';
import stringifyStably from 'fast-json-stable-stringify';
import { hashText } from '../hashText.js';
import { SERVER_COLLECTIONS } from '../serverCollections.js';
import { createArgumentError } from './argumentSchemas.js';

const REQUEST_RETENTION_MS = 24 * 60 * 60 * 1000;

function getRequestReference({ firestore, userId, caller }, requestId) {
  // Each caller has its own namespace, because two models can choose the same id.
  const key = [userId, caller.linkId ?? caller.origin, requestId].join('/');
  return firestore.collection(SERVER_COLLECTIONS.toolRequests).doc(hashText(key));
}

/** Resolves to the stored outcome of an earlier call with the same `requestId`, or to null. */
async function findEarlierOutcome({ requestId, callHash }, context, transaction) {
  const request = (await transaction.fetchSnapshot(getRequestReference(context, requestId))).data();
  if (!request || request.expiresAt.toDate() <= context.clock.now()) return null;

  const outcome = JSON.parse(request.outcomeJson);
  if (request.callHash === callHash || context.caller.ignoresRetryArguments) return outcome;
  throw createArgumentError({
    code: 'already-exists',
    name: 'requestId',
    value: requestId,
    requirement: 'Was used with other arguments in the last 24 hours. Nothing was written; send a new requestId',
  });
}

/** Runs the handler and, for a link, stores the AgentChange from which the app can undo its writes. */
async function runRecordedHandler(tool, input, context, transaction) {
  const records = [];
  function writeRecord(collection, fields, previous = null, options = {}) {
    const after = transaction.writeRecord(collection, fields, previous, options);
    if (!options.isLowPriority) records.push({ collection, before: previous?.deleted ? null : previous, after });
    return after;
  }

  const result = tool.outputSchema.parse(await tool.handler(input, context, { ...transaction, writeRecord }));
  const { linkId } = context.caller;
  if (linkId && records.length > 0) transaction.writeRecord('agentChanges', { linkId, tool: tool.name, records });

  const writes = records.map(({ collection, before, after }) => ({
    collection,
    id: after.id,
    isCreated: before === null,
    isDeleted: after.deleted,
  }));
  return { result, writes };
}

/**
 * Runs a write tool atomically, and at most once for each `requestId`.
 *
 * Every call reads the user's revision document first and replaces it in its commit, so of two parallel calls one runs
 * again and sees the other's records. That keeps day totals, sessions and set indexes right without locking queries.
 */
export function runWriteCall(tool, input, context) {
  const { firestore, journal, userId, clock } = context;
  const { requestId } = input;
  const revisionReference = firestore.collection(SERVER_COLLECTIONS.toolRequests).doc(`revision-${userId}`);
  const callHash = hashText(stringifyStably([tool.name, input]));

  return journal.runOptimisticTransaction(async (transaction) => {
    const [earlierOutcome] = await Promise.all([
      requestId && findEarlierOutcome({ requestId, callHash }, context, transaction),
      transaction.fetchSnapshot(revisionReference),
    ]);
    if (earlierOutcome) return earlierOutcome;

    const outcome = await runRecordedHandler(tool, input, context, transaction);
    const commonFields = { userId, expiresAt: new Date(clock.now().getTime() + REQUEST_RETENTION_MS) };
    transaction.writeDocument(revisionReference, { ...commonFields, revision: randomUUID() });
    if (requestId) {
      const request = { ...commonFields, callHash, outcomeJson: JSON.stringify(outcome) };
      transaction.writeDocument(getRequestReference(context, requestId), request);
    }
    return outcome;
  });
}
