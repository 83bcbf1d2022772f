import { accountSwims, type AccountSwim } from '@swimtrack/api/account-swims';
import { pathOf } from '@swimtrack/api/endpoint';
import { listKeptSwims, type KeptSwim } from '@swimtrack/api/kept-swims';
import { listOwnTimes, type OwnTime } from '@swimtrack/api/own-times';
import { listSavedSwimmers, type SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { getSwimmer, listSwims, type Swim, type Swimmer } from '@swimtrack/api/swimmers';
import type { BirthWindow } from '@swimtrack/core/age';
import { groupsOf } from '@swimtrack/core/groups';
import { remember } from '@swimtrack/core/standards/remember';
import { replaceEqualDeep, useQueries } from '@tanstack/react-query';
import { getDefaultStore, useAtomValue } from 'jotai';
import { useCallback, useEffect, useMemo } from 'react';
import { forgetStoredAnswers, queryClient } from '@/sync/cache';
import { currentRows, useCollection } from '@/sync/collection';
import { withData, type Loadable } from '@/sync/loadable';
import { preferenceAtom } from '@/sync/preference';
import { keyOf, requestAll, revisionedQuery, useApi } from '@/sync/query';
import { scopeOfOwner, useOwner } from '@/sync/space';

export interface SwimmerProfile {
  swimmer: Swimmer | SavedSwimmer;
  /** Newest first: the official swims, and the own times that have not given way to one. */
  swims: AccountSwim[];
  birth: BirthWindow | null;
  /** What `swims` was made from. */
  sources: SwimSources;
}

interface SwimSources {
  official: Swim[];
  typed: OwnTime[];
  kept: KeptSwim[];
}

export const isSaved = (swimmer: SwimmerProfile['swimmer']): swimmer is SavedSwimmer => 'addedAt' in swimmer;

/** A private swimmer has no results, rankings or team on the server. */
export const isPrivate = (swimmer: SwimmerProfile['swimmer']): boolean =>
  isSaved(swimmer) && swimmer.isPrivate;

export const useSavedSwimmers = () => useCollection(listSavedSwimmers);

/** For the words of a write. */
export const swimmerName = (swimmerId: string): string =>
  currentRows(listSavedSwimmers).find(({ id }) => id === swimmerId)?.name ?? 'a swimmer';

export const useOwnTimes = () => useCollection(listOwnTimes);

const selectedIdAtom = preferenceAtom<string | null>('selected-swimmer', null);

export const selectSwimmer = (id: string): void => getDefaultStore().set(selectedIdAtom, id);

/** The saved swimmer whom filters and forms default to: the last one looked at. */
export function useSelectedSwimmer(): SavedSwimmer | undefined {
  const id = useAtomValue(selectedIdAtom);
  const saved = useSavedSwimmers().data;
  return saved?.find((swimmer) => swimmer.id === id) ?? saved?.[0];
}

const NONE: never[] = [];

const bySwimmer = remember(
  (times: OwnTime[]) =>
    new Map(groupsOf(times, ({ swimmerId }) => swimmerId).map((own) => [own[0].swimmerId, own])),
);

/** A profile keeps its identity until its swimmer's data changes, since the cut rules cache on it. */
const built = new WeakMap<object, SwimmerProfile>();

function profileOf(swimmer: SwimmerProfile['swimmer'], sources: SwimSources): SwimmerProfile {
  const last = built.get(swimmer);
  if (last && replaceEqualDeep(last.sources, sources) === last.sources) return last;
  const { swims, birthWindow } = accountSwims(swimmer, sources.official, sources.typed, sources.kept);
  const profile = { swimmer, swims, birth: birthWindow, sources };
  built.set(swimmer, profile);
  return profile;
}

type SwimsQuery<Row> = (
  swimmer: SwimmerProfile['swimmer'],
  owner: string | undefined,
) => ReturnType<typeof revisionedQuery<Row[]>> | null;

const officialQuery: SwimsQuery<Swim> = (swimmer, owner) => {
  if (isPrivate(swimmer)) return null;
  const input = { params: { swimmerId: swimmer.id }, query: {} };
  return revisionedQuery(keyOf(owner, pathOf(listSwims, input)), swimmer.revision, () =>
    requestAll(listSwims, input),
  );
};

const keptQuery: SwimsQuery<KeptSwim> = (swimmer, owner) => {
  if (!owner || !isSaved(swimmer) || !swimmer.keptRevision) return null;
  const input = { params: { swimmerId: swimmer.id } };
  return revisionedQuery(keyOf(owner, pathOf(listKeptSwims, input)), swimmer.keptRevision, () =>
    requestAll(listKeptSwims, input, scopeOfOwner(owner)),
  );
};

/** Each swimmer's swims are fetched and stored apart, so that a change to one costs nothing for the others. */
function useSwimsById<Row>(
  swimmers: readonly SwimmerProfile['swimmer'][] | undefined,
  queryOf: SwimsQuery<Row>,
) {
  const owner = useOwner();
  const wanted = useMemo(
    () =>
      (swimmers ?? []).flatMap((swimmer) => {
        const query = queryOf(swimmer, owner);
        return query ? { id: swimmer.id, query } : [];
      }),
    [swimmers, owner, queryOf],
  );
  return useQueries({
    queries: useMemo(() => wanted.map(({ query }) => query), [wanted]),
    combine: useCallback(
      (results: Loadable<{ value: Row[] }>[]) => {
        if (!results.every((result) => result.data)) return withData(results, undefined);
        return withData(results, new Map(wanted.map(({ id }, at) => [id, results[at]?.data?.value])));
      },
      [wanted],
    ),
  });
}

/** Pass a stable array: the list of profiles is rebuilt when it changes. */
export function useProfiles(
  swimmers: readonly SwimmerProfile['swimmer'][] | undefined,
): Loadable<SwimmerProfile[]> {
  const ownTimes = useOwnTimes();
  const official = useSwimsById(swimmers, officialQuery);
  const kept = useSwimsById(swimmers, keptQuery);
  const [officialById, keptById, typed] = [official.data, kept.data, ownTimes.data];
  const profiles = useMemo(
    () =>
      officialById &&
      keptById &&
      typed &&
      swimmers?.map((swimmer) =>
        profileOf(swimmer, {
          official: officialById.get(swimmer.id) ?? NONE,
          typed: (isSaved(swimmer) && bySwimmer(typed).get(swimmer.id)) || NONE,
          kept: keptById.get(swimmer.id) ?? NONE,
        }),
      ),
    [swimmers, officialById, keptById, typed],
  );
  return withData([official, kept, ownTimes], profiles);
}

/** The profile of a swimmer who is already in hand, such as a row of a list. */
export function useProfileOf(swimmer: SwimmerProfile['swimmer'] | undefined): Loadable<SwimmerProfile> {
  const profiles = useProfiles(useMemo(() => swimmer && [swimmer], [swimmer]));
  return withData([profiles], profiles.data?.[0]);
}

export function useSavedProfiles(): Loadable<SwimmerProfile[]> {
  const saved = useSavedSwimmers();
  const profiles = useProfiles(saved.data);
  return withData([saved, profiles], profiles.data);
}

/** Keeps every saved swimmer's swims on the device, and clears out those of swimmers only looked at before. */
export function useSwimmersOffline(): SwimmerProfile[] | undefined {
  const owner = useOwner();
  const profiles = useSavedProfiles().data;
  const isLoaded = profiles !== undefined;
  useEffect(() => {
    if (!owner || !isLoaded) return;
    void forgetStoredAnswers(
      (whose, path) =>
        whose === owner &&
        /^\/swims\/|\/keptSwims$/.test(path) &&
        !queryClient.getQueryState(keyOf(owner, path)),
    );
  }, [owner, isLoaded]);
  return profiles;
}

/** Any swimmer, saved or not. It stays loading while there is no id. */
export function useProfile(swimmerId: string | undefined): Loadable<SwimmerProfile> {
  const saved = useSavedSwimmers();
  const savedAs = (wanted: string | undefined) => saved.data?.find(({ id }) => id === wanted);
  const enabled = Boolean(swimmerId && saved.data && !savedAs(swimmerId));
  const unsaved = useApi(getSwimmer, { params: { swimmerId: swimmerId ?? '' } }, { enabled, poll: true });
  // After a merge, the server answers with the swimmer who remains.
  const profile = useProfileOf(savedAs(swimmerId) ?? savedAs(unsaved.data?.id) ?? unsaved.data);
  return withData([enabled ? unsaved : saved, profile], profile.data);
}
