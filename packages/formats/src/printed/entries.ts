import type { FileEntry, FileEvent } from '@swimtrack/api/file-rows';
import { addDays, daysBetween } from '@swimtrack/core/calendar';
import type { ReportRow } from '@swimtrack/core/printed/report';
import type { Title } from '@swimtrack/core/printed/title';
import type { Round } from '@swimtrack/core/swim';
import { givenNameFirst } from '@swimtrack/core/written-name';
import type { MeetDocument } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import { courseOfMeet, groupsOf } from './meet-facts.ts';
import { ageOfLeg, LEG_COUNT, legNumber, legsGiveAges } from './relays.ts';

/** A finals program seeds by the prelims, and may name no round. */
const roundOf = ({ heading, round, columns }: ReportRow): Round | null =>
  heading.round ?? round ?? (columns?.times.some(({ kind }) => kind === 'prelim') ? 'final' : null);

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** The day of the meet, if it has only one, or the session's title names one of its weekdays. */
function dayOf({ startDate, endDate, session }: Title): number | null {
  if (!startDate || !endDate) return null;
  const length = daysBetween(startDate, endDate) + 1;
  if (length === 1) return 1;
  const named = Array.from({ length: Math.min(length, 14) }, (_, index) => index + 1).filter((day) =>
    session?.toLowerCase().includes(WEEKDAYS[new Date(addDays(startDate, day - 1)).getUTCDay()] ?? ''),
  );
  return named.length === 1 ? (named[0] ?? null) : null;
}

function entriesOf(row: ReportRow, course: FileEntry['course'], givesAges: boolean): FileEntry[] {
  const { heading, number, isAlternate } = row;
  const seed = row.times.at(-1)?.outcome;
  const isRanked = row.kind === 'psychSheet';
  const heat = isAlternate ? null : row.heat;
  const entry: FileEntry = {
    name: row.name && givenNameFirst(row.name),
    sex: row.sex,
    age: row.age,
    team: row.team,
    event: row.event,
    course: heading.course ?? course,
    eventNumber: heading.number ?? '',
    round: roundOf(row),
    heat: heat?.number ?? null,
    lane: isRanked || isAlternate ? null : number,
    startsAt: heat?.startsAt ?? null,
    swimsWithFinals: heat?.swimsWithFinals ?? false,
    rank: isRanked ? number : null,
    alternate: isAlternate ? number : null,
    seedCs: seed?.timeCs ?? null,
    seedCourse: seed?.course ?? null,
    exhibition: seed?.mark.includes('X') ?? false,
    relay: row.name === null ? { letter: row.relayLetter, leg: null } : null,
  };
  if (row.legs.length === 0) return [entry];
  return row.legs.map((leg) => {
    const position = legNumber(row, leg);
    const spare = position !== null && position > LEG_COUNT ? position - LEG_COUNT : null;
    return {
      ...entry,
      name: givenNameFirst(leg.name),
      sex: leg.sex ?? entry.sex,
      age: ageOfLeg(leg, givesAges),
      alternate: spare ?? entry.alternate,
      relay: { letter: row.relayLetter, leg: spare ? null : position },
    };
  });
}

function eventOf(rows: [ReportRow, ...ReportRow[]], course: FileEntry['course']): FileEvent {
  const [first] = rows;
  const { number, sex, ageMin, ageMax } = first.heading;
  const heatCount = rows.reduce((most, { heat }) => Math.max(most, heat?.count ?? heat?.number ?? 0), 0);
  return {
    number: number ?? '',
    sex,
    ageMin,
    ageMax,
    event: first.event,
    course: first.heading.course ?? course,
    round: roundOf(first),
    day: dayOf(first.title),
    session: null,
    startsAt: rows.find(({ heat }) => !heat?.swimsWithFinals)?.heat?.startsAt ?? null,
    entryCount: rows.filter(({ isAlternate }) => !isAlternate).length,
    heatCount: heatCount || null,
  };
}

/** The entries of a heat sheet or psych sheet, and its events in the order printed. */
export function documentOfEntries(rows: [ReportRow, ...ReportRow[]], context: ReadContext): MeetDocument {
  const [{ title }] = rows;
  const course = courseOfMeet([...new Set(rows.map(({ heading }) => heading))], context);
  const givesAges = legsGiveAges(rows);
  const entries = rows.flatMap((row) => entriesOf(row, course, givesAges));
  entries.forEach(() => context.countItem());
  const name = title.meetName ?? context.options.meet;
  return {
    kind: rows[0].kind === 'psychSheet' ? 'psychSheet' : 'heatSheet',
    meet: name ? { name, startDate: title.startDate, endDate: title.endDate, course } : null,
    entries,
    events: groupsOf(rows, (row) => `${row.heading.number ?? row.heading.name} ${roundOf(row)}`).map(
      (group) => eventOf(group, course),
    ),
    sessions: groupsOf(rows, (row) => row.title.session ?? '').flatMap(([first]) =>
      first.title.session
        ? {
            number: null,
            title: first.title.session,
            day: dayOf(first.title),
            startsAt: first.heat?.startsAt ?? null,
            finishesAt: null,
          }
        : [],
    ),
    standards: [],
  };
}
