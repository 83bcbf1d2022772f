import { Platform } from 'react-native';

export const SUBSCRIPTION = 'premium.yearly';

const offer = (offerTokenAndroid, ...phases) => ({
  basePlanIdAndroid: 'yearly',
  offerTokenAndroid,
  pricingPhasesAndroid: {
    pricingPhaseList: phases.map(([billingPeriod, formattedPrice]) => ({ billingPeriod, formattedPrice })),
  },
});

const DETAILS = {
  ios: { displayPrice: '24,99 €', subscriptionPeriodNumberIOS: '1', subscriptionPeriodUnitIOS: 'year' },
  android: {
    displayPrice: 'Free',
    subscriptionOffers: [
      offer('trial', ['P1W', 'Free'], ['P1Y', '24,99 €']),
      offer('base', ['P1Y', '24,99 €']),
    ],
  },
};

const listeners = { purchase: new Set(), error: new Set() };
const listenTo = (event) => (listener) => {
  listeners[event].add(listener);
  return { remove: () => listeners[event].delete(listener) };
};

export const store = {
  owned: [],
  report: (purchase) => listeners.purchase.forEach((listener) => listener(purchase)),
  fail: (error) => listeners.error.forEach((listener) => listener(error)),
};

/** A stand-in for expo-iap, built from its types. */
export const mockIap = {
  initConnection: jest.fn(async () => true),
  fetchProducts: async ({ skus }) =>
    skus.map((id) => ({ id, platform: Platform.OS, ...DETAILS[Platform.OS] })),
  getAvailablePurchases: async () => store.owned,
  restorePurchases: async () => {},
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(async () => {}),
  purchaseUpdatedListener: listenTo('purchase'),
  purchaseErrorListener: listenTo('error'),
};
