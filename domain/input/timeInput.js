import { z } from 'zod';

const TIME_PATTERN = /^(\d{1,2})(?:[:.,h]?(\d{2}))?(?:([ap])\.?m?\.?)?$/;

/** Reads "8:30", "08.30", "830", "8" and "8:30 PM" as HH:mm. Returns null for any other text. */
export function parseTimeOfDay(text) {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;

  const [, hourText, minuteText = '00', meridiem] = match;
  const typedHour = Number(hourText);
  if (typedHour > (meridiem ? 12 : 23) || Number(minuteText) > 59) return null;

  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

export const timeInputSchema = z
  .string()
  .transform(parseTimeOfDay)
  .refine((time) => time !== null, 'Time must be from 00:00 to 23:59, such as 8:30.');
