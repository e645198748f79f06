import { agentAccessSchema, idSchema, nameInputSchema } from '@plateline/domain';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { parseInput } from '../parseInput.js';
import { addPairingToken, deletePairingTokens } from './pairingTokens.js';

const MAX_LINK_COUNT = 20;
const LAST_SEEN_INTERVAL_MS = 60_000;

const createInputSchema = z.strictObject({ label: nameInputSchema, access: agentAccessSchema });
const revokeInputSchema = z.strictObject({ id: idSchema });

/**
 * Creates a link in a journal `transaction`, or throws resource-exhausted at the limit of active links. It reads and
 * then writes, so the transaction's other reads must precede it and its other writes must follow it.
 */
export async function addAgentLink(transaction, { label, access }) {
  const activeLinks = await transaction.listRecords('agentLinks', (query) => query.where('revoked', '==', false));
  if (activeLinks.length >= MAX_LINK_COUNT) {
    throw new HttpsError('resource-exhausted', `The limit is ${MAX_LINK_COUNT} active agent links. Revoke one first.`);
  }
  return transaction.writeRecord('agentLinks', { label, access, lastSeen: null, revoked: false });
}

/** Resolves to the link, or to null if it is missing or revoked or the account is deleted. */
export async function findActiveLink(journal, linkId) {
  const [link, isUserDeleted] = await Promise.all([journal.getRecord('agentLinks', linkId), journal.isUserDeleted()]);
  return link && !link.revoked && !isUserDeleted ? link : null;
}

/** Writes `lastSeen` at most once a minute. The transaction reads the link again, so it cannot undo a revocation. */
export async function updateLastSeen({ journal, clock }, link) {
  const now = clock.now();
  const isStale = ({ lastSeen }) => lastSeen === null || Math.abs(now - new Date(lastSeen)) >= LAST_SEEN_INTERVAL_MS;
  if (!isStale(link)) return;

  await journal.runOptimisticTransaction(async (transaction) => {
    const currentLink = await transaction.getRecord('agentLinks', link.id);
    if (!currentLink || currentLink.revoked || !isStale(currentLink)) return;
    transaction.writeRecord('agentLinks', { lastSeen: now.toISOString() }, currentLink);
  });
}

export function createAgentLink(data, context) {
  const fields = parseInput(createInputSchema, data);
  return context.journal.runTransaction(async (transaction) => {
    const { id } = await addAgentLink(transaction, fields);
    return { id, token: addPairingToken(context, transaction.firestoreTransaction, id) };
  });
}

export async function revokeAgentLink(data, { firestore, journal }) {
  const { id } = parseInput(revokeInputSchema, data);
  await journal.runOptimisticTransaction(async (transaction) => {
    const link = await transaction.getRecord('agentLinks', id);
    if (!link) throw new HttpsError('not-found', `id: no agent link has the id "${id}".`);
    if (!link.revoked) transaction.writeRecord('agentLinks', { revoked: true }, link);
  });
  await deletePairingTokens(firestore, id);
  return {};
}
