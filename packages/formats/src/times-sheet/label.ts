import { parseBand } from '@swimtrack/core/age-group';
import type { Course } from '@swimtrack/core/event';
import { parseCourse, parseEvent, parseRound, type SpelledEvent } from '@swimtrack/core/event-spelling';
import type { EventSex } from '@swimtrack/core/sex';
import type { Round } from '@swimtrack/core/swim';
import { parseSex, YEARS } from '../sheet/cells.ts';

/** What a heading says of a race. */
export interface Label {
  sex?: EventSex;
  event?: SpelledEvent;
  /** As written, where the distance is elsewhere. */
  stroke?: string;
  /** Any one of these: "SC" is yards or metres. */
  courses?: Course[];
  round?: Round;
  /** The times are relay legs, splits, goals or conversions. */
  isNotSwum?: boolean;
}

const MOST_WORDS = 12;
const EVENT_NUMBER = /^(event:? |#)#?\d+[a-z]?[:.]? (?=.*\d)/i;
const FILLER = /\b(personal|bests?|pbs?|top|times?|results?|season|events)\b/gi;
const ROUND =
  /\b(prelim(s|inary|inaries)?|heats|semi(s|.?finals?)|(timed |[abc] )?finals?|swim.?off|time.?trials?)\b/i;
const NOT_SWUM = /\b((relay )?(laps?|splits?|legs?)|goals?|targets?|converted|conversions?|seeds?)\b/i;

const COURSE_SETS: [Course[], RegExp][] = [
  [['SCY'], /^25 ?y(ds?|ards?)?( pool)?$/i],
  [['SCM'], /^25 ?m(et(er|re)s?)?( pool)?$/i],
  [['LCM'], /^50 ?m(et(er|re)s?)?( pool)?$/i],
  [['SCY', 'SCM'], /^(s\/?c|short( course)?)$/i],
  [['LCM'], /^l\/c$/i],
  [['SCM', 'LCM'], /^met(er|re)s?$/i],
];

/** The courses that "SCY", "25m" or "Short Course" can mean. */
export function parseCourses(text: string): Course[] | null {
  const course = parseCourse(text);
  return COURSE_SETS.find(([, spelling]) => spelling.test(text))?.[0] ?? (course && [course]);
}

function parseRace(words: string[]): Label | null {
  const text = words.join(' ');
  if (!text) return {};
  const distanceAt = words.findIndex((word) => /^\d/.test(word));
  const distanceFirst = [...words.slice(distanceAt), ...words.slice(0, distanceAt)].join(' ');
  const event = parseEvent(text) ?? parseEvent(distanceFirst);
  if (event) return { event };
  const courses = parseCourses(text);
  if (courses) return { courses };
  return distanceAt < 0 && parseEvent(`50 ${text}`) ? { stroke: text } : null;
}

/** Reads a heading as a programme prints it: "Girls", "Boys 9-10 SCY", "#3 Women 13 & Over 100 Yard Free Finals". */
export function parseLabel(text: string): Label | null {
  const round = parseRound(ROUND.exec(text)?.[0].replace(/trials$/i, 'trial') ?? '');
  const bare = [EVENT_NUMBER, ROUND, NOT_SWUM, FILLER, YEARS].reduce(
    (rest, part) => rest.replace(part, ' '),
    text,
  );
  const words = (bare.match(/[^ ()|:]+/g) ?? []).filter((word) => !/^[-–,]$/.test(word));
  if (words.length > MOST_WORDS) return null;
  const sexAt = words.findIndex((word) => (word.length > 1 || words.length === 1) && parseSex(word));
  const sex = sexAt < 0 ? null : parseSex(words.splice(sexAt, 1).join());
  for (let bandLength = 0; bandLength <= words.length; bandLength++) {
    if (bandLength > 0 && !parseBand(words.slice(0, bandLength).join(' '))) continue;
    const race = parseRace(words.slice(bandLength));
    if (race)
      return {
        ...race,
        ...(sex && { sex }),
        ...(round && { round }),
        ...(NOT_SWUM.test(text) && { isNotSwum: true }),
      };
  }
  return null;
}
