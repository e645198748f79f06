import { millisecondsInDay } from 'date-fns/constants';

/**
 * Days from 1970-01-01 to `date`, which parses as midnight UTC. The per-weigh-in loops subtract these numbers because
 * `countDaysBetween` is too slow for them on an interpreter.
 */
export function toDayNumber(date) {
  return Date.parse(date) / millisecondsInDay;
}
