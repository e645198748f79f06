// The shapes follow the type declarations of expo-iap.
export const PRODUCT_ID = 'plateline.coach.monthly';

const FREE_WEEK = {
  type: 'introductory',
  paymentMode: 'free-trial',
  period: { unit: 'week', value: 1 },
  periodCount: 1,
};
const MONTHLY_PHASE = { billingPeriod: 'P1M', formattedPrice: '7,99 €', priceAmountMicros: '7990000' };

function buildPlayOffer(offerTokenAndroid, pricingPhaseList, fields) {
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList }, ...fields };
}

export const PLAY_OFFERS = {
  yearly: buildPlayOffer('yearly-token', [{ ...MONTHLY_PHASE, billingPeriod: 'P1Y' }]),
  monthly: buildPlayOffer('monthly-token', [MONTHLY_PHASE]),
  trial: buildPlayOffer(
    'trial-token',
    [{ billingPeriod: 'P1W', formattedPrice: 'Free', priceAmountMicros: '0' }, MONTHLY_PHASE],
    FREE_WEEK,
  ),
};

export function buildPlayProduct(subscriptionOffers) {
  return { id: PRODUCT_ID, displayPrice: 'Free', subscriptionOffers };
}

export function buildAppStoreProduct() {
  return { id: PRODUCT_ID, displayPrice: '$8.99', subscriptionGroupIdIOS: '20', subscriptionOffers: [FREE_WEEK] };
}

export function buildAppStorePurchase(fields) {
  return { id: '1001', transactionId: '1001', productId: PRODUCT_ID, purchaseState: 'purchased', ...fields };
}

export function buildPlayPurchase(fields) {
  const identifiers = { id: 'GPA.1', purchaseToken: 'play-token', productId: PRODUCT_ID };
  return { ...identifiers, purchaseState: 'purchased', isAcknowledgedAndroid: false, ...fields };
}
