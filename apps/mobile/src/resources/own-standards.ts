import {
  deleteOwnStandards,
  editOwnStandards,
  listOwnStandards,
  ownCutsInput,
  saveOwnStandards,
  type OwnCutsInput,
} from '@swimtrack/api/own-standards';
import type { PublicationSummary } from '@swimtrack/api/standards';
import { ownPublication, type OwnCuts } from '@swimtrack/core/own-cuts/publication';
import { changesBetween, CUT_KEY, cutTitle, tidyCuts, type CutRow } from '@swimtrack/core/own-cuts/rows';
import type { Publication } from '@swimtrack/core/standards/publication';
import { remember } from '@swimtrack/core/standards/remember';
import { formatTime } from '@swimtrack/core/time';
import { useMemo } from 'react';
import { patchItems, putRow, removeRow, useCollection } from '@/sync/collection';
import { changedFields } from '@/sync/edit';
import { withData, type Loadable } from '@/sync/loadable';
import { useApiList } from '@/sync/query';
import { useUser } from '@/sync/session';

export const useOwnCuts = (): Loadable<OwnCuts[]> => useCollection(listOwnStandards);

// Their times come with the list, so there is no download for a revision to date.
const asPublication = remember((cuts: OwnCuts) => ({ ...ownPublication(cuts), revision: '' }));

/** A visitor has none. Nor does a device that cannot get them, so that the shared standards still show. */
export function useOwnPublications(): Loadable<(PublicationSummary & Publication)[]> {
  const own = useOwnCuts();
  // Unlike the error itself, the count stays while the list is tried again.
  const hasFailed = useApiList(listOwnStandards, {}, { offline: true }).errorUpdateCount > 0;
  const isSettled = useUser() === null || hasFailed;
  const publications = useMemo(
    () => own.data?.map(asPublication) ?? (isSettled ? [] : undefined),
    [own.data, isSettled],
  );
  return withData([own], publications);
}

/** Checked and tidied as the server will, so that the device shows the same table before and after it is sent. */
function tidied(input: OwnCutsInput) {
  const { data, error } = ownCutsInput.safeParse(input);
  if (error) throw new Error(error.issues[0]?.message);
  return { ...data, times: tidyCuts(data.times) };
}

const MOST_DESCRIBED = 20;

const describe = (rows: CutRow[]) =>
  rows.length > MOST_DESCRIBED
    ? `${rows.length} times`
    : rows.map((row) => `${cutTitle(row)} ${formatTime(row.timeCs)}`).join('\n');

/** `id` is a new UUID, which at once serves as a meet's `publicationId`. Rejects, with the reason, a table that is not valid. */
export async function saveOwnCuts(id: string, input: OwnCutsInput): Promise<void> {
  const body = tidied(input);
  await putRow(
    listOwnStandards,
    { ...body, id },
    {
      endpoint: saveOwnStandards,
      input: { params: { id }, body },
      action: `save the cuts of ${body.name}`,
      detail: describe(body.times),
    },
  );
}

/** Sends only the facts and times that differ from `before`, the table as the user first saw it. */
export async function editOwnCuts(before: OwnCuts, after: OwnCutsInput): Promise<void> {
  const { id } = before;
  const { times, ...facts } = tidied(after);
  const fields = changedFields(before, facts);
  const changes = changesBetween(before.times, times);
  if ([Object.keys(fields), changes.put, changes.remove].every((list) => list.length === 0)) return;
  await patchItems(
    listOwnStandards,
    { id, fields, items: { field: 'times', key: CUT_KEY, ...changes } },
    {
      endpoint: editOwnStandards,
      input: { params: { id }, body: { ...fields, ...changes } },
      action: `change the cuts of ${facts.name}`,
      detail: describe(changes.put),
    },
  );
}

/** The server removes its meets too. Until then the season plan leaves them out, as they have no cuts. */
export const deleteOwnCuts = ({ id, name }: Pick<OwnCuts, 'id' | 'name'>) =>
  removeRow(listOwnStandards, id, {
    endpoint: deleteOwnStandards,
    input: { params: { id } },
    action: `delete the cuts of ${name}`,
  });
