import { nameWords, startsWords } from '@swimtrack/core/names';
import type { Database } from '../../db/database.ts';
import { isFromFile } from '../identity/entrant.ts';

const MOST_FOUND = 50;
const ENTRY_CODE_LENGTH = 8;

/** Swimmers as the operator sees them: the hidden too, and never a birth date or member id. */
export async function describeSwimmers({ db, engine }: Database, ids: string[]) {
  const rows = await db
    .selectFrom('swimmers')
    .leftJoin('teams', 'teams.id', 'swimmers.teamId')
    .select([
      'swimmers.id',
      'swimmers.name',
      'sex',
      'birthYear',
      'teams.name as team',
      'swimmers.lsc',
      'hidden',
    ])
    .select((row) =>
      row
        .selectFrom('swims')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('swims.swimmerId', '=', 'swimmers.id')
        .as('swims'),
    )
    .where(engine.isIn('swimmers.id', ids))
    .orderBy('swimmers.name')
    .orderBy('swimmers.id')
    .execute();
  return rows.map((row) => ({ ...row, hidden: row.hidden === 1 }));
}

export type Described = Awaited<ReturnType<typeof describeSwimmers>>[number];

/** By the starts of a name's words, or by member id. */
export async function findSwimmers(database: Database, text: string): Promise<Described[]> {
  const { db } = database;
  const words = nameWords(text);
  const [longest = ''] = words.toSorted((a, b) => b.length - a.length);
  const indexed = db
    .selectFrom('nameWords')
    .select('swimmerId')
    .where('word', '>=', longest)
    .where('word', '<', `${longest}\u{10ffff}`);
  const candidates = await db
    .selectFrom('swimmers')
    .select(['id', 'name', 'memberId'])
    .where('mergedInto', 'is', null)
    .where(({ or, eb }) =>
      or([eb('id', 'in', indexed), eb('hidden', '=', 1), eb('memberId', '=', text.toUpperCase())]),
    )
    .execute();
  const fits = (name: string) => startsWords(words, nameWords(name));
  const found = candidates.filter(({ name, memberId }) => memberId === text.toUpperCase() || fits(name));
  return describeSwimmers(
    database,
    found.slice(0, MOST_FOUND).map(({ id }) => id),
  );
}

/** Each way in which files have written a swimmer, with the meets at which they did. */
export async function entriesOf({ db }: Database, swimmerId: string) {
  const entrants = await db
    .selectFrom('entrants')
    .leftJoin('teams', 'teams.id', 'entrants.teamId')
    .select(['entrants.id', 'entrants.name', 'birthYear', 'teams.name as team'])
    .where('swimmerId', '=', swimmerId)
    .orderBy('entrants.id')
    .execute();
  const meets = await db
    .selectFrom('swims')
    .innerJoin('meets', 'meets.id', 'swims.meetId')
    .select(['entrantId', 'meets.name', 'startDate'])
    .distinct()
    .where('swimmerId', '=', swimmerId)
    .orderBy('startDate')
    .execute();
  return entrants
    .filter(({ id }) => isFromFile(id))
    .map(({ id, ...written }) => ({
      entry: id.slice(0, ENTRY_CODE_LENGTH),
      ...written,
      meets: meets
        .filter(({ entrantId }) => entrantId === id)
        .map(({ name, startDate }) => `${startDate} ${name}`),
    }));
}
