import { describe, expect, test } from 'vitest';
import { cutText } from '../../test/cuts-pages.ts';
import { readMeets } from '../../test/read.ts';
import { pdfOfDrawing } from '../../test/report-pdf.ts';

const TITLE = 'Girls 11-12 Yards State Cuts';
const FREE_AND_BACK = [
  '50 FR SCY Qualifying 27.59',
  '100 FR SCY Qualifying 59.99',
  '50 BK SCY Qualifying 31.79',
];
const WITH_LIMIT = ['50 FR SCY Qualifying 31.69 > 27.59'];

const TABLES = [
  [
    'strokes over their distances',
    'Event,SCY\nFreestyle\n50,27.59\n100,59.99\nBackstroke\n50,31.79',
    FREE_AND_BACK,
  ],
  ['strokes in a column', 'Stroke,Distance,SCY\nFree,50,27.59\n,100,59.99\nBack,50,31.79', FREE_AND_BACK],
  ['strokes before distances', 'Event,SCY\nFree 50,27.59\nFree 100,59.99\nBack 50,31.79', FREE_AND_BACK],
  [
    'a letter after a time gives its course',
    'Event,Cut\n50 Free,27.59Y\n400/500 Free,5:15.09L',
    ['50 FR SCY Qualifying 27.59', '400 FR LCM Qualifying 5:15.09'],
  ],
  ['"Slower Than" over the limits', 'Event,Slower Than,Faster Than\n50 Free,27.59,31.69', WITH_LIMIT],
  ['"Slower Than" over the cuts', 'Event,Faster Than,Slower Than\n50 Free,27.59,31.69', WITH_LIMIT],
];

const drawingOf = (csv) => csv.replace(/([^,\n]*),/g, (_, cell) => cell.padEnd(16));

describe.for([
  ['a sheet', (csv) => Buffer.from(csv)],
  ['a PDF', (csv) => pdfOfDrawing(drawingOf(csv))],
])('cuts in %s', ([, fileOf]) => {
  test.for(TABLES)('%s', async ([, table, cuts]) => {
    const { batches, unread } = await readMeets(fileOf(`${TITLE}\n${table}\n`));
    const [{ document }] = batches;
    expect(document.standards.map(cutText)).toEqual(cuts.map((cut) => `F 11-12 ${cut}`));
    expect([unread, document.questions]).toEqual([[], []]);
  });
});

test('a stroke that stands amid its distances is not given to the lines below it', async () => {
  const table = 'Stroke,Distance,SCY\n,50,36.59\nFly,100,1:09.99\n,200,2:31.79\nIM,400,5:31.79';
  await expect(readMeets(pdfOfDrawing(drawingOf(`${TITLE}\n${table}`)))).rejects.toThrow(
    /not .* a sheet of cuts/,
  );
});
