import { HttpsError } from 'firebase-functions/https';

const MAX_QUOTED_LENGTH = 80;
const MAX_ISSUE_COUNT = 5;

function describeIssue({ code, path, message, input }) {
  const name = path.join('.') || 'arguments';
  if (code === 'unrecognized_keys' || typeof input === 'object') return `${name}: ${message}`;
  return `${name}: ${message} (received ${JSON.stringify(input)?.slice(0, MAX_QUOTED_LENGTH) ?? 'nothing'})`;
}

/** Returns the parsed `input`, or throws invalid-argument naming each argument, what is allowed and what was received. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw new HttpsError('invalid-argument', result.error.issues.slice(0, MAX_ISSUE_COUNT).map(describeIssue).join('; '));
}
