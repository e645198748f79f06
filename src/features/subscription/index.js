import { PaywallScreen } from './screens/PaywallScreen';

export { SubscriptionRow } from './components/SubscriptionRow';
export { usePurchaseSync } from './hooks/usePurchaseSync';
export { PaywallTabScreen } from './screens/PaywallScreen';

export const subscriptionScreens = { Paywall: PaywallScreen };
