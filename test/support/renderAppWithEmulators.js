import { NOW } from './builders';
import { createEmulatorAccount, setServerNow } from './emulatorAccount';
import { launchApp } from './launchApp';

/** `renderApp` against the Firebase emulators, with the production backend services and the real functions. */
export async function renderAppWithEmulators({ now = NOW, profile, records, ...launchOptions } = {}) {
  const account = await createEmulatorAccount({ now, profile, records });
  const phone = await launchApp({ backendServices: account.backendServices, now, ...launchOptions });

  async function setNow(instant) {
    await setServerNow(instant);
    phone.setNow(instant);
  }
  return { ...account, ...phone, setNow };
}
