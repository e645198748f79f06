import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/shared/state';
import { getCheckoutNotice } from '../checkoutNotices';

/** `activeAction` is 'purchase', 'restore' or null. `notice` has the banner props for the latest outcome, if any. */
export function useCheckout() {
  const { billing } = useServices();
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: ({ action, planId }) => (action === 'purchase' ? billing.purchase(planId) : billing.restore()),
  });
  const outcome = isError ? `${variables.action}Failed` : data;

  // The promise makes the button ignore a second tap that arrives before the next render.
  const runAction = (request) => new Promise((onSettled) => mutate(request, { onSettled }));

  return {
    activeAction: isPending ? variables.action : null,
    notice: getCheckoutNotice(outcome, billing.storeName),
    purchasePlan: (planId) => runAction({ action: 'purchase', planId }),
    restorePurchase: () => runAction({ action: 'restore' }),
  };
}
