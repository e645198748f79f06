import { runInThisContext } from 'node:vm';

export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Lasts until the end of the test. Jest gives tests a copy of `process`, and only the real one changes the zone. */
export function setTimeZone(timeZone) {
  runInThisContext('process').env.TZ = timeZone;
}
