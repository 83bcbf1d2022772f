import { copyFile, mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readFile } from '@swimtrack/formats/read-file';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { pdfOf } from '../../../../../packages/formats/test/report-pdf.ts';
import { hasSharedFiles, sharedPath } from '../../../../../test/shared-files.ts';
import { testLocation } from '../../../test/database.ts';
import { testImporter } from '../../../test/imports.ts';
import { findFiles } from './files/find-files.ts';
import { importFiles } from './files/import-files.ts';
import { importReading } from './import-reading.ts';

const data = await testImporter({ cleanUp: afterAll });
beforeEach(data.clear);

const store = (format, meet) =>
  importReading(
    data,
    { format, batches: () => [{ kind: 'meet', meet }], skipped: {}, notes: [] },
    { source: format },
  );

/** What a narrow column keeps: 18 letters of "Family, Given", 14 of the team, and no day, birth date or id. */
function printed(meet) {
  const entrants = meet.entrants.map(({ givenName, familyName, team, swims, ...entrant }) => ({
    ...entrant,
    familyName,
    givenName: givenName.slice(0, Math.max(1, 16 - familyName.length)),
    ...{
      preferredName: null,
      middleInitial: null,
      birthDate: null,
      birthYear: null,
      memberId: null,
      lsc: null,
    },
    team: team && { name: team.name.slice(0, 14).trim(), code: null, lsc: null },
    swims: swims
      .filter(({ leadOff }) => !leadOff)
      .map((swim) => ({ ...swim, date: meet.startDate, timeCs: swim.dq ? null : swim.timeCs })),
  }));
  return { ...meet, coverage: 'some-rows', writtenAt: null, entrants };
}

test
  .runIf(hasSharedFiles)
  .each(['zip/2025-06-pc-scsc-blue-gold.zip', 'zip/2026-06-summer-dual.zip', 'zip/2019-05-cif-state.zip'])(
  '%s takes the place of its printed results, before or after them',
  async (file) => {
    const [{ meet }] = (await readFile(sharedPath('meets', file), {})).batches();
    const held = async () => ({
      swims: (await data.swims()).map(({ team: _, ...swim }) => JSON.stringify(swim)).sort(),
      swimmers: (await data.swimmers()).map(({ name, birthDate }) => `${name} ${birthDate}`).sort(),
      meets: (await data.meets()).length,
    });
    await store('hy3', meet);
    const expected = await held();
    await data.inBothOrders(
      () => store('printed', printed(meet)),
      () => store('hy3', meet),
      async () => expect(await held()).toEqual(expected),
    );
  },
);

test.runIf(hasSharedFiles)(
  'in a folder, printed results go in and other PDFs are named and left alone',
  async () => {
    const { dataDir } = await testLocation({ postgres: false });
    const folder = await mkdtemp(path.join(dataDir, 'drop'));
    const documents = [
      'heat-sheets/hs-2026-start-times.pdf',
      'results/college-2018-exhibition.pdf',
      'cuts/ne-silver.pdf',
    ];
    for (const [index, file] of documents.entries())
      await copyFile(sharedPath('documents/printed', file), path.join(folder, `${index}.pdf`));
    await writeFile(
      path.join(folder, '3.pdf'),
      pdfOf([[{ text: 'Bring two towels', x: 50, y: 50, size: 12 }]]),
    );
    const outcomes = await Array.fromAsync(importFiles(data, await findFiles([folder]), {}));
    expect(outcomes.map(({ status }) => status)).toEqual(['ignored', 'imported', 'ignored', 'ignored']);
    expect(await data.swims()).toHaveLength(outcomes[1].swimsRead);
  },
);
