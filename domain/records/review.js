import { z } from 'zod';
import { createRecordSchema, dateSchema } from './fields.js';
import { targetsSchema } from './targets.js';

const targetValuesSchema = targetsSchema.pick({ kcal: true, proteinG: true });

// The id is `weekStart`.
export const reviewSchema = createRecordSchema({
  weekStart: dateSchema,
  ruleId: z.string(),
  summary: z.string(),
  change: z.string(),
  oldTargets: targetValuesSchema,
  newTargets: targetValuesSchema,
});
