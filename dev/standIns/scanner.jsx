export function createFakeScanner() {
  return {};
}
