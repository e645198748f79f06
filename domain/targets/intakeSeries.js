import { keyBy } from 'es-toolkit';
import { listDates } from '../calendar/dates.js';
import { isFullyLogged } from './dailyIntakes.js';
import { findTargetsForDate } from './targetsHistory.js';

function getLoggingState(intake, today) {
  if (!intake) return 'empty';
  if (intake.date === today) return 'unfinished';
  return isFullyLogged(intake) ? 'full' : 'partial';
}

/**
 * Returns `{ date, kcal, targetKcal, loggingState }` for each date from `fromDate` to `today`. `loggingState` is
 * 'empty', 'partial', 'full' or 'unfinished' (today); only a 'full' day counts towards the estimate.
 */
export function listIntakeDays({ dailyIntakes, targetsHistory, fromDate, today }) {
  const intakesByDate = keyBy(dailyIntakes, ({ date }) => date);

  return listDates(fromDate, today).map((date) => ({
    date,
    kcal: intakesByDate[date]?.kcal ?? 0,
    targetKcal: findTargetsForDate(targetsHistory, date)?.kcal ?? null,
    loggingState: getLoggingState(intakesByDate[date], today),
  }));
}
