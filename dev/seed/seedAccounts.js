import { adminAuth } from '../emulatorAdmin.js';
import { DEMO_LOGIN, NEW_LOGIN } from '../testLogins.js';
import { seedDemoJournal } from './demoJournal.js';

async function hasAuthUser({ email }) {
  const { users } = await adminAuth.getUsers([{ email }]);
  return users.length > 0;
}

/** Creates the test logins that the emulators lack. Records logged in an earlier run are kept. */
export async function seedTestLogins() {
  if (!(await hasAuthUser(NEW_LOGIN))) await adminAuth.createUser(NEW_LOGIN);
  if (await hasAuthUser(DEMO_LOGIN)) return;

  const { uid } = await adminAuth.createUser(DEMO_LOGIN);
  await seedDemoJournal({ userId: uid, now: new Date() });
}
