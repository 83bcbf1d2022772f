import { getLeaderboard, listRankings } from '@swimtrack/api/rankings';
import { onlyPage, route } from '../../http/route.ts';
import { requirePremium } from '../../account/subscription/plan.ts';
import { remainingId, requireSwimmer } from '../swimmers/swimmers.ts';
import { readLeaderboard } from './leaderboard.ts';
import { readRanks } from './swimmer-ranks.ts';

const PREMIUM_FILTERS = ['scope', 'ageGroup', 'event'] as const;
const FILTERS = [...PREMIUM_FILTERS, 'course'] as const;

export const rankingRoutes = [
  route(listRankings, async (request) => {
    const { db, query, space } = request;
    if (PREMIUM_FILTERS.some((name) => query[name] !== undefined)) await requirePremium(request, space.id);
    const swimmer = await requireSwimmer(db, query.swimmerId);
    const { ranks, seasons } = await readRanks(db, swimmer.id, query.season);
    const wanted = ranks.filter((rank) =>
      FILTERS.every((name) => rank[name] === (query[name] ?? rank[name])),
    );
    return { ...onlyPage(wanted), seasons };
  }),

  route(getLeaderboard, async (request) => {
    const { db, query, space } = request;
    const swimmerId = query.swimmerId && (await remainingId(db, query.swimmerId));
    const leaderboard = await readLeaderboard(db, { ...query, swimmerId });
    // The list behind one of a swimmer's ranks is free; choosing any other is a filter.
    if (!leaderboard.swimmer) await requirePremium(request, space.id);
    return leaderboard;
  }),
];
