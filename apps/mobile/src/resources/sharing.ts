import * as api from '@swimtrack/api/spaces';
import { getDefaultStore } from 'jotai';
import { request } from '@/sync/client';
import { settleSpaces } from '@/sync/follow-space';
import { refreshAccount, sendOutbox } from '@/sync/outbox';
import { requestAll, useApi, useApiList } from '@/sync/query';
import { joinedSpaceIdAtom, useScope } from '@/sync/space';

/** The spaces worth choosing between, and the one on screen. */
export function useSpaces() {
  const scope = useScope();
  const all = useApiList(api.listSpaces, {}, { offline: true }).data ?? [];
  const current = all.find(({ id }) => id === (scope?.spaceId ?? scope?.userId));
  return { spaces: all.filter((space) => !space.unused || space === current), current };
}

export const showSpace = ({ id, isOwner }: api.SpaceSummary): void =>
  getDefaultStore().set(joinedSpaceIdAtom, isOwner ? null : id);

export const useMembers = () => useApiList(api.listMembers, {}, { offline: true });

/** Of the account's own space, whichever is on screen. */
export const fetchOwnMembers = (userId: string) => requestAll(api.listMembers, {}, { userId });

export const createInvite = () => request(api.createInvite, {});

export const cancelInvites = () => request(api.cancelInvites, {});

export const useInvite = (code: string, enabled: boolean) =>
  useApi(api.getInvite, { params: { code } }, { enabled });

export const acceptInvite = (code: string) => request(api.acceptInvite, { params: { code } });

export async function removeMember(ownerId: string, userId: string): Promise<void> {
  await request(api.removeMember, { params: { userId } });
  await refreshAccount(ownerId);
}

export async function leaveSpace(userId: string): Promise<void> {
  await sendOutbox();
  await request(api.removeMember, { params: { userId } });
  await settleSpaces();
}
