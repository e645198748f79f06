import { hash } from 'node:crypto';

/** SHA-256 in hexadecimal, which is also a valid Firestore document id. */
export function hashText(text) {
  return hash('sha256', text);
}
