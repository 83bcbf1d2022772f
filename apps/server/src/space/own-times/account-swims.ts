import { accountSwims, type AccountSwims } from '@swimtrack/api/account-swims';
import type { OwnTime } from '@swimtrack/api/own-times';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import type { Db, Tables } from '../../db/tables.ts';
import type { Space } from '../../http/space.ts';
import { readSwims } from '../../browse/swimmers/swims.ts';

export const selectOwnTimes = (db: Db, space: Space) =>
  db
    .selectFrom('ownTimes')
    .select(['id', 'swimmerId', 'event', 'course', 'timeCs', 'date', 'meetName', 'separateFrom'])
    .where('userId', '=', space.id)
    .orderBy('date', 'desc')
    .orderBy('id');

export const asOwnTime = ({ separateFrom, ...time }: Omit<Tables['ownTimes'], 'userId'>): OwnTime =>
  separateFrom ? { ...time, separateFrom: separateFrom.split(' ') } : time;

/** A saved swimmer's official swims, with the space's typed times that have not given way to one. */
export async function readAccountSwims(db: Db, space: Space, swimmer: SavedSwimmer): Promise<AccountSwims> {
  const official = swimmer.isPrivate ? [] : await readSwims(db, swimmer);
  const typed = await selectOwnTimes(db, space).where('swimmerId', '=', swimmer.id).execute();
  return accountSwims(swimmer, official, typed.map(asOwnTime));
}
