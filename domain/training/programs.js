import { maxBy, sortBy } from 'es-toolkit';

/** Two phones can each activate a program while offline; the later write wins. Returns null when none is active. */
export function findActiveProgram(programs) {
  const activePrograms = programs.filter(({ active }) => active);
  return maxBy(activePrograms, ({ updatedAt }) => Date.parse(updatedAt)) ?? null;
}

/** In training order. A null `program` has no days. */
export function listProgramDays(program) {
  return sortBy(program?.days ?? [], ['order']);
}

export function getProgramDayName(day) {
  return day.name ?? `Day ${day.order + 1}`;
}

/** The name of the session's program day, if any of `programs` still has that day. */
export function getSessionName(session, programs) {
  const day = programs.flatMap(({ days }) => days).find(({ id }) => id === session.programDayId);
  return day ? getProgramDayName(day) : 'Workout';
}

/** A slot is one exercise of a program day. Slots and prescriptions with equal keys progress together. */
export function getSlotKey({ exerciseId, sets, reps }) {
  return `${exerciseId}:${sets}x${reps}`;
}

export function listProgramSlots(program) {
  return listProgramDays(program).flatMap((day) => day.exercises);
}

/** Of the slots that progress together with `slot`, the one whose load was edited last. */
export function findBaselineSlot(program, slot) {
  const linkedSlots = listProgramSlots(program).filter((candidate) => getSlotKey(candidate) === getSlotKey(slot));
  return maxBy(linkedSlots, ({ loadUpdatedAt }) => Date.parse(loadUpdatedAt));
}
