import { describe, expect, test } from 'vitest';
import { readMeets, readText, swimsOf } from '../../test/read.ts';
import { dateCell, timeCell, workbook } from '../../test/workbook.ts';

const HEADER = 'Name,Sex,Event,Course,Time,Date,Meet';
const ROWS = [
  '"Marsh, Zoë",F,100 Free,SCY,1:05.20,2026-10-17,Harvest Open',
  'Ivo Tidewell,M,50 Back,SCY,35.10,2026-10-18,Harvest Open',
];
const CLEAN = [HEADER, ...ROWS, ''].join('\n');

const swimsIn = async (text, options) => swimsOf((await readText(text, options)).meets);
const brief = (swims) =>
  swims.map((swim) =>
    [swim.swimmer, swim.entrant.sex, swim.event, swim.course, swim.timeCs, swim.date].join(' '),
  );
const EXPECTED = ['Zoë Marsh F 100 FR SCY 6520 2026-10-17', 'Ivo Tidewell M 50 BK SCY 3510 2026-10-18'];

describe('a sheet as people save it', () => {
  test.each([
    ['clean', CLEAN],
    [
      'with semicolons and decimal commas',
      CLEAN.replace(/,(?! )/g, ';')
        .replaceAll('"', '')
        .replaceAll('.', ','),
    ],
    ['with tabs', CLEAN.replace(/,(?! )/g, '\t')],
    ['with a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['with CR', CLEAN.replaceAll('\n', '\r')],
    ['with spaces around cells', CLEAN.replace(/,(?! )/g, ' , ')],
    ['under titles, with a total', `Otter times\n,,\nPrinted,2026-11-01\n${CLEAN}\nTotal,2\n`],
    ['with its header repeated', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
    [
      'with other headings',
      CLEAN.replace(HEADER, 'SWIMMER,gender,Event Name,Pool,Swim_Time,Date Swum,Meet Name'),
    ],
    ['with US dates', CLEAN.replace(/2026-10-(\d\d)/g, '10/$1/26')],
    ['with European dates', CLEAN.replace(/2026-10-(\d\d)/g, '$1.10.2026 00:00')],
    [
      'with named months',
      CLEAN.replace('2026-10-17', '"Sat, Oct 17, 2026"').replace('2026-10-18', '18-Oct-26'),
    ],
    [
      "with a spreadsheet's own numbers",
      CLEAN.replace('2026-10-17', '46312').replace('1:05.20', '0.00075463').replace('35.10', '35.1'),
    ],
    ['with clock times', CLEAN.replace('1:05.20', '00:01:05.200').replace('35.10', ':35.10Y')],
  ])('%s', async (_, text) => {
    expect(brief(await swimsIn(text))).toEqual(EXPECTED);
  });

  test('as UTF-16, or in the encoding given', async () => {
    expect(brief(swimsOf((await readMeets(Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'))).meets))).toEqual(
      EXPECTED,
    );
    const ansi = Buffer.from(CLEAN, 'latin1');
    await expect(readMeets(ansi)).rejects.toMatchObject({ question: { option: 'encoding' } });
    expect(brief(swimsOf((await readMeets(ansi, { encoding: 'windows-1252' })).meets))).toEqual(EXPECTED);
  });

  test('as a workbook, with time and date cells and a sheet for each sex', async () => {
    const header = ['Name', 'Event', 'Time', 'Date'];
    const file = await workbook({
      Girls: [
        ['Otter times'],
        [],
        header,
        ['Zoë Marsh', '100 FR SCY', timeCell(6520), dateCell('2026-10-17')],
      ],
      Boys: [header, ['Ivo Tidewell', '50 Y Back', 35.1, dateCell('2026-10-18')]],
      Notes: [['Bring towels']],
    });
    const { format, meets, notes } = await readMeets(file);
    expect([format, brief(swimsOf(meets))]).toEqual(['xlsx', EXPECTED]);
    expect(notes).toEqual([expect.stringContaining('"Notes"')]);
  });
});

describe('layouts', () => {
  test("USA Swimming's report", async () => {
    const report = [
      '="result_rank",="full_name",="event_desc",="swimmer_age",="swim_time_formatted",="alt_adj_swim_time_formatted",="standard_name",="meet_name",="swim_date",="club_name",="lsc_id"',
      '="1","Marsh, Zoë",="100 FR LCM",="12",="1:12.40r",="1:12.10",="""AA""",="Midsummer, Session 2",="7/4/2026",="Otter Swim Club",="PC"',
    ];
    expect(await swimsIn(report.join('\r\n'), { sex: 'F' })).toMatchObject([
      {
        timeCs: 7240,
        leadOff: true,
        date: '2026-07-04',
        place: null,
        meet: 'Midsummer, Session 2',
        entrant: { age: 12, lsc: 'PC' },
      },
    ]);
  });

  test('a column for each event, with or without its own date', async () => {
    const shared =
      'Last,First,Sex,100 Free SCY,50 Back SCY,Date\nMarsh,Zoë,F,1:05.20,,2026-10-17\nTidewell,Ivo,M,NT,35.10,2026-10-18';
    const own =
      'Name,Sex,100 Free,Date,50 Back,Date\nZoë Marsh,F,1:05.20,2026-10-17,,\nIvo Tidewell,M,,,35.10,2026-10-18';
    expect(brief(await swimsIn(shared))).toEqual(EXPECTED);
    expect(brief(await swimsIn(own, { course: 'SCY' }))).toEqual(EXPECTED);
    const { notes } = await readText(shared.replace('Back', 'Bcak'));
    expect(notes).toEqual(['line 1: column 5 ("50 Bcak SCY") seems to hold times and was not read.']);
  });

  test('a column for each meet', async () => {
    const card = [
      'AgeGroup,AthleteId,LastName,FirstName,EventDistance,EventStroke,Meet1-Name,Meet1-Result,Meet1-ResultSec,Meet1-Date,Meet2-Name,Meet2-Result,Meet2-ResultSec,Meet2-Date',
      'Girls 11-12,7,Marsh,Zoë,100,Freestyle,Dual 1,1:05.20Y,65.20,10/17/26,,,,',
      'Boys 11-12,8,Tidewell,Ivo,50,Backstroke,,,,,Dual 2,35.10Y,35.10,10/18/26',
    ];
    const headed =
      'Name,Event,Dual 1 (10/17/26),Dual 2 (10/18/26)\nGirls\nZoë Marsh,100 Y Free,1:05.20,\nBoys\nIvo Tidewell,50 Y Back,,35.10';
    for (const text of [card.join('\n'), headed]) {
      const swims = await swimsIn(text);
      expect([brief(swims), swims.map(({ meet }) => meet)]).toEqual([EXPECTED, ['Dual 1', 'Dual 2']]);
      expect(swims[0].entrant.memberId).toBeNull();
    }
  });

  test('a section for each event, which a heading that is not understood ends', async () => {
    const text =
      'Yards\nName,Time,Date\nGirls 11-12 100 Free\nZoë Marsh,1:05.20,2026-10-17\nEvent 4,Boys 50 Back\nIvo Tidewell,35.10,2026-10-18\n';
    expect(brief(await swimsIn(text))).toEqual(EXPECTED);
    await expect(readText(text.replace('Event 4,Boys 50 Back', 'Boys 50 Bcak'))).rejects.toThrow(
      /^line 6: the event is not given/,
    );
  });

  test('prelims and finals side by side, where a DQ must say which it was', async () => {
    const text =
      'Name,Sex,Event,Date,Prelims,Finals,Notes\nZoë Marsh,F,100 Y Free,2026-10-17,1:05.20,1:03.00';
    expect(await swimsIn(`${text} DQ`)).toMatchObject([
      { round: 'prelim', dq: false },
      { round: 'final', dq: true },
    ]);
    await expect(readText(`${text},DQ`)).rejects.toThrow(/^line 2: the row holds several times/);
  });

  test('a relay leg is never a swim, and an unquoted decimal comma never loses its hundredths', async () => {
    const options = { swimmer: 'Zoë Marsh', sex: 'F', date: '2026-10-17' };
    expect(await swimsIn('Event,Time,Relay\n50 Y Free,28.20,Yes\n50 Y Free,29.20,No', options)).toMatchObject(
      [{ timeCs: 2920 }],
    );
    await expect(readText('Event,Time\n100 Y Free,1:05,20', options)).rejects.toThrow(
      /more cells than the header/,
    );
  });

  test('rounds, places, DQs and rows that are not swims', async () => {
    const rows = [
      'Event,Time,Round,Place,Notes',
      'Girls 11-12 100 Yard Free,1:05.20,Prelim,3rd,',
      '100 Y Free,1:03.00,Final,,DQ false start',
      '100 Y Free,1:04.00,,,relay lead-off',
      '100 Y Free,1:02.00,,,relay split',
      '50 Y Fly,NS,,,',
      '200 Y Medley Relay,2:20.00,,,',
      '1m Diving,150.35,,,',
      '25 Y Kick,25.00,,,',
    ];
    const { meets, skipped } = await readText(rows.join('\n'), {
      swimmer: 'Zoë Marsh',
      sex: 'F',
      date: '2026-10-17',
    });
    expect(swimsOf(meets)).toMatchObject([
      { timeCs: 6520, round: 'prelim', place: 3, dq: false },
      { timeCs: 6300, round: 'final', dq: true },
      { timeCs: 6400, leadOff: true },
    ]);
    expect(Object.keys(skipped)).toEqual([
      'relay leg, split, goal or converted time',
      'no-show',
      'relay result',
      'diving',
      'novelty event',
    ]);
  });

  test("each year's edition of a meet is a meet of its own", async () => {
    const { meets } = await readText(CLEAN + ROWS[0].replace('2026', '2025'));
    expect(meets.map(({ startDate, endDate, coverage }) => [startDate, endDate, coverage])).toEqual([
      ['2025-10-17', '2025-10-17', 'some-rows'],
      ['2026-10-17', '2026-10-18', 'some-rows'],
    ]);
  });
});

test.each([
  ['sex', 'Sex', 'X', { sex: 'F' }],
  ['course', 'Course', 'X', { course: 'SCY' }],
  ['swimmer', 'Name', 'X', { swimmer: 'Zoë Marsh' }],
  ['date', 'Date', 'X', { date: '2026-10-17' }],
  ['columns', 'Time', 'Zeit', { columns: { time: 'zeit' } }],
])('asks for %s where the sheet cannot tell', async (option, heading, other, options) => {
  const text = `${HEADER.replace(heading, other)}\n${ROWS[0]}`;
  const { message, question } = await readText(text).catch((error) => error);
  expect(message).not.toContain('--');
  expect(question).toMatchObject({ option, preview: { headings: text.split('\n')[0].split(',') } });
  expect(question.preview.rows).toEqual([expect.arrayContaining(['1:05.20'])]);
  expect(brief(await swimsIn(text, options))).toEqual([EXPECTED[0]]);
});

test.each([
  ['35.10', '35.10*'],
  ['35.10', '35.10 (PB)'],
  ['2026-10-18', '"Oct 18-19, 2026"'],
])('reads %j written as %j', async (plain, written) => {
  expect(await swimsIn(CLEAN.replace(plain, written))).toEqual(await swimsIn(CLEAN));
});

test('reads a distance with a comma in it', async () => {
  const text = 'Name,Sex,Event,Time,Date\nZoë Marsh,F,"1,650 Free SCY",19:05.20,2026-10-17';
  expect(await swimsIn(text)).toMatchObject([{ event: '1650 FR' }]);
});

test('asks whether the month or the day comes first', async () => {
  const text = `${HEADER}\n${ROWS[0].replace('2026-10-17', '3/4/2026')}`;
  await expect(readText(text)).rejects.toMatchObject({
    place: 'line 2, column "Date"',
    question: { option: 'dateOrder', choices: ['mdy', 'dmy'] },
  });
  expect(await swimsIn(text, { dateOrder: 'dmy' })).toMatchObject([{ date: '2026-04-03' }]);
});

test.each([
  ['35.10', '9.00', /^line 3, column "Time": 9.00 is impossibly fast/],
  ['35.10', '3510', /^line 3, column "Time": 58:30.00 is impossibly slow/],
  ['35.10', '00:35.1', /^line 3, column "Time": .*rounded to tenths/],
  ['35.10', '0:00:35.1', /^line 3, column "Time": .*rounded to tenths/],
  ['35.10', '35.10L', /^line 3: the row names two courses/],
  ['35.10', '3/9/2014', /^line 3, column "Time": the value is not a time/],
  ['50 Back', '50m Back', /^line 3: the event is in metres/],
  ['50 Back', 'A1B2C3D4E5F607', /^line 3, column "Event": the value is not an event/],
  ['2026-10-18', '2026-02-30', /^line 3, column "Date": this is not a day of the calendar/],
  ['2026-10-18', '2206-10-18', /^line 3, column "Date": .*future/],
  ['Ivo Tidewell', '', /^line 3, column "Name": the cell is empty/],
  ['Ivo', '"Ivo', /^line 3: a quotation mark is not closed/],
  ['0,2026-10-18,Harvest Open\n', '', /^line 3: .*cut short/],
])('refuses %j written as %j', async (right, wrong, message) => {
  await expect(readText(CLEAN.replace(right, wrong))).rejects.toThrow(message);
});

test("a programme's headings, with ages in brackets and a qualifier's mark", async () => {
  const sheet = `Place,Name,Seed Time,Finals Time
Female (11-12) 100 Yard Freestyle
1,"Marsh, Zoë",1:06.00,1:05.20 q`;
  expect(brief(await swimsIn(sheet, { date: '2026-10-17' }))).toEqual([EXPECTED[0]]);
});

test('a heading that speaks of another course ends the one before it', async () => {
  const sheet = (heading) => `Name,Sex,Event,Time,Date
Long Course Season 2026
Zoë Marsh,F,100 Free,1:14.00,2026-07-17
${heading}
Zoë Marsh,F,100 Free,1:05.20,2026-10-17`;
  expect((await swimsIn(sheet('SCY 2026-27'))).map(({ course }) => course)).toEqual(['LCM', 'SCY']);
  await expect(readText(sheet('Short course this fall'))).rejects.toThrow(/line 5.*course is not given/);
});

test('of a sheet for each swimmer, only the named one is read', async () => {
  const times = (time) => [
    ['Event', 'Time', 'Date'],
    ['100 Free SCY', time, '2026-10-17'],
  ];
  const file = await workbook({ 'Ivo Marsh': times('55.00'), 'Zoe M': times('1:05.20') });
  const { meets, notes } = await readMeets(file, { swimmer: 'Zoë Marsh', sex: 'F' });
  expect(brief(swimsOf(meets))).toEqual([EXPECTED[0]]);
  expect(notes).toEqual([expect.stringContaining('"Ivo Marsh"')]);
});
