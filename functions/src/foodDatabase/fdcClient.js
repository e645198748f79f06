export function createFdcClient() {
  return {};
}
