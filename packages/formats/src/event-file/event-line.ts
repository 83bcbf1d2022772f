import { pairedEvent, type Course, type Stroke } from '@swimtrack/core/event';
import type { EventSex } from '@swimtrack/core/sex';
import { ReadError } from '../read-error.ts';
import type { EntryTimes, MeetEvent, MeetSession } from '@swimtrack/core/meet-entries/event-file';
import type { Header } from './header.ts';
import type { Line } from './line.ts';

const FIELDS = {
  ev3: { number: 1, rounds: 2, relay: 4, sex: 5, ages: 6, distance: 8, stroke: 9, fee: 14, count: 21 },
  hyv: { number: 0, rounds: 1, relay: 3, sex: 2, ages: 4, distance: 6, stroke: 7, fee: 11, count: 12 },
};

const SEXES = new Map<string, EventSex>([
  ...[...'GWF'].map((letter) => [letter, 'F'] as const),
  ...[...'BM'].map((letter) => [letter, 'M'] as const),
  ['X', 'X'],
]);
const IS_RELAY = new Map(Object.entries({ I: false, R: true }));
const STROKES: Stroke[] = ['FR', 'BK', 'BR', 'FL', 'IM'];
const RELAY_STROKES: Partial<Record<Stroke, Stroke>> = { FR: 'FR-R', IM: 'MED-R' };
const NO_UPPER_AGE = 99;

/** Hosts shut a course out by giving it a cut that nobody can meet, such as 0.01 or 1.00. */
const SLOWEST_PLACEHOLDER_CS = 100;

/** Where each course's too-fast limit is, with its cut next. An .hyv starts with the meet's own course. */
function timeFields({ type, course }: Header): Record<Course, number> {
  if (type === 'ev3') return { LCM: 15, SCM: 17, SCY: 19 };
  if (course === 'SCY') return { SCY: 8, LCM: 12, SCM: 14 };
  return course === 'LCM' ? { LCM: 8, SCM: 12, SCY: 14 } : { SCM: 8, SCY: 12, LCM: 14 };
}

function readTimes(line: Line, header: Header, event: string) {
  const times: EntryTimes[] = [];
  const shutOut: Course[] = [];
  for (const [course, field] of Object.entries(timeFields(header)) as [Course, number][]) {
    const [ceilingCs, cutCs] = [line.time(field), line.time(field + 1)];
    const raced = course === header.course ? event : pairedEvent(event, course);
    if (cutCs !== null && cutCs <= SLOWEST_PLACEHOLDER_CS) shutOut.push(course);
    else if (cutCs ?? ceilingCs) times.push({ course, event: raced, cutCs, ceilingCs });
  }
  return { times, shutOut };
}

export interface EventLine {
  event: MeetEvent;
  session: MeetSession | null;
  shutOut: Course[];
  place: string;
}

export function readEventLine(line: Line, header: Header): EventLine {
  const at = FIELDS[header.type];
  if (line.fields.length < at.count)
    throw new ReadError('the line has too few fields, so the file seems cut short', line.place);
  const isRelay = line.choice(at.relay, IS_RELAY, 'I (individual) or R (relay)');
  // An .ev3 letters the strokes and an .hyv numbers them. Later codes are diving.
  const code = line.text(at.stroke).toUpperCase();
  const swum = STROKES.find((_, index) => code === 'ABCDE'[index] || code === '12345'[index]);
  const stroke = swum && (isRelay ? RELAY_STROKES[swum] : swum);
  const distance = stroke ? (line.count(at.distance) ?? 0) : 0;
  const event = distance >= 10 && distance < 100_000 ? `${distance} ${stroke}` : null;
  const [ageMin, oldest] = [line.count(at.ages), line.count(at.ages + 1)];
  if ((ageMin ?? 0) > Math.min(oldest ?? NO_UPPER_AGE, NO_UPPER_AGE))
    throw line.unreadable(at.ages, "the event's youngest age");
  const { times, shutOut } = event ? readTimes(line, header, event) : { times: [], shutOut: [] };
  const session =
    header.type === 'ev3' && !/^0?$/.test(line.text(21))
      ? { number: line.text(21), day: line.count(23), startsAt: line.clock(24), limits: line.limits(26) }
      : null;
  return {
    event: {
      number: line.text(at.number),
      sex: line.choice(at.sex, SEXES, 'a sex'),
      ageMin,
      ageMax: oldest !== null && oldest < NO_UPPER_AGE ? oldest : null,
      event,
      isRelay,
      hasPrelims: line.text(at.rounds).toUpperCase() === 'P',
      feeCents: line.cents(at.fee),
      session: session?.number ?? null,
      order: session && line.count(22),
      day: session?.day ?? null,
      times,
    },
    session,
    shutOut,
    place: line.place,
  };
}
