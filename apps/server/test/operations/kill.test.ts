import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { chunksOf } from '../../src/chunks.ts';
import { openDatabase } from '../../src/db/open-database.ts';
import { seededRandom } from '../../src/ops/demo/random.ts';
import { onPostgresToo, testLocation } from '../database.ts';
import { anySwimmer, expectWholeMeets, expectWholeWrites, keepTyping, writeMeets } from './season.ts';
import { swimtrackOn } from './swimtrack.ts';

const KILLS = 100;
// Each round kills one server and one importer.
const ROUNDS = KILLS / 2 / onPostgresToo.length;
const MEETS_PER_ROUND = 40;
const MEETS_PER_TRANSACTION = 2;

async function inspect(location, look) {
  const database = await openDatabase(location);
  return look(database).finally(() => database.db.destroy());
}

/** From one snapshot, since PostgreSQL may still be committing what a killed process last sent. */
const inSnapshot = ({ db }, look) =>
  db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => look({ db: snapshot }));

test.concurrent.for(onPostgresToo)(
  'killing at random moments loses nothing (PostgreSQL: %s)',
  async (postgres, { onTestFinished: cleanUp }) => {
    const random = seededRandom(Number(process.env.KILL_SEED ?? 1) + Number(postgres));
    const location = await testLocation({ postgres, cleanUp });
    const swimtrack = swimtrackOn(location, { cleanUp });

    // The first start, too, may be cut short while it makes the tables and loads the standards.
    const first = swimtrack.start('serve', '--port', '0');
    await sleep(random.fraction() * 1500);
    await first.stop();

    await swimtrack.run('import', ...(await writeMeets(location.dataDir, 0, 1)));
    const setUp = await swimtrack.serve();
    const token = await setUp.signUp();
    const swimmerId = await anySwimmer(setUp.as(token));
    await setUp.stop();

    // A feed ends the transaction of the files before it, so that kills fall around many commits.
    const feed = path.join(location.dataDir, 'feed.json');
    await writeFile(feed, '{"teams": []}');
    const inSmallRuns = (files) =>
      [...chunksOf(files, MEETS_PER_TRANSACTION)].flatMap((run) => [...run, feed]);

    const acknowledged = [];
    let meets = [];
    let importsCutShort = 0;
    for (let round = 0; round < ROUNDS; round++) {
      const files = await writeMeets(location.dataDir, Math.max(1, meets.length), MEETS_PER_ROUND);
      const [serverLife, importerLife] = [random.fraction() * 150, random.fraction() * 250];
      const server = await swimtrack.serve();
      const importer = swimtrack.start('import', ...inSmallRuns(files));

      // Each one's time runs from its first write, so that on any machine it dies while writing.
      await Promise.all([importer.printed(/added/), server.as(token).get('/users/me/plan')]);
      const importerKilled = sleep(importerLife).then(() => importer.stop());
      const before = acknowledged.length;
      const writers = [1, 2].map(() => keepTyping(server.as(token), swimmerId, acknowledged));
      await vi.waitUntil(() => acknowledged.length > before, { timeout: 30_000, interval: 5 });
      await sleep(serverLife);
      await server.stop();
      expect(await Promise.all(writers)).toEqual([null, null]);
      const { status, stderr } = await importerKilled;
      if (status === null) importsCutShort++;

      await inspect(location, (database) =>
        inSnapshot(database, async (snapshot) => {
          meets = await expectWholeMeets(snapshot);
          expect(meets).toEqual(expect.arrayContaining(stderr.match(/Meet \d+/g)));
          await expectWholeWrites(snapshot, acknowledged);
        }),
      );
    }

    expect(importsCutShort).toBeGreaterThan(ROUNDS / 2);
    if (postgres) return;
    const { rows } = await inspect(location, ({ db }) => sql`pragma integrity_check`.execute(db));
    expect(rows).toEqual([{ integrity_check: 'ok' }]);
  },
);
