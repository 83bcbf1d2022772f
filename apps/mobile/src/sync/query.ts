import { pathOf, type Endpoint, type InputOf, type Page, type ResponseOf } from '@swimtrack/api/endpoint';
import { keepPreviousData, queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { z } from 'zod';
import { persister, PUBLIC } from './cache';
import { request } from './client';
import { ownerOf, useScope, type Scope } from './space';

export const POLL_MS = 10_000;

// A squad's downloads, started all at once on a weak signal, would all run out of time together.
const fewAtOnce = pLimit(4);

export type ListEndpoint = Endpoint & { response: z.ZodType<Page<unknown>> };
export type ItemOf<E extends ListEndpoint> = ResponseOf<E>['items'][number];

export interface QueryChoices {
  /** Keeps a copy on the device for when there is no signal. */
  offline?: boolean;
  /** Asks again every few seconds while in use. */
  poll?: boolean;
  /** Shows the last answer while the next loads, as a search does. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

export const keyOf = (owner: string | undefined, path: string) => [owner ?? PUBLIC, path] as const;

export function identify<E extends Endpoint>(endpoint: E, input: InputOf<E>, scope: Scope | undefined) {
  const isPublic = endpoint.access === 'public';
  const owner = scope && (endpoint.inSpace ? ownerOf(scope) : scope.userId);
  return {
    queryKey: keyOf(isPublic ? undefined : owner, pathOf(endpoint, input)),
    isAllowed: isPublic || scope !== undefined,
  };
}

export function requestPage<E extends ListEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  cursor: string | undefined,
  scope?: Scope,
): Promise<Page<ItemOf<E>>> {
  const { query } = input as { query?: object };
  return request(endpoint, { ...input, query: { ...query, cursor } }, scope);
}

export async function requestAll<E extends ListEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  scope?: Scope,
): Promise<ItemOf<E>[]> {
  const items: ItemOf<E>[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<ItemOf<E>> = await requestPage(endpoint, input, cursor, scope);
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

function useEndpoint<E extends Endpoint, Data>(
  load: (endpoint: E, input: InputOf<E>, scope?: Scope) => Promise<Data>,
  endpoint: E,
  input: InputOf<E>,
  { offline, poll, keepPrevious, enabled = true }: QueryChoices = {},
): UseQueryResult<Data> {
  const scope = useScope();
  const { queryKey, isAllowed } = identify(endpoint, input, scope);
  return useQuery({
    queryKey,
    queryFn: () => load(endpoint, input, scope),
    enabled: enabled && isAllowed,
    persister: offline ? persister.persisterFn : undefined,
    refetchInterval: poll ? POLL_MS : false,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Reads an endpoint. One that needs an account waits while signed out. */
export const useApi = <E extends Endpoint>(endpoint: E, input: InputOf<E>, choices?: QueryChoices) =>
  useEndpoint<E, ResponseOf<E>>(request, endpoint, input, choices);

/** Reads every page of a list. */
export const useApiList = <E extends ListEndpoint>(endpoint: E, input: InputOf<E>, choices?: QueryChoices) =>
  useEndpoint<E, ItemOf<E>[]>(requestAll, endpoint, input, choices);

/** Options for reading a public endpoint as `useApi` does with `offline`, to read several at once. */
export const offlineQuery = <E extends Endpoint & { access: 'public' }>(endpoint: E, input: InputOf<E>) =>
  queryOptions({
    queryKey: identify(endpoint, input, undefined).queryKey,
    queryFn: () => request(endpoint, input),
    persister: persister.persisterFn,
  });

/**
 * Options for something large that is kept on the device and fetched again only when a small, polled list
 * names another revision of it.
 */
export const revisionedQuery = <Value>(
  queryKey: ReturnType<typeof keyOf>,
  revision: string | number,
  load: () => Promise<Value>,
) =>
  queryOptions({
    queryKey,
    queryFn: async () => ({ revision, value: await fewAtOnce(load) }),
    enabled: (query) => query.state.data?.revision !== revision,
    staleTime: 0,
    // Only while it is behind, as after a failed download or a second import during one.
    refetchInterval: (query) => query.state.data !== undefined && POLL_MS,
    persister: persister.persisterFn,
  });
