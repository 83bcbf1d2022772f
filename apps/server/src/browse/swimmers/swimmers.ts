import { ApiError } from '@swimtrack/api/errors';
import type { Swimmer } from '@swimtrack/api/swimmers';
import { sql } from 'kysely';
import { prepared, type Slots } from '../../db/prepared.ts';
import type { Db } from '../../db/tables.ts';

/** Swimmers as the API gives them. Leaves out the hidden and the merged. */
export const selectSwimmers = (db: Db) =>
  db
    .selectFrom('swimmers')
    .leftJoin('teams', 'teams.id', 'swimmers.teamId')
    .select([
      'swimmers.id',
      'swimmers.name',
      'swimmers.sex',
      'swimmers.birthYear',
      'swimmers.ageGroup',
      'swimmers.teamId',
      'teams.name as teamName',
      'swimmers.lsc',
      'swimmers.zone',
      'swimmers.revision',
    ])
    .where('swimmers.hidden', '=', sql.lit(0))
    .where('swimmers.mergedInto', 'is', null);

export type OfSwimmer = Slots<{ swimmerId: string }>;

const findMerge = prepared((db, { swimmerId }: OfSwimmer) =>
  db.selectFrom('swimmers').select('mergedInto').where('id', '=', swimmerId),
);

const findSwimmer = prepared((db, { swimmerId }: OfSwimmer) =>
  selectSwimmers(db).where('swimmers.id', '=', swimmerId),
);

/** The id of the swimmer who remains after any merges; the id itself where there was none. */
export async function remainingId(db: Db, swimmerId: string): Promise<string> {
  const [row] = await findMerge(db, { swimmerId });
  return row?.mergedInto ? remainingId(db, row.mergedInto) : swimmerId;
}

const noSuchSwimmer = () => new ApiError('not_found', 'There is no such swimmer');

/** An imported swimmer, whose id differs from the one asked for after a merge. */
export async function requireSwimmer(db: Db, swimmerId: string): Promise<Swimmer> {
  // Merges are rare, so one query is nearly always enough.
  const [unmerged] = await findSwimmer(db, { swimmerId });
  if (unmerged) return unmerged;
  const [remaining] = await findSwimmer(db, { swimmerId: await remainingId(db, swimmerId) });
  if (!remaining) throw noSuchSwimmer();
  return remaining;
}
