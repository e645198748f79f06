import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../limits.js';
import { createRecordSchema, idSchema } from './fields.js';

export const messageSchema = createRecordSchema({
  role: z.enum(['user', 'coach']),
  text: z.string().max(MAX_MESSAGE_LENGTH),
  photoUri: z.string().nullable(),
  createdEntryIds: z.array(idSchema),
  read: z.boolean(),
});
