import { isEqual } from 'es-toolkit';
import { SERVER_COLLECTIONS } from '../serverCollections.js';

// A store account is `{ userId, accountToken, purchase }`. `accountToken` is the UUID that both stores attach to this
// user's purchases, and `purchase` is the `{ store, purchaseId }` behind the entitlement, or null.

export function getStoreAccountReference({ firestore, userId }) {
  return firestore.collection(SERVER_COLLECTIONS.storeAccounts).doc(userId);
}

export async function readStoreAccount(context) {
  return (await getStoreAccountReference(context).get()).data() ?? null;
}

/** Google Play names the account of a resubscription only until it is acknowledged; later the stored purchase decides. */
export function ownsSubscription(storeAccount, { accountToken, purchase }) {
  return accountToken ? accountToken === storeAccount?.accountToken : isEqual(purchase, storeAccount?.purchase);
}
