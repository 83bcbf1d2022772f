import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasSharedFiles, sharedPath } from '../../../test/shared-files.ts';
import { readMeets, swimsOf } from '../test/read.ts';
import { listMembers } from './zip/archive.ts';

const FOLDERS = hasSharedFiles ? ['hy3', 'sdif', 'zip', 'lenex', 'csv', 'quirks'] : [];

const files = FOLDERS.flatMap((folder) =>
  JSON.parse(readFileSync(sharedPath('meets', folder, 'expected.json'), 'utf8')).files.map((expected) => ({
    ...expected,
    path: sharedPath('meets', folder, expected.file),
  })),
);

function figuresOf(meets, countsLeadOffs = false) {
  const swims = swimsOf(meets).filter((swim) => countsLeadOffs || !swim.leadOff);
  const standing = swims.filter((swim) => !swim.dq);
  return {
    swimmers: new Set(standing.map((swim) => (countsLeadOffs ? swim.written : swim.entrant))).size,
    swims: standing.length,
    sumCs: standing.reduce((sum, swim) => sum + swim.timeCs, 0),
    dq: swims.length - standing.length,
  };
}

describe.skipIf(!hasSharedFiles)('real files', () => {
  test.each(files)('$file gives its known figures', async (expected) => {
    const { swimmers, swims, sumCs, dq } = expected;
    const { meets, notes } = await readMeets(expected.path, expected.format === 'csv' ? { sex: 'F' } : {});
    expect(figuresOf(meets, expected.format === 'csv')).toEqual({ swimmers, swims, sumCs, dq });
    for (const spot of expected.spot) expect(swimsOf(meets)).toContainEqual(expect.objectContaining(spot));

    const leadOffs = swimsOf(meets).filter((swim) => swim.leadOff);
    if (expected.leadOffs) expect(leadOffs).toMatchObject(expected.leadOffs);
    if (expected.format === 'csv') expect(leadOffs).toHaveLength(expected.leadOffRows);
    else if (expected.file.includes('entries'))
      expect([meets, notes]).toEqual([[], [expect.stringMatching(/entries/)]]);
    else
      expect(meets).toMatchObject([
        { name: expected.meetName, startDate: expected.startDate, course: expected.course },
      ]);
  });

  test.each(files.filter(({ format }) => format === 'hy3+sdif'))(
    'both members of $file agree',
    async (expected) => {
      const twins = [];
      for (const member of await listMembers(readFileSync(expected.path))) {
        const swims = swimsOf((await readMeets(await member.bytes())).meets);
        twins.push(
          swims.map((swim) => [swim.event, swim.course, swim.dq || swim.timeCs, swim.leadOff].join()).sort(),
        );
      }
      expect(twins[0]).toEqual(twins[1]);
    },
  );
});
