import { ReviewListScreen } from './screens/ReviewListScreen';
import { ReviewScreen } from './screens/ReviewScreen';

export { TodayReviewCard } from './components/TodayReviewCard';
export { useReviewSchedule } from './hooks/useReviewSchedule';

export const reviewScreens = { Reviews: ReviewListScreen, Review: ReviewScreen };
