import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useJournal, useServices } from '@/shared/state';
import { syncHealthStore } from '../syncHealthStore';

const STATUS_QUERY_KEY = ['healthStatus'];

/** `status` is the result of the latest `syncHealthStore`, or 'failed'. `requestSync` queues another run. */
export function useHealthStatus() {
  const journal = useJournal();
  const { healthStore, clock } = useServices();
  const queryClient = useQueryClient();

  const { data: status } = useQuery({ queryKey: STATUS_QUERY_KEY, queryFn: skipToken });
  const { mutate: requestSync } = useMutation({
    // Mutations with the same scope run one at a time.
    scope: { id: 'healthSync' },
    mutationFn: () => syncHealthStore({ journal, healthStore, clock }),
    onSettled: (result, error) => queryClient.setQueryData(STATUS_QUERY_KEY, error ? 'failed' : result),
  });
  return { status, requestSync };
}
