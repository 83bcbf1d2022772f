import type { PlanStatus } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { canAdd, limitReason, type Limit } from '@swimtrack/core/plan';
import type { ServerContext } from '../../context.ts';
import type { Db } from '../../db/tables.ts';

type PlanContext = Pick<ServerContext, 'db' | 'now' | 'settings'>;

export async function readPlan({ db, now, settings }: PlanContext, userId: string): Promise<PlanStatus> {
  const purchase = await db
    .selectFrom('purchases')
    .select('expiresAt')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now().toISOString())
    .$if(!settings.localPurchases, (query) => query.where('store', '!=', 'local'))
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  return { plan: purchase ? 'premium' : 'free', premiumExpires: purchase?.expiresAt ?? null };
}

export async function requirePremium(context: PlanContext, userId: string): Promise<void> {
  const { plan } = await readPlan(context, userId);
  if (plan !== 'premium') throw new ApiError('premium_only', 'This is part of Premium');
}

export interface AccountChange {
  db: Db;
  /** Refuses with `plan_limit` unless the plan has room for more beside those held. */
  requireRoom: (limit: Limit, held: number, adding?: number) => Promise<void>;
}

/** Changes one account in a transaction. Its changes take turns, so two cannot slip under a limit together. */
export function changeAccount<T>(
  context: PlanContext & Pick<ServerContext, 'engine'>,
  userId: string,
  change: (account: AccountChange) => Promise<T>,
): Promise<T> {
  return context.db.transaction().execute(async (db) => {
    await context.engine.lock(db, `user:${userId}`);
    return change({
      db,
      requireRoom: async (limit, held, adding) => {
        const { plan } = await readPlan({ ...context, db }, userId);
        if (canAdd(limit, plan, held, adding)) return;
        throw new ApiError('plan_limit', limitReason(limit, plan));
      },
    });
  });
}
