import { setTimeZone } from '../../test/support/timeZone.js';
import { countDaysBetween, getWeekday, listDates, shiftDate, toLocalDate, toLocalTime } from './dates.js';

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test('28 days ending 2027-04-04 start on 2027-03-08', () => {
    expect(shiftDate('2027-04-04', -27)).toBe('2027-03-08');
  });

  test('a range across a daylight-saving change has distinct dates', () => {
    expect(new Set(listDates('2027-03-08', '2027-04-04')).size).toBe(28);
  });

  test('2027-01-10 is a Sunday', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });
});

test('counts backwards with a negative sign', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

test('lists no dates for a reversed range', () => {
  expect(listDates('2027-01-05', '2027-01-02')).toEqual([]);
});

test('reads an instant in the local zone', () => {
  setTimeZone('America/Los_Angeles');
  const instant = new Date('2027-01-12T02:30:00Z');

  expect([toLocalDate(instant), toLocalTime(instant)]).toEqual(['2027-01-11', '18:30']);
});
