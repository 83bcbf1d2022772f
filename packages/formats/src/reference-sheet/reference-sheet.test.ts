import { formatTime } from '@swimtrack/core/time';
import { describe, expect, test } from 'vitest';
import { workbook } from '../../test/workbook.ts';
import { readFile } from '../read-file.ts';
import { withCutsAsFeed } from './cuts-feed.ts';

/** Reads as an import does. */
async function readMeets(file, options = {}) {
  const reading = await withCutsAsFeed(await readFile(file, options), options);
  const batches = await Array.fromAsync(reading.batches());
  return { ...reading, batches, meets: batches.filter(({ kind }) => kind === 'meet') };
}
const readText = (text, options) => readMeets(Buffer.from(text), options);

const NAMED = { standards: 'Otter Champs' };

const cutsIn = ({ batches }) =>
  batches[0].feed.publications
    .flatMap(({ sets }) => sets)
    .flatMap(({ course, sex, ageGroup, times }) =>
      times.map(({ event, level, timeCs, ceilingCs }) =>
        [sex, ageGroup, event, course, level, formatTime(timeCs), ceilingCs && `> ${formatTime(ceilingCs)}`]
          .filter(Boolean)
          .join(' '),
      ),
    )
    .sort();

describe('standards', () => {
  const CUTS = [
    'F 11-12 400 FR LCM Qualifying 5:10.09',
    'F 11-12 500 FR SCY Qualifying 5:45.99',
    'F 13-14 50 FR SCY Qualifying 26.00',
    'M 11-12 500 FR SCY Qualifying 5:41.19',
  ];

  test.each(
    Object.entries({
      'one time to a row': `Gender,Age Group,Event,Course,Time
Girls,11-12,500 Free,SCY,5:45.99
Girls,11-12,400 Free,LCM,5:10.09
Boys,11-12,500 Free,SCY,5:41.19
Girls,13-14,50 Free,SCY,26`,
      'merged cells, and ages that a spreadsheet took for a date': `Sex;Ages;Distance;Stroke;Course;Cut
F;12-Nov;500;Free;Yards;5:45,99
M;;500;Free;;5:41,19
F;;400;Free;LCM;5:10,09
;13-14;50;Free;SCY;26,00`,
      'a column for each course': `Short Course Time Standards
Event #,Event,SCY,LCM
1,Girls 11-12 400/500 Free,5:45.99,5:10.09
2,Boys 11-12 500 Free,5:41.19,NT
3,Girls 13-14 50 Free,26.00,-`,
      'a column for each sex and age': `Event,Girls 11-12,Boys 11-12,13-14 Girls
500 Free SCY,5:45.99,5:41.19,
400 Free LCM,5:10.09,,
50 Yard Free,,,26.00`,
      'girls left and boys right, under labels': `Girls,,11-12 Year Olds,Boys,
LCM,SCY,Event,SCY,LCM
5:10.09,5:45.99,400/500 Free,5:41.19,
,,13 - 14,,
LCM,SCY,Event,SCY,LCM
,26.00,50 Free,,
All times must be provable.`,
      'single letters, and times with a star': `Ages,Event,F Y,F L,M Y
11-12,500 Free,5:45.99 *,5:10.09,5:41.19
13-14,50 Free,26.00,,`,
      'merged headings over a second row of them, and ages that became dates': `Event,Girls,,,Boys
,2026-11-12,12-Nov,13 & 14,11 & 12
,SCY,LCM,SCY,SCY
400/500 Free,5:45.99,5:10.09,,5:41.19
50 Free,,,26.00,`,
      'no heading over the events': `Girls,,11 and 12,Boys,
LCM,SCY,,SCY,LCM
5:10.09,5:45.99,400/500 Freestyle,5:41.19,NT
Girls,,13 & 14,Boys,
,26.00,50 Freestyle,,`,
      'a merged stroke, and the course in the title': `Otter Champs 2027 - Short Course Yards
Stroke,Distance,Girls 11-12,Girls 13-14,Boys 11-12,Girls 11-12 LCM
Free,50,,26.00,,
,500,5:45.99,,5:41.19,5:10.09`,
      'sections headed anew': `Ages 11-12
Event,Girls SCY,Girls LCM
500 Free,5:45.99,5:10.09
Event,Boys SCY,Boys LCM
500 Free,5:41.19,
Ages 13-14
Event,Girls SCY,Girls LCM
50 Free,26.00,`,
    }),
  )('%s', async (_, sheet) => {
    expect(cutsIn(await readText(sheet, NAMED))).toEqual(CUTS);
  });

  test("a workbook's sheets make one publication, with levels, ceilings and the operator's dates", async () => {
    const file = await workbook({
      'Girls 10&U': [
        ['2027 Otter Time Standards'],
        ['Event', 'bonus cut', 'QT', 'No faster than'],
        ['50 Fly', 45.09, 43.1, 38.99],
      ],
      Relays: [
        ['2027 Otter Time Standards'],
        ['Girls 10 & Under'],
        ['Event', 'b', 'A'],
        ['4x50 Free Relay', '2:50.00', '2:40.00'],
      ],
    });
    const dates = { qualifyFrom: '2026-01-01', meetDate: '3/19/2027', entryDeadline: '2027-03-09' };
    const reading = await readMeets(file, { course: 'SCY', lsc: 'PC', ...dates });
    expect(reading.batches[0].feed.publications).toMatchObject([
      {
        name: '2027 Otter Time Standards',
        lsc: 'PC',
        validFrom: '2026-01-01',
        meetStart: '2027-03-19',
        entryDeadline: '2027-03-09',
      },
    ]);
    expect(cutsIn(reading)).toEqual([
      'F 10 & under 200 FR-R SCY A 2:40.00',
      'F 10 & under 200 FR-R SCY B 2:50.00',
      'F 10 & under 50 FL SCY Bonus 45.09 > 38.99',
      'F 10 & under 50 FL SCY Qualifying 43.10 > 38.99',
    ]);
  });

  test('levels can stand in a row above the courses, or in the name of a sheet', async () => {
    const reading = await readText(',Qualifying,,Bonus,\nEvent,SCY,LCM,SCY,LCM\n50 Free,25.09,28.09,26.09,', {
      ...NAMED,
      sex: 'M',
    });
    const cuts = [
      'M Open 50 FR LCM Qualifying 28.09',
      'M Open 50 FR SCY Bonus 26.09',
      'M Open 50 FR SCY Qualifying 25.09',
    ];
    expect(cutsIn(reading)).toEqual(cuts);
    const file = await workbook({
      Bonus: [
        ['Event', 'Men SCY'],
        ['50 Free', 26.09],
      ],
    });
    expect(cutsIn(await readMeets(file, NAMED))).toEqual([cuts[1]]);
  });

  test('dates come from columns, and any column can be named as the ceiling', async () => {
    const reading = await readText(
      `Meet,Event,Regional,State,Qualify From,Qualify To,Meet Date,Entry Deadline
Otter Regionals,50 Free,31.09,28.49,9/1/2026,2/15/2027,2/26/2027,2/17/2027
Otter Regionals,100 Free,1:08.09,1:02.09,,,,`,
      { ...NAMED, sex: 'F', course: 'SCY', columns: { time: 'Regional', ceiling: 'State' } },
    );
    expect(reading.batches[0].feed.publications).toMatchObject([
      { name: 'Otter Regionals', validFrom: '2026-09-01', validTo: '2027-02-15', meetStart: '2027-02-26' },
    ]);
    expect(cutsIn(reading)).toContain('F Open 100 FR SCY Regional 1:08.09 > 1:02.09');
  });

  const GIRLS = { ...NAMED, sex: 'F' };

  test.each([
    ['Event,Girls SCY\n50 Free,28.09', {}, /nothing names them/],
    ['Event,SCY\n50 Free,28.09', NAMED, /line 2.*which sex/],
    ['Event,Girls\n50 Free,28.09', NAMED, /line 2.*which course/],
    ['Event,SCY\n50 Free,28.09', { standards: '14 & Under Champs', sex: 'F' }, /which ages/],
    ['Ages,Event,SCY\n11-12,50 Free,28.09\n11-12,50 Fly,30.09\n,50 Back,31.09', GIRLS, /line 4.*age group/],
    ['Event,SCY\n50 Free,28.09\n50 Free,27.09', GIRLS, /line 3.*a second 50 FR time.*line 2/],
    ['Event,SCY\n50 Free,28.09\n100 Free,9.00', GIRLS, /9.00 is impossibly fast for the 100 FR/],
    ['Event,SCY\n50 Free,28.09\n100 Free,1:O2.09', GIRLS, /line 3, column "SCY".*not a time/],
    ['Event,SCY\n50 Free,28.09\n100 Fre,1:02.09', GIRLS, /line 3.*not an event/],
    ['Event,SCY\n50 Free,28.09\nBoys Upper\n50 Fly,30.09', GIRLS, /line 3.*not a plain label/],
    ['Event,2026-11-14\n50 Free SCY,28.09', GIRLS, /the heading is a date/],
    ['LCM\nEvent,Time\n50 Free,31.09\nShort course from now\n50 Fly,30.09', GIRLS, /line 4.*plain label/],
    ['Cuts in yards and meters\nEvent,Time\n50 Free,28.09', GIRLS, /which course/],
    ['Event,SCY,Meters\n50 Free,28.09,31.09', { ...GIRLS, course: 'SCY' }, /course open: SCM or LCM/],
    ['Event,Girls SCY\n50 Free,28.09\nBoys\n50 Fly,30.09', NAMED, /line 4.*agree on the sex/],
    ['Girls & Boys\nEvent,SCY\n50 Free,28.09', NAMED, /which sex/],
    ['Event,SCY,SCY ceiling\n50 Free,28.09,29.09', GIRLS, /ceiling is not faster/],
    [
      'Event,SCY\n50 Free,28.09',
      { ...GIRLS, qualifyFrom: '2027-02-01', qualifyTo: '2026-02-01' },
      /ends before it starts/,
    ],
    ['Event,SCY\n50 Free,28.09', { ...GIRLS, meetDate: 'soon' }, /the meet's date: .*not a day/],
  ])('%j is refused', async (sheet, options, message) => {
    await expect(readText(sheet, options)).rejects.toThrow(message);
  });

  test("a swimmer's own swims are not taken for standards", async () => {
    const sheet = 'Event,Time,Level,Meet,Meet Date\n50 Free SCY,28.09,A,Otter Open,2026-11-14';
    expect((await readText(sheet, { swimmer: 'Ida Chaser', sex: 'F' })).meets).toHaveLength(1);
  });
});

describe('records', () => {
  test('a titled list with sections, relays, vacant events and partial dates', async () => {
    const reading = await readText(
      `Otter LSC Records
Girls 11-12 SCY
Event,Time,Name,Club,Date
50 Free,23.50,"Swift, Nell",Bay Otters,11/14/2026
100 Fly,,,,
Boys 13-14 LCM
200 Free Relay,1:40.00,"A Fox, B Fox, C Fox, D Fox",Foxes,1998
200 Medley Relay,1:55.00,,Foxes,Mar-19`,
      { lsc: 'PC', asOf: '2026-12' },
    );
    expect(reading.skipped).toEqual({ 'event without a record': 1 });
    expect(reading.batches[0].feed.recordLists[0]).toMatchObject({
      name: 'Otter LSC Records',
      lsc: 'PC',
      asOf: '2026-12',
      records: [
        { sex: 'F', ageMin: 11, course: 'SCY', timeCs: 2350, holder: 'Swift, Nell', date: '2026-11-14' },
        {
          sex: 'M',
          ageMax: 14,
          course: 'LCM',
          event: '200 FR-R',
          holder: 'A Fox; B Fox; C Fox; D Fox',
          date: '1998',
        },
        { event: '200 MED-R', holder: 'Foxes', team: 'Foxes', date: '2019-03' },
      ],
    });
  });

  test.each([
    `Otter Team Records - Short Course Yards
Girls,,,11-12,Boys
Year,Name,Time,Event,Time,Name,Year
1998,Nell Swift,25.50,50 Free,24.10,Abe Fox,2004
,,,13-14
,,,50 Free,22.10,Abe Fox,2006`,
    `Otter Team Records - Short Course Yards
Girls 11-12,,,,,Boys 11-12
Event,Time,Name,Year,,Event,Time,Name,Year
50 Free,25.50,Nell Swift,1998,,50 Free,24.10,Abe Fox,2004
Girls 13-14,,,,,Boys 13-14
,,,,,50 Free,22.10,Abe Fox,2006`,
  ])("a club's board with girls and boys side by side (%#)", async (sheet) => {
    const { records } = (await readText(sheet)).batches[0].feed.recordLists[0];
    expect(
      records.map((each) => [each.sex, each.ageMin, each.course, each.timeCs, each.holder, each.date]),
    ).toEqual([
      ['F', 11, 'SCY', 2550, 'Nell Swift', '1998'],
      ['M', 11, 'SCY', 2410, 'Abe Fox', '2004'],
      ['M', 13, 'SCY', 2210, 'Abe Fox', '2006'],
    ]);
  });

  test("a relay's commas do not outweigh the semicolons between cells", async () => {
    const sheet = 'Event;Holder;Time\n200 Free Relay SCY;A Fox, B Fox, C Fox, D Fox;1:40.00';
    const { batches } = await readText(sheet, { records: 'Foxes', sex: 'M' });
    expect(batches[0].feed.recordLists[0].records).toMatchObject([{ holder: 'A Fox; B Fox; C Fox; D Fox' }]);
  });

  test.each([
    ['Event,Time,Holder\n50 Free SCY,23.50,Nell Swift', { sex: 'F' }, /nothing names it/],
    ['Event,Time,Holder\n50 Free SCY,23.50,', { sex: 'F', records: 'Otters' }, /line 2.*holder's name/],
    [
      'Event,Holder,Time,Holder,Time,Holder,Time\n50 Free SCY,Nell,23.50,Abe,22.10,Ida,24.10',
      { records: 'Otters', sex: 'F' },
      /side by side/,
    ],
  ])('%j is refused', async (sheet, options, message) => {
    await expect(readText(sheet, options)).rejects.toThrow(message);
  });
});
