import { useQueries } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit';
import { useDebounce } from 'use-debounce';
import { useDeviceStatus } from '@/shared/hooks';
import { useServices } from '@/shared/state';
import { fetchDatabaseFoods } from '../foodDatabase';

const DEBOUNCE_MS = 350;

/**
 * Searches the database for each of `names` once typing pauses. `getFoods(name)` is null until that search has ended,
 * and never the answer to an earlier text. `notice` is null, or the props of a `Banner` that explains a failure.
 */
export function useDatabaseSearch(names) {
  const { callFunction } = useServices();
  const { isOnline } = useDeviceStatus();
  const queries = uniq(compact(names).map((name) => name.toLowerCase()));
  const serializedQueries = JSON.stringify(queries);
  const [settledQueries] = useDebounce(serializedQueries, DEBOUNCE_MS);

  const results = useQueries({
    queries: queries.map((query) => ({
      queryKey: ['searchFood', query],
      queryFn: () => fetchDatabaseFoods(callFunction, { query }),
      enabled: isOnline && settledQueries === serializedQueries,
      staleTime: Infinity,
    })),
  });
  const failedResults = results.filter(
    ({ data, isError, isFetching }) => !data && (!isOnline || (isError && !isFetching)),
  );

  function getFoods(name) {
    const result = results[queries.indexOf(name.toLowerCase())];
    return !result || failedResults.includes(result) ? [] : (result.data ?? null);
  }

  function getNotice() {
    if (failedResults.length === 0) return null;
    if (!isOnline) return { message: 'You’re offline, so only your saved foods are shown.' };
    const isRateLimited = failedResults[0].error.code === 'functions/resource-exhausted';
    const cause = isRateLimited ? 'There have been too many searches for now' : 'Couldn’t reach the food database';
    return {
      message: `${cause}, so only your saved foods are shown.`,
      actionLabel: 'Try again',
      onAction: () => Promise.all(failedResults.map(({ refetch }) => refetch())),
    };
  }

  return { getFoods, notice: getNotice() };
}
