import { bandIncludes, parseBand, type AgeBand } from '../age-group.ts';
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
  ages?: AgeBand;
  listIds?: string[];
}

interface NamedList {
  id: string;
  name: string;
  shortName?: string | null;
  category: string;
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

const AGES =
  /\b\d\d?(?: ?(?:&|and|[-/])? ?(?:under|un?|over)\b|\+| ?(?:[-–/]|to) ?\d\d?\b)|\b1?\d(?=[- ]?(?:years?|yrs?|yo)\b)/i;

/** Words that any record could be asked for with. */
const FILLER = /^(records?|times?|fastest|the|in|for|of|ages?|years?|yrs?|yo|olds?|what|whats|is)$/;

const SHORT_FORMS = new Map([
  ['wr', ['world']],
  ['wjr', ['world', 'junior']],
  ['nag', ['national', 'age', 'group']],
  ['olympics', ['olympic']],
]);

const listWords = (name: string) =>
  nameWords(name.replaceAll('.', '')).flatMap((word) => SHORT_FORMS.get(word) ?? word);

/** Takes the words that name a list out of the names. "World" is that list, and not also "World Junior". */
function withLists(query: RecordQuery, lists: readonly NamedList[]): RecordQuery | null {
  const described = lists.map(({ id, name, shortName, category }) => ({
    id,
    shortName: listWords(shortName ?? name).join(' '),
    words: listWords(`${name} ${shortName ?? ''} ${category}`),
  }));
  const typed = listWords(query.names.join(' '));
  const namesList = (word: string) => described.some(({ words }) => words.includes(word));
  const wanted = typed.filter(namesList);
  if (wanted.length === 0) return null;
  const exact = described.filter(({ shortName }) => shortName === wanted.join(' '));
  const found = exact[0]
    ? exact
    : described.filter(({ words }) => wanted.every((word) => words.includes(word)));
  return { ...query, names: typed.filter((word) => !namesList(word)), listIds: found.map(({ id }) => id) };
}

/** The ways to read a search. "Back" is a stroke, "Western" a list, and either may be a surname. */
export function readRecordQuery(text: string, lists: readonly NamedList[] = []): RecordQuery[] {
  const allWords = nameWords(text.replace('×', 'x'));
  if (allWords.length === 0) return [];
  const [writtenAges = ''] = AGES.exec(text) ?? [];
  const ages = parseBand(writtenAges) ?? undefined;
  const rest = (ages ? text.replace(writtenAges, ' ') : text).replace('×', 'x').replace(/\bu\. ?s\b/i, 'us');
  const words = nameWords(rest).filter((word) => !FILLER.test(word));
  const query = { ...readWords(withLastWordFinished(words)), ages };
  const readings = [query, withLists(query, lists) ?? []].flat();
  return query.names.length === allWords.length ? readings : [...readings, { names: allWords }];
}

const holdsBand = (outer: AgeBand, { ageMin, ageMax }: AgeBand) =>
  [ageMin, ageMax].every((age) => age === null || bandIncludes(outer, age));

/** An open record is no age group's. "15-18" finds 15-16 and 17-18, and "12" finds 11-12. */
const agesMatch = (asked: AgeBand, record: AgeBand) =>
  (record.ageMin ?? record.ageMax) !== null && (holdsBand(record, asked) || holdsBand(asked, record));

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
  (!query.ages || agesMatch(query.ages, swim)) &&
  (query.listIds?.includes(swim.listId) ?? true) &&
  holderMatches(query.names, swim.holder);
