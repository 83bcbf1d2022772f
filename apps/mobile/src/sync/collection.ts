import type { Endpoint, InputOf } from '@swimtrack/api/endpoint';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { queryClient } from './cache';
import { callOf } from './client';
import { applyEdit, type Edit, type ItemChange, type Row, type SetChange } from './edit';
import { withData, type Loadable } from './loadable';
import { pendingAtom, queueWrite } from './outbox';
import { identify, useApiList, type ItemOf, type ListEndpoint } from './query';
import { currentScope, scopeAtom } from './space';

type RowOf<List extends ListEndpoint> = ItemOf<List> & Row;

const NO_EDITS: Edit[] = [];

/** The edits to one list of the present space that are on their way. Those to other lists leave its readers alone. */
const editsTo = (path: string) =>
  atom((get) => {
    const spaceId = get(scopeAtom)?.spaceId;
    const writes = get(pendingAtom).filter(
      ({ listPath, call }) => listPath === path && call.spaceId === spaceId,
    );
    return writes.length > 0 ? writes.map(({ edit }) => edit) : NO_EDITS;
  });

/** One of the space's lists, kept on the device, with unsent edits laid over it. A refused edit is left out. */
export function useCollection<List extends ListEndpoint>(list: List): Loadable<RowOf<List>[]> {
  const query = useApiList(list, {} as InputOf<List>, { offline: true });
  const edits = useAtomValue(useMemo(() => editsTo(list.path), [list.path]));
  const stored = query.data as RowOf<List>[] | undefined;
  const rows = useMemo(() => stored && edits.reduce(applyEdit<RowOf<List>>, stored), [stored, edits]);
  return withData([query], rows);
}

/** The same rows as of now, for a change that builds on one which the screen may not have drawn yet. */
export function currentRows<List extends ListEndpoint>(list: List): RowOf<List>[] {
  const { queryKey } = identify(list, {} as InputOf<List>, currentScope());
  const stored = queryClient.getQueryData<RowOf<List>[]>(queryKey) ?? [];
  return getDefaultStore()
    .get(editsTo(list.path))
    .reduce(applyEdit<RowOf<List>>, stored);
}

/** How a write is named while it waits, and if it is refused. */
export interface Words {
  /** Completes "Couldn't ...", as in "save Maya Chen". */
  action: string;
  /** Enough more to type it again. */
  detail?: string;
}

interface Change<E extends Endpoint> extends Words {
  endpoint: E;
  input: InputOf<E>;
}

function queueEdit<E extends Endpoint>(
  list: ListEndpoint,
  edit: Edit,
  { endpoint, input, action, detail }: Change<E>,
) {
  const held = new Set(currentRows(list).map(({ id }) => id));
  const creates = edit.kind === 'put' ? edit.rows.map(({ id }) => id).filter((id) => !held.has(id)) : [];
  return queueWrite({ listPath: list.path, edit, creates, call: callOf(endpoint, input), action, detail });
}

/** Shows a new row at once and sends the write when it can. To change a row, use `patchRow`. */
export const putRow = <List extends ListEndpoint, E extends Endpoint>(
  list: List,
  row: RowOf<List>,
  change: Change<E>,
) => putRows(list, [row], change);

/** Several rows in one write, which the server takes or refuses as a whole. */
export const putRows = <List extends ListEndpoint, E extends Endpoint>(
  list: List,
  rows: RowOf<List>[],
  change: Change<E>,
) => queueEdit(list, { kind: 'put', rows }, change);

/** Changes these fields alone, so that another device's edit of the others stands. Does nothing if there are none. */
export async function patchRow<List extends ListEndpoint, E extends Endpoint>(
  list: List,
  id: string,
  fields: Partial<ItemOf<List>> & object,
  change: Change<E>,
): Promise<void> {
  if (Object.keys(fields).length > 0) await queueEdit(list, { kind: 'patch', id, fields }, change);
}

/** As `patchRow`, and also changes single items of a list that the row holds. */
export const patchItems = <List extends ListEndpoint, E extends Endpoint>(
  list: List,
  patch: { id: string; fields: Partial<ItemOf<List>> & object; items: ItemChange },
  change: Change<E>,
) => queueEdit(list, { kind: 'patch', ...patch }, change);

/** Adds values to a field that holds a set, or takes some out, in one row or several. */
export const changeSets = <List extends ListEndpoint, E extends Endpoint>(
  list: List,
  field: keyof RowOf<List> & string,
  changes: SetChange<RowOf<List>>[],
  change: Change<E>,
) => queueEdit(list, { kind: 'set', field, changes }, change);

export const removeRow = <E extends Endpoint>(list: ListEndpoint, id: string | string[], change: Change<E>) =>
  queueEdit(list, { kind: 'remove', ids: [id].flat() }, change);
