export function deleteAccount() {
  return {};
}
