import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addDays } from '@swimtrack/core/calendar';
import { expect } from 'vitest';
import { hy3File } from '../../../../packages/formats/test/hy3.ts';
import { meet, swim, swimmer, team } from '../../../../packages/formats/test/sample-meet.ts';
import { boardOf } from '../../src/results/derived/rankings/board.ts';

const EVENTS = ['100 FR', '100 BK', '100 BR', '100 FL'];
const NAMES = ['Ada', 'Bea', 'Cleo', 'Dot', 'Eve'].flatMap((given) =>
  ['Quill', 'Marsh', 'Reed', 'Sedge', 'Tarn', 'Weir', 'Firth', 'Brook'].map((family) => `${given} ${family}`),
);
const SWIMS_PER_MEET = EVENTS.length * NAMES.length;

const meetName = (number) => `Meet ${1000 + number}`;

/** The same swimmers swim each meet faster than the last, in a new order, so that each one moves every rank. */
async function writeMeet(folder, number) {
  const timeOf = (lane, race) => 50_000 - number * 100 + ((lane * 37 + race * 11 + number * 13) % 90);
  const swimmers = NAMES.map((name, lane) =>
    swimmer(
      name,
      EVENTS.map((event, race) => swim(event, timeOf(lane, race))),
      { memberId: `MEMBER${10_000_000 + lane}` },
    ),
  );
  const file = path.join(folder, `${meetName(number)}.hy3`);
  const startDate = addDays('2026-09-01', number % 90);
  await writeFile(
    file,
    hy3File(meet([team(swimmers)], { name: meetName(number), startDate, writtenAt: '2026-12-01T12:00' })),
  );
  return file;
}

export const writeMeets = (folder, from, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => writeMeet(folder, from + index)));

const sorted = (rows) => rows.map((row) => row.join()).sort();

/** Checks that each meet is whole and that the stored ranks are those of the swims. Gives the meets' names. */
export async function expectWholeMeets({ db }) {
  const meets = await db.selectFrom('meets').select(['id', 'name']).execute();
  const sizes = await db
    .selectFrom('swims')
    .select(['meetId', db.fn.countAll().as('swims')])
    .groupBy('meetId')
    .execute();
  expect(sorted(sizes.map(({ meetId, swims }) => [meetId, swims]))).toEqual(
    sorted(meets.map(({ id }) => [id, SWIMS_PER_MEET])),
  );

  const fastest = await db
    .selectFrom('swims')
    .select(['swimmerId', 'event', db.fn.min('timeCs').as('timeCs')])
    .groupBy(['swimmerId', 'event'])
    .execute();
  const bests = await db.selectFrom('seasonBests').selectAll().execute();
  expect(sorted(bests.map((best) => [best.swimmerId, boardOf(best.board).event, best.timeCs]))).toEqual(
    sorted(fastest.map((best) => [best.swimmerId, best.event, best.timeCs])),
  );

  const lists = await db.selectFrom('bestsPerSecond').selectAll().where('within', '=', '').execute();
  const seconds = lists.flatMap(({ board, counts }) =>
    JSON.parse(counts).flatMap(([second, count]) => Array(count).fill([board, second])),
  );
  expect(sorted(seconds)).toEqual(
    sorted(bests.map(({ board, timeCs }) => [board, Math.floor(timeCs / 100)])),
  );
  return meets.map(({ name }) => name).sort();
}

const TIMES_PER_WRITE = 3;

/** One all-or-nothing write, which can be found again by its name. Gives the answer, or null if none came. */
export async function typeTimes(client, swimmerId, name) {
  const time = { event: '50 FR', course: 'SCY', timeCs: 3001, date: '2026-10-01', meetName: name };
  const times = Array.from({ length: TIMES_PER_WRITE }, () => ({ ...time, id: randomUUID() }));
  return client.put(`/users/me/savedSwimmers/${swimmerId}/ownTimes`, { times }).catch(() => null);
}

/** Adds to `acknowledged` until a write is not. Gives the answer to that one. */
export async function keepTyping(client, swimmerId, acknowledged) {
  for (;;) {
    const name = randomUUID();
    const answer = await typeTimes(client, swimmerId, name);
    if (answer?.status !== 200) return answer;
    acknowledged.push(name);
  }
}

export async function expectWholeWrites({ db }, acknowledged) {
  const writes = await db
    .selectFrom('ownTimes')
    .select(['meetName', db.fn.countAll().as('times')])
    .groupBy('meetName')
    .execute();
  expect(writes.filter(({ times }) => times !== TIMES_PER_WRITE)).toEqual([]);
  const stored = new Set(writes.map((write) => write.meetName));
  expect(acknowledged.filter((name) => !stored.has(name))).toEqual([]);
}

export const anySwimmer = async (client) => (await client.get('/swimmers?q=ada quill')).body.items[0].id;
