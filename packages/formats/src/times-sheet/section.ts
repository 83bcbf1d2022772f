import { coursesMentioned } from '../sheet/cells.ts';
import { SWIMMER_FIELDS, type Field } from './columns.ts';
import type { Heading } from './heading.ts';

/** What the headings so far, such as "Long Course" and "Girls 11-12 100 Free", say of the rows below them. */
export interface Section extends Heading {
  /** The last heading that was not understood, until an event follows it. It may be "Diving". */
  unknown?: string;
  /** Whether `round` and `isNotSwum` were said of one event. */
  endsWithEvent?: boolean;
}

const NAMES_A_SEX = /\b(girls|boys|women|men)\b/i;

export const without = (cells: Heading['cells'] = {}, fields: readonly Field[]): Heading['cells'] =>
  Object.fromEntries(Object.entries(cells).filter(([field]) => !fields.includes(field as Field)));

const keptCourses = ({ courses }: Section, text: string) =>
  coursesMentioned(text).every((course) => courses?.includes(course)) ? courses : undefined;

/** A new swimmer ends the details of the last, and a new meet or date ends the other. */
export function nextSection(section: Section, heading: Heading, text: string): Section {
  const { name, familyName, meet, date } = heading.cells ?? {};
  const { cells = {} } = section;
  const ended: Field[] = [];
  if ((name || familyName) && (cells.name || cells.familyName)) ended.push(...SWIMMER_FIELDS);
  if (meet && cells.meet) ended.push('date');
  if (date && cells.date && meet === '') ended.push('meet');
  const isNewRace = !!(heading.event ?? heading.stroke);
  return {
    ...section,
    ...(isNewRace && { event: undefined, stroke: undefined, unknown: undefined }),
    // "Finals" under an event ends with it, and over several events does not.
    ...(isNewRace && section.endsWithEvent && { round: undefined, isNotSwum: undefined }),
    ...(heading.round || heading.isNotSwum ? { endsWithEvent: !!(heading.event ?? section.event) } : {}),
    ...(heading.round || heading.courses || name || meet ? { isNotSwum: undefined } : {}),
    ...(meet && { courses: keptCourses(section, text) }),
    ...heading,
    cells: { ...without(cells, ended), ...heading.cells },
  };
}

/** A heading that is not understood ends all that it could have replaced, so that no row inherits wrongly. */
export const afterUnknownHeading = (section: Section, text: string): Section => ({
  unknown: text,
  sex: NAMES_A_SEX.test(text) ? undefined : section.sex,
  courses: keptCourses(section, text),
});
