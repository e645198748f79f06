import { retry } from 'es-toolkit';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Repeats `operation` with exponential backoff until it succeeds or `signal` aborts. Never rejects. */
export async function retryUntilAborted(operation, { signal, onError }) {
  await retry(operation, {
    signal,
    delay: (attemptIndex) => Math.min(FIRST_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS),
    shouldRetry: (error) => {
      if (!signal.aborted) onError(error);
      return !signal.aborted;
    },
  }).catch((error) => {
    if (!signal.aborted) throw error;
  });
}
