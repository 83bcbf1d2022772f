import { ApiError } from '@swimtrack/api/errors';
import { asSavedPrivateSwimmer, asSavedSwimmer, type SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { prepared, type Slots } from '../../db/prepared.ts';
import type { Db } from '../../db/tables.ts';
import { requireRoom } from '../../account/subscription/plan.ts';
import { withinLimit } from '../../http/list-limits.ts';
import type { SpaceRequest } from '../../http/route.ts';
import type { Space } from '../../http/space.ts';
import { remainingId, requireSwimmer, selectSwimmers } from '../../browse/swimmers/swimmers.ts';
import { selectCoachedSwimmers } from '../../browse/teams/coach-grants.ts';

type OfSpace = Slots<Space & { onlyId: string | null }>;

const selectSaved = (db: Db, { id, onlyId }: OfSpace) =>
  db
    .selectFrom('savedSwimmers')
    .where('savedSwimmers.userId', '=', id)
    .where('swimmerId', '=', ({ fn }) => fn.coalesce(onlyId, 'swimmerId'));

const findSaved = prepared((db, scope: OfSpace) =>
  selectSaved(db, scope).selectAll().orderBy('addedAt').orderBy('swimmerId'),
);

const findImported = prepared((db, scope: OfSpace) =>
  selectSwimmers(db).where('swimmers.id', 'in', selectSaved(db, scope).select('swimmerId')),
);

const findCoached = prepared((db, scope: OfSpace) =>
  selectCoachedSwimmers(db, scope.viewerId).where(
    'swimmers.id',
    'in',
    selectSaved(db, scope).select('swimmerId'),
  ),
);

const findLink = prepared((db, { id, swimmerId }: Slots<{ id: string; swimmerId: string }>) =>
  db
    .selectFrom('linkedSwimmers')
    .select('swimmerId')
    .where('userId', '=', id)
    .where('privateId', '=', swimmerId),
);

/** A space's swimmers in the order saved, or just one. A hidden swimmer is left out and takes no place. */
export async function readSavedSwimmers(db: Db, space: Space, onlyId?: string): Promise<SavedSwimmer[]> {
  const scope = { ...space, onlyId: onlyId ?? null };
  const rows = await findSaved(db, scope);
  const importedById = new Map((await findImported(db, scope)).map((swimmer) => [swimmer.id, swimmer]));
  const birthDates = new Map((await findCoached(db, scope)).map(({ id, birthDate }) => [id, birthDate]));

  return rows.flatMap((row) => {
    const { swimmerId, addedAt, enteredBirthday, privateName, privateSex, seenOn, seenAge } = row;
    const ofSpace = {
      keptRevision: row.keptRevision ?? undefined,
      memberId: row.memberId ?? undefined,
      trainingGroup: row.trainingGroup ?? undefined,
    };
    if (privateName && privateSex) {
      const details = {
        ...row,
        name: privateName,
        sex: privateSex,
        birthday: enteredBirthday,
        seenAge: seenOn && seenAge !== null ? { date: seenOn, age: seenAge } : null,
      };
      return { ...asSavedPrivateSwimmer(swimmerId, details, addedAt), ...ofSpace };
    }
    const swimmer = importedById.get(swimmerId);
    const rosterBirthday = birthDates.get(swimmerId) ?? undefined;
    return swimmer
      ? { ...asSavedSwimmer(swimmer, addedAt), enteredBirthday, rosterBirthday, ...ofSpace }
      : [];
  });
}

/** The id that a swimmer goes by now, after a private swimmer was linked or two swimmers were merged. */
export async function presentId(db: Db, space: Space, swimmerId: string): Promise<string> {
  const [link] = await findLink(db, { id: space.id, swimmerId });
  return link?.swimmerId ?? remainingId(db, swimmerId);
}

/** One of a space's swimmers, private or imported, following any link or merge. */
export async function findSavedSwimmer(
  db: Db,
  space: Space,
  swimmerId: string,
): Promise<SavedSwimmer | undefined> {
  const [saved] = await readSavedSwimmers(db, space, await presentId(db, space, swimmerId));
  return saved;
}

export const notSaved = () => new ApiError('not_found', 'There is no such swimmer among those saved');

export async function requireSavedSwimmer(db: Db, space: Space, swimmerId: string): Promise<SavedSwimmer> {
  const saved = await findSavedSwimmer(db, space, swimmerId);
  if (!saved) throw notSaved();
  return saved;
}

/** Saves a swimmer unless they are saved already. Attach rows to the id returned: a link or a merge changes it. */
export async function ensureSaved(
  request: SpaceRequest,
  swimmerId: string,
  savedOnly = false,
): Promise<SavedSwimmer> {
  const { db, space } = request;
  const saved = await findSavedSwimmer(db, space, swimmerId);
  if (saved) return saved;
  if (savedOnly) throw notSaved();

  const swimmer = await requireSwimmer(db, swimmerId);
  await requireRoom(request, 'savedSwimmers', (await readSavedSwimmers(db, space)).length);
  const row = { userId: space.id, swimmerId: swimmer.id, addedAt: request.now().toISOString() };
  await withinLimit(request, 'savedSwimmers', () => db.insertInto('savedSwimmers').values(row).execute());
  return asSavedSwimmer(swimmer, row.addedAt);
}

/** Saves those of many imported swimmers who can be shown, following merges. It checks no plan limit. */
export async function saveSwimmers(db: Db, userId: string, swimmerIds: string[], now: Date): Promise<void> {
  const remaining = db
    .selectFrom('swimmers as asked')
    .select(({ fn }) => fn.coalesce('asked.mergedInto', 'asked.id').as('id'))
    .where('asked.id', 'in', swimmerIds);
  const swimmers = await selectSwimmers(db).where('swimmers.id', 'in', remaining).execute();
  if (swimmers.length === 0) return;
  const addedAt = now.toISOString();
  await db
    .insertInto('savedSwimmers')
    .values(swimmers.map(({ id }) => ({ userId, swimmerId: id, addedAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
