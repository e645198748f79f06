import { syncHealthStore } from '@/features/health/syncHealthStore';
import { createControls } from '../../dev/standIns/controls';
import { createFakeHealthStore } from '../../dev/standIns/healthStore';
import { buildAccountRecords } from './builders';
import { createMemoryServer } from './memoryServer';
import { startPhone } from './simulatedPhone';
import { fixedClock as clock, storeRecords, waitUntilIdle } from './testJournal';

const phones = [];

afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.stop())));

export function createHealthServer(weighIns = []) {
  const records = buildAccountRecords({ userId: 'user', profile: { healthSync: true }, records: { weighIns } });
  return createMemoryServer({ clock, records });
}

/** Starts a phone and runs one health sync. Passing a stopped phone restarts it. */
export async function startHealthPhone({
  server = createHealthServer(),
  storage,
  controls = createControls(),
  healthStore = createFakeHealthStore({ controls }),
} = {}) {
  const phone = await startPhone({ remote: server.remote, storage });
  phones.push(phone);

  async function syncHealth() {
    await waitUntilIdle();
    await syncHealthStore({ journal: phone.journal, healthStore, clock });
    await waitUntilIdle();
  }
  await syncHealth();

  return {
    ...phone,
    server,
    controls,
    healthStore,
    syncHealth,
    writeWeighIn: (fields) => storeRecords(phone.journal, 'weighIns', [fields]),
    listSampleWeights: () => healthStore.listSamples().map(({ kg }) => kg),
  };
}
