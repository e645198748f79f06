import { Screen } from '@/shared/components';

export function PaywallTabScreen() {
  return <Screen title="Coach" />;
}
export const subscriptionScreens = {};
export function usePurchaseSync() {}
export function SubscriptionRow() {
  return null;
}
