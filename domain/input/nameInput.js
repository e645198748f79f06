import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits.js';

/** A schema from a field's text to a name without surplus white space. Its errors are user-facing. */
export const nameInputSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/\s+/g, ' '))
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `A name can have at most ${MAX_NAME_LENGTH} characters.`);
