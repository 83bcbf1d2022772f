import { getRoster, getTeam, listTeamRecords } from '@swimtrack/api/teams';
import { useApi, useApiList } from '@/data/query';

export const useTeam = (teamId: string) => useApi(getTeam, { params: { teamId } }, { offline: true });

export const useRoster = (teamId: string) =>
  useApiList(getRoster, { params: { teamId }, query: {} }, { offline: true });

export const useTeamRecords = (teamId: string) =>
  useApiList(listTeamRecords, { params: { teamId } }, { offline: true });
