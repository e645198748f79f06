import { setTimeZone } from '../../test/support/timeZone.js';
import { buildIntake } from '../../test/support/weightHistory.js';
import { listIntakeDays } from './intakeSeries.js';

function listDayValues(field, options) {
  const defaults = { dailyIntakes: [], targetsHistory: [], fromDate: '2027-01-09', today: '2027-01-12' };
  return listIntakeDays({ ...defaults, ...options }).map((day) => day[field]);
}

test('lists 28 distinct dates across the daylight-saving change in Berlin', () => {
  setTimeZone('Europe/Berlin');

  const dates = listDayValues('date', { fromDate: '2027-03-08', today: '2027-04-04' });

  expect([new Set(dates).size, dates[0], dates.at(-1)]).toEqual([28, '2027-03-08', '2027-04-04']);
});

test('steps the target on the day that it takes effect', () => {
  const targetsHistory = [
    { effectiveFrom: '2027-01-04', kcal: 2300 },
    { effectiveFrom: '2027-01-11', kcal: 2150 },
  ];

  expect(listDayValues('targetKcal', { targetsHistory })).toEqual([2300, 2300, 2150, 2150]);
});

test('gives each day its logging state', () => {
  const dailyIntakes = [
    buildIntake({ date: '2027-01-10', kcal: 300 }),
    buildIntake({ date: '2027-01-11' }),
    buildIntake({ date: '2027-01-12' }),
  ];

  expect(listDayValues('loggingState', { dailyIntakes })).toEqual(['empty', 'partial', 'full', 'unfinished']);
});
