import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open-database.ts';
import { DEMO_PARENT, DEMO_PASSWORD } from '../../src/ops/demo/cast.ts';
import { allRows } from '../all-rows.ts';
import { clientOf } from '../client.ts';
import { onPostgresToo, testLocation } from '../database.ts';
import { swimtrackOn } from './swimtrack.ts';

async function rowsAt(location) {
  const database = await openDatabase(location);
  onTestFinished(() => database.db.destroy());
  return allRows(database);
}

test('backups taken while serving move the demo to PostgreSQL and back, row for row', async () => {
  let from = await testLocation({ postgres: false });
  const url = await swimtrackOn(from)
    .start('demo', '--port', '0')
    .printed(/http:\S+(?=\s)/);
  const signIn = (client) => client.post('/auth/signin', { email: DEMO_PARENT, password: DEMO_PASSWORD });
  let { token } = (await signIn(clientOf({ request: (address, init) => fetch(url + address, init) }))).body;

  for (const postgres of onPostgresToo.toReversed()) {
    const file = path.join(from.dataDir, 'moving.backup');
    const to = await testLocation({ postgres });
    expect((await swimtrackOn(from).run('backup', file)).stderr).toMatch(/^Backed up .*accounts: 2/);
    expect((await swimtrackOn(to).run('restore', file)).stderr).toMatch(/^Restored .*accounts: 2/);
    expect(await rowsAt(to)).toEqual(await rowsAt(from));

    const server = await swimtrackOn(to).serve();
    expect((await server.as(token).get('/users/me/savedSwimmers')).body.items).toHaveLength(2);
    ({ token } = (await signIn(server.as())).body);
    expect(token).toBeDefined();
    from = to;
  }
});
