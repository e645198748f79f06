import { getUserPrefix } from './keys.js';

/** Restricts an AsyncStorage instance to one user's keys, which it addresses without their prefix. */
export function createUserStorage(storage, userId) {
  const prefix = getUserPrefix(userId);

  return {
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    /** Resolves to the texts in the order of `keys`, with null for an absent key. */
    async readTexts(keys) {
      const textsByKey = new Map(await storage.multiGet(keys.map((key) => prefix + key)));
      return keys.map((key) => textsByKey.get(prefix + key) ?? null);
    },
    writeText: (key, text) => storage.setItem(prefix + key, text),
    removeKey: (key) => storage.removeItem(prefix + key),
  };
}
