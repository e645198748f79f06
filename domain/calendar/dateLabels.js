import { format } from 'date-fns/format';
import { countDaysBetween, toLocalInstant } from './dates.js';

/** `pattern` uses date-fns tokens. */
export function formatCalendarDate(date, pattern = 'd MMM') {
  return format(toLocalInstant(date), pattern);
}

export function formatDayLabel(date, today) {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, isCurrentYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
