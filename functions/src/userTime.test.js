import { fromUserDateTime, toUserDateTime } from './userTime.js';

describe.each([
  ['America/Los_Angeles', '2027-01-12T02:30:00.000Z', '2027-01-11', '18:30'],
  ['Australia/Sydney', '2027-01-11T20:30:00.000Z', '2027-01-12', '07:30'],
  ['Asia/Kathmandu', '2027-01-11T18:15:00.000Z', '2027-01-12', '00:00'],
  ['America/New_York', '2027-03-14T07:30:00.000Z', '2027-03-14', '03:30'],
  // This wall-clock time does not exist in the zone of the test process.
  ['UTC', '2027-03-28T02:30:00.000Z', '2027-03-28', '02:30'],
])('in %s', (timeZone, instant, date, time) => {
  test(`${instant} is ${date} ${time}`, () => {
    expect(toUserDateTime(new Date(instant), timeZone)).toEqual({ date, time });
  });

  test(`${date} ${time} is ${instant}`, () => {
    expect(fromUserDateTime({ date, time }, timeZone).toISOString()).toBe(instant);
  });
});

test('names an invalid zone in its error', () => {
  expect(() => toUserDateTime(new Date(0), 'Mars/Olympus')).toThrow('"Mars/Olympus" is not an IANA time zone');
});
