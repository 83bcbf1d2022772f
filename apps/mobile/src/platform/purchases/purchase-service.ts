import type { Receipt } from '@swimtrack/api/purchases';

export interface Product {
  id: string;
  /** In the store's own words and currency. */
  price: string;
  /** Completes "per ...", as in "year" or "3 months". */
  period: string;
  /** Rejects when the store fails. A pending purchase waits for a parent's approval or a slow payment. */
  buy: (userId: string) => Promise<Purchase | 'pending' | 'cancelled'>;
}

export interface Purchase {
  receipt: Receipt;
  /** Tells the store that the purchase was delivered. Call it only once the server has recorded it. */
  finish: () => Promise<void>;
}

export interface PurchaseService {
  /** What the buyer agrees to. */
  terms: string;
  products: () => Promise<Product[]>;
  /** What the device already knows that it has bought. */
  owned: () => Promise<Purchase[]>;
  /** Asks the store afresh, which may ask for the store's password. */
  restore: () => Promise<Purchase[]>;
  /** Hears of purchases completed outside `buy`, such as renewals and approvals. Gives a way to stop. */
  watch: (listener: (purchase: Purchase) => void) => () => void;
  /** The store's page for changing or cancelling. */
  manageUrl?: string;
}
