import { parseCourse, parseEvent } from '../event-spelling.ts';
import { distanceOf, strokeOf, type Course, type Stroke } from '../event.ts';
import { nameWords } from '../names.ts';
import type { EventSex } from '../sex.ts';
import type { RecordScope } from './record.ts';

/** One reading of what was typed in the search box. Whatever is left out matches everything. */
export interface RecordQuery {
  names: string[];
  distance?: number;
  strokes?: Stroke[];
  courses?: Course[];
  sex?: EventSex;
}

const SEX_WORDS: [EventSex, RegExp][] = [
  ['F', /^(womens?|girls?|female)$/],
  ['M', /^(mens?|boys?|male)$/],
  ['X', /^mixed$/],
];

const STROKES_OF_WORD = new Map<string, Stroke[]>([
  ['relay', ['FR-R', 'MED-R']],
  ['medley', ['IM', 'MED-R']],
]);

const LONGEST_PHRASE = 8;

function readPhrase(phrase: string): Omit<RecordQuery, 'names'> | null {
  const spelled = parseEvent(phrase);
  if (spelled) {
    const { event, course, inMetres } = spelled;
    return {
      distance: distanceOf(event),
      strokes: [strokeOf(event)],
      ...(course ? { courses: [course] } : inMetres && { courses: ['SCM', 'LCM'] }),
    };
  }
  const [, digits, metres] = /^(\d{2,4})(m?)$/.exec(phrase) ?? [];
  if (digits) return { distance: Number(digits), ...(metres && { courses: ['SCM', 'LCM'] }) };
  // A single letter is an initial, though it could also stand for a course.
  const course = phrase.length > 1 ? parseCourse(phrase) : null;
  if (course) return { courses: [course] };
  const sex = SEX_WORDS.find(([, word]) => word.test(phrase))?.[0];
  if (sex) return { sex };
  const stroke = /\b\w\b/.test(phrase) ? null : parseEvent(`100 ${phrase}`);
  const strokes = STROKES_OF_WORD.get(phrase) ?? (stroke && !stroke.course && [strokeOf(stroke.event)]);
  return strokes ? { strokes } : null;
}

const STROKE_WORDS = ['freestyle', 'backstroke', 'breaststroke', 'butterfly', 'fly', 'medley', 'relay'];

/** Finishes a stroke that is still being typed, as in "100 brea". */
function withLastWordFinished(words: string[]): string[] {
  const last = words.at(-1) ?? '';
  const stroke = STROKE_WORDS.find((word) => word.startsWith(last));
  return stroke && words.some((word) => /^\d/.test(word)) ? [...words.slice(0, -1), stroke] : words;
}

function readWords(words: string[]): RecordQuery {
  const [first, ...rest] = words;
  if (first === undefined) return { names: [] };
  for (let length = Math.min(words.length, LONGEST_PHRASE); length > 0; length--) {
    const meaning = readPhrase(words.slice(0, length).join(' '));
    if (meaning) return { ...meaning, ...readWords(words.slice(length)) };
  }
  const query = readWords(rest);
  return { ...query, names: [first, ...query.names] };
}

/** The ways to read a search. "Back" and "Im" are strokes and also surnames, so it may be all names. */
export function readRecordQuery(text: string): RecordQuery[] {
  const words = nameWords(text.replace('×', 'x'));
  if (words.length === 0) return [];
  const query = readWords(withLastWordFinished(words));
  return query.names.length === words.length ? [query] : [query, { names: words }];
}

/** Whether one swimmer has all the names, in any order. "Gretchen Walsh" finds a relay's "G Walsh". */
function holderMatches(names: string[], holder: string): boolean {
  return holder.split(';').some((swimmer) => {
    const words = nameWords(swimmer);
    const unmatched = names.filter((name) => !words.some((word) => word.startsWith(name)));
    const [given = '', ...others] = unmatched;
    if (unmatched.length === 0) return true;
    const isInitialled = words[0] === given[0] && words.slice(1).some((word) => names.includes(word));
    return others.length === 0 && isInitialled;
  });
}

export const queryMatches = (query: RecordQuery, swim: RecordScope & { holder: string }): boolean =>
  (query.distance ?? distanceOf(swim.event)) === distanceOf(swim.event) &&
  (query.strokes?.includes(strokeOf(swim.event)) ?? true) &&
  (query.courses?.includes(swim.course) ?? true) &&
  (query.sex ?? swim.sex) === swim.sex &&
  holderMatches(query.names, swim.holder);
