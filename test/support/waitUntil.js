import { retry } from 'es-toolkit';

/** Repeats `assertion` until it passes, for up to 30 s. For tests that render no screen. */
export function waitUntil(assertion) {
  return retry(async () => assertion(), { retries: 300, delay: 100 });
}
