import { Linking } from 'react-native';
import { createPurchaseClient } from '@/services/purchaseClient';
import { createFakePurchase, FAKE_TRIAL_DAY_COUNT } from '../fakePurchase';

/** Replaces only the store. As in production, the `verifyPurchase` function writes the entitlement. */
export function createFakeBilling({ callFunction, controls, clock }) {
  const { getAccountToken, verifyPurchase, getEntitlement } = createPurchaseClient({ callFunction });

  async function getOffers() {
    const hasTrial = controls.getState().billingOutcome !== 'active';
    const trial = hasTrial ? { count: FAKE_TRIAL_DAY_COUNT, unit: 'day' } : null;
    return [{ planId: 'monthly', monthlyPrice: '£7.99', trial }];
  }

  async function simulatePurchase() {
    const accountToken = await getAccountToken();
    const { billingOutcome } = controls.getState();
    if (billingOutcome === 'failure') throw new Error('controls.billingOutcome is "failure"');
    return verifyPurchase(createFakePurchase({ state: billingOutcome, purchasedAt: clock.now(), accountToken }));
  }

  return {
    storeName: 'the test store',
    getOffers,
    purchase: simulatePurchase,
    restore: simulatePurchase,
    getEntitlement,
    finishPurchases: async () => [],
    subscribeToPurchases: () => () => {},
    openManagement: () => Linking.openURL('https://example.com/subscriptions'),
  };
}
