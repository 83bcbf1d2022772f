import type { Course } from '@swimtrack/core/event';
import type { Round } from '@swimtrack/core/swim';
import { holdsDate } from './heading.ts';
import { parseCourses } from './label.ts';

/** A time, and what the marks around it say. */
export interface MarkedTime {
  digits: string;
  courses?: Course[];
  round?: Round;
  date?: string;
  leadOff?: boolean;
  isConverted?: boolean;
}

// An x marks an exhibition swim and a J a judge's decision.
const TIME = /^[xXJ*#]? ?([\d:.,'"]*\d(?:[eE]-\d+)?(?: ?[AP]M\b)?)(.*)$/;
const MARK = /\([^)]*\)|\[[^\]]*\]|\d\S*|[\p{L}-]+|\S/gu;
// A small s is seconds. Then wins, bests, qualifiers, levels, records, hand timing, places and drops.
const SAYS_NOTHING_MORE =
  /^(s|secs?|[^\p{L}\d?~≈]+|[xX]|[Ee]xh?|EXH?|[PpSs][Bb]|[Pp][Rr]|[Nn]ew|[Bb]est|[qQ]T?|A{1,4}|BB?|[NMTCLW]R|REC|NEW|JO|SECT|ZONES?|STATE|FW|CH|FUT|NAT|OT|[hH]|\d+(st|nd|rd|th)|[-+−]\d+\.\d+)$/u;
// In 32.18YL the first letter is the course, so the second is a lead-off.
const COURSE_AND_MORE = /^(scy|scm|lcm|[ysl])([lrpf])$/i;

function readMark(mark: string, time: MarkedTime): boolean {
  const [, course, more] = COURSE_AND_MORE.exec(mark) ?? [];
  if (course && more) return readMark(course.toUpperCase(), time) && readMark(more, time);
  const courses = /^m$/i.test(mark) ? parseCourses('metres') : mark !== 's' && parseCourses(mark);
  if (/^(r|lead-?off)$/i.test(mark) || (time.courses && /^l$/i.test(mark))) time.leadOff = true;
  else if (courses && !time.courses) time.courses = courses;
  else if (/^(p|prelims?)$/i.test(mark)) time.round = 'prelim';
  else if (/^(f|finals?)$/i.test(mark)) time.round = 'final';
  else if (/^(c|conv|converted)$/i.test(mark)) time.isConverted = true;
  else if (holdsDate(mark)) time.date = mark;
  else return SAYS_NOTHING_MORE.test(mark);
  return true;
}

/** Reads "32.18YL", "23.47+" or "1:05.20 AA (10/17/26)". A mark that is not known stays in `digits`, to be refused. */
export function parseMarkedTime(text: string): MarkedTime {
  const [, digits, rest] = TIME.exec(text) ?? [];
  if (!digits) return { digits: text };
  const time: MarkedTime = { digits };
  const marks = (rest?.match(MARK) ?? [])
    .map((mark) => mark.replace(/^[([] ?| ?[)\]]$/g, ''))
    .filter(Boolean);
  return marks.every((mark) => readMark(mark, time)) ? time : { digits: text };
}
