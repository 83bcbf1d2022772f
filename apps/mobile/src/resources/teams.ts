import { saveRoster } from '@swimtrack/api/coach';
import { asSavedSwimmer, listSavedSwimmers } from '@swimtrack/api/saved-swimmers';
import type { Swimmer } from '@swimtrack/api/swimmers';
import { getRoster, getTeam, listTeamRecords } from '@swimtrack/api/teams';
import { countOf } from '@swimtrack/core/numbers';
import { putRows } from '@/sync/collection';
import { useApi, useApiList } from '@/sync/query';

export const useTeam = (teamId: string) => useApi(getTeam, { params: { teamId } }, { offline: true });

export const useRoster = (teamId: string) =>
  useApiList(getRoster, { params: { teamId }, query: {} }, { offline: true });

export const useTeamRecords = (teamId: string) =>
  useApiList(listTeamRecords, { params: { teamId } }, { offline: true });

export function saveSwimmers(swimmers: Swimmer[]) {
  const addedAt = new Date().toISOString();
  return putRows(
    listSavedSwimmers,
    swimmers.map((swimmer) => asSavedSwimmer(swimmer, addedAt)),
    {
      endpoint: saveRoster,
      input: { body: { swimmerIds: swimmers.map(({ id }) => id) } },
      action: `save ${countOf(swimmers.length, 'swimmer')}`,
      detail: swimmers.map(({ name }) => name).join('\n'),
    },
  );
}
