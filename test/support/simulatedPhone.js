import { createStore } from 'zustand/vanilla';
import { withOfflineSwitch } from '../../dev/standIns/offlineBackend.js';
import { startSync } from '../../src/sync/index.js';
import { createMemoryStorage } from './memoryStorage.js';
import { openTestJournal } from './testJournal.js';

/** The real journal and sync code, without screens, connected to `remote`. */
export async function startPhone({ remote, storage = createMemoryStorage(), isOnline = true, ...journalOptions }) {
  const deviceStatus = createStore(() => ({ isOnline, isForeground: true }));
  const backend = withOfflineSwitch({ auth: {}, createRemoteJournal: () => remote }, deviceStatus);
  const journal = await openTestJournal(storage, journalOptions);
  const sync = startSync({ journal, remote: backend.createRemoteJournal(), deviceStatus });

  return {
    journal,
    sync,
    storage,
    deviceStatus,
    setOnline: (value) => deviceStatus.setState({ isOnline: value }),
    stop() {
      sync.stop();
      return journal.close();
    },
  };
}
