import { range } from 'es-toolkit';
import {
  buildOneSlotProgram,
  buildProgram,
  buildSession,
  buildTwoDayProgram,
} from '../../test/support/trainingBuilders.js';
import { shiftDate } from '../calendar/dates.js';
import { getNextSessionLimit, selectRelevantSessions } from './historyWindow.js';

function buildDailySquatSessions(count) {
  return range(count).map((index) => buildSession({ date: shiftDate('2027-01-11', -index) }));
}

test.each([
  ['stops once every slot has six sessions', buildProgram(), 24, 24, null],
  ['stops at the end of the history', buildTwoDayProgram(), 10, 24, null],
  [
    'stops at the last edit of a load',
    buildOneSlotProgram({ reps: 8, loadUpdatedAt: '2027-01-05T08:00:00.000Z' }),
    24,
    24,
    null,
  ],
  ['continues for a day that the latest sessions lack', buildTwoDayProgram(), 24, 24, 96],
  ['stops at the largest limit', buildTwoDayProgram(), 384, 384, null],
])('reading sessions %s', (_, program, sessionCount, limit, expectedLimit) => {
  expect(getNextSessionLimit({ program, sessions: buildDailySquatSessions(sessionCount), limit })).toBe(expectedLimit);
});

test('needs the sets of only six sessions per slot, however long the history', () => {
  const sessions = selectRelevantSessions({ program: buildProgram(), sessions: buildDailySquatSessions(300) });

  expect(sessions.map(({ date }) => date)).toEqual([
    '2027-01-11',
    '2027-01-10',
    '2027-01-09',
    '2027-01-08',
    '2027-01-07',
    '2027-01-06',
  ]);
});
