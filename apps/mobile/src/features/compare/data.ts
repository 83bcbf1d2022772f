import { compareSwimmers } from '@swimtrack/api/compare';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/data/loadable';
import { useApi } from '@/data/query';
import { useProfiles, useSavedSwimmers, type SwimmerProfile } from '@/data/swimmers';

/** Saved swimmers are on the device, so the server is asked only about the others. */
export function useComparedProfiles(ids: readonly string[]): Loadable<SwimmerProfile[]> {
  const saved = useSavedSwimmers().data;
  const enabled = ids.some((id) => !saved?.some((swimmer) => swimmer.id === id));
  const answer = useApi(compareSwimmers, { query: { swimmerIds: ids.join() } }, { enabled });
  const named = answer.data?.swimmers;
  const swimmers = useMemo(() => {
    const found = ids.flatMap(
      (id, index) => saved?.find((swimmer) => swimmer.id === id) ?? named?.[index] ?? [],
    );
    return found.length === ids.length ? found : undefined;
  }, [ids, saved, named]);
  const profiles = useProfiles(swimmers);
  return withData(enabled ? [answer, profiles] : [profiles], profiles.data);
}
