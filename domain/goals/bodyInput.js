import { z } from 'zod';
import { createMassInputSchema, createNumberInputSchema } from '../input/numberInput.js';
import { LIMITS } from '../limits.js';
import { sexSchema } from '../records/profile.js';
import { CM_PER_INCH } from '../units/conversions.js';

function createBodySchema(units, heightShape) {
  return z.object({
    units: z.literal(units),
    sex: z.enum(sexSchema.options, 'Choose one. It only sets your starting calories.'),
    weight: createMassInputSchema({ label: 'Weight', rangeKg: LIMITS.weightKg, units }),
    ...heightShape,
  });
}

/** From onboarding's fields to `{ units, sex, heightCm, weightKg }`. */
export const bodyInputSchema = z
  .discriminatedUnion('units', [
    createBodySchema('kg', {
      centimetres: createNumberInputSchema({ label: 'Height', range: LIMITS.heightCm, unit: 'cm' }),
    }),
    createBodySchema('lb', {
      feet: createNumberInputSchema({ label: 'Feet', range: { min: 3, max: 7 }, isInteger: true }),
      inches: createNumberInputSchema({
        label: 'Inches',
        range: { min: 0, max: 11.9 },
        isOptional: true,
        allowsFractions: true,
      }),
    }),
  ])
  .transform(({ units, sex, weight, centimetres, feet, inches }) => ({
    units,
    sex,
    weightKg: weight,
    heightCm: centimetres ?? (feet * 12 + (inches ?? 0)) * CM_PER_INCH,
  }))
  .refine(({ heightCm }) => heightCm >= LIMITS.heightCm.min, {
    path: ['feet'],
    error: 'Height must be at least 3 ft 4 in.',
  });
