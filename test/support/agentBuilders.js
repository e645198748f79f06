import { buildRecord } from './builders.js';

export function buildAgentLink(fields) {
  return buildRecord({ label: 'Claude', access: 'write', lastSeen: null, revoked: false, ...fields });
}

/** `records` are results of the write builders below. The default time is 08:30 today in the default zone. */
export function buildAgentChange({ createdAt = '2027-01-12T07:30:00.000Z', ...fields }) {
  return buildRecord({ linkId: 'link', tool: 'log_food', createdAt, updatedAt: createdAt, ...fields });
}

export function buildCreation(collection, record) {
  return { collection, before: null, after: record };
}

export function buildUpdate(collection, record, fields) {
  return { collection, before: record, after: { ...record, ...fields } };
}
