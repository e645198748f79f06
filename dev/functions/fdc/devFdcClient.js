export function createDevFdcClient() {
  return {};
}
