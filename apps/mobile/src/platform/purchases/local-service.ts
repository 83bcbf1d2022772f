import type { PurchaseService } from './purchase-service';

/** Charges nothing. A server honours it only in the demo and in tests. */
export const localService: PurchaseService = {
  terms: 'This server is for trying the app out. Nothing is charged.',
  products: async () => [
    {
      id: 'local',
      price: '$0.00',
      period: 'year',
      buy: async () => ({ receipt: { store: 'local' }, finish: async () => {} }),
    },
  ],
  owned: async () => [],
  restore: async () => [],
  watch: () => () => {},
};
