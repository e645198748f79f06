import { uniq } from 'es-toolkit';
import { getSlotKey, listProgramDays, listProgramSlots } from './programs.js';
import { getSetLogRange, sortSessionsNewestFirst } from './sessions.js';

// Each session records the load that it prescribed, so progression never needs more sessions of a slot than this.
export const SLOT_WINDOW_SIZE = 6;
// The numbers of latest sessions to try, in turn. They are counts and not periods, so a long break loses no load.
export const SESSION_READ_LIMITS = [24, 96, 384];
const OPEN_SESSION_WINDOW_SIZE = 3;

export function findPrescription(session, slot) {
  const slotKey = getSlotKey(slot);
  return session.prescriptions.find((prescription) => getSlotKey(prescription) === slotKey);
}

/** The latest sessions that prescribed `slot`, newest first. */
export function listSlotSessions(slot, sessions) {
  const slotSessions = sessions.filter((session) => findPrescription(session, slot));
  return sortSessionsNewestFirst(slotSessions).slice(0, SLOT_WINDOW_SIZE);
}

/** The latest sessions of the days of `program`, newest first. */
export function listProgramSessions(program, sessions) {
  const dayIds = listProgramDays(program).map(({ id }) => id);
  const programSessions = sessions.filter(({ programDayId }) => dayIds.includes(programDayId));
  return sortSessionsNewestFirst(programSessions).slice(0, SLOT_WINDOW_SIZE);
}

/**
 * `sessions` is the result of reading the latest `limit` sessions, starting with `SESSION_READ_LIMITS[0]`.
 * Returns the next limit to read with, or null when older sessions are not needed.
 */
export function getNextSessionLimit({ program, sessions, limit }) {
  if (sessions.length < limit) return null;

  const olderSetsEndDate = getSetLogRange(sortSessionsNewestFirst(sessions).at(-1)).to;
  const needsOlderSessions = listProgramSlots(program).some(
    (slot) =>
      slot.loadUpdatedAt.slice(0, olderSetsEndDate.length) <= olderSetsEndDate &&
      listSlotSessions(slot, sessions).length < SLOT_WINDOW_SIZE,
  );
  return needsOlderSessions ? (SESSION_READ_LIMITS.find((nextLimit) => nextLimit > limit) ?? null) : null;
}

/** The sessions whose set logs decide the open session, the next workout and its loads. `program` can be null. */
export function selectRelevantSessions({ program, sessions }) {
  return sortSessionsNewestFirst(
    uniq([
      ...sortSessionsNewestFirst(sessions).slice(0, OPEN_SESSION_WINDOW_SIZE),
      ...listProgramSessions(program, sessions),
      ...listProgramSlots(program).flatMap((slot) => listSlotSessions(slot, sessions)),
    ]),
  );
}
