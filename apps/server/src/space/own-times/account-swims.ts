import { accountSwims, type AccountSwims } from '@swimtrack/api/account-swims';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import type { Db } from '../../db/tables.ts';
import { readSwims } from '../../browse/swimmers/swims.ts';

export const selectOwnTimes = (db: Db, userId: string) =>
  db
    .selectFrom('ownTimes')
    .select(['id', 'swimmerId', 'event', 'course', 'timeCs', 'date', 'meetName'])
    .where('userId', '=', userId)
    .orderBy('date', 'desc')
    .orderBy('id');

/** A saved swimmer's official swims, with the account's typed times that have not given way to one. */
export async function readAccountSwims(db: Db, userId: string, swimmer: SavedSwimmer): Promise<AccountSwims> {
  const official = swimmer.isPrivate ? [] : await readSwims(db, swimmer);
  const typed = await selectOwnTimes(db, userId).where('swimmerId', '=', swimmer.id).execute();
  return accountSwims(swimmer, official, typed);
}
