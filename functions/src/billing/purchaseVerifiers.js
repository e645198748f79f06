export function createPurchaseVerifiers() {
  return {};
}
export const billingSecrets = [];
