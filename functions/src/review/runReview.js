export function runReview() {
  return {};
}
