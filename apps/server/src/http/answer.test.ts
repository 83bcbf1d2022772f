import { API_VERSION } from '@swimtrack/api/endpoint';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { testServer } from '../../test/server.ts';
import { importFeed } from '../results/import/import-reading.ts';
import { undoImport } from '../results/import/undo/undo.ts';

const champs = (timeCs) => ({
  publications: [
    {
      id: 'champs',
      name: 'Champs',
      type: 'championship',
      sets: [
        { course: 'SCY', sex: 'F', ageGroup: '11-12', times: [{ event: '100 FR', level: 'A', timeCs }] },
      ],
    },
  ],
});

test('a kept answer gives way to an import, a correction and an undo', async () => {
  const server = await testServer();
  const get = (etag = '') =>
    server.app.request('/api/publications/champs', { headers: { 'If-None-Match': etag } });
  const cutOf = async (response) => (await response.json()).sets[0].times[0].timeCs;
  expect((await get()).status).toBe(404);

  await importFeed(server, champs(6489));
  const first = await get();
  const etag = first.headers.get('ETag');
  expect(await cutOf(first)).toBe(6489);
  const unchanged = await get(etag);
  expect([unchanged.status, unchanged.headers.get('Swimtrack-Api')]).toEqual([304, String(API_VERSION)]);

  const { importId } = await importFeed(server, champs(6399));
  expect(await cutOf(await get(etag))).toBe(6399);
  await undoImport(server, importId);
  expect(await cutOf(await get())).toBe(6489);
});

test('a long answer is compressed only for a client that accepts it', async () => {
  const { app } = await testServer();
  const get = (encodings, query = '') =>
    app.request(`/api/points${query}`, { headers: { 'Accept-Encoding': encodings } });
  const [plain, packed] = [await get('br, gzip;q=0'), await get('gzip, deflate, br')];
  expect(plain.headers.get('Content-Encoding')).toBeNull();
  expect([packed.headers.get('Content-Encoding'), packed.headers.get('Vary')]).toEqual([
    'gzip',
    'Accept-Encoding',
  ]);
  expect(String(gunzipSync(await packed.arrayBuffer()))).toBe(await plain.text());
  expect(await (await get('gzip', '?source=imported')).json()).toEqual({ items: [], next: null });
});
