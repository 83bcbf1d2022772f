import type { User } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { MAX_JOINED_SPACES, MAX_MEMBERS, type SpaceSummary } from '@swimtrack/api/spaces';
import { grantTeam, selectCoachedTeams } from '../../browse/teams/coach-grants.ts';
import type { ServerContext } from '../../context.ts';
import type { Db } from '../../db/tables.ts';
import { isSpaceEmpty } from '../../db/user-tables.ts';
import { lockSpace, raiseRevision } from '../../http/space.ts';
import { deadLink, readInvite, spendInvite } from './invites.ts';

export const readMembers = (db: Db, spaceId: string) =>
  db
    .selectFrom('spaceMembers')
    .innerJoin('user', 'user.id', 'spaceMembers.userId')
    .select(['user.id', 'user.email'])
    .where('spaceId', '=', spaceId)
    .orderBy('joinedAt')
    .orderBy('user.email')
    .execute();

export async function readJoinedSpaces(db: Db, userId: string): Promise<SpaceSummary[]> {
  const owners = await db
    .selectFrom('spaceMembers')
    .innerJoin('user', 'user.id', 'spaceMembers.spaceId')
    .select(['user.id', 'user.email as name'])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .orderBy('user.email')
    .execute();
  return owners.map((owner) => ({ ...owner, isOwner: false }));
}

const ownSpace = ({ id, email }: User): SpaceSummary => ({ id, name: email, isOwner: true });

export async function readSpaces(db: Db, user: User): Promise<SpaceSummary[]> {
  const joined = await readJoinedSpaces(db, user.id);
  const isUnused =
    joined.length > 0 && (await isSpaceEmpty(db, user.id)) && (await readMembers(db, user.id)).length === 0;
  return [{ ...ownSpace(user), unused: isUnused || undefined }, ...joined];
}

export async function requireRoomForMember(db: Db, spaceId: string): Promise<void> {
  if ((await readMembers(db, spaceId)).length < MAX_MEMBERS) return;
  throw new ApiError(
    'conflict',
    `Swimmers can be shared with ${MAX_MEMBERS} people. Their owner must remove one first.`,
  );
}

type Acceptance = ServerContext & { user: User };
type StoredInvite = Awaited<ReturnType<typeof readInvite>>;

async function joinSpace(request: Acceptance, spaceId: string, { codeHash, name }: StoredInvite) {
  const { db, user, now } = request;
  if (spaceId === user.id) {
    throw new ApiError('conflict', 'This is your own link. Send it to the person you want to share with.');
  }
  await lockSpace(request, spaceId);
  const joined = await readJoinedSpaces(db, user.id);
  if (!joined.some(({ id }) => id === spaceId)) {
    await spendInvite(db, codeHash, user.id);
    await requireRoomForMember(db, spaceId);
    if (joined.length >= MAX_JOINED_SPACES) {
      throw new ApiError(
        'conflict',
        `You can join ${MAX_JOINED_SPACES} families or squads. Leave one first.`,
      );
    }
    await db
      .insertInto('spaceMembers')
      .values({ userId: user.id, spaceId, joinedAt: now().toISOString() })
      .execute();
    await raiseRevision(db, spaceId);
  }
  return { id: spaceId, name, isOwner: false };
}

async function takeTeam(
  { db, user }: Acceptance,
  teamId: string,
  { codeHash, forEmail, usedBy }: StoredInvite,
) {
  if (forEmail && forEmail !== user.email) {
    throw new ApiError('forbidden', 'This link is for another email address. Sign in with that one.');
  }
  const isRepeat =
    usedBy && (await selectCoachedTeams(db, user.id).execute()).some(({ id }) => id === teamId);
  if (!isRepeat) {
    await spendInvite(db, codeHash, user.id);
    await grantTeam(db, user.id, teamId);
  }
  return ownSpace(user);
}

/** Whoever used a link may send it again, as after a lost reply, but cannot come back with it once removed. */
export const acceptLink = (request: Acceptance, code: string): Promise<SpaceSummary> =>
  request.db.transaction().execute(async (db) => {
    const invite = await readInvite(db, code, request.now());
    if (invite.usedBy && invite.usedBy !== request.user.id) throw deadLink();
    if (invite.spaceId) return joinSpace({ ...request, db }, invite.spaceId, invite);
    if (invite.teamId) return takeTeam({ ...request, db }, invite.teamId, invite);
    throw deadLink();
  });
