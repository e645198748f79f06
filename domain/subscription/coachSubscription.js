import { addHours } from 'date-fns/addHours';
import { hasCoachAccess } from '../records/index.js';

// The product id of the monthly subscription in both stores.
export const COACH_PRODUCT_ID = 'plateline.coach.monthly';

const MAX_ENTITLEMENT_AGE_HOURS = 24;

/** The server rewrites the entitlement after every check with the store, so `updatedAt` is the time of that check. */
export function isEntitlementStale(entitlement, now) {
  if (!entitlement) return false;
  return !hasCoachAccess(entitlement, now) || now > addHours(entitlement.updatedAt, MAX_ENTITLEMENT_AGE_HOURS);
}
