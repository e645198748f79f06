import * as healthKit from '@kingstinct/react-native-healthkit';
import { createHealthStore } from './healthStore.ios';

jest.mock('expo-application', () => ({ applicationId: 'app.plateline' }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(async () => 1),
  isHealthDataAvailable: jest.fn(() => true),
  queryQuantitySamples: jest.fn(async () => []),
  queryQuantitySamplesWithAnchor: jest.fn(async () => ({ samples: [], deletedSamples: [], newAnchor: 'anchor-1' })),
  requestAuthorization: jest.fn(async () => true),
  saveQuantitySample: jest.fn(async () => ({ uuid: 'NEW' })),
}));

const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
const INSTANT = new Date('2027-01-12T06:00Z');
const SAMPLE = { weighInId: 'monday', version: 7, kg: 80, instant: INSTANT };
const healthStore = createHealthStore();

function buildQuantitySample(uuid, bundleIdentifier) {
  return { uuid, quantity: 79.5, unit: 'kg', startDate: INSTANT, sourceRevision: { source: { bundleIdentifier } } };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [0, 'denied'],
  [1, 'denied'],
  [2, 'granted'],
])(
  'reports authorization status %d as %s after a request that resolves to true',
  async (status, expectedPermission) => {
    healthKit.authorizationStatusFor.mockReturnValueOnce(status);

    expect(await healthStore.requestPermission()).toBe(expectedPermission);
    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: [BODY_MASS], toShare: [BODY_MASS] });
  },
);

test('is unavailable on a device without HealthKit', async () => {
  healthKit.isHealthDataAvailable.mockReturnValueOnce(false);

  expect(await healthStore.getPermission()).toBe('unavailable');
});

test('is unavailable when the authorization request rejects', async () => {
  healthKit.requestAuthorization.mockRejectedValueOnce(new Error('Health data is restricted'));

  expect(await healthStore.requestPermission()).toBe('unavailable');
});

test('saves kilograms with the sync identifier and version', async () => {
  await healthStore.saveSamples([SAMPLE]);

  expect(healthKit.saveQuantitySample).toHaveBeenCalledWith(BODY_MASS, 'kg', 80, INSTANT, INSTANT, {
    HKMetadataKeySyncIdentifier: 'monday',
    HKMetadataKeySyncVersion: 7,
    HKWasUserEntered: true,
  });
});

test('returns the id of the stored sample when a save is repeated', async () => {
  healthKit.queryQuantitySamples.mockResolvedValueOnce([buildQuantitySample('STORED', 'app.plateline')]);

  expect(await healthStore.saveSamples([SAMPLE])).toEqual(['STORED']);
});

test('rejects when HealthKit returns no sample', async () => {
  healthKit.saveQuantitySample.mockResolvedValueOnce(undefined);

  await expect(healthStore.saveSamples([SAMPLE])).rejects.toThrow('weighInId "monday"');
});

test('deletes only this app’s sample with the sync identifier', async () => {
  healthKit.queryQuantitySamples.mockResolvedValueOnce([
    buildQuantitySample('EXTERNAL', 'com.example.scale'),
    buildQuantitySample('OWN', 'app.plateline'),
  ]);

  await healthStore.deleteSamples(['monday']);

  expect(healthKit.queryQuantitySamples.mock.lastCall[1].filter).toEqual({
    metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 'monday' },
  });
  expect(healthKit.deleteObjects.mock.calls).toEqual([[BODY_MASS, { uuid: 'OWN' }]]);
});

test('deletes nothing for a weigh-in without a sample', async () => {
  await healthStore.deleteSamples(['monday']);

  expect(healthKit.deleteObjects).not.toHaveBeenCalled();
});

test.each([
  [null, undefined],
  ['anchor-1', 'anchor-1'],
])('queries kilograms without a limit from the cursor %s', async (cursor, expectedAnchor) => {
  await healthStore.readExternalSamples({ cursor, since: INSTANT });

  expect(healthKit.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(BODY_MASS, {
    limit: 0,
    unit: 'kg',
    anchor: expectedAnchor,
    filter: { date: { startDate: INSTANT } },
  });
});

test('returns only the samples of other apps', async () => {
  healthKit.queryQuantitySamplesWithAnchor.mockResolvedValueOnce({
    samples: [buildQuantitySample('OWN', 'app.plateline'), buildQuantitySample('EXTERNAL', 'com.example.scale')],
    deletedSamples: [],
    newAnchor: 'anchor-2',
  });

  expect(await healthStore.readExternalSamples({ cursor: null, since: INSTANT })).toEqual({
    samples: [{ id: 'EXTERNAL', kg: 79.5, instant: INSTANT }],
    cursor: 'anchor-2',
  });
});

test('keeps the cursor while no sample of another app is readable', async () => {
  expect(await healthStore.readExternalSamples({ cursor: null, since: INSTANT })).toEqual({
    samples: [],
    cursor: null,
  });
});
