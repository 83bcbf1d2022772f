import { sql } from 'kysely';
import type { Migration } from '../migration.ts';
import { primaryKey } from './columns.ts';

/** Release 0.1 ranked a swim that has no age by the swimmer's age group today, and searched only the shown name. */
export const listOutdatedSwimmers: Migration = async (schema, { text }, _engine, db) => {
  await schema.createTable('outdatedSwimmers').addColumn('id', text, primaryKey).execute();
  await sql`
    insert into "outdatedSwimmers" (id)
    select "swimmerId" from swims where age is null
    union
    select swimmers.id from swimmers join entrants on entrants."swimmerId" = swimmers.id
    where entrants.name <> swimmers.name or entrants."preferredName" is not null`.execute(db);
};
