import { findActiveProgram, getNextSessionLimit, selectRelevantSessions, SESSION_READ_LIMITS } from '@plateline/domain';

async function readLatestSessions({ reader, program, toDate, limit }) {
  const sessions = await reader.listRecords('sessions', (query) =>
    query.where('deleted', '==', false).where('date', '<=', toDate).orderBy('date', 'desc').limit(limit),
  );
  const nextLimit = getNextSessionLimit({ program, sessions, limit });
  return nextLimit ? readLatestSessions({ reader, program, toDate, limit: nextLimit }) : sessions;
}

export function readSessionSetLogs(reader, sessions) {
  const sessionIds = sessions.map(({ id }) => id);
  return reader.listRecordsByField('setLogs', 'sessionId', sessionIds);
}

/** Resolves to `{ program, sessions }`: the active program or null, and the sessions up to `toDate` that it needs. */
export async function readProgramSessions(reader, toDate) {
  const program = findActiveProgram(await reader.listRecords('programs', (query) => query.where('active', '==', true)));
  const latestSessions = await readLatestSessions({ reader, program, toDate, limit: SESSION_READ_LIMITS[0] });
  return { program, sessions: selectRelevantSessions({ program, sessions: latestSessions }) };
}

/** Resolves to the result of `readProgramSessions` with the `setLogs`. `reader` is a journal or a transaction. */
export async function readTraining(reader, toDate) {
  const { program, sessions } = await readProgramSessions(reader, toDate);
  return { program, sessions, setLogs: await readSessionSetLogs(reader, sessions) };
}
