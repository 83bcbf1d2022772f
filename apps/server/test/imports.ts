import { readFile } from '@swimtrack/formats/read-file';
import { sql } from 'kysely';
import { hy3File } from '../../../packages/formats/test/hy3.ts';
import { sdifFile } from '../../../packages/formats/test/sdif.ts';
import { exportFeed } from '../src/results/export/export-feed.ts';
import { importReading } from '../src/results/import/import-reading.ts';
import { testDatabase } from './database.ts';

const RESULT_TABLES =
  `teams swimmers nameWords meets swims entrants meetSources imports importSteps swimmersApart importJoins
  seasonBests bestsPerSecond`.split(/\s+/);

/** Imports into a database, and reads back what it holds in a form that does not depend on ids. */
export function importing(database) {
  const { db } = database;
  const file = async (content, { source = 'file', dryRun, replaces, separate, corrects, ...options } = {}) =>
    importReading(database, await readFile(Buffer.from(content), options), {
      source,
      dryRun,
      replaces,
      separate,
      corrects,
    });

  const swims = () =>
    db
      .selectFrom('swims')
      .innerJoin('swimmers', 'swimmers.id', 'swims.swimmerId')
      .innerJoin('meets', 'meets.id', 'swims.meetId')
      .leftJoin('teams', 'teams.id', 'swims.teamId')
      .select([
        'swimmers.name',
        'meets.name as meet',
        'teams.name as team',
        'event',
        'swims.course',
        'timeCs',
      ])
      .select(['date', 'dq', 'round', 'leadOff', 'age', 'place', 'splits'])
      .execute()
      .then((rows) =>
        rows
          .map((row) => [JSON.stringify(row), row])
          .sort()
          .map(([, row]) => row),
      );

  const swimmers = () =>
    db
      .selectFrom('swimmers')
      .selectAll()
      .where('mergedInto', 'is', null)
      .orderBy('name')
      .orderBy('birthDate')
      .execute();

  /** Quicker than a new database. */
  const clear = () =>
    db.transaction().execute(async (transaction) => {
      for (const table of RESULT_TABLES) await sql`delete from ${sql.table(table)}`.execute(transaction);
    });

  async function inBothOrders(first, second, check) {
    for (const order of [
      [first, second],
      [second, first],
    ]) {
      await clear();
      for (const step of order) await step();
      await check();
    }
  }

  return {
    ...database,
    file,
    hy3: (meet, options) => file(hy3File(meet), options),
    sdif: (meet, options) => file(sdifFile(meet), options),
    feed: (...lines) => file(lines.map((line) => JSON.stringify(line)).join('\n')),
    swims,
    /** Each swim as "Ada Quill 100 FR 6520", with "DQ" after one that does not stand. */
    results: async () =>
      (await swims())
        .map(({ name, event, timeCs, dq }) => `${name} ${event} ${timeCs}${dq ? ' DQ' : ''}`)
        .sort(),
    swimmers,
    meets: () => db.selectFrom('meets').selectAll().orderBy('name').execute(),
    exported: async () => (await Array.fromAsync(exportFeed(db))).join(''),
    clear,
    inBothOrders,
  };
}

export const testImporter = async (options) => importing(await testDatabase(options));
