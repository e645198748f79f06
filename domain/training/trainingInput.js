import { z } from 'zod';
import { nameInputSchema } from '../input/nameInput.js';
import { createMassInputSchema, createNumberInputSchema } from '../input/numberInput.js';
import { parseNumber } from '../input/parseNumber.js';
import { LIMITS } from '../limits.js';
import { prescriptionSchema } from '../records/training.js';
import { convertFromKg, convertToKg } from '../units/conversions.js';
import { formatInputNumber } from '../units/formatting.js';

// The reps are optional, so that the name stays the same while "60x8" is being typed.
const SET_TEXT_PATTERN = /^(.+?) (\d[\d.,]*) ?(?:(kg|lb)s?)? ?[x×*] ?(\d+)?$/i;

const repsInputSchema = createNumberInputSchema({ label: 'Reps', range: LIMITS.reps, isInteger: true });

/** The initial text of a load or increment field. Null gives an empty field. */
export function formatLoadInput(kg, units) {
  return kg === null ? '' : formatInputNumber(convertFromKg(kg, units));
}

// A field shows `initialKg` rounded, so text that still reads the same gives the unrounded value back.
function createLoadInputSchema({ initialKg, ...options }) {
  const initialText = formatLoadInput(initialKg, options.units);
  return createMassInputSchema(options).transform((kg) =>
    formatLoadInput(kg, options.units) === initialText ? initialKg : kg,
  );
}

export function createSetInputSchema({ loadKg }, units) {
  return z.object({
    loadKg: createLoadInputSchema({ label: 'Load', rangeKg: LIMITS.loadKg, units, initialKg: loadKg }),
    reps: repsInputSchema,
  });
}

export function createSlotInputSchema(slot, units) {
  return createSetInputSchema(slot, units).extend({
    sets: createNumberInputSchema({ label: 'Sets', range: LIMITS.setCount, isInteger: true }),
    incrementKg: createLoadInputSchema({
      label: 'Increment',
      rangeKg: LIMITS.incrementKg,
      units,
      initialKg: slot.incrementKg,
    }),
    restSec: createNumberInputSchema({ label: 'Rest', range: LIMITS.restSec, unit: 'seconds', isInteger: true }),
  });
}

export const programDraftSchema = z.object({
  name: nameInputSchema,
  active: z.boolean(),
  days: z.array(
    z.object({
      dayId: z.string(),
      name: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(nameInputSchema.nullable()),
      slots: z.array(prescriptionSchema).min(1, 'Add at least one exercise to this day.'),
    }),
  ),
});

/** Splits text such as "bench 60x8" into `{ name, loadKg, reps }`. A number that is not given is null. */
export function parseSetText(text, units) {
  const normalized = text.trim().replace(/\s+/g, ' ');
  const [, name, loadText = '', typedUnits = units, repsText] = SET_TEXT_PATTERN.exec(normalized) ?? [];
  const load = parseNumber(loadText);
  if (load === null) return { name: normalized, loadKg: null, reps: null };
  return { name, loadKg: convertToKg(load, typedUnits.toLowerCase()), reps: repsText ? Number(repsText) : null };
}
