import { SPACE_HEADER, WRITE_HEADER } from '@swimtrack/api/endpoint';
import { ApiError } from '@swimtrack/api/errors';
import type { Context } from 'hono';
import type { ServerContext } from '../context.ts';
import { prepared, type Slots } from '../db/prepared.ts';
import type { Db } from '../db/tables.ts';

export interface Space {
  /** The owner's id, which is `userId` in the space's tables. */
  id: string;
  /** Who is asking: the owner or a member. A team's birth dates follow this person's grants, not the owner's. */
  viewerId: string;
}

/** A repeat is recognised for this many writes after the first try. */
const WRITES_REMEMBERED = 5000;

const findMember = prepared((db, { id, viewerId }: Slots<Space>) =>
  db.selectFrom('spaceMembers').select('userId').where('userId', '=', viewerId).where('spaceId', '=', id),
);

const findRevision = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('spaceWrites')
    .select('revision')
    .where('userId', '=', id)
    .orderBy('revision', 'desc')
    .limit(1),
);

/** A repeat comes after a lost reply. Taken, it could bring back a goal that someone has deleted since. */
async function refuseRepeat(db: Db, spaceId: string, writeId: string): Promise<void> {
  if (writeId.length > 100) throw new ApiError('invalid', `${WRITE_HEADER}: Use at most 100 characters`);
  const earlier = await db
    .selectFrom('spaceWrites')
    .select('revision')
    .where(({ and }) => and({ userId: spaceId, writeId }))
    .executeTakeFirst();
  if (earlier) throw new ApiError('already_done', 'That change was already saved');
}

/** The space that a request names, if its account may enter. Every call in a space passes through here. */
export async function enterSpace(db: Db, viewerId: string, http: Context): Promise<Space> {
  const space = { id: http.req.header(SPACE_HEADER) || viewerId, viewerId };
  if (space.id !== viewerId && (await findMember(db, space)).length === 0) {
    throw new ApiError('not_member', 'These swimmers are not shared with you');
  }
  const writeId = http.req.header(WRITE_HEADER);
  if (writeId) await refuseRepeat(db, space.id, writeId);
  return space;
}

/** Rises with each write. During a write it is already that write's own. */
export const readRevision = async (db: Db, spaceId: string): Promise<number> =>
  (await findRevision(db, { id: spaceId }))[0]?.revision ?? 0;

/** Makes a transaction take turns with the space's other writes, so that two cannot slip under a limit together. */
export const lockSpace = ({ db, engine }: Pick<ServerContext, 'db' | 'engine'>, spaceId: string) =>
  engine.lock(db, `user:${spaceId}`);

/** Call with the space locked. */
export async function raiseRevision(db: Db, spaceId: string, writeId: string | null = null): Promise<void> {
  const revision = (await readRevision(db, spaceId)) + 1;
  await db.insertInto('spaceWrites').values({ userId: spaceId, revision, writeId }).execute();
  if (revision <= WRITES_REMEMBERED) return;
  await db
    .deleteFrom('spaceWrites')
    .where('userId', '=', spaceId)
    .where('revision', '<=', revision - WRITES_REMEMBERED)
    .execute();
}

/** Runs one write to a space: all or nothing, in turn, and at most once. */
export function writeToSpace<Result>(
  { db: database, engine }: ServerContext,
  space: Space,
  http: Context,
  write: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (db) => {
    await lockSpace({ db, engine }, space.id);
    // While this write waited, its member may have been removed, or its first try have gone through.
    await enterSpace(db, space.viewerId, http);
    await raiseRevision(db, space.id, http.req.header(WRITE_HEADER));
    return write(db);
  });
}
