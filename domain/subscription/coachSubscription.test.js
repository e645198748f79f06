import { buildEntitlement, NOW } from '../../test/support/builders.js';
import { isEntitlementStale } from './coachSubscription.js';

test.each([
  ['a missing entitlement', false, null],
  ['an entitlement checked exactly a day ago', false, buildEntitlement({ updatedAt: '2027-01-11T08:00:00.000Z' })],
  ['an entitlement checked over a day ago', true, buildEntitlement({ updatedAt: '2027-01-11T07:59:59.000Z' })],
  ['an entitlement at its expiry', true, buildEntitlement({ updatedAt: NOW, expiresAt: NOW })],
  ['a refunded entitlement', true, buildEntitlement({ updatedAt: NOW, coach: false, state: 'expired' })],
])('%s is stale: %s', (_name, expected, entitlement) => {
  expect(isEntitlementStale(entitlement, new Date(NOW))).toBe(expected);
});
