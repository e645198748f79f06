import { randomUUID } from 'node:crypto';
import { createUserStorage, openJournal } from '../../src/storage/index.js';
import { NOW } from './builders.js';

export const fixedClock = { now: () => new Date(NOW) };

export function openTestJournal(storage, { userId = 'user', clock = fixedClock, createId = randomUUID } = {}) {
  return openJournal({ userStorage: createUserStorage(storage, userId), clock, createId });
}

/** Writes and stores `records`. Resolves to whether storage accepted them. */
export async function storeRecords(journal, collection, records) {
  await journal.writeRecords(records.map((fields) => ({ collection, fields })));
  return journal.flush();
}

/** Wraps `storage` so that every write fails once `remainingWriteCount` reaches 0, as if the process had stopped. */
export function limitWrites(storage, remainingWriteCount = Infinity) {
  const limitedStorage = { ...storage, remainingWriteCount };
  for (const method of ['setItem', 'removeItem']) {
    limitedStorage[method] = async (...writeArguments) => {
      if (limitedStorage.remainingWriteCount === 0) throw new Error('database or disk is full');
      limitedStorage.remainingWriteCount -= 1;
      return storage[method](...writeArguments);
    };
  }
  return limitedStorage;
}

/** Resolves once all work that needs no timer has finished. */
export function waitUntilIdle() {
  return new Promise(setImmediate);
}
