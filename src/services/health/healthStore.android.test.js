import * as healthConnect from 'react-native-health-connect';
import { createHealthStore } from './healthStore.android';

jest.mock('expo-application', () => ({ applicationId: 'app.plateline' }));
jest.mock('react-native-health-connect', () => ({
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  deleteRecordsByUuids: jest.fn(async () => true),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  insertRecords: jest.fn(async () => ['record-1']),
  readRecords: jest.fn(async () => ({ records: [] })),
  requestPermission: jest.fn(),
}));

const TIME = '2027-01-12T06:00:00.000Z';
const READ_PERMISSION = { accessType: 'read', recordType: 'Weight' };
const WRITE_PERMISSION = { accessType: 'write', recordType: 'Weight' };
const healthStore = createHealthStore();

const readFromCursor = (cursor) => healthStore.readExternalSamples({ cursor, since: new Date(TIME) });

function buildWeightRecord(id, metadata) {
  return {
    time: TIME,
    weight: { inGrams: 79500, inKilograms: 79.5 },
    metadata: { id, dataOrigin: 'com.example.scale', ...metadata },
  };
}

function queueChangesPage(nextChangesToken, { records = [], ...fields } = {}) {
  const upsertionChanges = records.map((record) => ({ record }));
  const defaults = { deletionChanges: [], hasMore: false, changesTokenExpired: false };
  healthConnect.getChanges.mockResolvedValueOnce({ ...defaults, upsertionChanges, nextChangesToken, ...fields });
}

beforeEach(() => {
  jest.clearAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_PERMISSION, WRITE_PERMISSION]);
});

test.each([
  ['write access', 'granted', [WRITE_PERMISSION]],
  ['read access alone', 'denied', [READ_PERMISSION]],
])('reports %s as %s', async (_description, expectedPermission, grantedPermissions) => {
  healthConnect.getGrantedPermissions.mockResolvedValue(grantedPermissions);

  expect(await healthStore.requestPermission()).toBe(expectedPermission);
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_PERMISSION, WRITE_PERMISSION]);
});

test.each([1, 2])('is unavailable with SDK status %d', async (status) => {
  healthConnect.getSdkStatus.mockResolvedValue(status);

  expect(await healthStore.requestPermission()).toBe('unavailable');
  expect(healthConnect.initialize).not.toHaveBeenCalled();
});

test('is unavailable when the permission request rejects', async () => {
  healthConnect.requestPermission.mockRejectedValueOnce(new Error('Service unavailable'));

  expect(await healthStore.requestPermission()).toBe('unavailable');
});

test('saves kilograms with the client record id and version', async () => {
  const sampleIds = await healthStore.saveSamples([
    { weighInId: 'monday', version: 7, kg: 80, instant: new Date(TIME) },
  ]);

  expect(sampleIds).toEqual(['record-1']);
  expect(healthConnect.insertRecords).toHaveBeenCalledWith([
    {
      recordType: 'Weight',
      time: TIME,
      weight: { value: 80, unit: 'kilograms' },
      metadata: { clientRecordId: 'monday', clientRecordVersion: 7, recordingMethod: 3 },
    },
  ]);
});

test('deletes the stored records of the given weigh-ins', async () => {
  const records = ['monday', 'friday'].map((clientRecordId) =>
    buildWeightRecord(`${clientRecordId}-record`, { clientRecordId }),
  );
  healthConnect.readRecords.mockResolvedValueOnce({ records });

  await healthStore.deleteSamples(['monday', 'tuesday']);

  expect(healthConnect.readRecords.mock.lastCall[1].dataOriginFilter).toEqual(['app.plateline']);
  expect(healthConnect.deleteRecordsByUuids).toHaveBeenCalledWith('Weight', ['monday-record'], []);
});

test('deletes nothing for a weigh-in without a record', async () => {
  await healthStore.deleteSamples(['monday']);

  expect(healthConnect.deleteRecordsByUuids).not.toHaveBeenCalled();
});

test('reads every page of records without a cursor', async () => {
  queueChangesPage('token-1');
  healthConnect.readRecords
    .mockResolvedValueOnce({ records: [buildWeightRecord('first')], pageToken: 'page-2' })
    .mockResolvedValueOnce({ records: [buildWeightRecord('second')], pageToken: '' });

  expect(await readFromCursor(null)).toMatchObject({ samples: [{ id: 'first' }, { id: 'second' }], cursor: 'token-1' });
  expect(healthConnect.readRecords).toHaveBeenLastCalledWith('Weight', {
    timeRangeFilter: { operator: 'after', startTime: TIME },
    dataOriginFilter: [],
    pageToken: 'page-2',
  });
});

test('returns only the records of other apps from every page of changes', async () => {
  queueChangesPage('token-2', { records: [buildWeightRecord('own', { dataOrigin: 'app.plateline' })], hasMore: true });
  queueChangesPage('token-3', { records: [buildWeightRecord('external')] });

  expect(await readFromCursor('token-1')).toEqual({
    samples: [{ id: 'external', kg: 79.5, instant: new Date(TIME) }],
    cursor: 'token-3',
  });
  expect(healthConnect.getChanges.mock.calls).toEqual([[{ changesToken: 'token-1' }], [{ changesToken: 'token-2' }]]);
});

test('reads the records again when the changes token has expired', async () => {
  queueChangesPage('', { changesTokenExpired: true });
  queueChangesPage('token-2');
  healthConnect.readRecords.mockResolvedValueOnce({ records: [buildWeightRecord('external')] });

  expect(await readFromCursor('token-1')).toMatchObject({ samples: [{ id: 'external' }], cursor: 'token-2' });
});

test('reads nothing and resets the cursor without read access', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([WRITE_PERMISSION]);

  expect(await readFromCursor('token-1')).toEqual({ samples: [], cursor: null });
});
