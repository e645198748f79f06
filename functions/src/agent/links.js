export function createAgentLink() {
  return {};
}
export function revokeAgentLink() {
  return {};
}
