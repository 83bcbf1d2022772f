import type { Course } from '@swimtrack/core/event';
import { parseCourse, type SpelledEvent } from '@swimtrack/core/event-spelling';
import type { EventSex } from '@swimtrack/core/sex';
import { coursesMentioned, YEARS } from '../sheet/cells.ts';
import { parseLabel } from './label.ts';

/** What the headings so far, such as "Long Course" and "Girls 11-12 100 Free", say of the rows below them. */
export interface Section {
  heading: string;
  sex: EventSex | null;
  course: Course | null;
  event: SpelledEvent | null;
}

export const NO_SECTION: Section = { heading: '', sex: null, course: null, event: null };

const FILLER = /\b(best|top|times?|results?|season)\b/gi;
const NAMES_A_SEX = /\b(girls|boys|women|men)\b/i;

/** A heading that is not understood ends the event before it, and the sex or course if it names another, so that no row inherits them wrongly. */
export function nextSection(section: Section, heading: string): Section {
  const words = heading.replace(FILLER, '').replace(YEARS, '').trim();
  const label = words.length > 1 ? parseLabel(words) : null;
  const keepsCourse = coursesMentioned(heading).every((course) => course === section.course);
  return {
    heading,
    sex: label?.sex ?? (NAMES_A_SEX.test(heading) ? null : section.sex),
    course: (words.length > 1 && parseCourse(words)) || (keepsCourse ? section.course : null),
    event: label?.event ?? null,
  };
}
