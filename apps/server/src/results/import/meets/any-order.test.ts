import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { meet, swim, swimmer, team } from '../../../../../../packages/formats/test/sample-meet.ts';
import { testImporter } from '../../../../test/imports.ts';
import { SEALS, EELS } from '../../../../test/small-meet.ts';
import { undoImport } from '../undo/undo.ts';

const data = await testImporter({ cleanUp: afterAll });

const written = (day) => ({ writtenAt: `2026-10-${day}T18:15` });

describe('any files of one meet', () => {
  const CLUBS = [{}, SEALS, EELS];
  const NAMES = [
    ['Ada Quill', 'Bea Rowan'],
    ['Cleo Thistle', 'Di Umber'],
    ['Eve Vetch', 'Flo Willow'],
  ];
  const race = (event, round) =>
    fc
      .option(
        fc.record({
          timeCs: fc.integer({ min: 6500, max: 6502 }),
          status: fc.constantFrom(undefined, undefined, 'dq'),
        }),
        { freq: 4 },
      )
      .map((result) =>
        result
          ? [swim(event, result.timeCs, { round, status: result.status, splits: [3100, result.timeCs] })]
          : [],
      );
  const entrant = (name, index) =>
    fc
      .tuple(race('100 FR', 'prelim'), race('100 FR', 'final'), race('100 BK', 'final'), fc.boolean())
      .map(([prelim, final, back, hasId]) =>
        swimmer(name, [...prelim, ...final, ...back, swim('50 FL', 0, { status: 'no-show' })], {
          memberId: hasId ? `A1B2C3D4E5F${index}07` : null,
        }),
      );
  const club = (index) =>
    fc
      .tuple(...NAMES[index].map((name, own) => entrant(name, index * 2 + own)))
      .map((swimmers) => team(swimmers, CLUBS[index]));
  const issue = fc.record({
    format: fc.constantFrom('hy3', 'sdif'),
    day: fc.constantFrom('04', '05', '06'),
    teams: fc
      .constantFrom([0, 1, 2], [0, 1, 2], [0], [1], [0, 1])
      .chain((indexes) => fc.tuple(...indexes.map(club))),
  });
  const issues = fc.uniqueArray(issue, {
    minLength: 2,
    maxLength: 4,
    selector: ({ format, day }) => format + day,
  });
  const load = ({ format, day, teams }) => data[format](meet(teams, written(day)), { corrects: true });

  async function swimsAfter(files) {
    await data.clear();
    for (const file of files) await load(file);
    return data.swims();
  }

  test('give the same swims in any order, however often they are repeated', () =>
    fc.assert(
      fc.asyncProperty(
        issues.chain((files) =>
          fc.tuple(
            fc.constant(files),
            fc.shuffledSubarray([...files, ...files], { minLength: files.length * 2 }),
          ),
        ),
        async ([files, shuffled]) => {
          expect(await swimsAfter(shuffled)).toEqual(await swimsAfter(files));
        },
      ),
      { numRuns: 15 },
    ));

  test('give, once any of them is undone, the swims of the others', () =>
    fc.assert(
      fc.asyncProperty(issues, fc.nat(), async (files, pick) => {
        const undone = pick % files.length;
        const expected = await swimsAfter(files.filter((_, index) => index !== undone));
        await data.clear();
        const ids = [];
        for (const file of files) ids.push((await load(file)).importId);
        if (ids[undone]) await undoImport(data, ids[undone]);
        expect(await data.swims()).toEqual(expected);
      }),
      { numRuns: 10 },
    ));
});
