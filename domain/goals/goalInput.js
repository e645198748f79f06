import { z } from 'zod';
import { createMassInputSchema, createNumberInputSchema } from '../input/numberInput.js';
import { LIMITS } from '../limits.js';
import { convertFromKg, convertToKg } from '../units/conversions.js';
import { formatInputNumber } from '../units/formatting.js';
import { getMaxRateKg } from './goalLimits.js';

const MIN_RATE_KG = 0.04;
// LIMITS.proteinGPerKg per unit of body weight, rounded inwards.
const PROTEIN_RANGES = { kg: LIMITS.proteinGPerKg, lb: { min: 0.23, max: 1.58 } };

function getProteinPerUnit(proteinGPerKg, units) {
  return proteinGPerKg * convertToKg(1, units);
}

/** The goal form's texts for a profile. */
export function formatGoalInput({ units, goal, rateKgPerWeek, proteinGPerKg }) {
  return {
    goal,
    rate: rateKgPerWeek > 0 ? formatInputNumber(convertFromKg(rateKgPerWeek, units)) : '',
    protein: formatInputNumber(getProteinPerUnit(proteinGPerKg, units)),
  };
}

/**
 * From the goal form's texts to `{ goal, rateKgPerWeek, proteinGPerKg }`. A value that displays as the one in
 * `currentProfile` stays as stored, so that display rounding never moves a target.
 */
export function createGoalInputSchema({ units, weightKg, currentProfile = null }) {
  const protein = createNumberInputSchema({ label: 'Protein', range: PROTEIN_RANGES[units], unit: `g per ${units}` });
  const createRateSchema = (goal) =>
    createMassInputSchema({
      label: 'Weekly rate',
      rangeKg: { min: MIN_RATE_KG, max: getMaxRateKg({ goal, weightKg }) },
      units,
    });

  function toProfileFields({ goal, rate = 0, protein: proteinPerUnit }) {
    const fields = { goal, rateKgPerWeek: rate, proteinGPerKg: proteinPerUnit / convertToKg(1, units) };
    if (!currentProfile) return fields;

    const typedTexts = formatGoalInput({ units, ...fields });
    const currentTexts = formatGoalInput(currentProfile);
    return {
      goal,
      rateKgPerWeek: (typedTexts.rate === currentTexts.rate ? currentProfile : fields).rateKgPerWeek,
      proteinGPerKg: (typedTexts.protein === currentTexts.protein ? currentProfile : fields).proteinGPerKg,
    };
  }

  return z
    .discriminatedUnion('goal', [
      z.object({ goal: z.literal('lose'), rate: createRateSchema('lose'), protein }),
      z.object({ goal: z.literal('maintain'), protein }),
      z.object({ goal: z.literal('gain'), rate: createRateSchema('gain'), protein }),
    ])
    .transform(toProfileFields);
}

export const targetsInputSchema = z.object({
  kcal: createNumberInputSchema({
    label: 'Calories',
    range: LIMITS.targetKcal,
    unit: 'kcal',
    isInteger: true,
    allowsThousands: true,
  }),
  proteinG: createNumberInputSchema({
    label: 'Protein',
    range: LIMITS.targetProteinG,
    unit: 'g',
    isInteger: true,
    allowsThousands: true,
  }),
});
