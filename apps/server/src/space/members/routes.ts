import { ApiError } from '@swimtrack/api/errors';
import * as api from '@swimtrack/api/spaces';
import { readPlan } from '../../account/subscription/plan.ts';
import { selectCoachedTeams } from '../../browse/teams/coach-grants.ts';
import { digestOf } from '../../digest.ts';
import { DONE, onlyPage, route } from '../../http/route.ts';
import { readRevision, type Space } from '../../http/space.ts';
import { readSavedSwimmers } from '../saved-swimmers/saved-swimmers.ts';
import { deadLink, readInvite, storeInvite } from './invites.ts';
import { acceptLink, readJoinedSpaces, readMembers, readSpaces, requireRoomForMember } from './members.ts';

function requireOwner({ id, viewerId }: Space): void {
  if (id !== viewerId)
    throw new ApiError('forbidden', 'Only the person who shared these swimmers can do that');
}

export const memberRoutes = [
  route(api.listSpaces, async ({ db, user }) => onlyPage(await readSpaces(db, user))),

  route(api.getRevision, async (request) => {
    const { db, space } = request;
    // All but the first change with no write to the space: by an import, a purchase, a grant or a deleted account.
    const state = [
      await readRevision(db, space.id),
      await readSavedSwimmers(db, space),
      await readPlan(request, space.id),
      await readMembers(db, space.id),
      await readJoinedSpaces(db, space.viewerId),
      await selectCoachedTeams(db, space.viewerId).execute(),
    ];
    return { revision: digestOf(state) };
  }),

  route(api.createInvite, async ({ db, space, settings, now, http }) => {
    requireOwner(space);
    await requireRoomForMember(db, space.id);
    const origin = settings.publicUrl ?? http.req.header('Origin') ?? new URL(http.req.url).origin;
    return storeInvite(db, { spaceId: space.id }, origin, now());
  }),

  route(api.cancelInvites, async ({ db, space }) => {
    requireOwner(space);
    await db.deleteFrom('invites').where('spaceId', '=', space.id).where('usedBy', 'is', null).execute();
    return DONE;
  }),

  route(api.getInvite, async ({ db, params, now }) => {
    const { spaceId, name, usedBy } = await readInvite(db, params.code, now());
    if (usedBy) throw deadLink();
    return { kind: spaceId ? ('space' as const) : ('team' as const), name };
  }),

  route(api.acceptInvite, (request) => acceptLink(request, request.params.code)),

  route(api.listMembers, async ({ db, space }) => onlyPage(await readMembers(db, space.id))),

  route(api.removeMember, async ({ db, space, params: { userId } }) => {
    if (userId !== space.viewerId) requireOwner(space);
    if (userId === space.id) throw new ApiError('invalid', 'An owner cannot leave their own space');
    await db
      .deleteFrom('spaceMembers')
      .where('spaceId', '=', space.id)
      .where('userId', '=', userId)
      .execute();
    return DONE;
  }),
];
