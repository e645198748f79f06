import { useCallback } from 'react';
import { useDeviceValue } from '@/shared/hooks';

/** `{ isUnread, markRead }` for the review of `weekStart`. Reading a review also counts for every older one. */
export function useReadState(weekStart) {
  const [readWeekStart, setReadWeekStart] = useDeviceValue('readReviewWeekStart');
  const markRead = useCallback(() => setReadWeekStart(weekStart), [setReadWeekStart, weekStart]);
  return { isUnread: readWeekStart === null || weekStart > readWeekStart, markRead };
}
