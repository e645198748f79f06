export function createFakeHealthStore() {
  return {};
}
