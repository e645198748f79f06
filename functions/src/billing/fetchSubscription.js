import { withTimeout } from 'es-toolkit';
import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

const STORE_TIMEOUT_MS = 10_000;

/**
 * Resolves to the store's current `{ purchase, accountToken, state, expiresAt }`, or to null when `purchaseId` is not a
 * paid coach subscription. `state` is 'trial', 'active' or 'expired'. Throws unavailable when the store request fails.
 */
export async function fetchSubscription({ purchaseVerifiers }, { store, purchaseId }) {
  try {
    return await withTimeout(() => purchaseVerifiers[store](purchaseId), STORE_TIMEOUT_MS);
  } catch (error) {
    logError(`The subscription request to store "${store}" failed`, error);
    throw new HttpsError('unavailable', `The subscription request to store "${store}" failed.`);
  }
}
