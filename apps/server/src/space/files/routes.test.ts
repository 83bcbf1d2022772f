import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { hasSharedFiles, sharedPath } from '../../../../../test/shared-files.ts';
import { dumpTables } from '../../../test/api-walk.ts';
import { commandOn } from '../../../test/command.ts';
import { testServer } from '../../../test/server.ts';
import { readApart } from './read-apart.ts';
import { createReadingQueue } from './reading-queue.ts';

const server = await testServer({ cleanUp: afterAll });
const parent = await server.signUp();

async function open(body, query = '', token = parent.token) {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await server.app.request(`/api/files/read${query}`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

const SHEET = 'Name,Sex,Birth date,Event,Time,Date\nAda Walker,F,2014-03-17,100 Free,1:05.20,2026-11-14\n';

test('a sheet is asked for its course, then gives its rows back and stores nothing', async () => {
  const before = await dumpTables(server.db);
  const asked = await open(SHEET);
  expect(asked.status).toBe(400);
  expect(asked.body.error).toMatchObject({ code: 'question', details: { option: 'course' } });
  expect(asked.body.error.message).not.toContain('--');

  const { body } = await open(SHEET, '?course=LCM');
  expect(body).toMatchObject({ kind: 'results', entries: [], standards: [], events: [], unread: [] });
  expect(body.swims).toMatchObject([
    { name: 'Ada Walker', birthDate: '2014-03-17', event: '100 FR', course: 'LCM', timeCs: 6520, dq: false },
  ]);
  expect(await dumpTables(server.db)).toEqual(before);
});

test('a feed gives each swim with its swimmer, team and meet', async () => {
  const lines = [
    {
      teams: [{ id: 't', name: 'Walk Aquatics' }],
      swimmers: [{ id: 's', name: 'Ada Walker', sex: 'F', teamId: 't' }],
    },
    {
      meets: [{ id: 'm', name: 'Fall Classic', startDate: '2026-11-14', course: 'SCY' }],
      swims: ['50 FR', '50 BK'].map((event) => ({
        swimmerId: 's',
        meetId: 'm',
        event,
        course: 'SCY',
        timeCs: 3300,
        date: '2026-11-14',
      })),
    },
  ];
  const { body } = await open(lines.map((line) => JSON.stringify(line)).join('\n'));
  expect(body.meets).toMatchObject([{ name: 'Fall Classic' }]);
  expect(body.swimmers).toMatchObject([{ name: 'Ada Walker', team: 'Walk Aquatics', meet: 0 }]);
  expect(body.swims).toMatchObject([
    { event: '50 FR', swimmer: 0 },
    { event: '50 BK', swimmer: 0 },
  ]);
});

test('an empty, broken or oversized file is refused with its cause, and a visitor before it is read', async () => {
  const messageOf = async (file) => (await open(file)).body.error.message;
  expect(await messageOf('')).toBe('The file is empty.');
  expect(await messageOf('%PDF-1.4 and no more')).toMatch(/damaged/);
  expect(await messageOf(new Uint8Array(26 * 2 ** 20))).toBe('A file may be at most 25 MB');
  expect((await open(SHEET, '', 'nobody')).status).toBe(401);
});

test('a reader is stopped at its limit of time or memory, or when the caller gives up', async () => {
  const bytes = Buffer.from(SHEET + SHEET.split('\n')[1].concat('\n').repeat(150_000));
  const read = (limits, signal = new AbortController().signal) =>
    readApart(
      { bytes, options: { course: 'SCY' }, limits: { seconds: 90, megabytes: 640, ...limits } },
      signal,
      () => {},
    );
  await expect(read({ seconds: 0.05 })).rejects.toThrow('more than 0.05 seconds');
  await expect(read({ megabytes: 50 })).rejects.toThrow('more than 50 MB of memory');
  await expect(read({}, AbortSignal.timeout(50))).rejects.toThrow('cancelled');
});

test("one account's pile of files neither holds up another's nor grows without limit", async () => {
  const inTurn = createReadingQueue();
  const stuck = Promise.withResolvers();
  const pile = [1, 2, 3].map(() => inTurn('coach', 20 * 2 ** 20, () => stuck.promise));
  expect(await inTurn('parent', 1000, async () => 'read')).toBe('read');
  await expect(inTurn('coach', 20 * 2 ** 20, async () => 'read')).rejects.toThrow('Too many files');
  stuck.resolve();
  await Promise.all(pile);
  expect(await inTurn('coach', 20 * 2 ** 20, async () => 'read')).toBe('read');
});

test.skipIf(!hasSharedFiles)('a PDF reports its pages, and the command prints the same answer', async () => {
  const file = sharedPath('documents/printed/results/club-2019-one-column.pdf');
  const progressId = randomUUID();
  const pagesSeen = new Set();
  let answer;
  void open(readFileSync(file), `?progressId=${progressId}`).then((result) => (answer = result));
  while (!answer) {
    pagesSeen.add((await parent.get(`/files/progress/${progressId}`)).body.pages);
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  expect([...pagesSeen]).toEqual([0, 8]);
  expect(answer.body.swims.filter((swim) => !swim.dq && !swim.leadOff)).toHaveLength(199);
  const { stdout } = await commandOn(server.location).run('read', file);
  expect(JSON.parse(stdout)).toEqual(answer.body);
});
