import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { FAKE_TRIAL_DAY_COUNT, parseFakePurchaseId } from '../fakePurchase.js';

function getExpiry({ state, purchasedAt }, now) {
  if (state === 'trial') return addDays(purchasedAt, FAKE_TRIAL_DAY_COUNT);
  if (state === 'active') return addMonths(purchasedAt, differenceInMonths(now, purchasedAt) + 1);
  return purchasedAt;
}

/** A trial ends without converting and an active subscription renews every month, so moving the clock shows both. */
export function createFakePurchaseVerifiers(clock) {
  const createVerifier = (store) => async (purchaseId) => {
    const fakePurchase = parseFakePurchaseId(purchaseId);
    if (!fakePurchase) return null;

    const now = clock.now();
    const expiry = getExpiry(fakePurchase, now);
    return {
      purchase: { store, purchaseId },
      accountToken: fakePurchase.accountToken,
      state: expiry > now ? fakePurchase.state : 'expired',
      expiresAt: expiry.toISOString(),
    };
  };

  return { appStore: createVerifier('appStore'), googlePlay: createVerifier('googlePlay') };
}
