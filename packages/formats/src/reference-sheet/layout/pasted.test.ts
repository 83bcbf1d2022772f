import { expect, test } from 'vitest';
import { cutText } from '../../../test/cuts-pages.ts';
import { readText } from '../../../test/read.ts';

test.each(
  Object.entries({
    'text copied from a PDF': `Otter State Championships
11-12
GIRLS EVENT BOYS
LCM SCY SCY LCM
5:10.09 5:45.99 400 (500) FREE 5:41.19 X`,
    'copied text with the events first': `Girls 11-12
Event SCY LCM
400/500 Free 5:45.99 5:10.09
Boys 11-12
400/500 Free 5:41.19 -`,
    'copied text with a label between the sexes, and a wrapped event': `Meet of March 13-14, 2027
GIRLS 11-12 QUALIFYING BOYS
5:45.99 * 500 FR SCY 5:41.19 *
5:10.09 * 400 FR x
LCM
Page 1 of 1`,
    'a sheet with two tables abreast': `Girls 11-12,,,,Boys 11-12
Event,SCY,LCM,,Event,SCY,LCM
400/500 Free,5:45.99,5:10.09,,400/500 Free,5:41.19,`,
    'cells copied from a web page':
      'Ages 11-12\nEvent\tGirls SCY\tGirls LCM\tBoys SCY\n400/500 Free\t5:45.99\t5:10.09\t5:41.19\n',
  }),
)('%s', async (_, text) => {
  const [{ document }] = (await readText(text)).batches;
  expect([document.kind, ...document.standards.map(cutText).sort()]).toEqual([
    'standards',
    'F 11-12 400 FR LCM Qualifying 5:10.09',
    'F 11-12 500 FR SCY Qualifying 5:45.99',
    'M 11-12 500 FR SCY Qualifying 5:41.19',
  ]);
});

test('a copied line that has lost an empty cell is reported, and what is unsaid is asked', async () => {
  const { batches, unread } = await readText(
    'Event SCY LCM\n50 Free 28.09 31.09\n50 Fly 30.09 33.09\n100 IM 1:12.09',
  );
  expect(unread).toMatchObject([{ text: '100 IM 1:12.09' }]);
  expect(batches[0].document.standards).toHaveLength(4);
  expect(batches[0].document.questions).toMatchObject([{ question: { option: 'sex' } }]);
});
