export function answerCoachMessage() {
  return {};
}
