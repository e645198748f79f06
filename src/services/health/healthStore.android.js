import { applicationId } from 'expo-application';
import {
  deleteRecordsByUuids,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

const RECORD_TYPE = 'Weight';
const ACCESS_TYPES = ['read', 'write'];

async function initializeClient() {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function hasAccess(accessType) {
  const permissions = await getGrantedPermissions();
  return permissions.some((granted) => granted.recordType === RECORD_TYPE && granted.accessType === accessType);
}

// As on iOS, 'granted' means the permission to write. The user can withhold the permission to read separately.
async function getPermission() {
  if (!(await initializeClient())) return 'unavailable';
  return (await hasAccess('write')) ? 'granted' : 'denied';
}

async function showPermissionDialog() {
  if (await initializeClient()) {
    await requestPermission(ACCESS_TYPES.map((accessType) => ({ accessType, recordType: RECORD_TYPE })));
  }
  return getPermission();
}

function createWeightRecord({ weighInId, version, kg, instant }) {
  return {
    recordType: RECORD_TYPE,
    time: instant.toISOString(),
    // The library reads an unknown unit, such as 'kg', as grams.
    weight: { value: kg, unit: 'kilograms' },
    metadata: {
      clientRecordId: weighInId,
      clientRecordVersion: version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    },
  };
}

async function readAllRecords({ since, dataOriginFilter = [] }) {
  const options = { timeRangeFilter: { operator: 'after', startTime: since.toISOString() }, dataOriginFilter };
  let page = await readRecords(RECORD_TYPE, options);
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(RECORD_TYPE, { ...options, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

// Health Connect can reject the deletion of an id that it does not hold, so only stored ids are passed.
async function deleteSamples(weighInIds) {
  const ownRecords = await readAllRecords({ since: new Date(0), dataOriginFilter: [applicationId] });
  const recordIds = ownRecords
    .filter(({ metadata }) => weighInIds.includes(metadata.clientRecordId))
    .map(({ metadata }) => metadata.id);
  if (recordIds.length > 0) await deleteRecordsByUuids(RECORD_TYPE, recordIds, []);
}

// The token is taken first, so that the next run receives any record inserted during the read.
async function readSnapshot(since) {
  const { nextChangesToken } = await getChanges({ recordTypes: [RECORD_TYPE] });
  return { records: await readAllRecords({ since }), changesToken: nextChangesToken };
}

async function readChanges(changesToken, since) {
  const records = [];
  let page = { nextChangesToken: changesToken, hasMore: true };
  while (page.hasMore) {
    page = await getChanges({ changesToken: page.nextChangesToken });
    if (page.changesTokenExpired) return readSnapshot(since);
    records.push(...page.upsertionChanges.map(({ record }) => record));
  }
  return { records, changesToken: page.nextChangesToken };
}

async function readExternalSamples({ cursor, since }) {
  if (!(await hasAccess('read'))) return { samples: [], cursor: null };

  const { records, changesToken } = await (cursor ? readChanges(cursor, since) : readSnapshot(since));
  const samples = records
    .filter(({ metadata }) => metadata.dataOrigin !== applicationId)
    .map(({ metadata, weight, time }) => ({ id: metadata.id, kg: weight.inKilograms, instant: new Date(time) }));
  return { samples, cursor: changesToken };
}

export function createHealthStore() {
  return {
    name: 'Health Connect',
    permissionPath: 'App permissions › Plateline',
    getPermission,
    requestPermission: () => showPermissionDialog().catch(() => 'unavailable'),
    openSettings: openHealthConnectSettings,
    saveSamples: (samples) => insertRecords(samples.map(createWeightRecord)),
    deleteSamples,
    readExternalSamples,
  };
}
