import type { InputOf, Page, ResponseOf } from '@swimtrack/api/endpoint';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { withData } from './loadable';
import { identify, requestPage, type ListEndpoint, type QueryChoices } from './query';
import { useScope } from './space';

/** Reads a list a page at a time, as it is scrolled. */
export function usePages<E extends ListEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  { keepPrevious }: Pick<QueryChoices, 'keepPrevious'> = {},
) {
  const scope = useScope();
  const result = useInfiniteQuery({
    queryKey: identify(endpoint, input, scope).queryKey,
    queryFn: ({ pageParam }) => requestPage(endpoint, input, pageParam, scope),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }: Page<unknown>) => next,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  return {
    ...withData([result], result.data?.pages as ResponseOf<E>[] | undefined),
    hasMore: result.hasNextPage,
    failedToLoadMore: result.isFetchNextPageError,
    loadMore: () => void result.fetchNextPage({ cancelRefetch: false }),
  };
}
