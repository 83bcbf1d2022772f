import type { Course, Stroke } from './event.ts';
import type { Round } from './swim.ts';

const STROKE_SPELLINGS: [Stroke, RegExp][] = [
  ['MED-R', /^(medley|med|im) (relay|r)$|^mr$/],
  ['FR-R', /^(freestyle|free|fr) (relay|r)$/],
  ['FR', /^(freestyle|free|fr|fs|front crawl)$/],
  ['BK', /^(back ?stroke|back|bk|ba)$/],
  ['BR', /^(breast ?stroke|breast|br|brst)$/],
  ['FL', /^(butterfly|fly|fl|bf|bu)$/],
  ['IM', /^(individual medley|ind medley|medley|im|i m|me)$/],
];

const COURSE_SPELLINGS: [Course, RegExp][] = [
  ['LCM', /\b(lcm|lc( met(er|re)s?)?|long course( met(er|re)s?)?|l)\b/],
  ['SCY', /\b(scy|((sc|short course) )?(yards?|yds?|y))\b/],
  ['SCM', /\b(scm|(sc|short course) met(er|re)s?|s)\b/],
];

const ROUND_SPELLINGS: [Round, RegExp][] = [
  ['prelim', /^(p|pre|prelim(s|inary|inaries)?|heats?)$/i],
  ['semi', /^semi(s|.?finals?)?$/i],
  ['swim-off', /^(so|swim.?off)$/i],
  ['final', /^(f|tf|fin|(timed.|[abc] )?finals?)$/i],
  ['time-trial', /^(tt|time.?trial)$/i],
];

const METRES = /\b(met(er|re)s?|m)\b(?<!\bi m)/;

const toWords = (text: string) => (text.toLowerCase().match(/\d+|[a-z]+/g) ?? []).join(' ');

/** Reads a course such as "SCY", "Yards" or "Long Course". */
export function parseCourse(text: string): Course | null {
  const words = toWords(text);
  return COURSE_SPELLINGS.find(([, spelling]) => spelling.exec(words)?.[0] === words)?.[0] ?? null;
}

/** Reads a round such as "Prelims" or "F". */
export const parseRound = (text: string): Round | null =>
  ROUND_SPELLINGS.find(([, spelling]) => spelling.test(text))?.[0] ?? null;

export interface SpelledEvent {
  event: string;
  course: Course | null;
  /** "100m Free" rules out yards without saying which pool. */
  inMetres: boolean;
}

/** Reads an event as people write it: "100 Free", "100 FR SCY", "50 Y Back", "4x100 Medley Relay". */
export function parseEvent(text: string): SpelledEvent | null {
  const words = toWords(text.replace('×', 'x').replace(/^1,(?=\d00|650)/, '1'));
  const [course, courseSpelling] = COURSE_SPELLINGS.find(([, spelling]) => spelling.test(words)) ?? [];
  const bare = toWords(words.replace(courseSpelling ?? '', '').replace(METRES, ''));
  const [, relayLegs, distance, strokeWords = ''] = /^(4 x )?([1-9]\d{1,3}) (.+)$/.exec(bare) ?? [];
  const spelled = relayLegs && !/ (relay|r)$/.test(strokeWords) ? `${strokeWords} relay` : strokeWords;
  const stroke = STROKE_SPELLINGS.find(([, spelling]) => spelling.test(spelled))?.[0];
  if (!stroke) return null;
  return {
    event: `${Number(distance) * (relayLegs ? 4 : 1)} ${stroke}`,
    course: course ?? null,
    inMetres: course ? course !== 'SCY' : METRES.test(words),
  };
}
