import { asSavedPrivateSwimmer, asSavedSwimmer, type SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { prepared, type Slots } from '../../db/prepared.ts';
import type { Db } from '../../db/tables.ts';
import type { AccountChange } from '../../account/subscription/plan.ts';
import {
  noSuchSwimmer,
  remainingId,
  requireSwimmer,
  selectSwimmers,
} from '../../browse/swimmers/swimmers.ts';
import { selectCoachedSwimmers } from '../../browse/teams/coach-grants.ts';

type OfAccount = Slots<{ userId: string; onlyId: string | null }>;

const selectSaved = (db: Db, { userId, onlyId }: OfAccount) =>
  db
    .selectFrom('savedSwimmers')
    .where('savedSwimmers.userId', '=', userId)
    .where('swimmerId', '=', ({ fn }) => fn.coalesce(onlyId, 'swimmerId'));

const findSaved = prepared((db, account: OfAccount) =>
  selectSaved(db, account)
    .select(['swimmerId', 'addedAt', 'enteredBirthday', 'privateName', 'privateSex'])
    .orderBy('addedAt')
    .orderBy('swimmerId'),
);

const findImported = prepared((db, account: OfAccount) =>
  selectSwimmers(db).where('swimmers.id', 'in', selectSaved(db, account).select('swimmerId')),
);

const findCoached = prepared((db, account: OfAccount) =>
  selectCoachedSwimmers(db, account.userId).where(
    'swimmers.id',
    'in',
    selectSaved(db, account).select('swimmerId'),
  ),
);

/** An account's swimmers in the order saved, or just one. A hidden swimmer is left out and takes no place. */
export async function readSavedSwimmers(db: Db, userId: string, onlyId?: string): Promise<SavedSwimmer[]> {
  const account = { userId, onlyId: onlyId ?? null };
  const rows = await findSaved(db, account);
  const importedById = new Map((await findImported(db, account)).map((swimmer) => [swimmer.id, swimmer]));
  const birthDates = new Map((await findCoached(db, account)).map(({ id, birthDate }) => [id, birthDate]));

  return rows.flatMap(({ swimmerId, addedAt, enteredBirthday, privateName, privateSex }) => {
    if (privateName && privateSex && enteredBirthday) {
      const details = { name: privateName, sex: privateSex, birthday: enteredBirthday };
      return asSavedPrivateSwimmer(swimmerId, details, addedAt);
    }
    const swimmer = importedById.get(swimmerId);
    const rosterBirthday = birthDates.get(swimmerId) ?? undefined;
    return swimmer ? { ...asSavedSwimmer(swimmer, addedAt), enteredBirthday, rosterBirthday } : [];
  });
}

/** One of an account's swimmers, private or imported, following any merge. */
export async function findSavedSwimmer(
  db: Db,
  userId: string,
  swimmerId: string,
): Promise<SavedSwimmer | undefined> {
  const [saved] = await readSavedSwimmers(db, userId, await remainingId(db, swimmerId));
  return saved;
}

export async function requireSavedSwimmer(db: Db, userId: string, swimmerId: string): Promise<SavedSwimmer> {
  const saved = await findSavedSwimmer(db, userId, swimmerId);
  if (!saved) throw noSuchSwimmer();
  return saved;
}

export async function requireRoomForSwimmer(account: AccountChange, userId: string): Promise<void> {
  await account.requireRoom('savedSwimmers', (await readSavedSwimmers(account.db, userId)).length);
}

/** Saves a swimmer unless they are saved already. Attach rows to the id returned: a merge changes it. */
export async function ensureSaved(
  account: AccountChange,
  userId: string,
  swimmerId: string,
  now: Date,
): Promise<SavedSwimmer> {
  const { db } = account;
  const saved = await findSavedSwimmer(db, userId, swimmerId);
  if (saved) return saved;

  const swimmer = await requireSwimmer(db, swimmerId);
  await requireRoomForSwimmer(account, userId);
  const addedAt = now.toISOString();
  await db.insertInto('savedSwimmers').values({ userId, swimmerId: swimmer.id, addedAt }).execute();
  return asSavedSwimmer(swimmer, addedAt);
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
