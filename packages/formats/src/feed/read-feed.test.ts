import { writeFileSync } from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROUNDS } from '@swimtrack/core/swim';
import { tempDir } from '../../../../test/temp-dir.ts';
import { readMeets, readText } from '../../test/read.ts';
import { readFile } from '../read-file.ts';
import { ObjectSplitter } from './split-objects.ts';

const swimmers = [{ id: 's1', name: 'Zoë "}" Marsh', sex: 'F', birthDate: '2014-03-09' }];
const swim = {
  swimmerId: 's1',
  meetId: 'm1',
  event: '100 FR',
  course: 'SCY',
  timeCs: 6520,
  date: '2026-10-17',
  dq: false,
};
const jsonLines = (...objects) => objects.map((object) => `${JSON.stringify(object)}\n`).join('');

test('one object on many lines is one batch', async () => {
  const { format, batches } = await readText(`\uFEFF${JSON.stringify({ swimmers, swims: [swim] }, null, 2)}`);
  expect([format, batches]).toEqual(['feed', [{ kind: 'feed', line: 1, feed: { swimmers, swims: [swim] } }]]);
});

test('JSON Lines on disk is a batch a line, and can be walked twice', async () => {
  const folder = tempDir();
  const file = path.join(folder, 'feed');
  writeFileSync(file, `${jsonLines({ swimmers })}\r\n${jsonLines({ swims: Array(20_000).fill(swim) })}`);
  const reading = await readFile(file);
  for (let walk = 0; walk < 2; walk++) {
    const batches = await Array.fromAsync(reading.batches());
    expect(batches.map(({ line, feed }) => [line, feed.swims?.length])).toEqual([
      [1, undefined],
      [3, 20_000],
    ]);
  }
});

test('objects are found wherever the chunks end', async () => {
  const objects = fc.array(fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 3 })));
  await fc.assert(
    fc.property(objects, fc.integer({ min: 1, max: 20 }), (written, size) => {
      const splitter = new ObjectSplitter();
      const chunks = jsonLines(...written).match(new RegExp(`.{1,${size}}`, 'gs')) ?? [];
      const found = [...chunks.flatMap((chunk) => [...splitter.push(chunk)]), ...splitter.end()];
      expect(found).toEqual(
        written.map((object, index) => ({ text: JSON.stringify(object), line: index + 1 })),
      );
    }),
  );
});

test('a round is read as people spell it', async () => {
  const read = (...rounds) =>
    readMeets(Buffer.from(jsonLines({ swims: rounds.map((round) => ({ ...swim, round })) })));
  const [{ feed }] = (await read('Prelims', 'F', 'timed-final', ...ROUNDS)).batches;
  expect(feed.swims.map(({ round }) => round)).toEqual(['prelim', 'final', 'final', ...ROUNDS]);
  await expect(read('warm-up')).rejects.toThrow(/round: .*"prelim"/);
});

test('a time of zero is no time, which only a DQ may have', async () => {
  const read = (dq) => readMeets(Buffer.from(jsonLines({ swims: [{ ...swim, timeCs: 0, dq }] })));
  expect((await read(true)).batches[0].feed.swims).toMatchObject([{ timeCs: null }]);
  await expect(read(false)).rejects.toThrow('Only a DQ may have no time');
});

test.each([
  [
    jsonLines({ swimmers }, { swims: [...Array(700).fill(swim), { ...swim, course: 'yards' }] }),
    /^line 2, swims\[700\]\.course: /,
  ],
  [
    JSON.stringify({ swims: [swim, { ...swim, timeCs: 900 }] }, null, 1),
    /^line 12, swims\[1\]\.timeCs: 9\.00 is impossibly fast/,
  ],
  [jsonLines({ swims: [{ ...swim, date: '2026-02-30' }] }), /^line 1, swims\[0\]\.date: /],
  [jsonLines({ swims: [{ ...swim, date: '2206-02-03' }] }), /^line 1, swims\[0\]\.date: .*future/],
  [jsonLines({ swimers: [] }), /^line 1: "swimers" is not one of the feed's arrays/],
  [jsonLines({ swims: swim }), /^line 1, swims: expected an array/],
  [jsonLines([swim]), /^line 1: expected an object/],
  [
    jsonLines({ swimmers }, { swimmers }).slice(0, -9),
    /^line 2, column \d+: not valid JSON \(the file is cut short\)/,
  ],
  [
    jsonLines({ swimmers }).replace('"2014-03-09"', '2014-03-09'),
    /^line 1, column \d+: not valid JSON \([a-z ]+\)$/,
  ],
])('names the place and cause of fault %#', async (text, message) => {
  await expect(readMeets(Buffer.from(text))).rejects.toThrow(message);
});
