import { httpsCallable } from 'firebase/functions';
import { createAuthService } from './authService';
import { createRemoteJournal } from './remoteJournal';

export function createBackendServices({ auth, firestore, functions }) {
  /**
   * Resolves to the callable's result. Rejects with `code` set to `functions/<HttpsError code>`; an unreachable server
   * gives `functions/internal` and a timeout `functions/deadline-exceeded`.
   */
  async function callFunction(name, payload = {}, { timeoutMs = 30_000 } = {}) {
    const { data } = await httpsCallable(functions, name, { timeout: timeoutMs })(payload);
    return data;
  }

  return {
    auth: createAuthService(auth),
    createRemoteJournal: (userId) => createRemoteJournal(firestore, userId),
    callFunction,
  };
}
