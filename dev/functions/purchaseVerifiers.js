export function createFakePurchaseVerifiers() {
  return {};
}
