import { eventName, isRelay, type Course } from '../event.ts';
import type { SpelledEvent } from '../event-spelling.ts';
import { timeProblem } from '../plausible-time.ts';
import { readPastedResults, type PastedSwim } from '../printed/pasted-results.ts';
import { formatTime } from '../time.ts';
import { eventProblem, swimDateProblem } from './checks.ts';
import { unfoldCourseColumns } from './course-columns.ts';
import { ownResults, swimmersIn, type Wanted } from './own-results.ts';
import { readPastedLine, splitAtEvents, type PastedLine } from './pasted-line.ts';

export interface PastedTime {
  event: string;
  course: Course;
  timeCs: number;
  date: string;
  meetName: string | null;
}

/** One swim of the pasted text: what it means, or why it cannot be saved. */
export type PastedRow = { text: string } & ({ time: PastedTime } | { problem: string });

export interface PasteDefaults extends Wanted {
  course: Course;
  /** Never assumed: the date decides whether a swim falls in a qualifying window. */
  date: string | null;
  today: string;
  birthday: string | null;
}

export const MAX_PASTED_CHARACTERS = 60_000;
const MAX_LINE_LENGTH = 1000;

type Entry = PastedLine & {
  text: string;
  /** A line of a list of swimmers, so perhaps someone else's. */
  isListed?: boolean;
};

type Heading = Pick<PastedLine, 'course' | 'inMetres' | 'isShort' | 'date' | 'badDate' | 'meetName'>;

/** As in "1 Brook, Ann". */
const STARTS_WITH_PLACE = /^\*?\d{1,3}[.)]?\s+[A-Z][A-Za-z'’-]+,?\s+[A-Z]/;

const namesPool = (line: PastedLine) => Boolean(line.course ?? line.inMetres ?? line.isShort);

const rulesOut = ({ inMetres, isShort }: Heading, course: Course | undefined) =>
  (inMetres && course === 'SCY') || (isShort && course === 'LCM');

const hasResult = (line: PastedLine) => line.times.length > 0 || line.mark !== undefined;

function readEntry(entry: Entry & { event: SpelledEvent }, defaults: PasteDefaults): PastedTime | string {
  const { event } = entry.event;
  const { course = defaults.course, date = defaults.date } = entry;
  if (entry.isListed)
    return 'Whose time is this? Keep only your swimmer’s line, or paste the results with their heading.';
  if (isRelay(event)) return 'Relay times are not kept. Enter a lead-off leg as its own event.';
  if (entry.mark && (entry.mark !== 'NT' || entry.times.length === 0))
    return `Marked ${entry.mark}, so it does not count`;
  if (entry.badDate) return `${entry.badDate} is not a date. Write the month and day, as in 11/14/2026.`;
  if (!entry.course && rulesOut(entry, course))
    return course === 'SCY'
      ? 'Meters, but which pool? Add LCM or SCM.'
      : 'Short course, but which pool? Add SCY or SCM.';

  const written = [...new Set(entry.times.length > 0 ? entry.times : entry.bareTimes)];
  const [first] = written;
  if (first === undefined) return `No time found for the ${eventName(event)}`;
  const [timeCs = first, other] = written.filter((time) => !timeProblem(event, course, time));
  if (other) return `Two times, ${formatTime(timeCs)} and ${formatTime(other)}. Keep the one that was swum.`;

  const problem = eventProblem(event, course) ?? timeProblem(event, course, timeCs);
  if (problem) return problem;
  if (!date) return 'When was it swum? Add a date to the line, or one for all.';
  return (
    swimDateProblem(date, defaults.today, defaults.birthday) ?? {
      event,
      course,
      timeCs,
      date,
      meetName: entry.meetName ?? null,
    }
  );
}

const fillFrom = <Line extends Heading>(line: Line, other: Heading): Line => ({
  ...line,
  course: line.course ?? (rulesOut(line, other.course) ? undefined : other.course),
  inMetres: line.inMetres ?? other.inMetres,
  isShort: line.isShort ?? other.isShort,
  date: line.date ?? other.date,
  badDate: line.date ? undefined : (line.badDate ?? other.badDate),
  meetName: line.meetName ?? other.meetName,
});

/** What a line of several swims says once, such as its date, holds for all of them. */
function shareAlongLine(pieces: Entry[]): Entry[] {
  function saidOnce<Key extends keyof Heading>(key: Key): Heading[Key] {
    const said = pieces.filter((piece) => piece[key]);
    return said.length === 1 ? said[0]?.[key] : undefined;
  }
  const shared = {
    course: saidOnce('course'),
    date: saidOnce('date'),
    badDate: saidOnce('badDate'),
    meetName: saidOnce('meetName'),
  };
  return pieces.map((piece) => fillFrom(piece, shared));
}

/**
 * Gathers lines into swims. A table copied from a phone has one cell a line, so an event alone takes the
 * lines below it. Any other line without a time is a heading, whose course, date and meet carry downwards.
 */
function gather(lines: Entry[]): Entry[] {
  const swims: { entry: Entry; heading: Heading }[] = [];
  let heading: Heading = {};
  let poolIsMeets = false;
  let open: (typeof swims)[number] | undefined;

  // A course on a line of its own heads the swims below, unless one follows the very last swim.
  const lastEvent = lines.map(({ event }) => Boolean(event)).lastIndexOf(true);
  const coursesTrail = lines.slice(lastEvent + 1).some((line) => line.course && !hasResult(line));

  for (const line of lines) {
    if (line.event) {
      const swim = { entry: line, heading };
      swims.push(swim);
      open = hasResult(line) || line.bareTimes.length > 0 ? undefined : swim;
    } else if (hasResult(line)) {
      if (open && !hasResult(open.entry)) {
        const { entry } = open;
        const isListed = STARTS_WITH_PLACE.test(line.text);
        open.entry = {
          ...fillFrom(line, entry),
          isListed,
          event: entry.event,
          text: `${entry.text} ${line.text}`,
        };
      } else if (open && line.date) {
        // A history: several dated times under one event.
        const { event, course } = open.entry;
        swims.push({ entry: { ...line, event, course: line.course ?? course }, heading });
      } else {
        if (open && line.meetName && open.entry.meetName && !open.entry.date) open.entry.isListed = true;
        swims.push({ entry: line, heading });
      }
    } else if (open && addsTo(open, line, coursesTrail)) {
      open.entry = fillFrom(open.entry, line);
    } else {
      if (line.meetName && heading.meetName) {
        // "Long Course Champs" says nothing of the meet that follows its swims.
        const { course, inMetres, isShort } = heading;
        heading = poolIsMeets && swims.at(-1)?.heading === heading ? {} : { course, inMetres, isShort };
        poolIsMeets = false;
      }
      heading = fillFrom(line, heading);
      if (namesPool(line)) poolIsMeets = line.meetName !== undefined;
      if (namesPool(line) || line.date) open = undefined;
    }
  }
  return swims.map(({ entry, heading }) => fillFrom(entry, heading));
}

/** Whether a line without a time is a further cell of a swim, rather than a heading for those below. */
function addsTo(
  { entry, heading }: { entry: Entry; heading: Heading },
  line: PastedLine,
  coursesTrail: boolean,
): boolean {
  if (!hasResult(entry) || (line.course && coursesTrail)) return true;
  if (line.date) return !entry.date && !heading.date;
  return line.meetName ? !entry.meetName && !heading.meetName : !namesPool(line);
}

const asEntry = ({ text, event, course, inMetres, timeCs, status, date, meetName }: PastedSwim): Entry => ({
  text,
  event: { event, course, inMetres },
  times: timeCs === null ? [] : [timeCs],
  bareTimes: [],
  course: course ?? undefined,
  inMetres: inMetres || undefined,
  mark: status ?? undefined,
  date: date ?? undefined,
  meetName: meetName ?? undefined,
});

function rowOf({ event, ...entry }: Entry, defaults: PasteDefaults): PastedRow {
  const read = event ? readEntry({ ...entry, event }, defaults) : 'Which event? Add one, such as 100 Free.';
  return typeof read === 'string' ? { text: entry.text, problem: read } : { text: entry.text, time: read };
}

/** The swimmers to choose from, where the text is a meet's results. */
export function swimmersInPaste(text: string): string[] {
  const results = text.length <= MAX_PASTED_CHARACTERS && readPastedResults(text);
  return results ? swimmersIn(results) : [];
}

/** Reads times as people paste them: a note, a message, a table of one swimmer's times, or a meet's results. */
export function readPastedTimes(text: string, defaults: PasteDefaults): PastedRow[] {
  if (text.length > MAX_PASTED_CHARACTERS) {
    return [{ text: text.slice(0, 40), problem: 'This is too much at once. Paste it in parts.' }];
  }
  const results = readPastedResults(text);
  if (results) {
    const { swims, unread } = ownResults(results, defaults);
    return [
      ...swims.map((swim) => rowOf(asEntry(swim), defaults)),
      ...unread.map((line) => ({ text: line.text, problem: line.reason })),
    ];
  }

  const split = unfoldCourseColumns(text.normalize('NFKC').split(/[\r\n]+/)).map(splitAtEvents);
  const tooLong = split.flat().find((piece) => piece.length > MAX_LINE_LENGTH);
  if (tooLong) return [{ text: tooLong.slice(0, 40), problem: 'This line is too long to be a swim' }];

  const readPiece = (piece: string) => ({ ...readPastedLine(piece, defaults.today), text: piece.trim() });
  const lines = split.flatMap((pieces) => shareAlongLine(pieces.map(readPiece)));
  return gather(lines.filter((line) => line.text)).map((entry) => rowOf(entry, defaults));
}
