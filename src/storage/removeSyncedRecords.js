import { DEVICE_KEY, parsePartitionKey, QUARANTINE_PREFIX, REDO_LOG_KEY, RESET_MARKER_KEY } from './keys.js';
import { createSlotPatches, isUnsent } from './slots.js';
import { applyPatch, parseStoredValue } from './storedValues.js';

function applyPatchesByKey(valuesByKey, patches) {
  for (const patch of patches) {
    if (!valuesByKey.has(patch.key)) valuesByKey.set(patch.key, {});
    applyPatch(valuesByKey.get(patch.key), patch);
  }
}

/** Copies each value that does not parse under the quarantine prefix, where nothing reads or removes it. */
async function readOrQuarantineValues(userStorage, keys, createId) {
  const texts = await userStorage.readTexts(keys);
  const valuesByKey = new Map();
  for (const [index, key] of keys.entries()) {
    try {
      valuesByKey.set(key, parseStoredValue(key, texts[index]));
    } catch {
      await userStorage.writeText(`${QUARANTINE_PREFIX}${createId()}/${key}`, texts[index]);
    }
  }
  return valuesByKey;
}

function selectRetainedValues(valuesByKey) {
  const retainedValues = new Map([[DEVICE_KEY, valuesByKey.get(DEVICE_KEY) ?? {}]]);
  for (const [key, storedValue] of valuesByKey) {
    const collection = parsePartitionKey(key)?.collection;
    const unsentSlots = collection ? Object.values(storedValue).filter(isUnsent) : [];
    applyPatchesByKey(
      retainedValues,
      unsentSlots.flatMap((slot) => createSlotPatches(collection, slot)),
    );
  }
  return retainedValues;
}

/**
 * Reduces a closed journal to its unsent records and device values; the next sync downloads the rest again.
 * The marker makes `openJournal` repeat an interrupted run.
 */
export async function removeSyncedRecords(userStorage, createId) {
  const keys = (await userStorage.listKeys()).filter(
    (key) => key !== RESET_MARKER_KEY && !key.startsWith(QUARANTINE_PREFIX),
  );
  const valuesByKey = await readOrQuarantineValues(userStorage, keys, createId);
  applyPatchesByKey(valuesByKey, valuesByKey.get(REDO_LOG_KEY)?.patches ?? []);
  const retainedValues = selectRetainedValues(valuesByKey);

  await userStorage.writeText(RESET_MARKER_KEY, '{}');
  for (const [key, storedValue] of retainedValues) await userStorage.writeText(key, JSON.stringify(storedValue));
  await Promise.all(keys.filter((key) => !retainedValues.has(key)).map(userStorage.removeKey));
  await userStorage.removeKey(RESET_MARKER_KEY);
}
