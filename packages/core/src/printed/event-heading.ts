import { OPEN_BAND, parseBand, type AgeBand } from '../age-group.ts';
import type { Course, Stroke } from '../event.ts';
import { parseCourse } from '../event-spelling.ts';
import type { EventSex } from '../sex.ts';
import type { Round } from '../swim.ts';
import { holdsTime } from './outcome.ts';

export interface EventName extends AgeBand {
  sex: EventSex | null;
  /** Null for diving, a novelty race, or a name that was not understood. */
  event: string | null;
  /** Null where the name gives none, or only says metres. */
  course: Course | null;
  inMetres: boolean;
  isDiving: boolean;
  /** Set for a swim-off or a time trial, which are events of their own. */
  round: Round | null;
}

export interface EventHeading extends EventName {
  /** As printed, such as "4" or "3A". */
  number: string | null;
  /** What follows the number, as printed. */
  name: string;
}

const SEXES: [EventSex, RegExp][] = [
  ['X', /\b(mixed|co-?ed)\b/i],
  ['F', /\b(girls?|women|female)('?s)?\b/i],
  ['M', /\b(boys?|men|male)('?s)?\b/i],
];

// "Butter" alone, since some print drivers lose the f of "fl".
const STROKES: [Stroke, string][] = [
  ['FR', 'free'],
  ['BK', 'back'],
  ['BR', 'breast'],
  ['FL', 'butter|fly'],
  ['IM', 'im\\b|i\\.m\\b|ind(?:ividual|\\.)? medley|medley'],
];
const STROKE = `\\b(?:${STROKES.map(([, spelling]) => `(${spelling})`).join('|')})`;
const FIRST_STROKE = new RegExp(STROKE, 'i');
const DISTANCE = '(?:^| )(?:(\\d) ?x ?)?([1-9]\\d{1,3})';
const UNIT = '(?:[LS]C )?(?:yards?|yds?|y|met(?:er|re)s?|m)|SCY|SCM|LCM';
const DISTANCE_AND_UNIT = new RegExp(`${DISTANCE} ?(${UNIT})\\b`, 'i');
const DISTANCE_ALONE = new RegExp(`${DISTANCE} (?=${STROKE})`, 'i');
// Meet Maestro may not store the space in "18-29 25yd".
const AGES_INTO_DISTANCE = /(-\d\d??|[a-wyz])(25|50|100|200|400|500)(?=yd|m\b)/;
const NOVELTY = /\b(kick|fins\b|noodle)/i;

function strokeIn(text: string): Stroke | null {
  const found = FIRST_STROKE.exec(text);
  const stroke = STROKES.find((_, index) => found?.[index + 1])?.[0];
  if (!stroke || NOVELTY.test(text)) return null;
  if (!/\brel(ays?|a)?\b/i.test(text)) return stroke;
  return stroke === 'FR' ? 'FR-R' : stroke === 'IM' ? 'MED-R' : null;
}

/** Reads "Girls 11-12 100 Yard Freestyle", where any part but the distance and stroke may be missing. */
export function readEventName(printed: string): EventName {
  const text = printed.replace(AGES_INTO_DISTANCE, '$1 $2');
  const withUnit = DISTANCE_AND_UNIT.exec(text);
  const found = withUnit ?? DISTANCE_ALONE.exec(text);
  const before = text.slice(0, found?.index);
  const after = found ? text.slice(found.index + found[0].length) : '';
  const [sex = null, sexWord = ''] = SEXES.find(([, spelling]) => spelling.test(before)) ?? [];
  const distance = Number(found?.[1] ?? 1) * Number(found?.[2]);
  const stroke = strokeIn(found?.[1] ? `${after} relay` : after);
  const unit = withUnit?.[3] ?? '';
  return {
    ...(parseBand(before.replace(sexWord, '').replace(/ year olds?/i, '')) ?? OPEN_BAND),
    sex,
    event: stroke && distance >= 25 ? `${distance} ${stroke}` : null,
    course: parseCourse(unit),
    inMetres: /m/i.test(unit),
    isDiving: /\b(diving|dives?|platform)\b|\b[13] ?m(eter|tr)?\b/i.test(text),
    round: /swim.?off/i.test(text) ? 'swim-off' : /time.?trial/i.test(text) ? 'time-trial' : null,
  };
}

const NUMBERED = /^(?:Event ?#?|#) ?(\d{1,4}[A-Z]{0,2})\b:? ?(.*)/i;
const STARTS_WITH_SEX = /^(Girls|Boys|Women|Men|Mixed)\b/i;
const OPENS_REPEAT = /\((?=(Event|#|Girls|Boys|Women|Men|Mixed))/i;

const OTHER_EVENT = /\b([13] ?m(eter|tr)? diving|platform|pentathlon|\d ?km?)\b/i;

/** Results that are sorted by age group number no event. A line with a date is the meet's title. */
const namesEventAlone = (text: string) =>
  STARTS_WITH_SEX.test(text) &&
  !holdsTime(text) &&
  !/\d\/\d+\/|\b20\d\d\b/.test(text) &&
  [DISTANCE_AND_UNIT, DISTANCE_ALONE, OTHER_EVENT].some((part) => part.test(text));

function readHeading(text: string): EventHeading | null {
  const [, number = null, name = text] = NUMBERED.exec(text) ?? [];
  return number || namesEventAlone(text) ? { number, name, ...readEventName(name) } : null;
}

/**
 * Reads "Event 3 Girls 100 Yard Free", "#3 Girls 100 Yard Free" or "Girls 100 Yard Free". On a new page an event
 * is repeated in brackets, after its number or else after the round or heat under way, which is given as `lead`.
 */
export function readEventHeading(text: string) {
  const bracket = OPENS_REPEAT.exec(text)?.index;
  const lead = text.slice(0, bracket).trim();
  const repeated = bracket === undefined ? null : readHeading(text.slice(bracket + 1).replace(/\)$/, ''));
  const number = NUMBERED.exec(lead)?.[1];
  if (repeated) return { heading: { ...repeated, number: number ?? repeated.number }, isRepeat: true, lead };
  const heading = readHeading(text);
  return heading && { heading, isRepeat: /\.\.\.|\bcont(inued|'?d|\.)/i.test(text), lead: '' };
}

/** A repeated heading may be cut short. */
export const repeatsHeading = (repeat: EventHeading, heading: EventHeading): boolean =>
  repeat.number === null ? heading.name.startsWith(repeat.name) : repeat.number === heading.number;
