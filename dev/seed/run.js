import { PREVIEW_URL } from '../emulatorSettings.js';
import { DEMO_LOGIN, NEW_LOGIN } from '../testLogins.js';
import { seedTestLogins } from './seedAccounts.js';

await seedTestLogins();

console.log(`
Plateline: ${PREVIEW_URL} (once Metro has started)
  ${DEMO_LOGIN.email}  eight weeks of history
  ${NEW_LOGIN.email}   no profile yet
  Password: ${DEMO_LOGIN.password}
`);
