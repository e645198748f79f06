export function createPairingCode() {
  return {};
}
