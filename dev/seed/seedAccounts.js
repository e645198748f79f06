import { adminAuth } from '../emulatorAdmin.js';
import { DEMO_LOGIN, NEW_LOGIN } from '../testLogins.js';
import { seedDemoJournal } from './demoJournal.js';

async function hasAuthUser({ email }) {
  const { users } = await adminAuth.getUsers([{ email }]);
  return users.length > 0;
}

/** Creates the test logins that the emulators lack. Records logged in an earlier run are kept. */
export async function seedTestLogins() {
  for (const login of [NEW_LOGIN, DEMO_LOGIN]) {
    if (!(await hasAuthUser(login))) await adminAuth.createUser(login);
  }
  const { uid } = await adminAuth.getUserByEmail(DEMO_LOGIN.email);
  await seedDemoJournal({ userId: uid, now: new Date() });
}
