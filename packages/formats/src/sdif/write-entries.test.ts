import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasSharedFiles, sharedPath } from '../../../../test/shared-files.ts';
import { readMeets } from '../../test/read.ts';
import { writeSdifEntries } from './write-entries.ts';

const linesOf = (bytes) => new TextDecoder('windows-1252').decode(bytes).split('\r\n').slice(0, -1);

const BAND = { ageMin: null, ageMax: 12 };
const swimmer = (familyName, givenName, races = []) => ({
  ...{ familyName, givenName, middleInitial: null, sex: 'F', races },
  ...{ birthDate: '2018-02-16', age: 9, memberId: 'ABCDEF12345678' },
});
const ada = {
  ...swimmer('O’Brien', 'Ada', [
    { event: '1650 FR', number: '7', date: '2027-03-19', ...BAND, seed: { timeCs: 120_345, course: 'LCM' } },
    { event: '50 FL', number: '12A', date: '2027-03-20', ageMin: 9, ageMax: null, isMixed: true, seed: null },
  ]),
  middleInitial: 'Q',
};
const ENTRIES = {
  writtenOn: '2027-01-06',
  contact: { name: 'Cy Coach', phone: '(555) 010-0100' },
  meet: {
    ...{ name: 'Otter Open', firstDay: '2027-03-19', lastDay: '2027-03-20', course: 'SCY' },
    ...{ city: 'Reed', state: 'co', altitudeFeet: 530 },
  },
  team: { code: 'OTTER', name: 'Otter Aquatics', lsc: 'PC' },
  swimmers: [ada],
  relays: [
    {
      ...{ event: '200 MED-R', number: '21', date: '2027-03-20', sex: 'F', letter: 'B', ...BAND },
      ...{ seed: { timeCs: 15_009, course: 'SCY' }, legs: [null, ada, swimmer('Nguyễn', 'Łucja'), null] },
    },
  ],
};

const ADA = '12/28=O’Brien, Ada Q|40/12=ABCDEF123456|52/1=A|56/8=02162018|64/2= 9|66/1=F';
const LEG =
  '3/1=1|16/6=PCOTTE|22/1=B|51/12=ABCDEF123456|66/8=02162018|74/2= 9|76/1=F|78/1=0|93/14=ABCDEF12345678';

/** Each field as the specification gives it, start/length. Every other column must be blank. */
const FIELDS = [
  '1/2=A0|3/1=1|4/8=3.0|12/2=01|44/20=Swimtrack|74/20=Cy Coach|94/12=5550100100|106/8=01062027',
  '1/2=B1|3/1=1|12/30=Otter Open|86/20=Reed|106/2=CO|121/1=1|122/8=03192027|130/8=03202027|138/4= 530|150/1=Y',
  '1/2=C1|3/1=1|12/6=PCOTTE|18/30=Otter Aquatics|48/16=OTTER|150/1=R',
  '1/2=C2|3/1=1|12/6=PCOTTE|18/30=Cy Coach|48/12=5550100100|60/6=     3|66/6=     2|72/5=    1|77/6=     2|83/6=     0|89/16=OTTER|150/1=R',
  `1/2=D0|3/1=1|${ADA}|67/1=F|68/4=1650|72/1=1|73/4=   7|77/4=UN12|81/8=03192027|89/8=20:03.45|97/1=L`,
  '1/2=D3|3/14=ABCDEF12345678',
  `1/2=D0|3/1=1|${ADA}|67/1=X|68/4=  50|72/1=4|73/4=12A|77/4=09OV|81/8=03202027|89/8=NT|97/1=Y`,
  `1/2=D0|3/1=1|${ADA.replace('O’Brien, Ada Q', 'Nguyen, Lucja')}`,
  '1/2=D3|3/14=ABCDEF12345678',
  '1/2=E0|3/1=1|12/1=B|13/6=PCOTTE|19/2= 2|21/1=F|22/4= 200|26/1=7|27/4=  21|31/4=UN12|38/8=03202027|46/8= 2:30.09|54/1=Y',
  `1/2=F0|${LEG}|23/28=O’Brien, Ada Q|77/1=2|79/1=2`,
  `1/2=F0|${LEG}|23/28=Nguyen, Lucja|77/1=3|79/1=3`,
  '1/2=Z0|3/1=1|12/2=01|44/3=  1|47/3=  1|50/4=   2|54/4=   1|58/6=     5|64/6=     2|70/5=    1|75/6=     2|81/6=     0',
];

test('every field stands where SDIF version 3 puts it, and the rest is blank', () => {
  const expected = FIELDS.map((fields) =>
    fields.split('|').reduce((line, field) => {
      const [, start, length, value] = /^(\d+)\/(\d+)=(.*)$/.exec(field);
      return line.slice(0, start - 1) + value.padEnd(length) + line.slice(start - 1 + Number(length));
    }, ' '.repeat(160)),
  );
  expect(linesOf(writeSdifEntries(ENTRIES))).toEqual(expected);
});

test('a swimmer with no member id leaves the field blank', () => {
  const lines = linesOf(writeSdifEntries({ ...ENTRIES, swimmers: [{ ...ada, memberId: null }], relays: [] }));
  expect(lines.find((line) => line.startsWith('D3')).trim()).toBe('D3');
});

test('the file reads back as entries, and never as swims', async () => {
  const { batches, meets } = await readMeets(writeSdifEntries(ENTRIES));
  const who = { sex: 'F', age: 9, team: 'OTTER-PC', course: 'SCY' };
  const relay = { event: '200 MED-R', eventNumber: '21', seedCs: 15_009 };
  expect(meets).toEqual([]);
  expect(batches[0].document).toMatchObject({
    kind: 'entries',
    meet: { name: 'Otter Open', startDate: '2027-03-19', endDate: '2027-03-20', course: 'SCY' },
    entries: [
      { ...who, name: 'Ada O’Brien', event: '1650 FR', eventNumber: '7', seedCs: 120_345, seedCourse: 'LCM' },
      { ...who, name: 'Ada O’Brien', event: '50 FL', eventNumber: '12A', seedCs: null },
      { ...who, ...relay, name: 'Ada O’Brien', relay: { letter: 'B', leg: 2 } },
      { ...who, ...relay, name: 'Lucja Nguyen', relay: { letter: 'B', leg: 3 } },
    ],
  });
});

test('no text, however long or odd, moves a column or starts a line', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
    fc.constant('Line\r\nZ01 ßß'),
  );
  await fc.assert(
    fc.asyncProperty(text, text, async (one, other) => {
      const bytes = writeSdifEntries({
        ...ENTRIES,
        contact: { name: one, phone: other },
        meet: { ...ENTRIES.meet, name: other, city: one, state: other },
        team: { name: one, code: other, lsc: one },
        swimmers: [{ ...ada, familyName: one, givenName: other, memberId: one }],
        relays: [],
      });
      expect(linesOf(bytes).map(({ length }) => length)).toEqual(Array(8).fill(160));
      const { entries } = (await readMeets(bytes)).batches[0].document;
      expect(entries).toMatchObject([{ age: 9, seedCs: 120_345 }, { eventNumber: '12A' }]);
    }),
    { seed: 20, numRuns: 50 },
  );
});

test.skipIf(!hasSharedFiles)("the reader gives each of a Team Manager file's entries", async () => {
  const bytes = readFileSync(sharedPath('meets/sdif/2021-12-entries-not-results.CL2'));
  const { entries } = (await readMeets(bytes)).batches[0].document;
  expect(entries).toHaveLength(linesOf(bytes).filter((line) => line.startsWith('D0')).length);
  expect(entries.filter(({ name, age, eventNumber }) => !(name && age && eventNumber))).toEqual([]);
});
