import { useCallback, useState } from 'react';
import { useToday } from '@/shared/hooks';

/** The displayed date and the open entry. Each navigation applies its `routeParams`, `{ date, entryId }`, once. */
export function useTodayState(routeParams) {
  const today = useToday();
  // Null follows the clock, so that a screen left on today shows the new day after midnight.
  const [pastDate, setPastDate] = useState(null);
  const [openEntryId, setOpenEntryId] = useState(null);
  const [appliedParams, setAppliedParams] = useState(null);
  const showDate = useCallback((date) => setPastDate(date < today ? date : null), [today]);

  if (routeParams && routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setOpenEntryId(routeParams.entryId ?? null);
    showDate(routeParams.date ?? today);
  }

  return { date: pastDate ?? today, today, showDate, openEntryId, setOpenEntryId };
}
