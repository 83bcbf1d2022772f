import { getLeaderboard, listRankings, type LeaderboardQuery } from '@swimtrack/api/rankings';
import { getSwimmer } from '@swimtrack/api/swimmers';
import { useMemo } from 'react';
import { usePages } from '@/sync/pages';
import { useApi } from '@/sync/query';

/** Polled, since a rank moves when others swim. With no season, the swimmer's latest. */
export const useRankings = (swimmerId: string, season: string | undefined) =>
  useApi(listRankings, { query: { swimmerId, season } }, { offline: true, poll: true });

export const useRankedSwimmer = (swimmerId: string | undefined) =>
  useApi(getSwimmer, { params: { swimmerId: swimmerId ?? '' } }, { enabled: swimmerId !== undefined }).data;

export function useLeaderboard(query: LeaderboardQuery) {
  const { data: pages, ...paging } = usePages(getLeaderboard, { query });
  const leaderboard = useMemo(() => {
    // An import between two pages can move a swimmer from one to the other.
    const entries = new Map(pages?.flatMap(({ items }) => items).map((entry) => [entry.swimmerId, entry]));
    return pages?.[0] && { ...pages[0], items: [...entries.values()] };
  }, [pages]);
  return { ...paging, data: leaderboard };
}
