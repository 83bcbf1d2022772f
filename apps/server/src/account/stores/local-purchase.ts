import { DAY_MS } from '@swimtrack/core/calendar';
import type { Db } from '../../db/tables.ts';
import { recordPurchase } from './purchase.ts';

const YEAR_MS = 365 * DAY_MS;

/** A year of premium that counts only on a server with local purchases turned on. */
export const recordLocalPurchase = (db: Db, userId: string, now: Date): Promise<void> =>
  recordPurchase(db, {
    store: 'local',
    purchaseId: userId,
    userId,
    expiresAt: now.getTime() + YEAR_MS,
    statedAt: now.getTime(),
  });
