import { readFileSync } from 'node:fs';
import { parseBand } from '@swimtrack/core/age-group';
import { readReport } from '@swimtrack/core/printed/report';
import { swimsOfRow } from '@swimtrack/core/printed/row-swims';
import { linesOfText } from '@swimtrack/core/printed/text-lines';
import { readClockTime } from '@swimtrack/core/printed/title';
import { givenNameFirst } from '@swimtrack/core/written-name';
import { describe, expect, test } from 'vitest';
import { hasSharedFiles, sharedPath } from '../../../../test/shared-files.ts';
import { printedSwims } from '../../test/printed.ts';
import { readMeets } from '../../test/read.ts';
import { ReadContext } from '../read-context.ts';
import { linesOfPages } from './page-lines.ts';
import { readPdfPages } from './pdf-pages.ts';
import { readTimesReport } from './read-printed.ts';
import { reportText } from './read-text.ts';

function filesIn(folder) {
  if (!hasSharedFiles) return [];
  const pathOf = (file) => sharedPath('documents/printed', folder, file);
  const { files } = JSON.parse(readFileSync(pathOf('expected.json'), 'utf8'));
  return files.map((answers) => ({ ...answers, path: pathOf(answers.file) }));
}

/** The rows as printed, before they are gathered into swimmers. */
async function rowsOf(path) {
  const bytes = readFileSync(path);
  const context = new ReadContext({});
  const lines = path.endsWith('.pdf')
    ? [...linesOfPages(await readPdfPages(bytes, context))].flat()
    : linesOfText(reportText(bytes, bytes.includes('<pre>'), context));
  return readReport(lines).rows.filter((row) => row.name !== null);
}

const sum = (values) => values.reduce((total, value) => total + (value ?? 0), 0);
const documentOf = ({ batches }) => batches[0].document;

const asPrinted = ({ name, age, year, team, heading, event, line }) => ({
  name: givenNameFirst(name),
  printedName: name,
  age,
  year,
  team,
  eventNo: heading.number,
  sex: heading.sex,
  event,
  page: line.page,
  column: line.column,
});

describe.skipIf(!hasSharedFiles)('real printed documents', () => {
  test.for(filesIn('results'))('results: $file', async (answers) => {
    const { meets, unread, format } = await readMeets(answers.path);
    const { meetName: name, startDate, endDate, course } = answers;
    expect({ format, unread, meets }).toMatchObject({
      format: 'printed',
      unread: [],
      meets: [{ name, startDate, endDate, course }],
    });
    const swims = printedSwims(meets).filter(({ leadOff }) => !leadOff);
    const dq = swims.filter((swim) => swim.dq).length;
    const rows = await rowsOf(answers.path);
    expect([rows.length, swims.length - dq, dq, sum(swims.map(({ timeCs }) => timeCs))]).toEqual([
      answers.rows,
      answers.swims,
      answers.dq,
      answers.sumCs,
    ]);

    const found = rows.map((row) => {
      const [last, before] = swimsOfRow(row).reverse();
      const { round, timeCs, status } = last;
      const { mark } = row.times.at(-1).outcome;
      return {
        ...asPrinted(row),
        round,
        timeCs,
        status,
        dq: status === 'DQ',
        mark,
        prelimTimeCs: before?.timeCs,
      };
    });
    for (const { why, ...spot } of answers.spot) {
      expect(
        found.filter(({ printedName }) => printedName === spot.printedName),
        why,
      ).toContainEqual(expect.objectContaining(spot));
      const { name: swimmer, event, round, timeCs } = spot;
      if (!spot.status)
        expect(swims, why).toContainEqual(expect.objectContaining({ swimmer, event, round, timeCs }));
    }
  });

  test.for([...filesIn('heat-sheets'), ...filesIn('psych-sheets')])('$kind: $file', async (answers) => {
    const reading = await readMeets(answers.path);
    const { kind, meet, entries } = documentOf(reading);
    const { meetName: name, startDate, endDate, course } = answers;
    expect([reading.unread, reading.meets]).toEqual([[], []]);
    expect(kind).toBe(answers.kind.replace('-s', 'S'));
    expect(meet).toEqual({ name, startDate, endDate, course });
    const individual = entries.filter(({ relay }) => !relay);
    const seeded = individual.filter(({ alternate }) => !alternate);
    const relays = entries
      .filter(({ relay }) => relay)
      .map(({ eventNumber, heat, lane, rank, team }) => [eventNumber, heat, lane, rank, team].join());
    expect(answers).toMatchObject({
      entries: seeded.length,
      alternates: individual.length - seeded.length,
      noTime: seeded.filter(({ seedCs }) => seedCs === null).length,
      sumSeedCs: sum(seeded.map(({ seedCs }) => seedCs)),
      relayEntries: new Set(relays).size,
    });

    const rows = await rowsOf(answers.path);
    const found = individual.map((entry, index) => ({ ...asPrinted(rows[index]), ...entry }));
    for (const { why, heatStartsAt, ...spot } of answers.spot) {
      const startsAt = heatStartsAt ? readClockTime(heatStartsAt) : null;
      expect(
        found.filter((entry) => entry.name === spot.name),
        why,
      ).toContainEqual(expect.objectContaining({ ...spot, startsAt }));
    }
  });

  test.for(filesIn('timelines'))('timeline: $file', async (answers) => {
    const reading = await readMeets(answers.path);
    const { kind, meet, events, sessions } = documentOf(reading);
    const { meetName: name, startDate, endDate, course } = answers;
    expect([kind, meet, events.length, reading.unread]).toEqual([
      'timeline',
      { name, startDate, endDate, course },
      answers.eventLines,
      [],
    ]);
    const totalOf = (number, count) =>
      sum(events.filter(({ session }) => session === number).map((event) => event[count]));
    expect(
      sessions.map(({ number, ...session }) => ({
        ...session,
        session: number,
        entries: totalOf(number, 'entryCount'),
        heats: totalOf(number, 'heatCount'),
      })),
    ).toEqual(
      answers.sessions.map((each) => ({
        ...each,
        startsAt: readClockTime(each.startsAt),
        finishesAt: readClockTime(each.finishesAt),
      })),
    );
    for (const { session, round, eventNo, sex, ages, event, entries, heats, startsAt } of answers.spot) {
      const found = events.find((each) => each.session === session && each.number === eventNo);
      expect(found).toMatchObject({
        ...parseBand(ages),
        sex,
        event,
        entryCount: entries,
        heatCount: heats,
        startsAt: readClockTime(startsAt),
      });
      expect([found.round, found.heats]).toEqual([
        round === 'Prelims' ? 'prelim' : 'final',
        { 'Finals-S': 'slower', 'Finals-1': 'fastest' }[round],
      ]);
    }
  });

  test.for(filesIn('reports'))('report: $file', async (answers) => {
    const { meets, unread, skipped } = await readMeets(answers.path);
    const swims = printedSwims(meets);
    const dates = swims.map(({ date }) => date).sort();
    expect(unread).toEqual([]);
    expect({
      swims: swims.length + (skipped['repeated swim'] ?? 0),
      distinctSwims: swims.length,
      swimmers: new Set(swims.map(({ swimmer }) => swimmer)).size,
      leadOffRows: swims.filter(({ leadOff }) => leadOff).length,
      startDate: dates[0],
      endDate: dates.at(-1),
    }).toEqual({
      swims: answers.swims,
      distinctSwims: answers.distinctSwims ?? answers.swims,
      swimmers: answers.swimmers,
      leadOffRows: answers.leadOffRows ?? 0,
      startDate: answers.startDate,
      endDate: answers.endDate,
    });

    const context = new ReadContext({});
    const rows = readTimesReport(
      linesOfPages(await readPdfPages(readFileSync(answers.path), context)),
      context,
    );
    expect(sum(rows.map(({ timeCs }) => timeCs))).toBe(answers.sumCs);
    for (const {
      name,
      sex,
      age,
      event,
      course,
      round,
      timeCs,
      leadOff = false,
      date,
      meet,
    } of answers.spot) {
      const found = swims.find(
        (swim) => swim.swimmer === name && swim.timeCs === timeCs && swim.date === date,
      );
      expect(found).toMatchObject({
        event,
        course,
        round: round.replace(' ', '-'),
        leadOff,
        meet,
        entrant: sex ? { sex } : { age },
      });
    }
  });
});
