import type { Endpoint, InputOf } from '@swimtrack/api/endpoint';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { queryClient } from './cache';
import { callOf } from './client';
import { withData, type Loadable } from './loadable';
import { applyWrite, outboxAtom, queueWrite, type QueuedWrite, type Row } from './outbox';
import { keyOf, useApiList, type ItemOf, type ListEndpoint } from './query';
import { currentUser } from './session';

type RowOf<List extends ListEndpoint> = ItemOf<List> & Row;

const NO_WRITES: QueuedWrite[] = [];

/** A write to one list leaves the readers of the others alone. */
const writesTo = (path: string) =>
  atom((get) => {
    const writes = get(outboxAtom).filter(({ listPath }) => listPath === path);
    return writes.length > 0 ? writes : NO_WRITES;
  });

/**
 * One of the account's own lists, kept on the device, with unsent writes laid over it. A refused write
 * leaves the outbox, and that is the rollback.
 */
export function useCollection<List extends ListEndpoint>(
  list: List,
  { poll = false } = {},
): Loadable<RowOf<List>[]> {
  const query = useApiList(list, {} as InputOf<List>, { offline: true, poll });
  const writes = useAtomValue(useMemo(() => writesTo(list.path), [list.path]));
  const stored = query.data as RowOf<List>[] | undefined;
  const rows = useMemo(() => stored && writes.reduce(applyWrite<RowOf<List>>, stored), [stored, writes]);
  return withData([query], rows);
}

/** The same rows as of now, for a change that builds on one which the screen may not have drawn yet. */
export function currentRows<List extends ListEndpoint>(list: List): RowOf<List>[] {
  const stored = queryClient.getQueryData<RowOf<List>[]>(keyOf(currentUser()?.id, list.path)) ?? [];
  return getDefaultStore()
    .get(writesTo(list.path))
    .reduce(applyWrite<RowOf<List>>, stored);
}

interface Change<E extends Endpoint> {
  endpoint: E;
  input: InputOf<E>;
  /** Completes "Couldn't ...", as in "save Maya Chen". */
  action: string;
}

/** Shows the row at once and sends the write when it can. The endpoint answers with the stored row. */
export const putRow = <List extends ListEndpoint, E extends Endpoint>(
  list: List,
  row: RowOf<List>,
  { endpoint, input, action }: Change<E>,
) => queueWrite({ listPath: list.path, rowId: row.id, row, call: callOf(endpoint, input), action });

/** Several rows in one write, which the server takes or refuses as a whole. */
export const putRows = <List extends ListEndpoint, E extends Endpoint>(
  list: List,
  rows: RowOf<List>[],
  { endpoint, input, action }: Change<E>,
) => queueWrite({ listPath: list.path, rowId: '', row: rows, call: callOf(endpoint, input), action });

export const removeRow = <E extends Endpoint>(
  list: ListEndpoint,
  rowId: string,
  { endpoint, input, action }: Change<E>,
) => queueWrite({ listPath: list.path, rowId, row: null, call: callOf(endpoint, input), action });
