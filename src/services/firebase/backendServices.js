import { TimeoutError, withTimeout } from 'es-toolkit';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import { createAuthService } from './authService';
import { createRemoteJournal } from './remoteJournal';

export function createBackendServices({ auth, firestore, functions }) {
  /**
   * Resolves to the callable's result. Rejects with `code` set to `functions/<HttpsError code>`; an unreachable server
   * gives `functions/internal` and a timeout `functions/deadline-exceeded`.
   */
  async function callFunction(name, payload = {}, { timeoutMs = 30_000 } = {}) {
    const callable = httpsCallable(functions, name, { timeout: timeoutMs });
    // The SDK's timeout starts only after it has an ID token, whose refresh takes 60 s to fail on a dead connection.
    const { data } = await withTimeout(() => callable(payload), timeoutMs).catch((error) => {
      if (!(error instanceof TimeoutError)) throw error;
      throw new FunctionsError('deadline-exceeded', `Callable ${name} exceeded timeoutMs ${timeoutMs}`);
    });
    return data;
  }

  return {
    auth: createAuthService(auth),
    createRemoteJournal: (userId) => createRemoteJournal({ auth, firestore }, userId),
    callFunction,
  };
}
