import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createRangeSchema, createRecordSchema, dateSchema, idSchema, instantSchema, nameSchema } from './fields.js';

export const MAX_PROGRAM_DAY_COUNT = 14;
export const MAX_DAY_EXERCISE_COUNT = 40;

const repsSchema = createRangeSchema(LIMITS.reps).int();
const loadKgSchema = createRangeSchema(LIMITS.loadKg);

export const prescriptionSchema = z.object({
  exerciseId: idSchema,
  sets: createRangeSchema(LIMITS.setCount).int(),
  reps: repsSchema,
  loadKg: loadKgSchema,
  incrementKg: createRangeSchema(LIMITS.incrementKg),
  restSec: createRangeSchema(LIMITS.restSec).int(),
});

const programDaySchema = z.object({
  id: idSchema,
  order: z.int().min(0),
  name: nameSchema.nullable().default(null),
  exercises: z.array(prescriptionSchema.extend({ loadUpdatedAt: instantSchema })).max(MAX_DAY_EXERCISE_COUNT),
});

export const programSchema = createRecordSchema({
  name: nameSchema,
  days: z.array(programDaySchema).max(MAX_PROGRAM_DAY_COUNT),
  active: z.boolean(),
});

export const exerciseSchema = createRecordSchema({ name: nameSchema });

export const sessionSchema = createRecordSchema({
  // Null for a workout without a program.
  programDayId: idSchema.nullable(),
  date: dateSchema,
  state: z.enum(['planned', 'active', 'done']),
  // Copied when the session starts, so editing the program never changes a past result.
  prescriptions: z.array(prescriptionSchema).max(MAX_DAY_EXERCISE_COUNT),
});

export const setLogSchema = createRecordSchema({
  sessionId: idSchema,
  exerciseId: idSchema,
  setIndex: z.int().min(0).max(999),
  reps: repsSchema,
  loadKg: loadKgSchema,
  doneAt: instantSchema,
});
