import { accountSwims, type AccountSwims } from '@swimtrack/api/account-swims';
import type { OwnTime } from '@swimtrack/api/own-times';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import type { Db, Tables } from '../../db/tables.ts';
import type { Space } from '../../http/space.ts';
import { readSwims } from '../../browse/swimmers/swims.ts';
import { readKeptSwims } from '../kept-swims/kept-swims.ts';
import { readSplits } from './stored-splits.ts';

export const selectOwnTimes = (db: Db, space: Space) =>
  db.selectFrom('ownTimes').selectAll().where('userId', '=', space.id).orderBy('date', 'desc').orderBy('id');

/** What was not said is left out. */
export const asOwnTime = ({ userId: _, ...row }: Tables['ownTimes']): OwnTime => ({
  ...row,
  timeCs: row.timeCs || null,
  meetStartDate: row.meetStartDate ?? undefined,
  round: row.round ?? undefined,
  dq: row.dq === 1 || undefined,
  leadOff: row.leadOff === 1 || undefined,
  place: row.place ?? undefined,
  splits: readSplits(row.splits) ?? undefined,
  separateFrom: row.separateFrom?.split(' '),
});

/** A saved swimmer's official swims, with the space's own times that have not given way to one. */
export async function readAccountSwims(db: Db, space: Space, swimmer: SavedSwimmer): Promise<AccountSwims> {
  const official = swimmer.isPrivate ? [] : await readSwims(db, swimmer);
  const typed = await selectOwnTimes(db, space).where('swimmerId', '=', swimmer.id).execute();
  const kept = swimmer.keptRevision ? await readKeptSwims(db, space, swimmer.id) : [];
  return accountSwims(swimmer, official, typed.map(asOwnTime), kept);
}
