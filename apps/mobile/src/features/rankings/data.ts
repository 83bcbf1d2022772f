import { pathOf } from '@swimtrack/api/endpoint';
import { getLeaderboard, listRankings, type LeaderboardQuery } from '@swimtrack/api/rankings';
import { getSwimmer } from '@swimtrack/api/swimmers';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { request } from '@/data/client';
import { withData } from '@/data/loadable';
import { keyOf, useApi } from '@/data/query';
import { useUser } from '@/data/session';

/** Polled, since a rank moves when others swim. With no season, the swimmer's latest. */
export const useRankings = (swimmerId: string, season: string | undefined) =>
  useApi(listRankings, { query: { swimmerId, season } }, { offline: true, poll: true });

export const useRankedSwimmer = (swimmerId: string | undefined) =>
  useApi(getSwimmer, { params: { swimmerId: swimmerId ?? '' } }, { enabled: swimmerId !== undefined }).data;

export function useLeaderboard(query: LeaderboardQuery) {
  const result = useInfiniteQuery({
    queryKey: keyOf(useUser()?.id, pathOf(getLeaderboard, { query })),
    queryFn: ({ pageParam }) => request(getLeaderboard, { query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });
  const pages = result.data?.pages;
  const leaderboard = useMemo(() => {
    // An import between two pages can move a swimmer from one to the other.
    const entries = new Map(pages?.flatMap(({ items }) => items).map((entry) => [entry.swimmerId, entry]));
    return pages?.[0] && { ...pages[0], items: [...entries.values()] };
  }, [pages]);
  return {
    ...withData([result], leaderboard),
    hasMore: result.hasNextPage,
    failedToLoadMore: result.isFetchNextPageError,
    loadMore: () => void result.fetchNextPage({ cancelRefetch: false }),
  };
}
