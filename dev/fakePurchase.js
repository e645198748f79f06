// The fake store keeps no records: the id of a purchase holds everything that the fake verifiers need.
const PURCHASE_ID_PATTERN = /^(trial|active|expired)\.(\d{1,13})\.([\w-]+)$/;

export const FAKE_TRIAL_DAY_COUNT = 7;

export function createFakePurchase({ state, purchasedAt, accountToken }) {
  return { store: 'googlePlay', purchaseId: `${state}.${purchasedAt.getTime()}.${accountToken}` };
}

export function parseFakePurchaseId(purchaseId) {
  const [match, state, purchasedAtMs, accountToken] = PURCHASE_ID_PATTERN.exec(purchaseId) ?? [];
  return match ? { state, purchasedAt: new Date(Number(purchasedAtMs)), accountToken } : null;
}
