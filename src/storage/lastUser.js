import { z } from 'zod';
import { LAST_USER_KEY } from './keys.js';

const lastUserSchema = z.object({ id: z.string(), email: z.string() }).nullable();

/** Resolves to the user who was signed in when the app last ran, or null. */
export async function readLastUser(storage) {
  const [[, text]] = await storage.multiGet([LAST_USER_KEY]);
  return lastUserSchema.parse(JSON.parse(text));
}

export function writeLastUser(storage, user) {
  return user ? storage.setItem(LAST_USER_KEY, JSON.stringify(user)) : storage.removeItem(LAST_USER_KEY);
}
