import type { PlanStatus } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { canAdd, limitReason, type Limit } from '@swimtrack/core/plan';
import type { ServerContext } from '../../context.ts';

type PlanContext = Pick<ServerContext, 'db' | 'now' | 'settings'>;

export async function readPlan({ db, now, settings }: PlanContext, userId: string): Promise<PlanStatus> {
  if (settings.premiumForAll) return { plan: 'premium', premiumExpires: null };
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

/** Refuses with `plan_limit` unless the plan of the space's owner has room for more beside those held. */
export async function requireRoom(
  request: PlanContext & { space: { id: string } },
  limit: Limit,
  held: number,
): Promise<void> {
  const { plan } = await readPlan(request, request.space.id);
  if (!canAdd(limit, plan, held)) throw new ApiError('plan_limit', limitReason(limit, plan));
}
