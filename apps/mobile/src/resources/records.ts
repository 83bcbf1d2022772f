import type { ResponseOf } from '@swimtrack/api/endpoint';
import {
  getRecordList,
  getTopPerformers,
  listRecordLists,
  listTopPerformers,
  searchRecords,
} from '@swimtrack/api/records';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/sync/loadable';
import { usePages } from '@/sync/pages';
import { offlineQuery, useApi, useApiList } from '@/sync/query';

export type FullRecordList = ResponseOf<typeof getRecordList>;

// The web draws this tab ahead, for users who may never open it.
export const useRecordLists = () =>
  useApiList(listRecordLists, { query: {} }, { offline: true, poll: useIsFocused() });

export const useRecordList = (listId: string) =>
  useApi(getRecordList, { params: { listId } }, { offline: true, poll: true });

export function useSeveralRecordLists(listIds: string[]): Loadable<FullRecordList[]> {
  const results = useQueries({
    queries: listIds.map((listId) => offlineQuery(getRecordList, { params: { listId } })),
  });
  const lists = results.flatMap(({ data }) => data ?? []);
  return withData(results, lists.length === results.length ? lists : undefined);
}

/** The pages of matches read so far. The last answer stays while the next loads. */
export function useRecordSearch(q: string) {
  const { data: pages, ...paging } = usePages(searchRecords, { query: { q } }, { keepPrevious: true });
  return { ...paging, data: useMemo(() => pages?.flatMap(({ items }) => items), [pages]) };
}

export const usePerformerLists = () => useApiList(listTopPerformers, {}, { offline: true });

export const usePerformers = (listId: string) =>
  useApi(getTopPerformers, { params: { listId } }, { offline: true });
