export { getChangeLogName } from './changeLog.js';
export { openJournal } from './journal.js';
export { readLastUser, writeLastUser } from './lastUser.js';
export { removeSyncedRecords } from './removeSyncedRecords.js';
export { StorageReadError } from './storedValues.js';
export { createUserStorage } from './userStorage.js';
