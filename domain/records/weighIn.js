import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createRangeSchema, createRecordSchema, dateSchema, timeSchema } from './fields.js';

export const weighInSchema = createRecordSchema({
  date: dateSchema,
  time: timeSchema,
  kg: createRangeSchema(LIMITS.weightKg),
  source: z.enum(['app', 'health', 'coach', 'agent']),
  healthSampleId: z.string().min(1).max(120).nullable(),
});
