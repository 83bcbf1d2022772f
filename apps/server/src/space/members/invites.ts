import { randomBytes } from 'node:crypto';
import { ApiError } from '@swimtrack/api/errors';
import { INVITE_DAYS, type Invite } from '@swimtrack/api/spaces';
import { DAY_MS } from '@swimtrack/core/calendar';
import { hashToken } from '../../account/sign-in/session.ts';
import type { Db } from '../../db/tables.ts';

type Offer = { spaceId: string } | { teamId: string; forEmail?: string };

/** Only a digest of the code is stored, so a copy of the database lets nobody in. */
export async function storeInvite(db: Db, offer: Offer, origin: string, now: Date): Promise<Invite> {
  const code = randomBytes(16).toString('base64url');
  const expires = new Date(now.getTime() + INVITE_DAYS * DAY_MS).toISOString();
  await db.deleteFrom('invites').where('expiresAt', '<=', now.toISOString()).execute();
  await db
    .insertInto('invites')
    .values({ ...offer, codeHash: hashToken(code), expiresAt: expires })
    .execute();
  return { code, url: `${origin}/join?code=${code}`, expires };
}

/** Says how many links could still have been used. */
export async function cancelTeamInvites(db: Db, teamId: string, now: Date): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('invites')
    .where('teamId', '=', teamId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

export const deadLink = () =>
  new ApiError('not_found', 'This link has been used, cancelled or has run out. Ask for a new one.');

/** A link that has not run out, used or not. `name` is the owner's email or the team's name. */
export async function readInvite(db: Db, code: string, now: Date) {
  const invite = await db
    .selectFrom('invites')
    .leftJoin('user', 'user.id', 'invites.spaceId')
    .leftJoin('teams', 'teams.id', 'invites.teamId')
    .selectAll('invites')
    .select(({ fn }) => fn.coalesce('user.email', 'teams.name').as('name'))
    .where('codeHash', '=', hashToken(code))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  if (!invite?.name) throw deadLink();
  return { ...invite, name: invite.name };
}

/** Of two people who open one link together, one is refused. */
export async function spendInvite(db: Db, codeHash: string, userId: string): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('invites')
    .set({ usedBy: userId, forEmail: null })
    .where('codeHash', '=', codeHash)
    .where('usedBy', 'is', null)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) === 0) throw deadLink();
}
