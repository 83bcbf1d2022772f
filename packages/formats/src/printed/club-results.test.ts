import { expect, test } from 'vitest';
import { printedSwims } from '../../test/printed.ts';
import { readMeets, readText } from '../../test/read.ts';
import { pdfOfDrawing } from '../../test/report-pdf.ts';

const TITLE = `Otter Swim Club      HY-TEK's MEET MANAGER 8.0 - 5:41 PM  7/14/2026  Page 1
                     Summer Champs - 7/10/2026 to 7/12/2026
                     Results`;

const textsOf = ({ meets }) =>
  printedSwims(meets).map(({ swimmer, entrant: { sex, age }, team, event, round, dq, timeCs, leadOff }) =>
    [swimmer, sex, age, team, event, round, dq ? 'DQ' : timeCs, leadOff && 'lead-off']
      .filter(Boolean)
      .join(' '),
  );

const LEFT = `Girls 11-12 100 LC Meter Freestyle
   Meet:  1:00.61  M  7/29/2023  Old, Timer
          1:09.99  JO
     Name            Age  Team      Finals Time
A - Final
  1  Quill, Ada M     12  OTTR-PC       1:04.07  AAA   9
     r:+0.75  30.80      1:04.07 (33.27)
 *2  Marsh, Zoë       11  OTTR-PC      J1:06.00  AA  6.50
 *2  *Tao, Kim S9     11  SEAL-PC       1:06.00  AA  6.50
---  Reed, Bo         12  OTTR-PC            DQ
       False start
          31.80      DQ (33.27)
Girls 11-12 100 LC Meter Freestyle
     Name            Age  Team      Prelim Time
Preliminaries
  1  Quill, Ada M     12  OTTR-PC       1:05.07  qAA
 *9  Reed, Cy         11  OTTR-PC       1:15.00
Swim-Off Required
---  Fern, Di         12  OTTR-PC      X1:16.00
Mixed 10 & Under 50 LC Meter Butterfly
     Name            Age  Team      Finals Time
  1  Oak, Nia        W10  OTTR-PC         40.00`;
const RIGHT = `  2  Wren, Sam        M9  NT             x44.10
Girls 11-12 200 LC Meter Medley Relay
     Team              Relay        Finals Time
  1  OTTR-PC           A                2:20.00     18
     Quill, Ada M 12       Marsh, Zoë 11
     Reed, Bo 12           Reed, Cy 11
         35.00      39.00      35.00     31.00
Girls 8 & Under 50 LC Meter Kick
     Name            Age  Team      Finals Time
  1  Ida Quenby        8  OTTR-PC         54.00
Boys 13 & Over 50 LC Meter Freestyle Time Trial
     Name            Age  Team      Finals Time
  1  Max O'Dell       14  SEAL-PC         28.00
Individual High Point
  1  Max O'Dell       14  SEAL-PC         45.50`;

const abreast = LEFT.split('\n').map((line, index) => line.padEnd(70) + (RIGHT.split('\n')[index] ?? ''));
const oneColumn = [TITLE, LEFT, RIGHT].join('\n');

test.for([
  ['a PDF of two columns', pdfOfDrawing([TITLE, ...abreast].join('\n'))],
  ['text', Buffer.from(oneColumn)],
  ['a bare web page', Buffer.from(`<pre>${oneColumn}</pre>`)],
])("a club's results, sorted by age group, are read from %s", async ([, bytes]) => {
  const reading = await readMeets(bytes);
  expect(textsOf(reading)).toEqual([
    'Ada Quill F 12 OTTR 100 FR final 6407',
    'Ada Quill F 12 OTTR 100 FR prelim 6507',
    'Ada Quill F 12 OTTR 50 BK final 3500 lead-off',
    'Zoë Marsh F 11 OTTR 100 FR final 6600',
    'Kim Tao F 11 SEAL 100 FR final 6600',
    'Bo Reed F 12 OTTR 100 FR final DQ',
    'Cy Reed F 11 OTTR 100 FR prelim 7500',
    'Di Fern F 12 OTTR 100 FR prelim 7600',
    'Nia Oak F 10 OTTR 50 FL final 4000',
    'Sam Wren M 9 NT 50 FL final 4410',
    "Max O'Dell M 14 SEAL 50 FR time-trial 2800",
  ]);
  expect(reading.unread).toMatchObject([{ reason: expect.stringContaining('50 LC Meter Kick" is not') }]);
});

const SEEDED = 'Name Age Team Seed Time Finals Time';

test.for([
  [
    'a team called NT is not a seed',
    `Girls 50 Yard Free\n${SEEDED}\n1 Ada Quill 12 NT 30.00 31.00\n2 Bo Reed 12 OTTR NT 32.00`,
    ['Ada Quill F 12 NT 50 FR final 3100', 'Bo Reed F 12 OTTR 50 FR final 3200'],
  ],
  [
    "a relay team's name may start with a number",
    'Girls 200 Yard Free Relay\nTeam Relay Finals Time\n1 42 Swim A 2:00.00\n1) Ada Quill 12 2) Bo Reed 12\n30.00 30.00 30.00 30.00',
    ['Ada Quill F 12 42 Swim 50 FR final 3000 lead-off'],
  ],
  [
    'the heading "Age" may be broken',
    'Girls 50 Yard Free\n  Name       Ag e Team  Finals Time\n1 Ada Quill  12   OTTR        31.00',
    ['Ada Quill F 12 OTTR 50 FR final 3100'],
  ],
  [
    'an event goes on after "continued"',
    `Event 5 Girls 50 Yard Free\n${SEEDED}\nEvent 5 (continued)\n1 Ada Quill 12 OTTR 30.00 31.00`,
    ['Ada Quill F 12 OTTR 50 FR final 3100'],
  ],
  [
    'a repeated heading may be cut short',
    `Girls 50 Yard Back\nName Age Team Finals Time\n${TITLE}\nPreliminaries ... (Girls 50 Yard B\n9 Ada Quill 12 OTTR 41.00`,
    ['Ada Quill F 12 OTTR 50 BK prelim 4100'],
  ],
  [
    "a pentathlon's totals are not swims of the event above",
    `Girls 200 Yard IM\n${SEEDED}\nGirls 12 Year Olds Pentathlon\n1 Ada Quill 12 OTTR NT 3:31.00`,
    [],
  ],
  [
    'a final may follow the prelims under any name',
    'Girls 50 Yard Free\nName Age Team Finals Time\nPreliminaries\nState Cup A -Final\n1 Ada Quill 12 OTTR 31.00',
    ['Ada Quill F 12 OTTR 50 FR final 3100'],
  ],
])('in text copied from a PDF, %s', async ([, text, swims]) => {
  expect(textsOf(await readText(`${TITLE}\n${text}`))).toEqual(swims);
});

test('a row that has lost its place is reported', async () => {
  const { unread } = await readText(`${TITLE}\nGirls 50 Yard Free\n${SEEDED}\nAda Quill 12 OTTR 30.00 31.00`);
  expect(unread).toMatchObject([{ text: 'Ada Quill 12 OTTR 30.00 31.00' }]);
});

test("a heat sheet's blanks to write in are passed over", async () => {
  const { batches, unread } = await readText(`${TITLE.replace('Results', 'Meet Program')}
Event 9 Mixed 11-12 50 Yard Butter\u03D0ly
Lane Name Age Team Seed Time
Heat 1 of 4 Prelims
1 _____
2 _____ So\u03D0ia Quill W11 OTTR-PC 28.91
3 Sam Wren M12 OTTR-PC 31.23L B____`);
  expect(unread).toEqual([]);
  expect(batches[0].document.entries).toMatchObject([
    { name: 'Sofia Quill', sex: 'F', age: 11, lane: 2, seedCs: 2891 },
    { name: 'Sam Wren', sex: 'M', age: 12, lane: 3, seedCourse: 'LCM' },
  ]);
});

test('a web page is read in the encoding that it declares, and asks for one that it does not', async () => {
  const pageWith = (head) => Buffer.from(`<html><head>${head}</head><pre>${oneColumn}</pre>`, 'latin1');
  const declared = pageWith('<meta http-equiv="Content-Type" content="text/html; charset=iso-8859-1">');
  expect(textsOf(await readMeets(declared))).toContain('Zoë Marsh F 11 OTTR 100 FR final 6600');
  await expect(readMeets(pageWith(''))).rejects.toMatchObject({ question: { option: 'encoding' } });
});
