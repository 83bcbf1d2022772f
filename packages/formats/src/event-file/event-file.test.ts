import { readFileSync } from 'node:fs';
import { pairedEvent } from '@swimtrack/core/event';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { hasSharedFiles, sharedPath } from '../../../../test/shared-files.ts';
import { readMeets } from '../../test/read.ts';
import { ReadError } from '../read-error.ts';

const EV3 = [
  'Otter Open;Pond Pool;03/19/2027;03/20/2027;03/01/2027;YLS;25;7.5;0;Created by;Otters;8.0;01/05/2027;3;;5300;01/01/2026;0;8;6;2;1;A;03/09/2026;;;Reed;CO;80000;USA;CO;N;N;01/05/2027;00000*>',
  '3;3;F;1;R;X;0;109;200;E;0;;;N;12;;;;0.01;;;10;1;2;12:30PM;Y;0;0;0;4*>',
  '1;1A;P;2;I;G;11;12;1000;A;0;;;N;8.5;;11:30.09;;1.00;11:00.00;12:40.09;2;1;1;08:30AM;Y;4;3;1;0*>',
  '2;2;F;1;I;X;0;8;25;B;0;;;N;4;;;;;;29.99;2;2;1;08:30AM;Y;4;3;1;0*>',
].join('\r\n');
const HYV =
  'Otter Open;03/19/2027;03/20/2027;03/01/2027;S;Pond Pool;;Hy-Tek;8.0;CN;0\r\n1;F;F;I;0;0;50;1;;31.09;;0;;28.09;;;;';

const documentOf = async (file) =>
  (await readMeets(typeof file === 'string' ? Buffer.from(file) : file)).batches[0].document;

test('an .ev3 gives the meet, its sessions and events in the order swum, and its cuts', async () => {
  const { kind, eventFile, events, standards } = await documentOf(EV3);
  expect(kind).toBe('events');
  expect(eventFile).toMatchObject({
    ageUpDate: '2027-03-01',
    timesSince: '2026-01-01',
    courses: ['SCY', 'LCM'],
    altitudeFeet: 5300,
    surcharges: { teamCents: 2500, swimmerCents: 750, facilityCents: null },
    sessions: [
      { number: '2', day: 1, startsAt: '08:30', limits: { total: 4, individual: 3, relay: 1 } },
      { number: '10', day: 2, startsAt: '12:30', limits: { total: null } },
    ],
    events: [{ feeCents: 850, hasPrelims: true }, { ageMin: null }, { event: '200 MED-R', ageMax: null }],
    guessed: [
      'courses',
      'entryDeadline',
      'timesSince',
      'limits',
      'sessionLimits',
      'surcharges',
      'altitudeFeet',
    ],
    warnings: [expect.stringContaining('left from an earlier meet')],
  });
  expect(events.map(({ number }) => number)).toEqual(['1A', '2', '3']);
  expect(standards.map((cut) => [cut.sex, cut.event, cut.course, cut.timeCs, cut.ceilingCs])).toEqual([
    ['F', '800 FR', 'LCM', 69_009, null],
    ['F', '1000 FR', 'SCY', 76_009, 66_000],
    ['F', '25 BK', 'SCY', 2999, null],
    ['M', '25 BK', 'SCY', 2999, null],
  ]);
});

test("a host's zip is read by its .ev3, and an .hyv alone says what it leaves in doubt", async () => {
  const zip = zipSync({ 'a.hyv': Buffer.from(HYV), 'Meet Events.EV3': Buffer.from(EV3) });
  expect((await readMeets(zip)).batches.map(({ document }) => document.eventFile.type)).toEqual(['ev3']);
  expect((await documentOf(HYV)).eventFile).toMatchObject({
    courses: ['SCM', 'SCY'],
    sessions: [],
    guessed: ['courses', 'cutCourses'],
  });
});

test.each([
  [EV3.slice(0, -45), /line 4: .*cut short/],
  [EV3.split('\r\n')[0], /lists no events/],
  [EV3.replace('12:40.09', '12:4O.09'), /line 3: field 21: .*not a time/],
])('a damaged event file is refused with the cause (%#)', async (text, message) => {
  await expect(documentOf(text)).rejects.toThrow(message);
});

test('any change to an event file is read or refused, and never crashes', async () => {
  const piece = fc.constantFrom('', ';', '\n', '0', '99', 'X', '-1', '1e9', ':', '13/45/2027', '*>');
  const edits = fc.array(fc.tuple(fc.nat(EV3.length), fc.nat(4), piece), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(EV3, HYV), edits, async (file, changes) => {
      const text = changes.reduce(
        (all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut),
        file,
      );
      const outcome = await documentOf(text).catch((error) => error);
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(ReadError);
      else
        expect(JSON.stringify(outcome, (_, value) => (Number.isNaN(value) ? 'NaN' : value))).not.toContain(
          'NaN',
        );
    }),
    { seed: 20, numRuns: 300 },
  );
});

describe.skipIf(!hasSharedFiles)('real event files', () => {
  const bytesOf = (file) => readFileSync(sharedPath('documents/events', file));
  const files = hasSharedFiles ? JSON.parse(bytesOf('expected.json')).files : [];
  const clockOf = (text) =>
    text
      ? `${String((parseInt(text, 10) % 12) + (text.endsWith('PM') ? 12 : 0)).padStart(2, '0')}${text.slice(2, 5)}`
      : null;

  test.each(files)('$file', async (expected) => {
    const { eventFile: file, standards } = await documentOf(bytesOf(expected.file));
    const times = file.events.flatMap((event) => event.times);
    expect({
      ...{ kind: file.type, meetName: file.name, startDate: file.startDate, endDate: file.endDate },
      ...{ ageUpDate: file.ageUpDate, course: file.course, events: file.events.length },
      relayEvents: file.events.filter(({ isRelay }) => isRelay).length,
      divingEvents: file.events.filter(({ event }) => event === null).length,
      qualifyingTimes: times.filter(({ cutCs }) => cutCs).length,
      tooFastLimits: times.filter(({ ceilingCs }) => ceilingCs).length,
      ...(file.type === 'ev3' && {
        ...{ sessions: file.sessions.length, entryDeadline: file.entryDeadline },
        ...{ timesSince: file.timesSince, entryLimits: file.limits },
      }),
    }).toEqual({ ...expected, file: undefined, spot: undefined, placeholderTimes: undefined });
    expect(standards).toHaveLength(expected.qualifyingTimes);

    for (const spot of expected.spot) {
      const { sex, ageMin, ageMax, session = null, day = null } = spot;
      const found = file.events.find(({ number }) => number === spot.eventNo);
      const event = spot.event === 'diving' ? null : spot.event;
      expect(found).toMatchObject({ sex, ageMin, ageMax, event, session, day, hasPrelims: spot.prelims });
      expect(file.sessions.find(({ number }) => number === session)?.startsAt ?? null).toBe(
        clockOf(spot.startsAt),
      );
      for (const name of ['Lcm', 'Scm', 'Scy'].filter((each) => spot[`cut${each}Cs`] > 100)) {
        const course = name.toUpperCase();
        expect(standards).toContainEqual({
          ...{ sex, ageMin, ageMax, course, event: pairedEvent(event, course), level: 'Qualifying' },
          ...{ timeCs: spot[`cut${name}Cs`], ceilingCs: spot[`tooFast${name}Cs`] ?? null },
        });
      }
    }
  });
});
