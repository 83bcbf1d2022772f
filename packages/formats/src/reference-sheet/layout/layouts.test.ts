import { eventName, pairedEvent } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellIn, cutText, drawnPage } from '../../../test/cuts-pages.ts';
import { readText } from '../../../test/read.ts';
import { ReadContext } from '../../read-context.ts';
import { ReadError } from '../../read-error.ts';
import { readCutsPages } from './read-layout.ts';

function read(pages, options = {}) {
  const context = new ReadContext(options);
  const document = readCutsPages(pages, context)?.[0].document;
  return { document, cuts: document?.standards.map(cutText).sort(), unread: context.unread };
}
const draw = (...drawings) => drawings.map((drawing, index) => drawnPage(drawing, index + 1));

const DRAWINGS = {
  'letter levels, mirrored, with the course in the event': [
    `2024-2028 Motivational Standards
   B        BB        A                             A         BB        B
      10 & under Girls          Event                10 & under Boys
39.79 *   35.99 *   32.09 *   50 FR SCY          31.09 *   34.59 *   38.19 *`,
    `F 10 & under 50 FR SCY A 32.09,F 10 & under 50 FR SCY B 39.79,F 10 & under 50 FR SCY BB 35.99,M 10 & under 50 FR SCY A 31.09,M 10 & under 50 FR SCY B 38.19,M 10 & under 50 FR SCY BB 34.59`,
  ],
  "a meet announcement's order of events": [
    `Otter Short Course Yards Invitational
Entries cost 8.50 each and must be sent to the host by the deadline.
Girls #    QT        Event               QT       Boys #
1          1:05.09   11-12 100 Free      1:04.09  2
3          NT        10 & Under 50 Fly   41.09    4
Swimmers in the 500 Free must bring their own timer and counter.`,
    'F 11-12 100 FR SCY Qualifying 1:05.09,M 10 & under 50 FL SCY Qualifying 41.09,M 11-12 100 FR SCY Qualifying 1:04.09',
  ],
  'ages in merged cells beside the events': [
    `Girls Long Course Cuts for the State Meet
Age       Event       Time
          50 Free     35.09
~10 & U
          50 Back     41.09
          50 Free     31.09
11-12     50 Back     36.09
          50 Fly      34.09`,
    'F 10 & under 50 BK LCM Qualifying 41.09,F 10 & under 50 FR LCM Qualifying 35.09,F 11-12 50 BK LCM Qualifying 36.09,F 11-12 50 FL LCM Qualifying 34.09,F 11-12 50 FR LCM Qualifying 31.09',
  ],
  'ages down the side of each event': [
    `Event       Age     Girls SCY    Boys SCY
50 Free     11      30.09        30.19
            12      29.09
100 Free    12      1:03.09      1:02.09`,
    'F 11 50 FR SCY Qualifying 30.09,F 12 100 FR SCY Qualifying 1:03.09,F 12 50 FR SCY Qualifying 29.09,M 11 50 FR SCY Qualifying 30.19,M 12 100 FR SCY Qualifying 1:02.09',
  ],
  'events across the top': [
    `SCM
               25 Free    25 Back    25 Fly
Girls 8 & U    19.09      24.09
Boys 8 & U                25.09      23.09`,
    'F 8 & under 25 BK SCM Qualifying 24.09,F 8 & under 25 FR SCM Qualifying 19.09,M 8 & under 25 BK SCM Qualifying 25.09,M 8 & under 25 FL SCM Qualifying 23.09',
  ],
  'wrapped headings, and a bonus column beside each course': [
    `Women
               Short Course              Long Course
Event          Yards           Bonus     Meters         Bonus
400/500 Free   5:02.59         5:09.59   4:28.79        4:35.79`,
    'F Open 400 FR LCM Bonus 4:35.79,F Open 400 FR LCM Qualifying 4:28.79,F Open 500 FR SCY Bonus 5:09.59,F Open 500 FR SCY Qualifying 5:02.59',
  ],
  'tables abreast, of which one starts a new age group first': [
    `        Girls 10U                     Boys 10U
Event       SCY               Event       SCY
50 Free     31.09             50 Free     31.19
        Girls 11-12           50 Back     37.19
50 Free     28.09                     Boys 11-12
50 Back     33.09             50 Free     28.19`,
    'F 10 & under 50 FR SCY Qualifying 31.09,F 11-12 50 BK SCY Qualifying 33.09,F 11-12 50 FR SCY Qualifying 28.09,M 10 & under 50 BK SCY Qualifying 37.19,M 10 & under 50 FR SCY Qualifying 31.19,M 11-12 50 FR SCY Qualifying 28.19',
  ],
  "levels of the publisher's own, and a limit": [
    `Boys 13-14 Yards
Event      No Faster Than    District Cut
50 Free    24.09             27.09`,
    'M 13-14 50 FR SCY District 27.09 > 24.09',
  ],
  'dates in a title, short names for events, and FR as the free relay': [
    `Otter Sectional Yards Standards
March 11-14, 2027 in Reed
Session 1     Friday
Women                    Men
5:13.17     4/500 Fr     X
18:19.78#   1500/1650    X
1.44.69     200 FR       X
X           200 MR       1:44.69`,
    'F Open 1650 FR SCY Qualifying 18:19.78,F Open 200 FR-R SCY Qualifying 1:44.69,F Open 500 FR SCY Qualifying 5:13.17,M Open 200 MED-R SCY Qualifying 1:44.69',
  ],
  'an event that wraps round its times, and a bonus table before a plain one': [
    `Women      Bonus Standards      Men
29.09      50 FR SCY            X
~          200 MED-R
2:16.49                         X
~             SCY
Women      Standards            Men
31.09      50 FR SCM            X`,
    'F Open 200 MED-R SCY Bonus 2:16.49,F Open 50 FR SCM Qualifying 31.09,F Open 50 FR SCY Bonus 29.09',
  ],
  '"Cut Off" as the only time': [
    `Boys 13-14 Yards
Event      Cut-Off Time
50 Free    27.09`,
    'M 13-14 50 FR SCY Qualifying 27.09',
  ],
};

test.each(Object.entries(DRAWINGS))('%s', (_, [drawing, cuts]) => {
  expect(read(draw(drawing))).toMatchObject({
    cuts: cuts.split(','),
    unread: [],
    document: { questions: [] },
  });
});

test('headings hold on the next page, but a bonus title does not pass to a table with its own', () => {
  const title = 'Otter 14 & Under Championships';
  const { cuts } = read(
    draw(
      `${title}\nBonus Standards\nGirls 11-12\nEvent      SCY      LCM\n50 Free    29.09`,
      `${title}\n50 Back             38.09`,
      `${title}\nEvent      SCY      LCM\n50 Free    28.09`,
    ),
  );
  expect(cuts).toEqual([
    'F 11-12 50 BK LCM Bonus 38.09',
    'F 11-12 50 FR SCY Bonus 29.09',
    'F 11-12 50 FR SCY Qualifying 28.09',
  ]);
});

test('a misprint, an unknown event and two times for one cut are reported, and not guessed', () => {
  const { cuts, unread } = read(
    draw(`Girls 11-12 SCY
50 Free     28.09
100 Free    58:61
50 Kick     45.09
50 Back     33.09
50 Fly      31.09
50 Fly      32.09`),
  );
  expect(cuts).toEqual(['F 11-12 50 BK SCY Qualifying 33.09', 'F 11-12 50 FR SCY Qualifying 28.09']);
  expect(unread.map(({ text }) => text)).toEqual([
    '100 Free 58:61',
    '50 Kick 45.09',
    'F 11-12 50 FL SCY 32.09',
  ]);
});

test('no time is taken from columns that the headings do not tell apart', () => {
  const drawing = 'Girls 11-12 SCY\n50 Free     28.09     29.09\n50 Back     33.09';
  expect(read(draw(drawing), { standards: 'State' }).document).toBeUndefined();
});

test("a list of records or of a swimmer's times is not taken for cuts", () => {
  const drawing =
    'Girls 11-12 SCY\n50 Free    23.50    Nell Swift    2019\n50 Back    26.50    Ida Chaser    2021';
  expect(read(draw(drawing)).document).toBeUndefined();
});

const WORDS = {
  sex: [
    { F: 'Girls', M: 'Boys' },
    { F: 'WOMEN', M: 'MEN' },
    { F: 'Female', M: 'Male' },
  ],
  course: [
    { SCY: 'SCY', SCM: 'SCM', LCM: 'LCM' },
    { SCY: 'Yards', SCM: 'SC Meters', LCM: 'Long Course' },
  ],
  band: [
    { '10 & under': '10U', '11-12': '11 - 12', '13-14': '13&14' },
    { '10 & under': '10 & Under', '11-12': '11-12', '13-14': '13-14 Years' },
  ],
  level: [
    { Qualifying: 'Qualifying', Bonus: 'Bonus' },
    { Qualifying: 'QT', Bonus: 'Bonus Cut' },
  ],
};
const EVENTS = ['50 FR', '100 BK', '500 FR', '200 IM', '200 MED-R'];
const WIDTH = 62;

const layouts = fc.record({
  values: fc.record({
    sex: fc.constant(['F', 'M']),
    course: fc.shuffledSubarray(['SCY', 'SCM', 'LCM'], { minLength: 1 }),
    band: fc.subarray(['10 & under', '11-12', '13-14'], { minLength: 1 }),
    level: fc.shuffledSubarray(['Qualifying', 'Bonus'], { minLength: 1 }),
  }),
  order: fc.shuffledSubarray(Object.keys(WORDS), { minLength: 4 }),
  /** How many of the aspects head columns. The rest head blocks. */
  across: fc.integer({ min: 1, max: 3 }),
  shape: fc.constantFrom('events left', 'mirrored', 'abreast'),
  timeAlign: fc.constantFrom('left', 'centre', 'right'),
  headingAlign: fc.constantFrom('left', 'centre'),
  wording: fc.nat(5),
  blank: fc.constantFrom('', 'X', '-', 'NT'),
  gaps: fc.array(fc.boolean(), { minLength: 7, maxLength: 7 }),
});

function drawLayout({ values, order, across, shape, timeAlign, headingAlign, wording, blank, gaps }) {
  const product = (aspects) =>
    aspects.reduce(
      (all, aspect) => all.flatMap((each) => values[aspect].map((value) => ({ ...each, [aspect]: value }))),
      [{}],
    );
  const word = (aspect, value) => WORDS[aspect][wording % WORDS[aspect].length][value];
  const heads = order.slice(0, across);
  const halves = [...Map.groupBy(product(heads), (column) => column[heads[0]]).values()];
  let slots = ['event', ...halves.flat()];
  if (shape === 'abreast') slots = halves.flatMap((half) => ['event', ...half]);
  if (shape === 'mirrored' && halves.length === 2) slots = [...halves[0], 'event', ...halves[1].toReversed()];

  const [cells, cuts] = [[], []];
  let y = 0;
  let timeCs = 9000;
  for (const block of product(order.slice(across))) {
    const banner = Object.entries(block).map(([aspect, value]) => word(aspect, value));
    cells.push(cellIn(banner.join(' '), 0, slots.length * WIDTH, (y += 20)));
    heads.forEach((aspect, depth) => {
      y += 12;
      const keyOf = (slot) =>
        slot === 'event' || !slot
          ? slot
          : heads
              .slice(0, depth + 1)
              .map((each) => slot[each])
              .join();
      slots.forEach((slot, index) => {
        if (slot === 'event' || keyOf(slot) === keyOf(slots[index - 1])) return;
        const run =
          slots.slice(index).findIndex((other, at) => keyOf(slots[index + at + 1]) !== keyOf(other)) + 1;
        cells.push(cellIn(word(aspect, slot[aspect]), index * WIDTH, run * WIDTH, y, headingAlign));
      });
    });
    EVENTS.forEach((event, line) => {
      y += 12;
      slots.forEach((slot, index) => {
        const name = event === '500 FR' ? '400/500 Free' : eventName(event).replace('Medley', 'Med');
        const isGap = line > 0 && gaps[(timeCs += 7) % 11];
        const text = slot === 'event' ? name : isGap ? blank : formatTime(++timeCs);
        if (text) cells.push(cellIn(text, index * WIDTH, WIDTH, y, timeAlign));
        if (slot === 'event' || isGap) return;
        const { sex, band, course, level } = { ...block, ...slot };
        cuts.push([sex, band, pairedEvent(event, course), course, level, text].join(' '));
      });
    });
  }
  return { page: { number: 1, width: 612, height: 792, cells }, cuts: cuts.sort() };
}

test('any arrangement of sex, ages, course and level over columns and blocks reads back', async () => {
  await fc.assert(
    fc.property(layouts, (layout) => {
      const { page, cuts } = drawLayout(layout);
      expect(read([page])).toMatchObject({ cuts, unread: [] });
    }),
    { seed: 18, numRuns: 100 },
  );
});

test('any jumble of words is read or refused, and gives no time that it does not hold', async () => {
  const word = fc.constantFrom(
    ...'Girls|Boys|SCY|LCM|Meters|11-12|10U|Event|Bonus|Cut Off|Age|50 Free|400/500 Free|200 MR|28.09|5:45.99|58:61|X|-|*|7|toString|__proto__|\n|\n|\n'.split(
      '|',
    ),
  );
  const texts = fc.array(fc.tuple(word, fc.constantFrom(' ', '   ', '\t')), { maxLength: 50, size: 'max' });
  await fc.assert(
    fc.asyncProperty(texts, async (pieces) => {
      const text = pieces.flat().join('');
      const pasted = await readText(text).catch((error) => expect(error).toBeInstanceOf(ReadError) && null);
      for (const document of [pasted?.batches?.[0]?.document, read(draw(text)).document]) {
        for (const { timeCs } of document?.standards ?? []) expect([2809, 34_599, 700]).toContain(timeCs);
      }
    }),
    { seed: 18, numRuns: 170 },
  );
});
