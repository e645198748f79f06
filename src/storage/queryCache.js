import { runQuery } from './queries.js';

/** Keeps each query's result until its collection changes, so that an unchanged result keeps its identity. */
export function createQueryCache(values) {
  const resultsByCollection = new Map();

  function runCachedQuery(collection, query) {
    if (!resultsByCollection.has(collection)) resultsByCollection.set(collection, new Map());
    const results = resultsByCollection.get(collection);
    const queryKey = JSON.stringify(query);

    const result = results.get(queryKey) ?? runQuery(values, collection, query);
    if (result.records) results.set(queryKey, result);
    return result;
  }

  async function listRecords(collection, query = {}) {
    let result = runCachedQuery(collection, query);
    while (result.loadMissing) {
      await result.loadMissing();
      result = runCachedQuery(collection, query);
    }
    return result.records;
  }

  return {
    listRecords,
    /** Returns null when the query needs values that are not loaded. */
    peekRecords: (collection, query = {}) => runCachedQuery(collection, query).records ?? null,
    invalidateCollection: (collection) => resultsByCollection.delete(collection),
  };
}
