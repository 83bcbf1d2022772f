import { accountSwims, type AccountSwim } from '@swimtrack/api/account-swims';
import { pathOf } from '@swimtrack/api/endpoint';
import { listOwnTimes, type OwnTime } from '@swimtrack/api/own-times';
import { listSavedSwimmers, type SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { getSwimmer, listSwims, type Swim, type Swimmer } from '@swimtrack/api/swimmers';
import type { BirthWindow } from '@swimtrack/core/age';
import { replaceEqualDeep, useQueries } from '@tanstack/react-query';
import { getDefaultStore, useAtomValue } from 'jotai';
import { useCallback, useEffect, useMemo } from 'react';
import { forgetStoredAnswers, queryClient } from '@/sync/cache';
import { currentRows, useCollection } from '@/sync/collection';
import { withData, type Loadable } from '@/sync/loadable';
import { preferenceAtom } from '@/sync/preference';
import { keyOf, requestAll, revisionedQuery, useApi } from '@/sync/query';
import { useOwner } from '@/sync/space';

export interface SwimmerProfile {
  swimmer: Swimmer | SavedSwimmer;
  /** Newest first: the official swims, and the typed times that have not given way to one. */
  swims: AccountSwim[];
  birth: BirthWindow | null;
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

const NO_SWIMS: Swim[] = [];

/** A profile keeps its identity until its swimmer's data changes, since the cut rules cache on it. */
const built = new WeakMap<object, { official: Swim[]; typed: OwnTime[]; profile: SwimmerProfile }>();

function profileOf(
  swimmer: SwimmerProfile['swimmer'],
  official: Swim[],
  ownTimes: OwnTime[],
): SwimmerProfile {
  const typed = isSaved(swimmer) ? ownTimes.filter(({ swimmerId }) => swimmerId === swimmer.id) : [];
  const last = built.get(swimmer);
  if (last?.official === official && replaceEqualDeep(last.typed, typed) === last.typed) return last.profile;
  const { swims, birthWindow } = accountSwims(swimmer, official, typed);
  const profile = { swimmer, swims, birth: birthWindow };
  built.set(swimmer, { official, typed, profile });
  return profile;
}

/** Pass a stable array: the list of profiles is rebuilt when it changes. */
export function useProfiles(
  swimmers: readonly SwimmerProfile['swimmer'][] | undefined,
): Loadable<SwimmerProfile[]> {
  const owner = useOwner();
  const ownTimes = useOwnTimes();
  const imported = useMemo(() => swimmers?.filter((swimmer) => !isPrivate(swimmer)) ?? [], [swimmers]);
  const queries = useMemo(
    () =>
      imported.map(({ id, revision }) => {
        const input = { params: { swimmerId: id }, query: {} };
        return revisionedQuery(keyOf(owner, pathOf(listSwims, input)), revision, () =>
          requestAll(listSwims, input),
        );
      }),
    [imported, owner],
  );
  const official = useQueries({
    queries,
    combine: useCallback(
      (results: Loadable<{ value: Swim[] }>[]) => {
        if (!results.every((result) => result.data)) return withData(results, undefined);
        return withData(results, new Map(imported.map(({ id }, at) => [id, results[at]?.data?.value])));
      },
      [imported],
    ),
  });
  const [swimsById, typed] = [official.data, ownTimes.data];
  const profiles = useMemo(
    () =>
      swimsById &&
      typed &&
      swimmers?.map((swimmer) => profileOf(swimmer, swimsById.get(swimmer.id) ?? NO_SWIMS, typed)),
    [swimmers, swimsById, typed],
  );
  return withData([official, ownTimes], profiles);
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
        whose === owner && path.startsWith('/swims/') && !queryClient.getQueryState(keyOf(owner, path)),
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
