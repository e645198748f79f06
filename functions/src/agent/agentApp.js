export function createAgentApp() {
  return {};
}
