import { listPoints } from '@swimtrack/api/points';
import type { PointsTables } from '@swimtrack/core/points/tables';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/sync/loadable';
import { useApiList } from '@/sync/query';

export const useImportedPointsRows = ({ poll = false } = {}) =>
  useApiList(listPoints, { query: { source: 'imported' } }, { offline: true, poll });

/** The bundled tables need no server, so the operator's rows are added when they come and never waited for. */
export function usePointsTables(): Loadable<PointsTables> {
  const imported = useImportedPointsRows({ poll: useIsFocused() }).data;
  const bundled = useQuery({
    queryKey: ['bundled points'],
    // On the web this keeps the tables out of the first download.
    queryFn: async () => (await import('@swimtrack/core/points/tables')).pointsTables,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const build = bundled.data;
  const tables = useMemo(() => build?.(imported), [build, imported]);
  return withData([bundled], tables);
}
