import type { Db } from '../../db/tables.ts';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** A year of premium that counts only on a server with local purchases turned on. */
export async function recordLocalPurchase(db: Db, userId: string, now: Date): Promise<void> {
  const expiresAt = new Date(now.getTime() + YEAR_MS).toISOString();
  await db
    .insertInto('purchases')
    .values({ store: 'local', purchaseId: userId, userId, expiresAt })
    .onConflict((conflict) => conflict.columns(['store', 'purchaseId']).doUpdateSet({ expiresAt }))
    .execute();
}
