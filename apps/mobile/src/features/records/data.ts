import type { ResponseOf } from '@swimtrack/api/endpoint';
import {
  getRecordList,
  getTopPerformers,
  listRecordLists,
  listTopPerformers,
  searchRecords,
} from '@swimtrack/api/records';
import { useQueries } from '@tanstack/react-query';
import { withData, type Loadable } from '@/data/loadable';
import { offlineQuery, useApi, useApiList } from '@/data/query';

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

export const useRecordSearch = (q: string) =>
  useApiList(searchRecords, { query: { q } }, { keepPrevious: true });

export const usePerformerLists = () => useApiList(listTopPerformers, {}, { offline: true });

export const usePerformers = (listId: string) =>
  useApi(getTopPerformers, { params: { listId } }, { offline: true });
