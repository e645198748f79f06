import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { applicationId } from 'expo-application';
import { Linking } from 'react-native';

const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
// The library's types call these HKSyncIdentifier and HKSyncVersion, but it passes metadata keys on unchanged, and
// HealthKit replaces a sample only under these names.
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';
// `limit` 0 means no limit. Without `unit`, quantities arrive in the user's preferred unit.
const QUERY_OPTIONS = { limit: 0, unit: 'kg' };

// HealthKit reveals only the permission to write. Without the permission to read, it returns only this app's samples.
async function getPermission() {
  if (!isHealthDataAvailable()) return 'unavailable';
  return authorizationStatusFor(BODY_MASS) === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied';
}

// `requestAuthorization` resolves to true after a refusal too, and rejects where HealthKit is absent or restricted.
function requestPermission() {
  return requestAuthorization({ toRead: [BODY_MASS], toShare: [BODY_MASS] })
    .then(getPermission)
    .catch(() => 'unavailable');
}

function isOwnSample({ sourceRevision }) {
  return sourceRevision.source.bundleIdentifier === applicationId;
}

async function findSampleId(weighInId) {
  const filter = { metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: weighInId } };
  const samples = await queryQuantitySamples(BODY_MASS, { ...QUERY_OPTIONS, filter });
  return samples.find(isOwnSample)?.uuid ?? null;
}

async function saveSample({ weighInId, version, kg, instant }) {
  const metadata = { [SYNC_IDENTIFIER_KEY]: weighInId, [SYNC_VERSION_KEY]: version, HKWasUserEntered: true };
  const sample = await saveQuantitySample(BODY_MASS, 'kg', kg, instant, instant, metadata);
  if (!sample) throw new Error(`HealthKit did not save the sample for weighInId "${weighInId}"`);
  // `sample.uuid` is assigned before the save, so it identifies nothing when HealthKit kept the stored version.
  return (await findSampleId(weighInId)) ?? sample.uuid;
}

async function deleteSample(weighInId) {
  const uuid = await findSampleId(weighInId);
  if (uuid) await deleteObjects(BODY_MASS, { uuid });
}

async function readExternalSamples({ cursor, since }) {
  const { samples, newAnchor } = await queryQuantitySamplesWithAnchor(BODY_MASS, {
    ...QUERY_OPTIONS,
    anchor: cursor ?? undefined,
    filter: { date: { startDate: since } },
  });
  const externalSamples = samples
    .filter((sample) => !isOwnSample(sample))
    .map(({ uuid, quantity, startDate }) => ({ id: uuid, kg: quantity, instant: startDate }));
  // An empty result can mean that reading is denied. Advancing then would skip samples that a later grant reveals.
  return { samples: externalSamples, cursor: externalSamples.length > 0 ? newAnchor : cursor };
}

export function createHealthStore() {
  return {
    name: 'Apple Health',
    permissionPath: 'Profile › Apps › Plateline',
    getPermission,
    requestPermission,
    openSettings: () => Linking.openURL('x-apple-health://'),
    saveSamples: (samples) => Promise.all(samples.map(saveSample)),
    deleteSamples: (weighInIds) => Promise.all(weighInIds.map(deleteSample)),
    readExternalSamples,
  };
}
