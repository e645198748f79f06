import { limitAsync, uniq } from 'es-toolkit';
import { REDO_LOG_KEY } from './keys.js';
import { applyPatch, parseStoredValue, StorageReadError } from './storedValues.js';

/**
 * A write-back cache of one user's stored values, with atomic writes across keys.
 *
 * AsyncStorage has no atomic batch on iOS, so `flush` first stores its patches as one redo log. After a crash between
 * two writes, opening the store applies the log again.
 */
export async function openValueStore(userStorage) {
  const valuesByKey = new Map();
  let storedKeys = null;
  let unflushedPatches = [];

  async function loadValues(keys) {
    const missingKeys = uniq(keys).filter((key) => !valuesByKey.has(key));
    if (missingKeys.length === 0) return;

    const texts = await userStorage.readTexts(missingKeys).catch((error) => {
      throw new StorageReadError(missingKeys.join(', '), error);
    });
    missingKeys.forEach((key, index) => {
      // A concurrent load may have cached and patched the value since this read began.
      if (!valuesByKey.has(key)) valuesByKey.set(key, parseStoredValue(key, texts[index]));
    });
  }

  async function loadKeyList() {
    storedKeys ??= await userStorage.listKeys();
  }

  /** Returns null until `loadKeyList` has resolved. The list can include keys whose value is empty. */
  function getKeysWithPrefix(prefix) {
    return storedKeys && uniq([...storedKeys, ...valuesByKey.keys()].filter((key) => key.startsWith(prefix)));
  }

  /** Each patched value must be loaded, which guarantees that an unreadable value is never overwritten. */
  function applyPatches(patches) {
    for (const patch of patches) {
      applyPatch(valuesByKey.get(patch.key), patch);
      unflushedPatches.push(patch);
    }
  }

  const flush = limitAsync(async () => {
    const patches = [...unflushedPatches];
    if (patches.length === 0) return;

    // Serialized before the first await, so that the values hold no patch that the log lacks.
    const texts = uniq(patches.map((patch) => patch.key)).map((key) => [key, JSON.stringify(valuesByKey.get(key))]);
    await userStorage.writeText(REDO_LOG_KEY, JSON.stringify({ patches }));
    for (const [key, text] of texts) {
      await (text === '{}' ? userStorage.removeKey(key) : userStorage.writeText(key, text));
    }
    await userStorage.removeKey(REDO_LOG_KEY);
    unflushedPatches = unflushedPatches.slice(patches.length);
  }, 1);

  await loadValues([REDO_LOG_KEY]);
  const { patches: interruptedPatches = [] } = valuesByKey.get(REDO_LOG_KEY);
  await loadValues(interruptedPatches.map((patch) => patch.key));
  applyPatches(interruptedPatches);

  return { loadValues, getValue: (key) => valuesByKey.get(key), loadKeyList, getKeysWithPrefix, applyPatches, flush };
}
