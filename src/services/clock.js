import { getCalendars } from 'expo-localization';

export const systemClock = {
  now: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone,
};
