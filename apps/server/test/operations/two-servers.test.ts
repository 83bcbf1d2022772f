import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../src/db/open-database.ts';
import { PASSWORD } from '../client.ts';
import { testLocation } from '../database.ts';
import { POSTGRES_BIN, startCluster } from './cluster.ts';
import {
  anySwimmer,
  expectWholeMeets,
  expectWholeWrites,
  keepTyping,
  typeTimes,
  writeMeets,
} from './season.ts';
import { failure, swimtrackOn } from './swimtrack.ts';

const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

/** Two servers that start at once on an empty database. */
async function deploy() {
  const cluster = await startCluster();
  const { dataDir } = await testLocation({ postgres: false });
  const location = { dataDir, databaseUrl: cluster.databaseUrl };
  const swimtrack = swimtrackOn(location);
  const servers = await Promise.all([swimtrack.serve(), swimtrack.serve()]);
  await swimtrack.run('import', ...(await writeMeets(dataDir, 0, 1)));
  const token = await servers[0].signUp();
  const [a, b] = servers.map((server) => server.as(token));
  const database = await openDatabase(location);
  onTestFinished(() => database.db.destroy());
  return { cluster, dataDir, swimtrack, servers, token, a, b, database, swimmerId: await anySwimmer(b) };
}

test.skipIf(!POSTGRES_BIN)('two servers agree on limits, ETags, imports and sessions', async () => {
  const { dataDir, swimtrack, servers, token, a, b, database, swimmerId } = await deploy();

  const swimmers = (await a.get('/swimmers?q=ada')).body.items;
  const saves = swimmers.map(({ id }, index) => [a, b][index % 2].put(`/users/me/savedSwimmers/${id}`, {}));
  expect(await statusesOf(saves)).toEqual([200, 200, 200, 403, 403, 403, 403, 403]);

  const ranks = `/rankings?swimmerId=${swimmerId}`;
  const etag = (await a.get(ranks)).headers.get('ETag');
  const poll = () =>
    statusesOf(
      servers.map(({ url }) =>
        fetch(`${url}/api${ranks}`, { headers: { Authorization: `Bearer ${token}`, 'If-None-Match': etag } }),
      ),
    );
  expect(await poll()).toEqual([304, 304]);

  // Two importers at once, with some of the same files.
  const files = await writeMeets(dataDir, 1, 8);
  const imports = [files.slice(0, 6), files.slice(2).reverse()].map((own) => swimtrack.run('import', ...own));
  expect(await statusesOf(imports)).toEqual([0, 0]);
  expect(await expectWholeMeets(database)).toHaveLength(9);
  expect(await poll()).toEqual([200, 200]);
  expect((await a.get(ranks)).body).toEqual((await b.get(ranks)).body);

  const signIn = (server, password) =>
    server.as().post('/auth/signin', { email: 'pat@example.com', password });
  for (const server of servers) await Promise.all([1, 2, 3, 4, 5].map(() => signIn(server, 'a wrong guess')));
  expect(await statusesOf(servers.map((server) => signIn(server, PASSWORD)))).toEqual([429, 429]);

  await b.post('/auth/signout', {});
  expect(await poll()).toEqual([401, 401]);
});

test.skipIf(!POSTGRES_BIN)(
  'both servers outlive a restart of PostgreSQL, and stopping one loses nothing',
  async () => {
    const { cluster, dataDir, swimtrack, servers, a, b, database, swimmerId } = await deploy();
    const acknowledged = [];
    async function whileWriting(clients, interrupt) {
      const enough = acknowledged.length + 10;
      const writers = [...clients, ...clients].map((client) => keepTyping(client, swimmerId, acknowledged));
      await vi.waitUntil(() => acknowledged.length > enough, 30_000);
      await interrupt();
      return Promise.all(writers);
    }
    const health = () => statusesOf([a.get('/health'), b.get('/health')]);

    for (const [round, mode] of ['fast', 'immediate'].entries()) {
      const importer = swimtrack.start('import', ...(await writeMeets(dataDir, 1 + round * 150, 150)));
      await importer.printed(/added/);
      // Not 401, which would sign the app out, and not a refusal, which would discard its queued write.
      const refused = await statusesOf(await whileWriting([a, b], () => cluster.stop(mode)));
      expect(refused, servers.map(({ stderr }) => stderr).join('')).toEqual([503, 503, 503, 503]);
      expect(await health()).toEqual([503, 503]);
      expect(await importer.ended).toMatchObject(failure('PostgreSQL'));
      expect((await swimtrack.run('serve')).stderr).toMatch(
        /^swimtrack: Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+\/postgres: connection refused\.\n$/,
      );

      await cluster.start();
      expect(await health()).toEqual([200, 200]);
      await expectWholeMeets(database);
    }

    await whileWriting([a], async () => expect((await servers[0].stop('SIGTERM')).status).toBe(0));
    expect((await typeTimes(b, swimmerId, 'After the other stopped')).status).toBe(200);
    await expectWholeWrites(database, acknowledged);
    expect(servers[1].stderr).toContain('"msg":"storage failed"');
    expect(servers[1].stderr).not.toContain('s3cret');
  },
);
