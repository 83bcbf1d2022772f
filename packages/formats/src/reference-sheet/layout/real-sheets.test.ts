import { readFileSync } from 'node:fs';
import { formatTime } from '@swimtrack/core/time';
import { describe, expect, test } from 'vitest';
import { hasSharedFiles, readSharedCsv, sharedPath } from '../../../../../test/shared-files.ts';
import { readMeets } from '../../../test/read.ts';
import { contentsOf } from '../../contents/file-contents.ts';
import { readFile } from '../../read-file.ts';
import { withCutsAsFeed } from '../cuts-feed.ts';

const pathOf = (file) => sharedPath('documents/printed/cuts', file);
const sheets = hasSharedFiles ? JSON.parse(readFileSync(pathOf('expected.json'), 'utf8')).files : [];

describe.skipIf(!hasSharedFiles)('published sheets of cuts', () => {
  test.each(sheets)('$file', async ({ file, times, sumCs, spot, course, transcription }) => {
    const options = course.length === 1 ? { course: course[0] } : {};
    const reading = await readFile(pathOf(file), options);
    const [{ document }] = reading.batches();
    expect([document.kind, document.questions, reading.unread]).toEqual(['standards', [], []]);

    const printed = (await contentsOf(reading)).standards;
    expect([printed.length, printed.reduce((sum, { timeCs }) => sum + timeCs, 0)]).toEqual([times, sumCs]);
    for (const cut of spot) expect(printed).toContainEqual(expect.objectContaining(cut));

    const named = { ...options, standards: 'State' };
    const imported = await withCutsAsFeed(await readFile(pathOf(file), named), named);
    expect(imported.batches()[0].feed.publications[0].name).toBe('State');
    if (!transcription) return;
    const read = document.standards.map(({ course, sex, ageMin, ageMax, event, level, timeCs }) =>
      [course, sex, ageMin, ageMax, event, level, formatTime(timeCs)].join(),
    );
    const known = readSharedCsv(`reference/standards/${transcription}`);
    expect(read.sort()).toEqual(known.map((row) => Object.values(row).slice(-7).join()).sort());
  });

  test('a course that the sheet never names is asked, and its title and window are offered', async () => {
    const [{ document }] = (await readMeets(pathOf('ne-silver.pdf'))).batches;
    expect(document.questions).toMatchObject([{ question: { option: 'course' } }]);
    expect(new Set(document.standards.map(({ course }) => course))).toEqual(new Set([null]));
    expect(document.publication).toEqual({
      name: expect.stringContaining('Silver'),
      validFrom: '2024-06-01',
    });
  });
});
