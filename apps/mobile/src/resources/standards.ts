import { pathOf } from '@swimtrack/api/endpoint';
import {
  deleteSavedStandard,
  getPublication,
  listPublications,
  listSavedStandards,
  saveStandard,
  type PublicationSummary,
} from '@swimtrack/api/standards';
import type { Competitor } from '@swimtrack/core/standards/competitor';
import { isLadderEdition, nationalMeets } from '@swimtrack/core/standards/editions';
import type { Publication, StandardSet } from '@swimtrack/core/standards/publication';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { request } from '@/sync/client';
import { currentRows, putRow, removeRow, useCollection } from '@/sync/collection';
import { withData, type Loadable } from '@/sync/loadable';
import { keyOf, revisionedQuery, useApiList } from '@/sync/query';
import { useOwnPublications } from './own-standards';
import type { SwimmerProfile } from './swimmers';

/** Every publication that the space can use: the server's, without their times, and then its own. */
export function useCatalogue({ poll = false } = {}): Loadable<PublicationSummary[]> {
  const shared = useApiList(listPublications, {}, { offline: true, poll });
  const own = useOwnPublications().data;
  const all = useMemo(() => shared.data && own && [...shared.data, ...own], [shared.data, own]);
  return withData([shared], all);
}

function timesQuery({ id, revision }: PublicationSummary) {
  const input = { params: { publicationId: id } };
  return revisionedQuery(keyOf(undefined, pathOf(getPublication, input)), revision, () =>
    request(getPublication, input),
  );
}

type Fetched = Loadable<{ value: Publication }>;

const whatArrived = (results: Fetched[]) => ({
  publications: results.flatMap((result) => result.data?.value ?? []),
  missing: results
    .filter((result) => !result.data)
    .map(({ error, refetch }) => ({ data: undefined, error, refetch })),
});

/**
 * The publications picked from the catalogue, with their times, each kept on the device once loaded.
 * It stays loading while `pick` gives undefined. With `partial`, it gives those that have arrived beside the
 * error of any that cannot.
 */
export function usePublications(
  pick: (catalogue: PublicationSummary[]) => PublicationSummary[] | undefined,
  { partial = false } = {},
): Loadable<Publication[]> {
  const catalogue = useCatalogue();
  const picked = catalogue.data && pick(catalogue.data);
  const { publications: shared, missing } = useQueries({
    queries: (picked ?? []).filter(({ isOwn }) => !isOwn).map(timesQuery),
    combine: whatArrived,
  });
  const own = useOwnPublications().data;
  // As text, so that the answer keeps its identity although `pick` makes a new list each time.
  const ownIds = picked?.flatMap(({ id, isOwn }) => (isOwn ? id : [])).join();
  const publications = useMemo(
    () => (own && ownIds ? [...shared, ...own.filter(({ id }) => ownIds.includes(id))] : shared),
    [shared, own, ownIds],
  );
  const isSettled = missing.every(({ error }) => partial && error);
  return withData(picked ? missing : [catalogue], picked && isSettled ? publications : undefined);
}

/** Leaves out any that the server no longer has. */
export const usePublicationsById = (
  ids: readonly string[] | undefined,
  choices?: { partial: boolean },
): Loadable<Publication[]> =>
  usePublications((catalogue) => ids && catalogue.filter(({ id }) => ids.includes(id)), choices);

/** Null when the server has no such publication. */
export function usePublication(id: string | undefined): Loadable<Publication | null> {
  const found = usePublicationsById(id === undefined ? undefined : [id]);
  return withData([found], found.data && (found.data[0] ?? null));
}

/** Every edition of the age-group motivational standards: what the ladder and a swim's history need. */
export const useMotivational = (): Loadable<Publication[]> =>
  usePublications((catalogue) => catalogue.filter(isLadderEdition));

export const useNationalMeets = (): Loadable<Publication[]> => usePublications(nationalMeets);

export const useSavedStandards = () => useCollection(listSavedStandards);

export function saveSet(publication: Publication, { id, course, sex, ageMin, ageMax }: StandardSet) {
  const { name } = publication;
  const addedAt = new Date().toISOString();
  const row = { id, setId: id, publicationId: publication.id, name, course, sex, ageMin, ageMax, addedAt };
  return putRow(listSavedStandards, row, {
    endpoint: saveStandard,
    input: { params: { setId: id } },
    action: `save ${name}`,
  });
}

export const unsaveSet = (setId: string) =>
  removeRow(listSavedStandards, setId, {
    endpoint: deleteSavedStandard,
    input: { params: { setId } },
    action: `remove ${currentRows(listSavedStandards).find(({ id }) => id === setId)?.name ?? 'a table'} from saved standards`,
  });

/** A profile as the cut rules take it. Cheap: their indexes are kept on `swims`. */
export const competitorOf = ({
  swimmer,
  birth,
  swims,
}: SwimmerProfile): Competitor<SwimmerProfile['swims'][number]> => ({
  sex: swimmer.sex,
  birth,
  swims,
});
