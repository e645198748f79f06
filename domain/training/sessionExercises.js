import { range, sortBy, sumBy, uniq } from 'es-toolkit';
import { listExerciseSets, listSessionSets, sortSessionsNewestFirst } from './sessions.js';

function listSetRows(prescription, sets) {
  const loggedRows = sets.map((set) => ({ setIndex: set.setIndex, reps: set.reps, loadKg: set.loadKg, set }));
  const untickedRows = range(prescription?.sets ?? 0)
    .filter((setIndex) => !sets.some((set) => set.setIndex === setIndex))
    .map((setIndex) => ({ setIndex, reps: prescription.reps, loadKg: prescription.loadKg, set: null }));
  return sortBy([...loggedRows, ...untickedRows], ['setIndex']).map((row, index) => ({ ...row, setNumber: index + 1 }));
}

/**
 * `{ exerciseId, prescription, sets, rows }` for the prescribed exercises, then for those that only have sets, whose
 * `prescription` is null. A row is `{ setIndex, setNumber, reps, loadKg, set }`; `set` is null until it is ticked.
 */
export function listSessionExercises(session, setLogs) {
  const sessionSets = sortBy(listSessionSets(session, setLogs), ['createdAt']);
  const exerciseIds = uniq([...session.prescriptions, ...sessionSets].map(({ exerciseId }) => exerciseId));

  return exerciseIds.map((exerciseId) => {
    const prescription = session.prescriptions.find((candidate) => candidate.exerciseId === exerciseId) ?? null;
    const sets = listExerciseSets(session, exerciseId, sessionSets);
    return { exerciseId, prescription, sets, rows: listSetRows(prescription, sets) };
  });
}

/** The row after `rows`. It repeats the last one; its `reps` and `loadKg` are null when `rows` is empty. */
export function createExtraSetRow(rows) {
  const { setIndex, reps, loadKg } = rows.at(-1) ?? { setIndex: -1, reps: null, loadKg: null };
  return { setIndex: setIndex + 1, setNumber: rows.length + 1, reps, loadKg, set: null };
}

/** `{ exercise, row }` of the first unticked set from the exercise `exerciseId` on, wrapping around; or null. */
export function findUpcomingSet(sessionExercises, exerciseId) {
  const startIndex = Math.max(
    0,
    sessionExercises.findIndex((exercise) => exercise.exerciseId === exerciseId),
  );
  const untickedSets = [...sessionExercises.slice(startIndex), ...sessionExercises.slice(0, startIndex)].flatMap(
    (exercise) => exercise.rows.filter(({ set }) => !set).map((row) => ({ exercise, row })),
  );
  return untickedSets[0] ?? null;
}

export function summarizeSession(sessionExercises) {
  const sets = sessionExercises.flatMap((exercise) => exercise.sets);
  return {
    loggedSetCount: sets.length,
    rowCount: sumBy(sessionExercises, ({ rows }) => rows.length),
    repCount: sumBy(sets, ({ reps }) => reps),
    volumeKg: sumBy(sets, ({ reps, loadKg }) => reps * loadKg),
  };
}

/** `{ date, sets }` of the newest of `sessions` that has a set of the exercise, whatever it prescribed; or null. */
export function findLastExerciseResult({ sessions, setLogs }, exerciseId) {
  const results = sortSessionsNewestFirst(sessions).map((session) => ({
    date: session.date,
    sets: listExerciseSets(session, exerciseId, setLogs),
  }));
  return results.find(({ sets }) => sets.length > 0) ?? null;
}
