import { describe, expect, test } from 'vitest';
import { readEventHeading } from './event-heading.ts';
import { readPastedResults } from './pasted-results.ts';
import { splitsOf } from './splits.ts';
import { readTitle } from './title.ts';

const RESULTS = `Harvest Moon Open - 10/3/2026
Event 1  Girls 11-12 100 Yard Freestyle
    Name                Age Team             Seed     Finals  Points
  1 Quill, Ada M         12 OTTR-PC       1:05.20    1:04.07 BB   16.50
          30.80    1:04.07 (33.27)
 -- Marsh, Zoë           11 OTTR-PC       1:06.00   DQ 1:05.0`;

describe('pasted results', () => {
  test.for([
    ['as laid out', RESULTS],
    ['with the spaces squeezed out', RESULTS.replace(/ +/g, ' ')],
    ['with tabs', RESULTS.replace(/ {2,}/g, '\t')],
    ['with spaces that do not break', RESULTS.replaceAll(' ', '\u00a0')],
    ['with each line trimmed', RESULTS.replace(/^ +/gm, '')],
    ['without the headings of the columns', RESULTS.replace(/.*Name.*\n/, '')],
  ])('give the swims and never the seeds: %s', ([, text]) => {
    const meet = {
      event: '100 FR',
      course: 'SCY',
      sex: 'F',
      team: 'OTTR-PC',
      meetName: 'Harvest Moon Open',
      date: '2026-10-03',
    };
    expect(readPastedResults(text)).toMatchObject({
      swims: [
        {
          ...meet,
          name: 'Ada Quill',
          age: 12,
          timeCs: 6407,
          place: 1,
          splits: [{ timeCs: 3080 }, { timeCs: 6407 }],
        },
        { ...meet, name: 'Zoë Marsh', age: 11, timeCs: null, status: 'DQ' },
      ],
      unread: [],
    });
  });

  test.for([
    '#1 Girls 100 Yard Free\nName Age Team Seed Time\n1 Quill, Ada 12 OTTR-PC 1:05.20',
    '#1 Girls 100 Yard Free\nHeat 2 of 3 Finals\n1 Quill, Ada 12 OTTR-PC 1:05.20',
  ])('give no swim from a sheet of seeds', (text) => {
    expect(readPastedResults(text)).toMatchObject({
      swims: [],
      unread: [{ reason: expect.stringContaining('seed') }],
    });
  });

  test("are told from a note of one swimmer's times", () => {
    expect(readPastedResults('100 Free 1:05.20\n50 Back 35.10')).toBeNull();
  });
});

test.for([
  [
    'Event 3 Girls 10 & Under 50 LC Meter Breaststroke',
    { sex: 'F', ageMax: 10, event: '50 BR', course: 'LCM' },
  ],
  ['#12A Men 18-2925yd Freestyle', { number: '12A', ageMin: 18, ageMax: 29, event: '25 FR', course: 'SCY' }],
  ['Heat 4 (#9 Boys 200 SC Meter Butter ly)', { number: '9', event: '200 FL', course: 'SCM' }],
  ['Event 20 Mixed 4x50 Yard Medley Relay', { sex: 'X', event: '200 MED-R' }],
  ['Event 101 Women Open 1650 Yard Freestyle Time Trial', { event: '1650 FR', round: 'time-trial' }],
  ['Event 5 Girls 1 mtr Diving', { event: null, isDiving: true }],
])('reads the heading %s', ([text, heading]) => {
  expect(readEventHeading(text).heading).toMatchObject(heading);
});

test.for([
  ['July 30 - August 2, 2026', '2026-07-30', '2026-08-02'],
  ['Dec. 30 to Jan. 2, 2027', '2026-12-30', '2027-01-02'],
  ['Frost Cup - 3/5/26 to 3/6/26', '2026-03-05', '2026-03-06'],
  ['Frost Cup - 07-Nov-25 to 09-Nov-25', '2025-11-07', '2025-11-09'],
  ['Frost Cup - 31/10/2026 to 1/11/2026', '2026-10-31', '2026-11-01'],
  ['Riverside, March 5th, 2026', '2026-03-05', '2026-03-05'],
])('dates a meet from %s', ([line, startDate, endDate]) => {
  const title = readTitle(["HY-TEK's MM 8.0 - 8:44 PM 1/5/2027", 'Frost Cup', line, 'Results']);
  expect(title).toMatchObject({ meetName: 'Frost Cup', startDate, endDate });
});

test.for([
  ['running totals', '200 FR', [3000, 6200, 9500, 12600], [3000, 6200, 9500, 12600]],
  ['laps', '200 FR', [3000, 3200, 3300, 3100], [3000, 6200, 9500, 12600]],
  [
    'totals within legs',
    '200 FR-R',
    [1400, 3000, 1500, 3200, 1600, 3300, 1500, 3100],
    [1400, 3000, 4500, 6200, 7800, 9500, 11000, 12600],
  ],
  ['a missed touch', '200 FR', [3000, 9500, 12600], undefined],
  ['two missed touches', '200 FR', [9500, 12600], undefined],
])('splits printed as %s', ([, event, printed, totals]) => {
  expect(splitsOf(printed, event, 12600)?.map(({ timeCs }) => timeCs)).toEqual(totals);
});
