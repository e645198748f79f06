export function searchFood() {
  return {};
}
