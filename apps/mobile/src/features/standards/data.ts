import { checkStandards } from '@swimtrack/api/season';
import { useQuery } from '@tanstack/react-query';
import { persister } from '@/sync/cache';
import { request } from '@/sync/client';
import { keyOf } from '@/sync/query';
import { useUser } from '@/sync/session';

/** A check that has been run stays on the device, and is run again while it is open. */
export function useStandardsCheck(swimmerId: string, setIds: string[]) {
  return useQuery({
    queryKey: [...keyOf(useUser()?.id, checkStandards.path), swimmerId, setIds],
    queryFn: () => request(checkStandards, { body: { swimmerId, setIds } }),
    persister: persister.persisterFn,
    refetchInterval: 30_000,
  });
}
