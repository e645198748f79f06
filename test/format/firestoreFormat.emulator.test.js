import { omit } from 'es-toolkit';
import { adminAuth, adminFirestore } from '../../dev/emulatorAdmin.js';
import { postToolCall } from '../support/agentClient.js';
import { NOW } from '../support/builders.js';
import { connectBackendServices, setServerNow } from '../support/emulatorAccount.js';
import { startPhone } from '../support/simulatedPhone.js';
import { waitUntil } from '../support/waitUntil.js';
import { documentsByPath, PAIRING_TOKEN, USER_ID } from './format1.js';

const login = { email: 'format-1@example.com', password: 'test-password' };
let phone;

beforeAll(async () => {
  await Promise.all([setServerNow(NOW), adminAuth.createUser({ uid: USER_ID, ...login })]);
  // JSON has no timestamp type, so the fixture holds `syncedAt` as text.
  for (const [path, { syncedAt, ...fields }] of Object.entries(documentsByPath)) {
    await adminFirestore.doc(path).set(syncedAt ? { ...fields, syncedAt: new Date(syncedAt) } : fields);
  }
  const backend = connectBackendServices();
  await backend.auth.signIn(login);
  phone = await startPhone({ remote: backend.createRemoteJournal(USER_ID), userId: USER_ID });
});

afterAll(() => phone.stop());

test('a new phone receives every format 1 record with every field', async () => {
  await waitUntil(() => expect(phone.sync.store.getState().isProfileConfirmed).toBe(true));

  const liveDocuments = Object.entries(documentsByPath).filter(
    ([path, { deleted }]) => path.startsWith('users/') && !deleted,
  );
  for (const [path, document] of liveDocuments) {
    const [, , collection = 'profile'] = path.split('/');
    expect(await phone.journal.listRecords(collection, { ids: [document.id] })).toMatchObject([
      omit(document, ['syncedAt']),
    ]);
  }
});

test('a format 1 pairing token still reads the journal', async () => {
  const { body } = await postToolCall({ token: PAIRING_TOKEN }, 'get_day');

  expect(body.entries.map(({ name }) => name)).toEqual(['Honey', 'Egg, whole, raw, fresh']);
});
