import type * as Native from './store-service';

/** The stores sell only inside their own apps. */
export const storeService: typeof Native.storeService = () => null;
