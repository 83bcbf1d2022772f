import { feed } from '@swimtrack/api/feed/feed';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { printedSwims } from '../../test/printed.ts';
import { readMeets, readText } from '../../test/read.ts';
import { pdfOf, resultPages } from '../../test/report-pdf.ts';
import { LIMITS } from '../limits.ts';
import { ReadError } from '../read-error.ts';
import { readFile } from '../read-file.ts';

const runs = (count) => ({ numRuns: count * Number(process.env.FUZZ_TIMES ?? 1) });

const TITLE = `Otter Swim Club             HY-TEK's MEET MANAGER 8.0 - 9:01 PM  10/5/2026  Page 1
        Harvest Moon Open - 10/3/2026 to 10/4/2026
`;
const RESULTS = `${TITLE}        Results

Event 1  Girls 11-12 100 Yard Freestyle
    Name                Age Team          Prelims     Finals  Points
A - Final
  1 Quill, Ada M         12 OTTR-PC       1:05.20    1:04.07 BB   9
          30.80    1:04.07 (33.27)
 -- Marsh, Zoë           11 OTTR-PC       1:06.00        DFS
Preliminaries
  9 Oakhollow, Nia       12 SEAL-PC       1:15.31              16.50

Event 2  Girls 11-12 200 Yard Medley Relay
    Team                                     Seed     Finals
  1 Otter Swim Club-PC  'A'               2:30.00    2:20.00
     1) Quill, Ada M 12     2) r:0.31 Marsh, Zoë 11
     3) Reed, Bo 12         4) Reed, Cy 11
          35.00    1:14.00 (39.00)    1:49.00 (35.00)    2:20.00 (31.00)
 -- Otter Swim Club-PC  'B'                    NT         DQ
     Early take-off swimmer #4
     1) Fern, Di 12         2) Fern, Em 11
          38.00    1:20.00 (42.00)    2:00.00 (40.00)         DQ (35.00)

Event 3  Mixed 50 Yard Butterfly
    Name                Age Team             Seed     Finals
  1 Quill, Ada M         12 OTTR-PC         35.00      34.10
  2 Wren, Sam            10 OTTR-PC            NT     x44.10
`;
const HEAT_SHEET = `${TITLE}        Meet Program - Sunday Morning

Event 7  Girls 11-12 200 Yard Freestyle Relay
Lane  Team                Relay      Seed Time
Heat  1 of 2  Finals  Starts at 12:05 PM
   3  OTTR-PC                 A        2:05.00
      1) Quill, Ada M 12     2) Marsh, Zoë 11
   4  SEAL-PC                 B             NT

Event 8  Boys 9-10 50 Yard Backstroke
Lane  Name            Age Team       Seed Time
Heat  2 of 2  Prelims
   1
   2  Wren, Sam        10 OTTR-PC       44.10L B
`;

const summary = (meets) =>
  printedSwims(meets).map(({ swimmer, event, round, timeCs, leadOff, place }) => [
    swimmer,
    event,
    round,
    timeCs,
    leadOff,
    place,
  ]);
const pageOf = (...lines) => lines.map((text, index) => ({ text, x: 20, y: 30 + 12 * index, size: 9 }));

describe('results', () => {
  test('give each round, and the lead-off of a relay that stands', async () => {
    const { meets, skipped, unread } = await readText(RESULTS);
    expect(summary(meets)).toEqual([
      ['Ada Quill', '100 FR', 'prelim', 6520, false, null],
      ['Ada Quill', '100 FR', 'final', 6407, false, 1],
      ['Ada Quill', '50 FL', 'final', 3410, false, 1],
      ['Ada Quill', '50 BK', 'final', 3500, true, null],
      ['Zoë Marsh', '100 FR', 'prelim', 6600, false, null],
      ['Nia Oakhollow', '100 FR', 'prelim', 7531, false, 9],
      ['Sam Wren', '50 FL', 'final', 4410, false, 2],
    ]);
    expect([skipped, unread]).toEqual([{ 'declared false start': 1, 'relay result': 2 }, []]);
  });

  test('leave the sex open for a swimmer seen only in a mixed event, until it is given', async () => {
    const { meets, notes } = await readText(RESULTS);
    expect(meets[0].entrantsOfUnknownSex).toMatchObject([{ givenName: 'Sam' }]);
    expect(notes).toEqual([expect.stringContaining('1 swimmer swam only in mixed events')]);
    const [{ entrants }] = (await readText(RESULTS, { sex: 'M' })).meets;
    expect(entrants.map(({ sex }) => sex)).toEqual(['F', 'F', 'F', 'M']);
  });

  test('read the same from a web page', async () => {
    const page = `<!DOCTYPE html><body><pre>${RESULTS.replace(/^Event.*/gm, '<b>$&</b>').replaceAll('ë', '&euml;')}</pre>`;
    expect((await readText(page)).meets).toEqual((await readText(RESULTS)).meets);
  });

  test.for([
    ['  3 Finch, Al            10 OTTR-PC         40.00', /seed time and no result/],
    ['  3 Finch, Al            10 OTTR-PC         40.00       4.10', /impossibly fast/],
    ['  3 Finch, Al            10 OTTR-PC', /could not be told apart/],
    ['    Finch, Al            10 OTTR-PC         40.00      41.00', /could not be told apart/],
    [
      'Event 4  Mixed 25 Yard Kick\n  1 Finch, Al            10 OTTR-PC         40.00      41.00',
      /not a standard/,
    ],
  ])('report the line %s', async ([line, reason]) => {
    const { meets, unread } = await readText(RESULTS + line);
    expect(unread).toMatchObject([
      { text: expect.stringContaining('Finch, Al'), reason: expect.stringMatching(reason) },
    ]);
    expect(summary(meets)).toHaveLength(7);
  });

  test('ask for the date and the pool when the page does not give them', async () => {
    const questionOf = (text) => readText(text).catch((error) => error.question);
    const undated = RESULTS.replace(' - 10/3/2026 to 10/4/2026', '');
    expect(await questionOf(undated)).toMatchObject({ option: 'date' });
    expect((await readText(undated, { date: '2026-10-03' })).meets[0].startDate).toBe('2026-10-03');
    expect(await questionOf(RESULTS.replaceAll('Yard', 'Meter'))).toEqual({
      option: 'course',
      choices: ['SCM', 'LCM'],
    });
  });

  test('of two meets in one file keep their own dates', async () => {
    const { meets } = await readText(
      RESULTS + RESULTS.replace('Harvest Moon Open - 10/3/2026 to 10/4', 'Frost Cup - 11/7'),
    );
    expect(meets.map(({ name, startDate }) => `${name} ${startDate}`)).toEqual([
      'Harvest Moon Open 2026-10-03',
      'Frost Cup 2026-11-07',
    ]);
  });
});

test('a heat sheet gives lanes, relay legs and starts, and no swim', async () => {
  const { meets, batches } = await readText(HEAT_SHEET);
  expect(meets).toEqual([]);
  expect(batches[0].document).toMatchObject({
    kind: 'heatSheet',
    sessions: [{ title: 'Sunday Morning', day: 2 }],
    events: [
      { number: '7', round: 'final', day: 2, startsAt: '12:05', heatCount: 2 },
      { number: '8', round: 'prelim', ageMin: 9, ageMax: 10, startsAt: null },
    ],
    entries: [
      {
        name: 'Ada Quill',
        age: 12,
        event: '200 FR-R',
        heat: 1,
        lane: 3,
        seedCs: 12500,
        relay: { letter: 'A', leg: 1 },
      },
      { name: 'Zoë Marsh', lane: 3, relay: { letter: 'A', leg: 2 } },
      { name: null, team: 'SEAL-PC', lane: 4, seedCs: null },
      {
        name: 'Sam Wren',
        sex: 'M',
        heat: 2,
        lane: 2,
        seedCs: 4410,
        seedCourse: 'LCM',
        course: 'SCY',
        relay: null,
      },
    ],
  });
});

test("Team Manager's meet results give each swimmer's swims", async () => {
  const page = pageOf(
    "Otter Swim Club HY-TEK's TEAM MANAGER 8.0 10/5/2026 Page 1",
    'Individual Meet Results',
    'Harvest Moon Open 03-Oct-26 to 04-Oct-26 Yards',
    'Otter Swim Club [OTTR-PC]',
    'Time F/P/S Event Place Points Improv',
    'Ada Quill (12) W',
    '1:05.20Y BB P # 1 Girls 11-12 100 Free 3 --- -1.20',
    '34.10Y DQ F # 3 Mixed 11-12 50 Fly --- --- ---',
    'NS F # 5 Girls 11-12 50 Back --- --- ---',
  );
  const { meets, unread } = await readMeets(pdfOf([page]));
  expect(unread).toEqual([]);
  expect(printedSwims(meets)).toMatchObject([
    {
      swimmer: 'Ada Quill',
      team: 'OTTR',
      event: '100 FR',
      course: 'SCY',
      round: 'prelim',
      timeCs: 6520,
      date: '2026-10-03',
    },
    { event: '50 FL', dq: true, timeCs: null, meet: 'Harvest Moon Open', entrant: { sex: 'F', age: 12 } },
  ]);
});

const rows = [
  { name: 'Quill, Ada', age: 12, team: 'OTTR-PC', seedCs: 6600, result: 6520, splits: [3100, 6520] },
];
const samplePages = resultPages(
  ['Freestyle', 'Butterfly', 'Backstroke'].map((stroke) => ({ name: `Girls 100 LC Meter ${stroke}`, rows })),
  { columns: 2, width: 612, margin: 18, linesInColumn: 7 },
);

test('progress is told page by page', async () => {
  const told = [];
  await readFile(pdfOf(samplePages), {}, (done, total) => told.push(`${done} of ${total}`));
  expect(told).toEqual(['1 of 2', '2 of 2']);
});

const LOCK = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >>`;

test.for([
  ['a scan', pdfOf([[]]), /scan or a photo/],
  ['a locked PDF', pdfOf(samplePages, { trailer: LOCK }), /password/],
  ['a PDF cut short', pdfOf(samplePages).subarray(0, 900), /damaged or incomplete/],
  ['a letter', pdfOf([pageOf('Dear parents,', 'Warm-up is at 7.30 on Saturday.')]), /not meet results/],
  ['too many pages', pdfOf(Array(LIMITS.pages + 1).fill([])), /pages is past the limit of 600/],
  ['a page of frames', Buffer.from('<html><frameset><frame src="a.htm"></frameset>'), /open one event/],
  ['too many lines', Buffer.from(RESULTS + '\n'.repeat(60_000)), /lines is past the limit/],
])('%s gets its own message', async ([, bytes, message]) => {
  await expect(readFile(bytes)).rejects.toThrow(message);
});

describe('a mutated report is read soundly or refused', () => {
  const added = fc.constantFrom(
    '',
    ' ',
    '\n',
    '(',
    ')',
    '9',
    '1:',
    '.00',
    'DQ',
    'NT',
    '#4 ',
    'Heat 1',
    '1) ',
    ',',
    '<pre>',
    '0.00',
  );
  const mutations = fc.array(fc.record({ at: fc.nat(), removed: fc.nat(12), added }), {
    minLength: 1,
    maxLength: 6,
  });
  const mutate = (text, { at, removed, added: more }) =>
    text.slice(0, at % text.length) + more + text.slice((at % text.length) + removed);

  test.for([
    ['results', RESULTS, 'utf8', 300],
    ['a heat sheet', HEAT_SHEET, 'utf8', 300],
    ['a PDF', pdfOf(samplePages).toString('latin1'), 'latin1', 60],
  ])('%s', async ([, text, encoding, count]) => {
    const property = fc.asyncProperty(mutations, async (changes) => {
      const reading = await readMeets(Buffer.from(changes.reduce(mutate, text), encoding)).catch(
        (error) => error,
      );
      if (reading instanceof Error) return void expect(reading).toBeInstanceOf(ReadError);
      if (text === HEAT_SHEET) expect(reading.meets).toEqual([]);
      const swims = printedSwims(reading.meets).map((swim) => ({ ...swim, swimmerId: 's', meetId: 'm' }));
      expect(feed.safeParse({ swims }).error).toBeUndefined();
    });
    await fc.assert(property, runs(count));
  });
});
