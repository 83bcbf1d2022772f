import { pathOf } from '@swimtrack/api/endpoint';
import { listSavedSwimmers, type SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { getSwimmer, listSwims, type Swim, type Swimmer } from '@swimtrack/api/swimmers';
import { birthWindow, type BirthWindow } from '@swimtrack/core/age';
import { useQueries } from '@tanstack/react-query';
import { useAtom } from 'jotai';
import { useCallback, useMemo } from 'react';
import { useCollection } from './collection';
import { withData, type Loadable } from './loadable';
import { preferenceAtom } from './preference';
import { keyOf, requestAll, revisionedQuery, useApi } from './query';
import { useUser } from './session';

export interface SwimmerProfile {
  swimmer: Swimmer | SavedSwimmer;
  /** Newest first. */
  swims: Swim[];
  birth: BirthWindow | null;
}

export const useSavedSwimmers = () => useCollection(listSavedSwimmers, { poll: true });

const selectedIdAtom = preferenceAtom<string | null>('selected-swimmer', null);

/** The saved swimmer whom filters and forms default to: the last one looked at. */
export function useSelectedSwimmer(): [SavedSwimmer | undefined, (id: string) => void] {
  const [id, select] = useAtom(selectedIdAtom);
  const saved = useSavedSwimmers().data;
  return [saved?.find((swimmer) => swimmer.id === id) ?? saved?.[0], select];
}

function toProfile(swimmer: SwimmerProfile['swimmer'], swims: Swim[]): SwimmerProfile {
  const sightings = swims.flatMap(({ age, meetStartDate }) => (age === null ? [] : [{ age, date: meetStartDate }]));
  const birthDate = 'enteredBirthday' in swimmer ? swimmer.enteredBirthday : null;
  return { swimmer, swims, birth: birthWindow({ birthDate, birthYear: swimmer.birthYear, sightings }) };
}

/** Pass a stable array: the profiles are rebuilt when it changes. */
export function useProfiles(swimmers: readonly SwimmerProfile['swimmer'][] | undefined): Loadable<SwimmerProfile[]> {
  const userId = useUser()?.id;
  return useQueries({
    queries: (swimmers ?? []).map(({ id, revision }) => {
      const input = { params: { swimmerId: id }, query: {} };
      return revisionedQuery(keyOf(userId, pathOf(listSwims, input)), revision, () => requestAll(listSwims, input));
    }),
    combine: useCallback(
      (results: Loadable<{ value: Swim[] }>[]) => {
        const isLoaded = results.every((result) => result.data);
        const profiles = swimmers?.map((swimmer, index) => toProfile(swimmer, results[index]?.data?.value ?? []));
        return withData(results, isLoaded ? profiles : undefined);
      },
      [swimmers],
    ),
  });
}

export function useSavedProfiles(): Loadable<SwimmerProfile[]> {
  const saved = useSavedSwimmers();
  const profiles = useProfiles(saved.data);
  return withData([saved, profiles], profiles.data);
}

/** Any swimmer, saved or not. It stays loading while there is no id. */
export function useProfile(swimmerId: string | undefined): Loadable<SwimmerProfile> {
  const saved = useSavedSwimmers();
  const savedOne = saved.data?.find(({ id }) => id === swimmerId);
  const enabled = Boolean(swimmerId && saved.data && !savedOne);
  const unsaved = useApi(getSwimmer, { params: { swimmerId: swimmerId ?? '' } }, { enabled });
  const swimmer = savedOne ?? unsaved.data;
  const profiles = useProfiles(useMemo(() => swimmer && [swimmer], [swimmer]));
  return withData(enabled ? [unsaved, profiles] : [saved, profiles], profiles.data?.[0]);
}
