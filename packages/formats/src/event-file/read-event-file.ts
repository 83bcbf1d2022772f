import { formatDate } from '@swimtrack/core/calendar';
import { COURSES } from '@swimtrack/core/event';
import type { MeetDocument } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { cutsOf, type Figure } from '../reference-sheet/figures.ts';
import { checkMarks, decodeText } from '../text.ts';
import {
  isDoubtfulDeadline,
  type EventFile,
  type GuessedFact,
  type MeetSession,
} from '@swimtrack/core/meet-entries/event-file';
import { readEventLine, type EventLine } from './event-line.ts';
import { readEv3Header, readHyvHeader, type Header } from './header.ts';
import { Line } from './line.ts';

const compareSessions = (a: MeetSession, b: MeetSession) =>
  (a.day ?? 0) - (b.day ?? 0) ||
  (a.startsAt ?? '').localeCompare(b.startsAt ?? '') ||
  a.number.localeCompare(b.number, 'en', { numeric: true });

/** The courses that the header names or that have cuts, less any whose only cuts shut it out. */
function acceptedCourses(header: Header, lines: EventLine[]) {
  const withTimes = new Set(lines.flatMap(({ event }) => event.times.map(({ course }) => course)));
  const shutOut = new Set(lines.flatMap((line) => line.shutOut));
  const named =
    header.type === 'hyv' ? [header.course, ...COURSES.filter((c) => withTimes.has(c))] : header.courses;
  return [...new Set(named)].filter(
    (course) => course === header.course || withTimes.has(course) || !shutOut.has(course),
  );
}

function guessedFacts(file: Omit<EventFile, 'guessed' | 'warnings'>): GuessedFact[] {
  const hasAny = (values: object) => Object.values(values).some(Boolean);
  const isGiven: Record<GuessedFact, unknown> = {
    courses: true,
    entryDeadline: file.entryDeadline,
    timesSince: file.timesSince,
    limits: hasAny(file.limits),
    sessionLimits: file.sessions.some(({ limits }) => hasAny(limits)),
    surcharges: hasAny(file.surcharges),
    altitudeFeet: file.altitudeFeet,
    cutCourses: file.type === 'hyv' && file.course === 'SCM' && file.courses.length > 1,
  };
  return (Object.keys(isGiven) as GuessedFact[]).filter((fact) => isGiven[fact]);
}

function dateWarnings({ startDate, entryDeadline, timesSince }: Header): string[] {
  const warnings: string[] = [];
  if (entryDeadline && isDoubtfulDeadline({ entryDeadline, startDate })) {
    const when =
      entryDeadline > startDate
        ? 'after the meet starts'
        : 'so early that it may be left from an earlier meet';
    warnings.push(`The entry deadline, ${formatDate(entryDeadline)}, is ${when}.`);
  }
  if (timesSince && timesSince >= startDate)
    warnings.push(`The earliest day for entry times, ${formatDate(timesSince)}, is not before the meet.`);
  return warnings;
}

function eventFileOf(header: Header, lines: EventLine[]): EventFile {
  const byNumber = new Map(lines.flatMap(({ session }) => (session ? [[session.number, session]] : [])));
  const sessions = [...byNumber.values()].sort(compareSessions);
  const turns = new Map<string | null, number>(sessions.map(({ number }, index) => [number, index]));
  const turnOf = (session: string | null) => turns.get(session) ?? sessions.length;
  const events = lines
    .map(({ event }) => event)
    .sort((a, b) => turnOf(a.session) - turnOf(b.session) || (a.order ?? 0) - (b.order ?? 0));
  const file = { ...header, courses: acceptedCourses(header, lines), sessions, events };
  return { ...file, guessed: guessedFacts(file), warnings: dateWarnings(header) };
}

function* figuresOf({ event: { sex, isRelay, ageMin, ageMax, times }, place }: EventLine): Generator<Figure> {
  // Girls and boys who race together are each held to the same cut.
  for (const each of sex === 'X' && !isRelay ? (['F', 'M'] as const) : [sex]) {
    for (const { event, course, cutCs, ceilingCs } of times) {
      const race = { sex: each, ageMin, ageMax, event, course, level: 'Qualifying', place, page: null };
      if (cutCs) yield { ...race, timeCs: cutCs, isCeiling: false };
      if (ceilingCs) yield { ...race, timeCs: ceilingCs, isCeiling: true };
    }
  }
}

/** Reads the .ev3 or .hyv file that a host sends to teams. */
export function readEventFile(
  bytes: Uint8Array,
  type: EventFile['type'],
  context: ReadContext,
): MeetDocument {
  const text = decodeText(bytes, context.options.encoding ?? 'windows-1252');
  checkMarks(text, '\n;');
  const [first, ...rest] = text.split(/\r*\n|\r/).flatMap((line, index) => {
    context.countItem();
    return /[^\s;\cZ]/.test(line) ? new Line(line, index + 1) : [];
  });
  if (!first || rest.length === 0) throw new ReadError('this event file lists no events');
  const header = type === 'ev3' ? readEv3Header(first) : readHyvHeader(first);
  const lines = rest.map((line) => readEventLine(line, header));
  const eventFile = eventFileOf(header, lines);
  const { name, startDate, endDate, course } = eventFile;
  const starts = new Map<string | null, string | null>(eventFile.sessions.map((s) => [s.number, s.startsAt]));
  return {
    kind: 'events',
    meet: { name, startDate, endDate, course },
    entries: [],
    events: eventFile.events.flatMap(({ number, sex, ageMin, ageMax, event, hasPrelims, day, session }) =>
      event
        ? {
            number,
            sex,
            ageMin,
            ageMax,
            event,
            course,
            day,
            session,
            round: hasPrelims ? 'prelim' : 'final',
            startsAt: starts.get(session) ?? null,
            entryCount: null,
            heatCount: null,
          }
        : [],
    ),
    sessions: eventFile.sessions.map(({ number, day, startsAt }) => ({
      number,
      day,
      startsAt,
      title: null,
      finishesAt: null,
    })),
    standards: cutsOf(
      lines.flatMap((line) => [...figuresOf(line)]),
      context,
    ),
    eventFile,
  };
}
