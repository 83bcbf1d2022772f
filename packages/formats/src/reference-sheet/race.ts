import { pairedEvent } from '@swimtrack/core/event';
import { ask, type Question } from '../question.ts';
import { quoted, ReadError } from '../read-error.ts';
import type { Scope } from './labels.ts';
import type { EventName } from './scope-cells.ts';

export type Race = Scope & { event: string };

/** What speaks of one cell, from the least believed to the most. */
interface Sources {
  /** The sheet's name, its title and the options. */
  fallback: Scope;
  banner: Scope | undefined;
  own: Scope;
  heading: Scope | undefined;
}

/** What a time is for. Whatever no source says is left out. */
export function raceOf(
  { event, course: named, inMetres, isPair, text, place }: EventName & { place: string },
  { fallback, banner, own, heading }: Sources,
): Race {
  if (new Set([banner, own, heading].flatMap((source) => source?.sex ?? [])).size > 1) {
    throw new ReadError('the row, its column and the label above do not agree on the sex', place);
  }
  const sources: (Scope | undefined)[] = [heading, { course: named ?? undefined }, own, banner, fallback];
  const courses = sources.find((source) => source?.course ?? source?.courses)?.courses;
  const given = sources.find((source) => source?.course)?.course;
  const course = given && (!courses || courses.includes(given)) ? given : undefined;
  const scope = { ...fallback, ...banner, ...own, ...heading, course, courses };
  if (!course) return { ...scope, event };
  // A row that several courses share names the distance of only one of them.
  const isShared = isPair || heading?.course || heading?.courses || banner?.course;
  if (inMetres && course === 'SCY' && !isShared) {
    throw new ReadError(`${quoted(text)} is in metres, but the course is SCY`, place);
  }
  return { ...scope, event: isShared || course !== 'SCY' ? pairedEvent(event, course) : event };
}

const MENTIONS_AGES =
  /\b\d\d? ?(u|(&|and) ?(u|o|under|over))\b|(?<![\d/-])(9-10|1[1357]-1[2468])(?![\d/-])|age group/i;

/** What must be asked about a race. Open ages are assumed only where the titles give no reason to doubt it. */
export function unsaid({ sex, course, courses, band }: Race, titles: string) {
  const open: { cause: string; question: Question }[] = [];
  if (!course) {
    const cause = courses
      ? `a heading leaves the course open: ${courses.join(' or ')}`
      : 'nothing says which course this is';
    open.push({ cause, question: ask('course', courses) });
  }
  if (!sex) open.push({ cause: 'nothing says which sex this is for', question: ask('sex') });
  if (!band && MENTIONS_AGES.test(titles))
    open.push({ cause: 'nothing says which ages this is for', question: ask('ages') });
  return open;
}
