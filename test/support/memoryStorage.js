const ANDROID_MAX_READ_LENGTH = 2 * 1024 * 1024;

/** The AsyncStorage methods that the app uses, with Android's limit on the size of a value. `texts` is the content. */
export function createMemoryStorage(texts = new Map()) {
  function readText(key) {
    const text = texts.get(key) ?? null;
    if (text?.length > ANDROID_MAX_READ_LENGTH) throw new Error('Row too big to fit into CursorWindow');
    return text;
  }

  return {
    texts,
    getAllKeys: async () => [...texts.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readText(key)]),
    async setItem(key, text) {
      texts.set(key, text);
    },
    async removeItem(key) {
      texts.delete(key);
    },
  };
}
