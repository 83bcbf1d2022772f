import { pathOf, type Page, type ResponseOf } from '@swimtrack/api/endpoint';
import {
  getRecordList,
  getTopPerformers,
  listRecordLists,
  listTopPerformers,
  searchRecords,
  type RecordMatch,
} from '@swimtrack/api/records';
import { keepPreviousData, useInfiniteQuery, useQueries } from '@tanstack/react-query';
import { request } from '@/data/client';
import { withData, type Loadable } from '@/data/loadable';
import { keyOf, offlineQuery, useApi, useApiList } from '@/data/query';

export type FullRecordList = ResponseOf<typeof getRecordList>;

export const useRecordLists = () => useApiList(listRecordLists, { query: {} }, { offline: true, poll: true });

export const useRecordList = (listId: string) =>
  useApi(getRecordList, { params: { listId } }, { offline: true, poll: true });

export function useSeveralRecordLists(listIds: string[]): Loadable<FullRecordList[]> {
  const results = useQueries({
    queries: listIds.map((listId) => offlineQuery(getRecordList, { params: { listId } })),
  });
  const lists = results.flatMap(({ data }) => data ?? []);
  return withData(results, lists.length === results.length ? lists : undefined);
}

const matchesOf = ({ pages }: { pages: Page<RecordMatch>[] }) => pages.flatMap(({ items }) => items);

/** The pages of matches read so far. The last answer stays while the next loads. */
export function useRecordSearch(q: string) {
  const result = useInfiniteQuery({
    queryKey: keyOf(undefined, pathOf(searchRecords, { query: { q } })),
    queryFn: ({ pageParam }) => request(searchRecords, { query: { q, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    select: matchesOf,
  });
  return {
    ...withData([result], result.data),
    hasMore: result.hasNextPage,
    loadMore: () => void result.fetchNextPage({ cancelRefetch: false }),
  };
}

export const usePerformerLists = () => useApiList(listTopPerformers, {}, { offline: true });

export const usePerformers = (listId: string) =>
  useApi(getTopPerformers, { params: { listId } }, { offline: true });
