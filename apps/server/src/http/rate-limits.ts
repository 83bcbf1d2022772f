import type { Endpoint } from '@swimtrack/api/endpoint';
import { ApiError } from '@swimtrack/api/errors';
import type { Context } from 'hono';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

type RateName = NonNullable<Endpoint['rateLimit']>;

export const RATES = {
  // By address, so it has room for a whole club that signs up on one Wi-Fi.
  password: { points: 1000, duration: 600 },
  search: { points: 1200, duration: 60 },
  // A coach may open five seasons of results in one sitting.
  files: { points: 200, duration: 600 },
  costly: { points: 60, duration: 60 },
} satisfies Record<RateName, { points: number; duration: number }>;

export type LimitRate = (rate: RateName, caller: string, http: Context) => Promise<void>;

/** Counted in memory, so that a search never waits for an import's write lock. */
export function createRateLimits(): LimitRate {
  const limiters: Partial<Record<RateName, RateLimiterMemory>> = {};
  return async (rate, caller, http) => {
    try {
      await (limiters[rate] ??= new RateLimiterMemory(RATES[rate])).consume(caller);
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const seconds = Math.ceil(refusal.msBeforeNext / 1000);
      http.header('Retry-After', String(seconds));
      throw new ApiError('rate_limited', `Too many requests. Try again in ${seconds} s.`);
    }
  };
}
