export const reviewScreens = {};
export function useReviewSchedule() {}
export function TodayReviewCard() {
  return null;
}
