import { useQuery } from '@tanstack/react-query';
import { useDeviceStatus } from '@/shared/hooks';
import { useServices } from '@/shared/state';

/** The store's monthly plan. `offer` is undefined until it has loaded, and when the store lists none. */
export function useOffer() {
  const { billing } = useServices();
  const { isOnline } = useDeviceStatus();
  const query = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers(), enabled: isOnline });

  return { offer: query.data?.[0], isLoading: query.isFetching, reloadOffer: query.refetch };
}
