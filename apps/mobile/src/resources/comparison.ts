import { compareSwimmers } from '@swimtrack/api/compare';
import { useMemo } from 'react';
import { withData } from '@/sync/loadable';
import { useApi } from '@/sync/query';
import { useProfiles, useSavedSwimmers } from './swimmers';

/** Saved swimmers are on the device, so the server is asked only when there is another. */
export function useCompared(ids: readonly string[]) {
  const saved = useSavedSwimmers().data;
  const enabled = ids.some((id) => !saved?.some((swimmer) => swimmer.id === id));
  const answer = useApi(
    compareSwimmers,
    { query: { swimmerIds: ids.join() } },
    { enabled, keepPrevious: true },
  );
  const { data, isPlaceholderData } = answer;
  const swimmers = useMemo(() => {
    const known = [...(saved ?? []), ...(data?.swimmers ?? [])];
    // After a merge, the server answers under another id.
    const answered = isPlaceholderData ? undefined : data?.swimmers;
    return ids.map((id, index) => known.find((swimmer) => swimmer.id === id) ?? answered?.[index]);
  }, [ids, saved, data, isPlaceholderData]);
  const profiles = useProfiles(
    useMemo(() => (swimmers.every((swimmer) => swimmer !== undefined) ? swimmers : undefined), [swimmers]),
  );
  return { swimmers, profiles: withData(enabled ? [answer, profiles] : [profiles], profiles.data) };
}
