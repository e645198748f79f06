import { buildAccountRecords, NOW } from './builders';
import { launchApp } from './launchApp';
import { createMemoryAuth } from './memoryAuth';
import { createMemoryServer } from './memoryServer';

const USER = { id: 'test-user', email: 'user@example.com' };
const DEFAULT_FUNCTIONS = { runReview: () => ({ review: null }), searchFood: () => ({ foods: [] }) };

/**
 * Launches the app, signed in, against an in-memory backend. `profile` overrides profile fields (null: no profile),
 * `records` seeds the server by collection, and `functions` maps a callable's name to its implementation.
 * The other options and the result are those of `launchApp`, plus `server` and `userId`.
 */
export async function renderApp({ now = NOW, profile, records, functions, isSignedIn = true, ...launchOptions } = {}) {
  let serverNowOffsetMs = new Date(now) - Date.now();
  const server = createMemoryServer({
    clock: { now: () => new Date(Date.now() + serverNowOffsetMs) },
    records: buildAccountRecords({ userId: USER.id, profile, records }),
  });
  const backendServices = {
    auth: createMemoryAuth({ user: USER, isSignedIn }),
    createRemoteJournal: () => server.remote,
    callFunction: async (name, payload) => ({ ...DEFAULT_FUNCTIONS, ...functions })[name](payload, { server }),
  };

  const phone = await launchApp({ backendServices, now, ...launchOptions });
  function setNow(instant) {
    serverNowOffsetMs = new Date(instant) - Date.now();
    phone.setNow(instant);
  }
  return { ...phone, setNow, server, auth: backendServices.auth, userId: USER.id };
}
