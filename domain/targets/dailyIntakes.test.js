import { buildDayStatus, buildEntry, buildQuickAdd, buildTargets } from '../../test/support/builders.js';
import { buildIntake } from '../../test/support/weightHistory.js';
import { isFullyLogged, summarizeDailyIntakes } from './dailyIntakes.js';

describe('summarizeDailyIntakes', () => {
  const targetsHistory = [buildTargets({ kcal: 2300 }), buildTargets({ effectiveFrom: '2027-01-12', kcal: 2150 })];

  test('totals the entries of a date with its target and its first and last times', () => {
    const entries = [buildQuickAdd({ kcal: 500, time: '19:00' }), buildEntry({ grams: 100, time: '08:00' })];

    expect(summarizeDailyIntakes({ entries, dayStatuses: [], targetsHistory })).toEqual([
      {
        date: '2027-01-12',
        kcal: 879,
        proteinG: 13.2,
        targetKcal: 2150,
        firstEntryTime: '08:00',
        lastEntryTime: '19:00',
        status: null,
      },
    ]);
  });

  test('lists a marked date without entries, in date order', () => {
    const intakes = summarizeDailyIntakes({ entries: [buildEntry()], dayStatuses: [buildDayStatus()], targetsHistory });

    expect(intakes).toMatchObject([
      { date: '2027-01-11', kcal: 0, targetKcal: 2300, firstEntryTime: null, status: 'complete' },
      { date: '2027-01-12' },
    ]);
  });
});

describe('isFullyLogged at a target of 2,200 kcal', () => {
  test.each([
    ['60% without an evening entry', { kcal: 1320, lastEntryTime: '12:30' }],
    ['20% with entries at 13:59 and 17:00', { kcal: 440, firstEntryTime: '13:59', lastEntryTime: '17:00' }],
    ['an empty day marked complete', { kcal: 0, firstEntryTime: null, lastEntryTime: null, status: 'complete' }],
  ])('includes %s', (_description, fields) => {
    expect(isFullyLogged(buildIntake(fields))).toBe(true);
  });

  test.each([
    ['under 60% with no entry from 17:00', { kcal: 1319, lastEntryTime: '16:59' }],
    ['under 60% with no entry before 14:00', { kcal: 1319, firstEntryTime: '14:00' }],
    ['under 20% with entries across the day', { kcal: 439 }],
    ['a day on target that is marked partial', { status: 'partial' }],
  ])('excludes %s', (_description, fields) => {
    expect(isFullyLogged(buildIntake(fields))).toBe(false);
  });
});
