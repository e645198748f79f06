import { TODAY } from '../../test/support/builders.js';
import {
  buildOneSlotProgram,
  buildPrescription,
  buildProgram,
  buildProgramDay,
  buildSets,
  buildSlot,
  buildTraining,
} from '../../test/support/trainingBuilders.js';
import { shiftDate } from '../calendar/dates.js';
import { convertToKg } from '../units/conversions.js';
import { dropLoad, raiseLoad } from './loads.js';
import { computeProgression, listLoadChanges } from './progression.js';
import { planNextWorkout } from './workouts.js';

const MET = [5, 5, 5];
const SHORT = [5, 5, 4];
const SKIPPED = [];

function getNextLoad(setsPerSession, program = buildProgram()) {
  const workouts = setsPerSession.map((sets, index) => ({ date: shiftDate('2027-01-01', index), sets }));
  return computeProgression(buildTraining({ program, workouts }), program.days.at(-1).exercises[0]).loadKg;
}

/** Lifts each prescribed load for the given reps. Returns the load prescribed after each session. */
function followProgram(repsPerSession, options) {
  const workouts = [];
  const getPrescription = () => planNextWorkout(buildTraining({ ...options, workouts })).exercises[0].prescription;

  return repsPerSession.map((repCounts, index) => {
    const prescription = getPrescription();
    const sets = buildSets(prescription.loadKg, repCounts);
    workouts.push({ date: shiftDate('2026-12-01', index), prescriptions: [prescription], sets });
    return getPrescription().loadKg;
  });
}

describe('after sessions that prescribed 3 × 5 at 100 kg with an increment of 2.5', () => {
  test.each([
    ['no session gives the starting load', [], 100],
    ['meeting the target adds the increment', [buildSets(100)], 102.5],
    ['exceeding the target reps adds one increment', [buildSets(100, [5, 6, 9])], 102.5],
    ['the increment is added to the load that was lifted', [buildSets(90)], 92.5],
    ['a warm-up does not count', [[[60, 3], ...buildSets(100)]], 102.5],
    [
      'the lowest of the heaviest sets decides',
      [
        [
          [105, 5],
          [100, 5],
          [95, 5],
        ],
      ],
      97.5,
    ],
    ['an extra short set at the same load does not count', [buildSets(100, [5, 3, 5, 5])], 102.5],
    ['one short session keeps the load', [buildSets(100, SHORT)], 100],
    ['two short sessions drop it by 10%', [buildSets(100, SHORT), buildSets(100, SHORT)], 90],
    ['unticked sets fall short', [buildSets(100, [5, 5]), buildSets(100, [5])], 90],
    ['two sessions without a set keep the load', [[], []], 100],
    ['a skipped session does not separate two short ones', [buildSets(100, SHORT), [], buildSets(100, SHORT)], 90],
  ])('%s', (_, setsPerSession, expectedKg) => {
    expect(getNextLoad(setsPerSession)).toBe(expectedKg);
  });
});

test('a met target restarts the count of short sessions', () => {
  expect(followProgram([SHORT, MET, SHORT])).toEqual([100, 102.5, 102.5]);
});

test('a drop restarts the count, however long the run of short sessions', () => {
  expect(followProgram(Array(9).fill(SHORT))).toEqual([100, 90, 90, 80, 80, 72.5, 72.5, 65, 65]);
});

test.each([
  ['raised', [MET, MET], 105],
  ['dropped', [SHORT, SHORT], 90],
])('a %s load survives any number of skipped sessions', (_, firstSessions, expectedKg) => {
  const loads = followProgram([...firstSessions, ...Array(10).fill(SKIPPED)]);

  expect(loads.slice(1)).toEqual(Array(11).fill(expectedKg));
});

test('135 lb raised 12 times by 5 lb is exactly 195 lb', () => {
  const program = buildOneSlotProgram({ loadKg: convertToKg(135, 'lb'), incrementKg: convertToKg(5, 'lb') });

  expect(followProgram(Array(12).fill(MET), { program, units: 'lb' }).at(-1)).toBe(convertToKg(195, 'lb'));
});

test.each([
  [102.5, 2.5, 'kg', 92.5],
  [10, 2.5, 'kg', 7.5],
  [11, 5, 'kg', 10],
  [2, 2.5, 'kg', 0],
  [0, 2.5, 'kg', 0],
  [45, 0, 'kg', 40.5],
  [185, 5, 'lb', 165],
  [15, 5, 'lb', 10],
])('a load of %d with an increment of %d %s drops to %d', (load, increment, units, expected) => {
  const options = { loadKg: convertToKg(load, units), incrementKg: convertToKg(increment, units), units };

  expect(dropLoad(options)).toBe(convertToKg(expected, units));
});

test('a load never rises above the storable maximum', () => {
  expect(raiseLoad({ loadKg: 999, incrementKg: 5, units: 'kg' })).toBe(1000);
});

test('an open session does not count yet', () => {
  const training = buildTraining({ workouts: [{ date: TODAY, state: 'active', sets: buildSets(100) }] });

  expect(computeProgression(training, buildSlot()).loadKg).toBe(100);
});

test('an edited load restarts progression and keeps the last result', () => {
  const program = buildOneSlotProgram({ loadKg: 80, loadUpdatedAt: '2027-01-11T12:00:00.000Z' });
  const training = buildTraining({ program, workouts: [{ date: '2027-01-11', sets: buildSets(100) }] });

  expect(computeProgression(training, buildSlot())).toMatchObject({
    loadKg: 80,
    lastResult: { date: '2027-01-11', outcome: 'met' },
  });
});

test('editing the increment does not change a past result', () => {
  expect(getNextLoad([buildSets(100)], buildOneSlotProgram({ incrementKg: 10 }))).toBe(102.5);
});

test.each([
  ['the same sets × reps progresses with it', {}, 102.5],
  ['other reps progresses separately', { reps: 8, loadKg: 70 }, 70],
])('after a squat session, a squat slot on another day with %s', (_, slotFields, expectedKg) => {
  const secondDay = buildProgramDay({ id: 'day-b', order: 1, exercises: [buildSlot(slotFields)] });

  expect(getNextLoad([buildSets(100)], buildProgram({ days: [buildProgramDay(), secondDay] }))).toBe(expectedKg);
});

test('lists only the load changes within the given dates', () => {
  const prescriptions = [buildPrescription({ loadKg: 102.5 })];
  const workouts = [
    { date: '2027-01-02', sets: buildSets(100) },
    { date: '2027-01-04', prescriptions, sets: buildSets(102.5, SHORT) },
    { date: '2027-01-06', prescriptions, sets: buildSets(102.5, SHORT) },
    { date: '2027-01-09', prescriptions: [buildPrescription({ loadKg: 92.5 })], sets: buildSets(92.5) },
  ];

  expect(listLoadChanges(buildTraining({ workouts }), { from: '2027-01-03', to: '2027-01-09' })).toEqual([
    { exerciseId: 'common-squat', date: '2027-01-06', direction: 'dropped', fromKg: 102.5, toKg: 92.5 },
    { exerciseId: 'common-squat', date: '2027-01-09', direction: 'rose', fromKg: 92.5, toKg: 95 },
  ]);
});
