import type { Course, Stroke } from '@swimtrack/core/event';
import type { Round } from '@swimtrack/core/swim';
import { swimDateFault } from '../meet/dates.ts';
import { eventOf } from '../meet/event.ts';
import { ask } from '../question.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { childrenOf, faultAt, placeOf, type Element } from './document.ts';
import { parseCourse, parseDate, textOf } from './values.ts';

const STROKES = new Map<string, Stroke>([
  ['FREE', 'FR'],
  ['BACK', 'BK'],
  ['BREAST', 'BR'],
  ['FLY', 'FL'],
  ['MEDLEY', 'IM'],
]);

const ROUNDS = new Map<string, Round>([
  ['', 'final'],
  ['TIM', 'final'],
  ['FHT', 'final'],
  ['FIN', 'final'],
  ['PRE', 'prelim'],
  ['SEM', 'semi'],
  ['SOP', 'swim-off'],
  ['SOS', 'swim-off'],
  ['SOQ', 'swim-off'],
  ['TIMETRIAL', 'time-trial'],
]);

export interface LenexEvent {
  /** Of one leg, in a relay. Null for a novelty event. */
  event: string | null;
  distance: number;
  stroke: Stroke | undefined;
  legCount: number;
  isMixedEvent: boolean;
  course: Course | undefined;
  /** A fault matters only if the session has a swim: a file can be written during the meet. */
  date: string | ReadError;
  round: Round | null;
  /** By result id. Someone ranked in several age groups has the place of the first one listed. */
  places: Map<string, number>;
}

export const sessionDate = (session: Element): string | null => parseDate(textOf(session, 'date'));

function dateOfSwims(session: Element): string | ReadError {
  const date = sessionDate(session);
  if (!date) return faultAt(session, 'the date is not a day of the calendar (YYYY-MM-DD)');
  const fault = swimDateFault(date);
  return fault ? faultAt(session, fault) : date;
}

export function dateOfRace({ date }: LenexEvent): string {
  if (typeof date !== 'string') throw date;
  return date;
}

/** A meet's events by id, each with the date and course of its session. */
export function readEvents(meet: Element, context: ReadContext): Map<string, LenexEvent> {
  const events = new Map<string, LenexEvent>();
  for (const session of childrenOf(meet, 'SESSION')) {
    const date = dateOfSwims(session);
    const course = textOf(session, 'course') || textOf(meet, 'course') || context.options.course;
    if (!course) throw new ReadError('the file names no course', placeOf(session), ask('course'));
    for (const element of childrenOf(session, 'EVENT')) {
      const [style] = childrenOf(element, 'SWIMSTYLE');
      // Breaks and ceremonies are listed among the events.
      if (!style) continue;
      const stroke = textOf(style, 'technique') ? undefined : STROKES.get(textOf(style, 'stroke'));
      const distance = Number(textOf(style, 'distance'));
      if (stroke && !/^\d{0,5}$/.test(textOf(style, 'distance')))
        throw faultAt(style, 'the distance is not a number');
      events.set(textOf(element, 'eventid'), {
        event: eventOf(distance, stroke),
        distance,
        stroke,
        legCount: Number(textOf(style, 'relaycount')) || 1,
        isMixedEvent: textOf(element, 'gender') === 'X',
        course: parseCourse(course),
        date,
        round: ROUNDS.get(textOf(element, 'round')) ?? null,
        places: readPlaces(element),
      });
    }
  }
  return events;
}

function readPlaces(event: Element): Map<string, number> {
  const places = new Map<string, number>();
  for (const { attributes } of childrenOf(event, 'RANKING').reverse()) {
    const { resultid, place = '' } = attributes;
    if (resultid && /^[1-9]\d{0,4}$/.test(place)) places.set(resultid, Number(place));
  }
  return places;
}
