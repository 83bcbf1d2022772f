import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { deflateRawSync, gunzipSync, inflateRawSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { onPostgres, testDatabase, testLocation } from '../../../test/database.ts';
import { importing } from '../../../test/imports.ts';
import { openData } from '../../ops/data-folder/open-data.ts';
import { sqliteFile } from '../sqlite/file.ts';

const fixture = (name) =>
  readFileSync(path.join(import.meta.dirname, '../../../../../test/release-0.1', name));
const highMeets = ({ db }) =>
  db.selectFrom('meets').select(['id', 'altitudeFeet']).where('altitudeFeet', 'is not', null).execute();

test.skipIf(onPostgres)(
  'a meet that release 0.1 stored gets its altitude, and its swimmers a new revision',
  async () => {
    // It says that it is backing up before the upgrade.
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const { dataDir } = await testLocation();
    writeFileSync(sqliteFile(dataDir), gunzipSync(fixture('swimtrack.db.gz')));
    const old = new DatabaseSync(sqliteFile(dataDir));
    const { meetId, importId, content } = old.prepare('select * from meetSources').get();
    const source = JSON.parse(inflateRawSync(Buffer.from(content, 'base64')));
    source.meet.altitudeFeet = 5280;
    old
      .prepare('update meetSources set content = ? where importId = ?')
      .run(deflateRawSync(JSON.stringify(source)).toString('base64'), importId);
    const swimmer = old
      .prepare('select swimmers.* from swimmers join swims on swimmerId = swimmers.id where meetId = ?')
      .get(meetId);
    old.close();

    const database = await openData({ data: dataDir }, '');
    onTestFinished(() => database.db.destroy());
    expect(await highMeets(database)).toEqual([{ id: meetId, altitudeFeet: 5280 }]);
    const { revision } = await database.db
      .selectFrom('swimmers')
      .selectAll()
      .where('id', '=', swimmer.id)
      .executeTakeFirst();
    expect(revision).toBeGreaterThan(swimmer.revision);
  },
);

test("a results file's altitude is kept with its meet, and goes through an export", async () => {
  const [first, second] = [await testDatabase(), await testDatabase()];
  const results = fixture('frost.hy3')
    .toString('latin1')
    .replace(/^(B1.{114}).{5}/m, '$1 5280');
  await importing(first).file(Buffer.from(results, 'latin1'));
  await importing(second).file(await importing(first).exported());
  expect(await highMeets(second)).toMatchObject([{ altitudeFeet: 5280 }]);
});
