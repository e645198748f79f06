export function createScriptedModel() {
  return {};
}
