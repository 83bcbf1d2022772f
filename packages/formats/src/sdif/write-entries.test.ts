import { readFileSync } from 'node:fs';
import { STROKES } from '@swimtrack/core/event';
import { parseTime } from '@swimtrack/core/time';
import { expect, test } from 'vitest';
import { hasSharedFiles, sharedPath } from '../../../../test/shared-files.ts';
import { parseFamilyFirst } from '../meet/names.ts';
import { ENTRIES_NOTE } from '../meet/notes.ts';
import { readFile } from '../read-file.ts';
import { writeSdifEntries } from './write-entries.ts';
import { writeLine } from './write-line.ts';

const linesOf = (bytes) => new TextDecoder('windows-1252').decode(bytes).split('\r\n').slice(0, -1);
const at = (line, from, to) => line.slice(from - 1, to).trim();
const dateAt = (line, from) => at(line, from, from + 7).replace(/(..)(..)(....)/, '$3-$1-$2');

/** Columns for facts that this product does not hold: programs, addresses, event numbers and the like. */
const NOT_HELD = {
  A0: [
    [44, 105],
    [150, 156],
  ],
  B1: [
    [42, 121],
    [130, 137],
  ],
  C1: [[140, 142]],
  D0: [[73, 76]],
  D3: [[32, 46]],
  Z0: [],
};

const comparable = (line) =>
  NOT_HELD[line.slice(0, 2)]
    .reduce((text, [from, to]) => text.slice(0, from - 1).padEnd(to) + text.slice(to), line)
    .slice(0, 158);

test.skipIf(!hasSharedFiles)('the facts of a Team Manager file are written in the same columns', () => {
  const sample = linesOf(readFileSync(sharedPath('meets/sdif/2021-12-entries-not-results.CL2')));
  const [file, meet, team] = sample;
  const swimmers = new Map();
  for (const line of sample.filter((each) => each.startsWith('D0'))) {
    const swimmer = swimmers.get(at(line, 12, 63)) ?? {
      ...parseFamilyFirst(at(line, 12, 39)),
      memberId: at(line, 40, 51),
      birthDate: dateAt(line, 56),
      age: Number(at(line, 64, 65)),
      sex: line[65],
      races: [],
    };
    const timeCs = parseTime(at(line, 89, 96));
    swimmer.races.push({
      event: `${at(line, 68, 71)} ${STROKES[line[71] - 1]}`,
      ageMin: Number(at(line, 77, 78)) || null,
      ageMax: Number(at(line, 79, 80)) || null,
      seed: timeCs && { timeCs, course: 'SCM' },
    });
    swimmers.set(at(line, 12, 63), swimmer);
  }

  const written = writeSdifEntries({
    writtenOn: dateAt(file, 106),
    meet: { name: at(meet, 12, 41), firstDay: dateAt(meet, 122), course: 'SCM' },
    team: { code: at(team, 14, 17), name: at(team, 18, 47), lsc: null },
    swimmers: [...swimmers.values()],
    relays: [],
  });
  expect(linesOf(written).map(comparable)).toEqual(sample.map(comparable));
  expect(sample.map((line) => writeLine({ 1: line.slice(0, 156) }).trimEnd())).toEqual(sample);
});

test('any name keeps its columns, relays list their legs, and the reader knows the file for entries', async () => {
  const swimmer = (familyName, givenName, races = []) => ({
    familyName,
    givenName,
    middleInitial: null,
    sex: 'F',
    birthDate: '2014-02-16',
    age: 12,
    memberId: 'ABCDEF12345678',
    races,
  });
  const band = { ageMin: null, ageMax: 12 };
  const swimmers = [
    swimmer('O’Brien', 'Zoe\u0308', [
      { event: '1650 FR', ...band, seed: { timeCs: 120_345, course: 'SCY' } },
    ]),
    swimmer('Nguyễn', 'Łucja 李'),
    swimmer('Line\r\nZ01', 'A very long given name that overflows'),
  ];
  const bytes = writeSdifEntries({
    writtenOn: '2027-01-06',
    meet: { name: 'Spring 🏊 Championships of the Whole Region', firstDay: '2027-02-01', course: 'SCY' },
    team: { code: 'TESTS', name: 'Test Aquatics', lsc: 'PC' },
    swimmers,
    relays: [{ event: '200 MED-R', sex: 'F', letter: 'B', ...band, seed: null, legs: [null, ...swimmers] }],
  });

  const lines = linesOf(bytes);
  const ofType = (type) => lines.filter((line) => line.startsWith(type));
  expect(bytes).toHaveLength(lines.length * 162);
  expect(ofType('D0').map((line) => [at(line, 12, 39), at(line, 56, 97)])).toEqual([
    ['O’Brien, Zoë', '0216201412FF16501    UN12        20:03.45Y'],
    ['Nguyen, Lucja ?', '0216201412F'],
    ['Line  Z01, A very long given', '0216201412F'],
  ]);
  expect(ofType('C1').map((line) => at(line, 12, 17) + line[149])).toEqual(['PCTESTS']);
  expect(ofType('E0').map((line) => at(line, 12, 54))).toEqual(['BPCTEST 3F 2007    UN12                NT']);
  expect(ofType('F0').map((line) => line[78] + at(line, 93, 106))).toEqual(
    [2, 3, 4].map((leg) => `${leg}ABCDEF12345678`),
  );

  const reading = await readFile(bytes);
  expect(await Array.fromAsync(reading.batches())).toEqual([]);
  expect(reading.notes).toEqual([ENTRIES_NOTE]);
});
