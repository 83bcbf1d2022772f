import { pairedEvent, type Course } from '@swimtrack/core/event';
import { quoted, ReadError } from '../read-error.ts';
import type { Scope } from './labels.ts';

export type Race = Scope & { event: string; course: Course };

interface WrittenEvent {
  event: string;
  inMetres: boolean;
  /** Written with both its distances, as in "400/500 Free". */
  isPair: boolean;
  text: string;
  place: string;
}

/** What speaks of one cell, from the least believed to the most. */
interface Sources {
  /** The sheet's name and the options. */
  fallback: Scope;
  banner: Scope | undefined;
  own: Scope;
  heading: Scope | undefined;
}

export function raceOf(
  { event, inMetres, isPair, text, place }: WrittenEvent,
  { fallback, banner, own, heading }: Sources,
): Race {
  const { course, ...scope } = { ...fallback, ...banner, ...own, ...heading };
  const courses = [heading, own, banner].find((source) => source?.course ?? source?.courses)?.courses;
  if (new Set([banner, own, heading].flatMap((source) => source?.sex ?? [])).size > 1) {
    throw new ReadError('the row, its column and the label above do not agree on the sex', place);
  }
  if (courses && !(course && courses.includes(course))) {
    throw new ReadError(`a heading leaves the course open. Head it ${courses.join(' or ')}`, place);
  }
  if (!course) throw new ReadError('nothing says which course this is. Add --course SCY, SCM or LCM', place);
  // A row that several courses share names the distance of only one of them.
  const isShared = isPair || heading?.course || heading?.courses || banner?.course;
  if (inMetres && course === 'SCY' && !isShared) {
    throw new ReadError(`${quoted(text)} is in metres, but the course is SCY`, place);
  }
  return { ...scope, course, event: isShared || course !== 'SCY' ? pairedEvent(event, course) : event };
}
