export function verifyPurchase() {
  return {};
}
