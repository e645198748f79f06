const FORMAT_VERSION = 1;

// The only key outside a user's prefix: `{ id, email }` of the signed-in user.
export const LAST_USER_KEY = `plateline/v${FORMAT_VERSION}/lastUser`;

// Every stored value is a JSON object. Below a user's prefix:
//   records/<collection>/<partition>   record id → { record, syncState }
//   locations/<collection>/<shard>     record id → partition, for collections with several partitions
//   unsent                             key of each partition with a pending or failed record → true
//   cursors                            collection → pull cursor and backfill position
//   device                             name → value that belongs to this phone and is never synced
export const UNSENT_KEY = 'unsent';
export const CURSORS_KEY = 'cursors';
export const DEVICE_KEY = 'device';
// These two exist only while a multi-key write is in progress.
export const REDO_LOG_KEY = 'redoLog';
export const RESET_MARKER_KEY = 'resetMarker';
export const QUARANTINE_PREFIX = 'quarantine/';

export function getUserPrefix(userId) {
  return `plateline/v${FORMAT_VERSION}/${userId}/`;
}

export function getPartitionKey(collection, partition = '') {
  return `records/${collection}/${partition}`;
}

export function getLocationsKey(collection, shard) {
  return `locations/${collection}/${shard}`;
}

/** Returns null when `key` is not a partition key. */
export function parsePartitionKey(key) {
  const [kind, collection, partition] = key.split('/');
  return kind === 'records' ? { collection, partition } : null;
}
