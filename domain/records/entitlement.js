import { z } from 'zod';
import { createRecordSchema, instantSchema } from './fields.js';

export const COACH_ENTITLEMENT_ID = 'coach';

export const entitlementSchema = createRecordSchema({
  coach: z.boolean(),
  state: z.enum(['none', 'trial', 'active', 'expired']),
  expiresAt: instantSchema.nullable(),
});

/** `entitlement` is null for a user who never subscribed. */
export function hasCoachAccess(entitlement, now) {
  if (!entitlement?.coach) return false;
  return entitlement.expiresAt === null || new Date(entitlement.expiresAt) > now;
}
