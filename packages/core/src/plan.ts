import { DAY_MS } from './calendar.ts';

export const PLANS = ['free', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

const LIMITS = {
  savedSwimmers: { free: 3, premium: Infinity },
  activeGoals: { free: 5, premium: Infinity },
  comparedSwimmers: { free: 2, premium: 5 },
} satisfies Record<string, Record<Plan, number>>;

export type Limit = keyof typeof LIMITS;

export const limitOf = (limit: Limit, plan: Plan): number => LIMITS[limit][plan];

/** Only adding is ever refused, so a lapsed subscription keeps everything it saved. */
export const canAdd = (limit: Limit, plan: Plan, held: number, adding = 1): boolean =>
  held + adding <= limitOf(limit, plan);

/** How long the last known plan holds while the store or the server cannot be asked. */
export const PLAN_KEPT_MS = 3 * DAY_MS;

const LIMIT_NAMES: Record<Limit, string> = {
  savedSwimmers: 'saved swimmers',
  activeGoals: 'active goals',
  comparedSwimmers: 'swimmers side by side',
};

export const limitReason = (limit: Limit, plan: Plan): string =>
  `The ${plan} plan allows ${limitOf(limit, plan)} ${LIMIT_NAMES[limit]}.`;
