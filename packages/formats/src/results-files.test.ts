import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { toBytes } from '../test/fixed-width.ts';
import { hy3File, hy3Line, hy3Lines } from '../test/hy3.ts';
import { lenexFile, lenexText } from '../test/lenex.ts';
import { readMeets, readText, swimsOf } from '../test/read.ts';
import { meet, relay, SAMPLE_MEET, swim, swimmer, team } from '../test/sample-meet.ts';
import { sdifFile, sdifLine, sdifLines } from '../test/sdif.ts';

const swimsIn = async (file, options) => swimsOf((await readMeets(file, options)).meets);
const soloMeet = (swims, more) => meet([team([swimmer('Nia Oakhollow', swims, more)])]);
const quartet = ['Ada', 'Bel', 'Cyd', 'Dee'].map((name) =>
  swimmer(`${name} Weirside`, [swim('50 BR', 4000)]),
);
const freeRelay = (more) => relay('200 FR-R', 12000, { splits: [2950, 6000, 9100, 12000], ...more });

describe.each([
  ['hy3', hy3File],
  ['sdif', sdifFile],
  ['lenex', lenexFile],
])('%s', (format, write) => {
  test('keeps swimmers, rounds, places, splits, DQs and lead-offs', async () => {
    const reading = await readMeets(write(SAMPLE_MEET));
    expect(reading).toMatchObject({ format, skipped: { 'no-show': 1, 'relay result': 1 }, notes: [] });
    const [{ entrants, ...read }] = reading.meets;
    expect(read).toMatchObject({ name: SAMPLE_MEET.name, startDate: '2026-10-03', course: 'SCY' });
    expect(read.writtenAt).toBe(format === 'sdif' ? '2026-10-04' : '2026-10-04T18:15');
    expect(entrants).toHaveLength(5);
    expect(entrants[0]).toMatchObject({
      givenName: 'Zoë',
      familyName: 'Marsh',
      birthDate: '2014-03-09',
      memberId: 'A1B2C3D4E5F607',
      team: { code: 'OTTR', name: 'Otter Swim Club', lsc: 'PC' },
      swims: [
        { event: '100 FR', timeCs: 6520, round: 'prelim', date: '2026-10-03', place: null },
        { event: '100 FR', timeCs: 6407, round: 'final', date: '2026-10-04', place: 2 },
        { event: '50 BK', dq: true },
        { event: '50 BK', timeCs: 3450, dq: false, leadOff: true },
      ],
    });
    expect(entrants[0].swims[1].splits).toEqual([
      { distance: 50, timeCs: 3080 },
      { distance: 100, timeCs: 6407 },
    ]);
    expect(entrants[4]).toMatchObject({ sex: 'M', team: null, lsc: 'PC' });
  });

  test.each([
    ['a standing relay', freeRelay(), quartet, [2950]],
    ['a mixed relay', freeRelay({ sex: 'X' }), quartet, []],
    ['a relay with both sexes in it', freeRelay(), quartet.with(3, { ...quartet[3], sex: 'M' }), []],
    ['a disqualified relay', freeRelay({ status: 'dq' }), quartet, []],
    ['a relay whose first pad was missed', freeRelay({ splits: [0, 6000, 9100, 12000] }), quartet, []],
    [
      'a relay whose first pad was touched early',
      freeRelay({ splits: [1700, 6000, 9100, 12000] }),
      quartet,
      [],
    ],
  ])('lead-off of %s', async (_, race, swimmers, times) => {
    const swims = await swimsIn(write(meet([team(swimmers, { relays: [race] })])));
    expect(swims.filter(({ leadOff }) => leadOff).map(({ timeCs }) => timeCs)).toEqual(times);
  });

  test('follows splits past the end of a line and of the counter', async () => {
    const splits = Array.from({ length: 60 }, (_, index) => (index + 1) * 3500);
    const [read] = await swimsIn(write(soloMeet([swim('3000 FR', 210000, { splits })])));
    expect(read.splits).toEqual(splits.map((timeCs, index) => ({ distance: (index + 1) * 50, timeCs })));
  });

  test('counts diving apart, and drops placeholder birth dates and ids', async () => {
    const { meets, skipped } = await readMeets(
      write(soloMeet([swim('6 diving', 21050)], { birthDate: '1970-01-01', memberId: '0' })),
    );
    expect(meets[0].entrants).toMatchObject([
      { birthDate: null, birthYear: null, memberId: null, swims: [] },
    ]);
    expect(skipped).toEqual({ [format === 'lenex' ? 'novelty event' : 'diving']: 1 });
  });

  test.each([{ sex: ' ' }, { sex: 'X' }, { givenName: '', familyName: '' }])(
    'leaves out, and points to, a swimmer with %o',
    async (more) => {
      const unknown = swimmer('Ada Weirside', [swim('50 FR', 3000)], more);
      const { meets, skipped, notes } = await readMeets(
        write(meet([team([quartet[1], unknown, quartet[2]])])),
      );
      expect(swimsOf(meets).map(({ swimmer }) => swimmer)).toEqual(['Bel Weirside', 'Cyd Weirside']);
      expect([skipped, notes]).toEqual([
        { 'swimmer without a name or sex': 1 },
        [expect.stringMatching(/^line \d+/)],
      ]);
    },
  );

  test("takes a club's unattached swimmers as in no team", async () => {
    const { meets } = await readMeets(
      write(meet([team([quartet[0]], { code: 'UNOT', name: 'Otters Unattached' })])),
    );
    expect(meets[0].entrants).toMatchObject([{ team: null }]);
  });

  test('reads a file that was written while the meet had days to go', async () => {
    const swims = [swim('50 FR', 3000), swim('50 BK', 0, { date: '2926-10-04' })];
    expect(await swimsIn(write({ ...soloMeet(swims), endDate: '2926-10-04' }))).toHaveLength(1);
  });

  test('refuses an impossible time, or leaves it out when asked to', async () => {
    const file = write(soloMeet([swim('100 FR', 900), swim('50 FR', 3000)]));
    await expect(readMeets(file)).rejects.toThrow(/^line \d+.*9\.00 is impossibly fast for the 100 FR SCY/);
    const { meets, notes } = await readMeets(file, { skipImpossible: true });
    expect([swimsOf(meets).length, notes]).toEqual([1, [expect.stringContaining('9.00')]]);
  });

  test.each(['2026-02-30', '2926-10-03'])('refuses the date %s', async (date) => {
    const file = write(soloMeet([swim('50 FR', 3000, { date })]));
    await expect(readMeets(file)).rejects.toThrow(/^line \d+.*(calendar|future)/);
  });

  test('refuses a file that is cut in the middle of any line', async () => {
    const file = write(SAMPLE_MEET);
    for (let length = 60; length < file.length - 200; length += 37) {
      if (/[\r\n]/.test(file.toString('latin1', length - 1, length + 1))) continue;
      await expect(readMeets(file.subarray(0, length))).rejects.toThrow(/cut short|encoding/);
    }
  });
});

describe('HY3', () => {
  const lines = hy3Lines(SAMPLE_MEET);

  test.each(['B2', 'C1', 'E1', 'F1'])('is cut short when it stops at a %s', async (type) => {
    const file = toBytes(lines.slice(0, lines.findLastIndex((line) => line.startsWith(type)) + 1));
    await expect(readMeets(file)).rejects.toThrow(/^line \d+: the file is cut short/);
  });

  test('believes an age beside a placeholder birth date, unless it follows from it', async () => {
    const ageOf = async (age) =>
      (await swimsIn(hy3File(soloMeet([swim('50 FR', 3000)], { birthDate: '1970-01-01', age }))))[0].entrant
        .age;
    expect([await ageOf(9), await ageOf(56)]).toEqual([9, null]);
  });

  test('leaves out open water, and dates a swim whose date was never set', async () => {
    const edited = hy3Lines(soloMeet([swim('100 FR', 6000, { date: '1899-12-30' }), swim('1.2 FR', 180000)]));
    const { meets, skipped } = await readMeets(toBytes(edited));
    expect([swimsOf(meets), skipped]).toMatchObject([[{ date: '2026-10-03' }], { 'novelty event': 1 }]);
  });

  test('scales a split counter that counts half lengths', async () => {
    const file = toBytes([
      ...hy3Lines(soloMeet([swim('100 FR', 6000)])),
      hy3Line({ 1: 'G1F 4   29.00F 8   60.00' }),
    ]);
    expect((await swimsIn(file))[0].splits[0]).toEqual({ distance: 50, timeCs: 2900 });
  });

  test('reads alike with other line ends, trimmed lines, blank lines and unknown records', async () => {
    const edited = lines.map((line) => line.slice(0, 128).trimEnd()).toSpliced(3, 0, 'B3 extra', '');
    for (const lineEnd of ['\n', '\r', '\r\r\n']) {
      expect(await swimsIn(Buffer.from(`${edited.join(lineEnd)}\x1a`, 'latin1'))).toEqual(
        await swimsIn(toBytes(lines)),
      );
    }
  });

  test('asks for the encoding when UTF-8 has shifted the columns', async () => {
    const file = Buffer.from(lines.join('\r\n'));
    await expect(readMeets(file)).rejects.toMatchObject({
      place: 'line 5',
      question: { option: 'encoding', choices: ['utf-8'] },
    });
    expect(await swimsIn(file, { encoding: 'utf-8' })).toEqual(await swimsIn(toBytes(lines)));
  });
});

describe('SDIF', () => {
  const lines = sdifLines(soloMeet([swim('100 FR', 6000)]));

  test('needs its closing line', async () => {
    await expect(readMeets(toBytes(lines.slice(0, -1)))).rejects.toThrow(/closing Z0 line is missing/);
  });

  test('reads results that are labelled as entries', async () => {
    expect(await swimsIn(toBytes(lines.with(0, sdifLine({ 1: 'A01V3', 12: '01' }))))).toHaveLength(1);
  });

  test('adds up interval splits, and takes X after a time as a DQ', async () => {
    const intervals = sdifLine({ 1: 'G0', 56: '1 2  50I   29.00   31.00', 144: 'F' });
    const [read] = await swimsIn(toBytes(lines.toSpliced(-1, 0, intervals)));
    expect(read.splits.map(({ timeCs }) => timeCs)).toEqual([2900, 6000]);
    const marked = toBytes(lines.map((line) => line.replace('1:00.00Y', '1:00.00X')));
    expect(await swimsIn(marked)).toMatchObject([{ dq: true, course: 'SCY' }]);
  });

  test('keeps namesakes in one club apart', async () => {
    const twice = [
      swimmer('Ada Weirside', [swim('50 FR', 3000)]),
      swimmer('Ada Weirside', [swim('50 FR', 3300)], { birthDate: '2016-05-05' }),
    ];
    expect((await readMeets(sdifFile(meet([team(twice)])))).meets[0].entrants).toHaveLength(2);
  });
});

describe('Lenex', () => {
  const xml = lenexText(SAMPLE_MEET);

  test('obeys the declared encoding', async () => {
    const [first] = await swimsIn(Buffer.from(xml.replace('UTF-8', 'ISO-8859-1'), 'latin1'));
    expect(first.swimmer).toBe('Zoë Marsh');
    await expect(readMeets(Buffer.from(xml, 'latin1'))).rejects.toThrow(
      /^line \d+: a letter is not in the encoding utf-8/,
    );
  });

  test.each(['0:01:04.07', '01:04.07', '00:01:04,07', '00:01:04.070'])('reads the time %s', async (time) => {
    expect(await swimsIn(Buffer.from(xml.replaceAll('00:01:04.07', time)))).toEqual(
      await swimsIn(Buffer.from(xml)),
    );
  });

  test('never expands an entity', async () => {
    const declared = xml
      .replace('<LENEX', '<!DOCTYPE LENEX [<!ENTITY a "aaaa">]><LENEX')
      .replace('Marsh', '&a;');
    await expect(readText(declared)).rejects.toThrow(/not valid XML \(undefined entity\)/);
  });

  test('takes 1 January as only a year of birth', async () => {
    const { meets } = await readText(xml.replace('2014-03-09', '2014-01-01'));
    expect(meets[0].entrants[0]).toMatchObject({ birthDate: null, birthYear: 2014 });
  });
});

test.each([
  ['HY3', toBytes(hy3Lines(SAMPLE_MEET).map((line) => line.replace(/^A107/, 'A102')))],
  ['SDIF', toBytes(sdifLines(SAMPLE_MEET).with(0, sdifLine({ 1: 'A01V3', 12: '20' })))],
  [
    'Lenex',
    Buffer.from(
      lenexText(SAMPLE_MEET)
        .replace(/(<\/?)RESULTS/g, '$1ENTRIES')
        .replace(/(<\/?)RESULT/g, '$1ENTRY'),
    ),
  ],
])('%s entries give no meet, and say why', async (_, file) => {
  expect(await readMeets(file)).toMatchObject({
    meets: [],
    notes: [expect.stringContaining('entries file')],
  });
});

describe('zip', () => {
  const pack = { 'Results.cl2': sdifFile(SAMPLE_MEET), 'Results.HY3': hy3File(SAMPLE_MEET) };

  test('a pack is read once, from its HY3, past what macOS adds', async () => {
    const reading = await readMeets(
      zipSync({ ...pack, '__MACOSX/._Results.hy3': Buffer.from('\0\x05'), '.DS_Store': Buffer.from('\0') }),
    );
    expect(reading).toMatchObject({
      format: 'hy3',
      notes: [],
      meets: (await readMeets(hy3File(SAMPLE_MEET))).meets,
    });
  });

  test('holds several meets, loose or in zips of their own', async () => {
    const named = (name) => ({ ...SAMPLE_MEET, name });
    const lxf = zipSync({ 'any name': lenexFile(named('Third')) });
    const { meets } = await readMeets(
      zipSync({ 'a.zip': zipSync(pack), 'b/b.sd3': sdifFile(named('Second')), 'c.lxf': lxf }),
    );
    expect(meets.map(({ name }) => name)).toEqual([SAMPLE_MEET.name, 'Second', 'Third']);
  });

  test.each(['/meets/a.hy3', 'C:\\swmeets\\a.hy3'])(
    'reads the member %s, past padding after the zip',
    async (name) => {
      const zip = Buffer.concat([zipSync({ [name]: hy3File(SAMPLE_MEET) }), Buffer.from('\r\n\0\0')]);
      expect(await swimsIn(zip)).toEqual(await swimsIn(hy3File(SAMPLE_MEET)));
    },
  );

  test('names the member that has a fault', async () => {
    const zip = zipSync({ 'Results.hy3': hy3File(SAMPLE_MEET).subarray(0, 700) });
    await expect(readMeets(zip)).rejects.toThrow(/^Results.hy3: line 6: the file is cut short/);
  });

  test('notices a changed byte', async () => {
    const zip = Buffer.from(zipSync(pack, { level: 0 }));
    zip.write('64.06', zip.indexOf('64.07'));
    await expect(readMeets(zip)).rejects.toThrow(/damaged/);
  });
});
