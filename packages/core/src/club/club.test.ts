import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { girl, MOTIVATIONAL, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { bandIncludes, bandName, parseBand } from '../age-group.ts';
import { ageOn } from '../age.ts';
import { addDays } from '../calendar.ts';
import { targetMeet } from '../season-planning/meet.ts';
import { formatTime, parseTime } from '../time.ts';
import { clubOf } from './club.ts';
import { largestDrops, recordsBroken, swimmerReport, tallyOf } from './meet-report.ts';
import { clubMeets } from './meets.ts';
import { boardBands, contendersFor, recordBoard, recordsHeldBy } from './record-board.ts';
import { groupNamed, trainingGroups } from './training-groups.ts';

const [FALL, WINTER, SPRING] = ['2026-10-10', '2026-12-05', '2027-01-02'];

let ids = 0;
const at = (date, time, more = {}) =>
  swimOf(time, date, { id: `swim-${ids++}`, meetName: 'Open', meetStartDate: date, ...more });
const member = (name, born, ...swims) => ({
  ...girl(born, ...swims),
  id: name,
  name,
  teamName: 'Otter Swim Club',
});
const old = (ages, time, holder, date = null) => ({
  ...parseBand(ages),
  sex: 'F',
  event: '100 FR',
  course: 'SCY',
  timeCs: parseTime(time),
  holder,
  date,
});
const sourcesOf = (swimmers, ...older) => ({ swimmers, older, club: clubOf(swimmers) });
const meetOn = (date, swimmers) => clubMeets(swimmers).find(({ startDate }) => startDate === date);
const lineOf = ({ band, timeCs, holders }) =>
  `${bandName(band)} ${formatTime(timeCs)} ${holders.map(({ holder }) => holder)}`;
const boardOf = (...parts) => recordBoard(sourcesOf(...parts)).map(lineOf);

test('groups come in a natural order, and a typed name joins the one that it means', () => {
  const members = [null, 'Gold 10', 'bronze', 'Gold 2', 'Gold 2'].map((trainingGroup) => ({ trainingGroup }));
  expect(trainingGroups(members).map(({ name }) => name)).toEqual([
    'bronze',
    'Gold 2',
    'Gold 10',
    'No group',
  ]);
  expect([' gold  2', 'Senior', ' ', 'no group'].map((typed) => groupNamed(typed, ['Gold 2']))).toEqual([
    'Gold 2',
    'Senior',
    null,
    null,
  ]);
});

test('a record goes by the age at the swim, and a DQ or an uncertain age group makes none', () => {
  const ada = member(
    'Ada',
    '2015-11-01',
    at(FALL, '1:10.00'),
    at(WINTER, '1:08.00'),
    at(SPRING, '1:00.00', { dq: true }),
  );
  const tenOrEleven = member('Bea', 2015, at(FALL, '1:05.00'));
  expect(boardOf([ada, tenOrEleven])).toEqual([
    '10 & under 1:10.00 Ada',
    '11-12 1:08.00 Ada',
    'Open 1:05.00 Bea',
  ]);
});

test('a time swum for another team or unattached is no club record, however a file writes the club', () => {
  const swims = [
    at(FALL, '1:00.00', { teamName: 'Rival Aquatics' }),
    at(FALL, '1:01.00', { teamName: 'Unattached' }),
    at(FALL, '1:01.50', { teamId: 'rivals' }),
    at(WINTER, '1:02.00', { teamName: 'OTTR' }),
  ];
  const ada = { ...member('Ada', '2014-03-01', ...swims), teamCode: 'OTTR' };
  const rival = {
    ...member('Rae', '2014-03-01', at(FALL, '55.00')),
    teamName: 'Rival Aquatics',
    teamId: 'rivals',
  };
  const swimmers = [rival, ada, member('Bea', null)];
  expect(boardOf(swimmers)[0]).toBe('11-12 1:02.00 Ada');
  expect(lineOf(recordBoard({ swimmers, older: [], club: null })[0])).toBe('11-12 55.00 Rae');
});

test('older records set the age bands, count in wider ones, and tie only with someone else', () => {
  const ann = member('Ann Lee', '2017-03-01', at(FALL, '1:10.00'));
  expect(
    boardOf(
      [ann],
      old('8U', '1:09.00', 'Old Timer'),
      old('9-10', '1:10.00', 'A. Lee'),
      old('9-10', '1:10.00', 'Bo Park', '1999'),
    ),
  ).toEqual(['8 & under 1:09.00 Old Timer', '9-10 1:10.00 Bo Park,Ann Lee', 'Open 1:09.00 Old Timer']);
  expect(
    boardBands([parseBand('8U'), parseBand('15-18')])
      .map(bandName)
      .join(),
  ).toBe('8 & under,10 & under,11-12,13-14,15-18,19 & over,Open');
});

test('those close to a record are in its age group today and do not hold it', () => {
  const swimmers = [
    member('Holder', '2014-03-01', at(FALL, '1:00.00')),
    member('Near', '2014-03-01', at(FALL, '1:01.00')),
    member('Far', '2014-03-01', at(FALL, '1:03.00')),
    member('Aged up', '2013-12-01', at(FALL, '1:00.50')),
  ];
  const [record] = recordBoard(sourcesOf(swimmers));
  expect(contendersFor(record, swimmers, TODAY).map(({ swimmer, gapCs }) => [swimmer.name, gapCs])).toEqual([
    ['Near', 100],
  ]);
});

const anyClub = fc
  .array(
    fc.tuple(
      fc.nat(3000),
      fc.array(fc.tuple(fc.nat(1500), fc.integer({ min: 6000, max: 6010 })), { maxLength: 8 }),
    ),
    { maxLength: 6 },
  )
  .map((people) =>
    people.map(([born, swims], index) =>
      member(
        `Swimmer${index}`,
        addDays('2008-01-01', born),
        ...swims.map(([day, timeCs]) => at(addDays('2022-01-01', day), formatTime(timeCs))),
      ),
    ),
  );

test('each record is the fastest swim of its ages, with everyone who swam that time', async () => {
  await fc.assert(
    fc.property(anyClub, (swimmers) => {
      const expected = boardBands([]).flatMap((band) => {
        const swims = swimmers.flatMap(({ name, birth, swims: own }) =>
          own
            .filter(({ date }) => bandIncludes(band, ageOn(birth.latest, date)))
            .map(({ timeCs }) => ({ name, timeCs })),
        );
        const best = Math.min(...swims.map(({ timeCs }) => timeCs));
        return swims.length > 0
          ? [[best, new Set(swims.filter(({ timeCs }) => timeCs === best).map(({ name }) => name))]]
          : [];
      });
      const board = recordBoard(sourcesOf(swimmers));
      expect(
        board.map(({ timeCs, holders }) => [timeCs, new Set(holders.map(({ holder }) => holder))]),
      ).toEqual(expected);
    }),
  );
});

test('the board stays the same when swimmers leave and their records are kept', async () => {
  await fc.assert(
    fc.property(anyClub, fc.nat(6), (swimmers, count) => {
      const kept = recordsHeldBy(sourcesOf(swimmers), new Set(swimmers.slice(0, count).map(({ id }) => id)));
      const unordered = (lines) => lines.map((line) => line.split(/[ ,]/).sort().join());
      expect(unordered(boardOf(swimmers.slice(count), ...kept))).toEqual(unordered(boardOf(swimmers)));
    }),
  );
});

const STATE = targetMeet(
  publicationOf(
    { id: 'State' },
    { 'SCY F 11-12': { '100 FR': { Qualifying: '1:03.00' }, '50 BK': { Qualifying: '34.00' } } },
  ),
  { firstDay: '2027-02-20', windowFrom: '2026-09-01' },
  TODAY,
);
const reportOn = (date, swimmer, goals = []) =>
  swimmerReport(swimmer, meetOn(date, [swimmer]), { ladder: [MOTIVATIONAL], meets: [STATE], goals });

test('an event counts once, against earlier meets alone, and first times and DQs are counted apart', () => {
  const ada = member(
    'Ada',
    '2014-03-01',
    at(FALL, '1:06.00'),
    at(FALL, '36.00', { event: '50 BK' }),
    at(FALL, '31.00', { event: '50 FR' }),
    at(WINTER, '1:03.50', { round: 'prelim' }),
    at(WINTER, '1:02.90', { round: 'final' }),
    at(WINTER, '34.10', { event: '50 BK' }),
    at(WINTER, '31.00', { event: '50 FR' }),
    at(WINTER, '40.00', { event: '50 BR' }),
    at(WINTER, '35.00', { event: '50 FL', dq: true }),
    at(SPRING, '1:00.00'),
  );
  const report = reportOn(WINTER, ada);
  expect(tallyOf([report])).toEqual({
    swimmers: 1,
    compared: 3,
    bests: 2,
    firstTimes: 1,
    disqualifications: 1,
    percent: 67,
  });
  expect(largestDrops([report]).map(({ swim, dropCs }) => [swim.event, dropCs])).toEqual([
    ['50 BK', 190],
    ['100 FR', 310],
  ]);
  expect(report.results.flatMap(({ cuts }) => cuts.map(({ name }) => name))).toEqual(['A', 'State', 'BB']);
  expect(tallyOf([reportOn(FALL, ada)]).percent).toBeNull();
});

test('a swimmer is a new qualifier once, and a goal is reached once', () => {
  const ada = member(
    'Ada',
    '2014-03-01',
    at(FALL, '1:06.00'),
    at(WINTER, '1:02.90'),
    at(SPRING, '33.00', { event: '50 BK' }),
  );
  const goal = {
    isReachedBy: (swims) => swims.some(({ event, timeCs }) => event === '100 FR' && timeCs <= 6400),
  };
  const reports = [FALL, WINTER, SPRING].map((date) => reportOn(date, ada, [goal]));
  expect(reports.map(({ qualified, goals }) => [qualified.length, goals.length])).toEqual([
    [0, 0],
    [1, 1],
    [0, 0],
  ]);
});

test('a meet breaks the records that stood before it, whatever came later', () => {
  const ann = member(
    'Ann Lee',
    '2014-03-01',
    at(FALL, '1:06.00'),
    at(WINTER, '1:02.00'),
    at(SPRING, '1:00.00'),
  );
  const brokenAt = (date, ...older) =>
    recordsBroken(sourcesOf([ann], ...older), meetOn(date, [ann])).map(({ was }) => lineOf(was));
  expect(brokenAt(FALL)).toEqual([]);
  expect(brokenAt(WINTER)).toEqual(['11-12 1:06.00 Ann Lee', 'Open 1:06.00 Ann Lee']);
  expect(brokenAt(WINTER, old('11-12', '1:02.00', 'Old Timer', '1998'))).toEqual([]);
  expect(brokenAt(WINTER, old('11-12', '1:02.00', 'Lee, A'), old('Open', '58.00', 'Old Timer'))).toEqual([
    '11-12 1:06.00 Ann Lee',
  ]);
});
