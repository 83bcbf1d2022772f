import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';
import { readMeets, readText, swimsOf } from '../../test/read.ts';
import expected from '../../test/sheets/expected.json' with { type: 'json' };

const pathOf = (name) => fileURLToPath(new URL(`../../test/sheets/${name}`, import.meta.url));
const inOrder = (swims) => swims.toSorted((a, b) => a.timeCs - b.timeCs);

test.each(Object.entries(expected.files))('%s', async (name, { options, swimmers, swims }) => {
  const read = swimsOf((await readMeets(pathOf(name), options)).meets);
  expect(inOrder(read.map((swim) => ({ ...swim, name: swim.swimmer, sex: swim.entrant.sex })))).toMatchObject(
    inOrder(swims),
  );
  const people = read.map(({ entrant, swimmer, team }) => entrant.personInFile ?? `${swimmer} of ${team}`);
  expect(new Set(people).size).toBe(swimmers);
});

test('a member id, a team and a meet are kept from wherever the report puts them', async () => {
  const read = async (name) => swimsOf((await readMeets(pathOf(name), expected.files[name].options)).meets);
  expect((await read('meet-results-id-under-name.xlsx'))[0]).toMatchObject({
    place: 1,
    entrant: { memberId: '031416WREJTALL', middleInitial: 'J', age: 10, team: { name: 'HERN', lsc: 'VA' } },
  });
  expect((await read('team-manager-top-times.xlsx'))[0]).toMatchObject({
    meet: 'League Meet',
    team: 'FERN',
    round: 'final',
    entrant: { lsc: 'OH' },
  });
});

test('a hidden sheet is named', async () => {
  expect((await readMeets(pathOf('hidden-sheet.xlsx'))).notes).toEqual([
    'The sheet "Goals" is hidden and was not read.',
  ]);
});

test('a CSV from Excel on Windows asks for its encoding, and shows what each choice gives', async () => {
  const { question } = await readMeets(pathOf('win1252.csv')).catch((error) => error);
  expect([question.choices[0], question.preview.rows[0][0]]).toEqual(['windows-1252', 'Zoë']);
});

test.each([
  ['"Yard, Ivo (Boy 9)"', 'Ivo Yard'],
  ['Ivo Marsh - DOB 3/19/2014', 'Ivo Marsh'],
  ['Ivo Marsh,Herons,3/19/2014', 'Ivo Marsh'],
])('the heading %s starts another swimmer', async (heading, swimmer) => {
  const text = `Event,Time,Date\nAda Quill\n50 Y Free,29.10,10/17/26\n${heading}\n50 Y Free,31.20,10/17/26\n`;
  expect(await swimsIn(text, { sex: 'F' })).toMatchObject([{ swimmer: 'Ada Quill' }, { swimmer }]);
});

const brief = ({ swimmer, entrant, event, course, timeCs, date }) =>
  [swimmer, entrant.sex, event, course, timeCs, date.slice(5)].join(' ');
const swimsIn = async (text, options) => swimsOf((await readText(text, options)).meets);
const THREE = [
  'Ada Quill F 100 BK SCY 7010 10-17',
  'Ada Quill F 50 FR SCY 2910 10-17',
  'Ivo Marsh M 50 FR SCY 3120 10-24',
];

describe('one set of swims, in every layout', () => {
  test.each([
    [
      'plain names as headings',
      `Event,Time,Date,Meet\nGirls\nAda Quill\n50 Free,29.10Y,10/17/26,Dual\n100 Back,1:10.10Y,10/17/26,Dual\nBoys\nIvo Marsh\n50 Free,31.20Y,10/24/26,Dual`,
    ],
    [
      'a swimmer over several cells',
      `Event,Time,Date\nAda Quill,F,12\n50 Free,29.10Y,10/17/26\n100 Back,1:10.10Y,10/17/26\nIvo Marsh,M,11\n50 Free,31.20Y,10/24/26`,
    ],
    [
      'the header under each swimmer',
      `Top times\nAda Quill (12) W\nEvent,Time,Date\n50 Free,29.10Y,10/17/26\n100 Back,1:10.10Y,10/17/26\nPage 2\nIvo Marsh (11) M\nEvent,Time,Date\n50 Free,31.20Y,10/24/26`,
    ],
    [
      'labelled headings',
      `Course: Yards\nEvent,Time\nSwimmer:,Ada Quill,Sex:,F\nDate: 10/17/26\n50 Free,29.10\n100 Back,1:10.10\nSwimmer: Ivo Marsh\nGender: Male\nDate,10/24/26\n50 Free,31.20`,
    ],
    [
      'meets as headings',
      `Name,Sex,Event,Time\nPumpkin Plunge - 10/17/2026 (SCY)\nAda Quill,F,50 Free,29.10\nAda Quill,F,100 Back,1:10.10\nFall Dual,"Oct 24, 2026",SCY\nIvo Marsh,M,50 Free,31.20`,
    ],
    [
      'events as headings under each swimmer',
      `Time,Date\n"Quill, Ada (Girl 12)"\n50 Yard Free\n29.10,10/17/26\n100 Yard Back\n1:10.10,10/17/26\n"Marsh, Ivo (Boy 11)"\n50 Yard Free\n31.20,10/24/26`,
    ],
    [
      'strokes as headings',
      `Name,Sex,Distance,Time,Date\nSCY\nFreestyle\nAda Quill,F,50,29.10,10/17/26\nIvo Marsh,M,50,31.20,10/24/26\nBackstroke\nAda Quill,F,100,1:10.10,10/17/26`,
    ],
    [
      'a swimmer on a row of their own',
      `Last,First,Sex,Event,Time,Date\nQuill,Ada,F\n,,,50 Y Free,29.10,10/17/26\n,,,100 Y Back,1:10.10,10/17/26\nMarsh,Ivo,M\n,,,50 Y Free,31.20,10/24/26`,
    ],
    [
      'an outline with ditto marks',
      `Date,Meet,Name,Sex,Event,Time\n10/17/26,Dual,Ada Quill,F,50 Y Free,29.10\n,,〃,〃,100 Y Back,1:10.10\n10/24/26,Dual,Ivo Marsh,M,50 Y Free,31.20`,
    ],
    [
      'the sex after every name',
      `Name,Event,Time,Date\n"Quill, Ada F",50 Y Free,29.10,10/17/26\n,100 Y Back,1:10.10,10/17/26\n"Marsh, Ivo M",50 Y Free,31.20,10/24/26`,
    ],
    [
      'events over Time and Date',
      `Name,Sex,50 Free SCY,,100 Back SCY,\n,,Time,Date,Time,Date\nAda Quill,F,29.10,10/17/26,1:10.10,10/17/26\nIvo Marsh,M,31.20,10/24/26,,`,
    ],
    [
      'each date before its time',
      `Name,Sex,Date,50 Y Free,Date,100 Y Back\nAda Quill,F,10/17/26,29.10,10/17/26,1:10.10\nIvo Marsh,M,10/24/26,31.20,,`,
    ],
    [
      'course over stroke over distance',
      `,,,SCY,,,LCM\n,,,Free,,Back,Free\nName,Sex,Date,50,100,100,50\nAda Quill,F,10/17/26,29.10,,1:10.10,\nIvo Marsh,M,10/24/26,31.20,,,`,
    ],
    [
      'bests beside goals',
      `,,,Best,,Goal\nName,Sex,Date,50 Y Free,100 Y Back,50 Y Free,100 Y Back\nAda Quill,F,10/17/26,29.10,1:10.10,28.00,1:05.00\nIvo Marsh,M,10/24/26,31.20,,30.00,`,
    ],
    [
      'meets over events',
      `,,Dual 10/17/26,,Invite 10/24/26\nName,Sex,50 Y Free,100 Y Back,50 Y Free\nAda Quill,F,29.10,1:10.10,\nIvo Marsh,M,,,31.20`,
    ],
    [
      'dates in the time cells',
      `Name,Sex,50 Y Free,100 Y Back\nAda Quill,F,29.10 (10/17/26),1:10.10 BB 10/17/26\nIvo Marsh,M,31.20 (10/24/26),`,
    ],
    [
      'tables side by side',
      `Yards\nGirls,,,,,Boys\nName,Event,Time,Date,,Name,Event,Time,Date\nAda Quill,50 Free,29.10,10/17/26,,Ivo Marsh,50 Free,31.20,10/24/26\nAda Quill,100 Back,1:10.10,10/17/26`,
    ],
    [
      'tables one under another',
      `Yards\nName,Sex,Date,50 Free\nAda Quill,F,10/17/26,29.10\nIvo Marsh,M,10/24/26,31.20\nName,Date,Sex,100 Back\nAda Quill,10/17/26,F,1:10.10`,
    ],
    [
      'values to the right of their headings',
      `Name,,Event,,Time,,,Date\n,Ada Quill (F),,50 Free,,29.10,Y,,10/17/26\n,Ada Quill (F),,100 Back,,1:10.10,Y,,10/17/26\n,Ivo Marsh (M),,50 Free,,31.20,Y,,10/24/26`,
    ],
    [
      "Team Manager's report by swimmer",
      `Individual Top Times\n,,Time,,P/F/S,,Event\nAda Quill (12) F\n,29.10,,Y,F,50 Free,,10/17/2026,Dual\n,1:10.10,,Y,P,100 Back,,10/17/2026,Dual\nIvo Marsh (11) M\n,31.20,,Y,F,50 Free,,10/24/2026,Dual`,
    ],
    [
      'a section of relay legs',
      `Name,Time,Date\nGirls 50 Y Free\nAda Quill,29.10,10/17/26\nGirls 50 Y Free relay splits\nAda Quill,28.40,10/17/26\nGirls 100 Y Back\nFinals\nAda Quill,1:10.10,10/17/26\nBoys 50 Y Free\nIvo Marsh,31.20,10/24/26`,
    ],
  ])('%s', async (_, text) => {
    expect((await swimsIn(text)).map(brief).sort()).toEqual(THREE);
  });
});

const one = async (
  { name = 'Ada Quill', event = '100 Free', time = '1:05.20', course = '' },
  options = { course: 'SCY', sex: 'M' },
) => swimsIn(`Name,Event,Time,Course,Date\n"${name}",${event},${time},${course},2026-10-17\n`, options);

test.each([
  ['Ada Quill (F, 12)', { sex: 'F', age: 12 }],
  ['Ada Quill [G12]', { sex: 'F', age: 12 }],
  ['Quill, Ada 12 F', { sex: 'F', age: 12 }],
  ['Quill, Ada J F (12)', { sex: 'F', middleInitial: 'J' }],
  ['Quill, Ada F', { sex: 'M', middleInitial: 'F' }],
  ['Ada Quill - Girls 11-12', { sex: 'F', age: null }],
  ['Ada Quill (Yr: 10)', { age: null }],
  ['Ada (Addie) Quill', { preferredName: 'Addie' }],
  ['3. Ada Quill*', {}],
  ['Ada Quill #4471', { age: null, memberId: null }],
  ['Ada Quill (3/9/2014)', { age: null }],
  ['Ada Quill A1B2C3D4E5F607', { memberId: 'A1B2C3D4E5F607' }],
  ['Quill, Ada ABCDEF12E5F607', { memberId: 'ABCDEF12E5F607' }],
])('the name cell %j', async (name, more) => {
  expect(await one({ name })).toMatchObject([
    { entrant: { givenName: 'Ada', familyName: 'Quill', ...more } },
  ]);
});

test.each(['Ada Qu1ll', 'Ada Quill2', 'Swimmer 12', '(12)', 'Ada Quill)'])(
  'the name cell %j is refused',
  async (name) => {
    await expect(one({ name })).rejects.toThrow(/^line 2, column "Name": .* is not the swimmer's name/);
  },
);

test('an age beside the name is not taken for the age at several meets, and keeps namesakes apart', async () => {
  const swims = await swimsIn(
    `Name,Event,Time,Date\nAda Quill (F 14),50 Y Free,29.10,2024-10-17\nAda Quill (F 14),50 Y Free,27.10,2026-10-17\nAda Quill (F 9),50 Y Free,39.10,2026-10-17`,
  );
  expect(swims.map(({ entrant }) => entrant.age)).toEqual([null, null, null]);
  expect(swims[1].entrant).not.toBe(swims[2].entrant);
});

test.each([
  ['1:05.20 AA', {}],
  ['x1:05.20#', {}],
  ['1:05.20 (-1.30) PB!', {}],
  ['1:05.20 (LCM)', { course: 'LCM' }],
  ['1:05.20L', { course: 'LCM', leadOff: false }],
  ['1:05.20 S L', { course: 'SCM', leadOff: true }],
  ['1:05.20Lr', { course: 'LCM', leadOff: true }],
  ['1:05.20Y P', { round: 'prelim' }],
  ['1:05.20 (lead-off)', { leadOff: true }],
  ['1:05:20', {}],
])('the time %j', async (time, more) => {
  expect(await one({ time })).toMatchObject([{ timeCs: 6520, course: 'SCY', ...more }]);
});

test('a converted time is no swim, and an unknown mark is refused', async () => {
  expect(await one({ time: '1:05.20c' })).toEqual([]);
  await expect(one({ time: '1:05.20 est' })).rejects.toThrow(/is not a time/);
});

test('a time of day is read by its event, where one meaning is possible', async () => {
  const timeOf = async (event, time) => (await one({ event, time }))[0].timeCs;
  expect(await timeOf('50 Free', '0:28:31')).toBe(2831);
  expect(await timeOf('1650 Free', '0:28:31')).toBe(171_100);
  expect(await timeOf('50 Free', '28:31:00')).toBe(2831);
  expect(await timeOf('500 Free', '6:05:00 AM')).toBe(36_500);
  await expect(timeOf('50 Free', '0:01:05 PM')).rejects.toThrow(/is not a time/);
});

test('SC is settled by the event or the option, or else asked', async () => {
  const sex = { sex: 'F' };
  expect(await one({ course: 'SC', event: '500 Free', time: '6:05.20' }, sex)).toMatchObject([
    { course: 'SCY' },
  ]);
  expect(await one({ course: 'Short Course' }, { ...sex, course: 'SCM' })).toMatchObject([{ course: 'SCM' }]);
  await expect(one({ course: 'SC' }, { ...sex, course: 'LCM' })).rejects.toMatchObject({
    question: { option: 'course', choices: ['SCY', 'SCM'] },
  });
});

describe('nothing is inherited in doubt', () => {
  const options = { sex: 'F', course: 'SCY' };
  test.each([
    [
      'a heading that is not understood ends the swimmer',
      `Event,Time,Date\n"Quill, Ada"\n50 Free,29.10,10/17/26\nIvo\n50 Free,31.20,10/17/26`,
      /line 5: .*whose times/,
    ],
    [
      'the date of a report is not that of its swims',
      `Meet results printed 10/20/2026\nName,Event,Time\nAda Quill,50 Free,29.10`,
      /date is not given/,
    ],
    [
      'a blank name of another sex',
      `Name,Sex,Event,Time,Date\nAda Quill,F,50 Free,29.10,10/17/26\n,M,50 Free,31.20,10/17/26`,
      /line 3.*cell is empty/,
    ],
    [
      'an event twice over',
      `Name,Date,50 Free,50 Free\nAda Quill,10/17/26,29.10,33.20`,
      /two columns are headed "50 Free"/,
    ],
  ])('%s', (_, text, message) => expect(readText(text, options)).rejects.toThrow(message));

  test("a meet's name is not a swimmer's on a family's own sheet", async () => {
    const text = `Event,Time,Date\nPumpkin Plunge\n50 Free,29.10,10/17/26`;
    expect(await swimsIn(text, { ...options, swimmer: 'Ada Quill' })).toMatchObject([
      { swimmer: 'Ada Quill' },
    ]);
  });
});

test('times that give no swim refuse the file, which names their cells and asks for the column', async () => {
  const text = `Name,Sex,Event,Time,Zeit,Date\nAda Quill,F,50 Y Free,,29.10,10/17/26\nIvo Marsh,M,50 Y Free,,31.20,10/17/26\nBea Rowan,F,50 Y Free,NT,,10/17/26`;
  await expect(readText(text)).rejects.toMatchObject({
    message: expect.stringMatching(
      /^2 of the cells .* "29.10" at line 2, column 5 \("Zeit"\); "31.20" at line 3/,
    ),
    question: { option: 'columns', fields: ['time'], choices: expect.arrayContaining(['Zeit']) },
  });
  await expect(readText(text.replace('NT', '30.00'))).rejects.toThrow(/gave no swim, and 1 did/);
  expect(await swimsIn(text, { columns: { time: 'Zeit' } })).toHaveLength(2);
});
