import { addDays, addYears } from '../calendar.ts';
import { COURSES, type Course } from '../event.ts';
import { lastYearOf } from '../standards/editions.ts';
import { ANY_TIME, type QualifyingWindow } from '../standards/judge.ts';
import type { Publication, PublicationFacts } from '../standards/publication.ts';

/** What a user knows of a meet. Null leaves it to the publication. */
export interface MeetDetails {
  name: string | null;
  firstDay: string | null;
  entryDeadline: string | null;
  windowFrom: string | null;
  windowTo: string | null;
  /** Accepted for entry times, the meet's own course first. */
  courses: Course[] | null;
  /** The level that gets a swimmer in, where a publication has several: "A" for an A meet. */
  level: string | null;
}

/** A meet to aim for: a publication's cuts with the rules for using them. */
export interface TargetMeet {
  publication: Publication;
  name: string;
  firstDay: string | null;
  entryDeadline: string | null;
  window: QualifyingWindow;
  courses: Course[];
  level: string | null;
  /** The days on which the meet may start, which decide the age: one day once it is known. */
  startsBetween: { from: string; to: string };
}

const yearEndOf = (publication: PublicationFacts) => {
  const year = lastYearOf(publication);
  return year === null ? null : `${year}-12-31`;
};

/** The swims that a publication's own dates let count. */
export function publishedWindow(
  publication: PublicationFacts,
  details: Partial<MeetDetails> = {},
): QualifyingWindow {
  const isMeet = publication.type !== 'motivational';
  const from = details.windowFrom ?? (isMeet ? publication.validFrom : null);
  const firstDay = details.firstDay ?? publication.meetStart;
  const closes = [
    details.windowTo,
    details.entryDeadline,
    isMeet ? publication.validTo : null,
    publication.entryDeadline,
    firstDay && addDays(firstDay, -1),
    // A window that opened for one year's meet is not still open in the next.
    from && isMeet ? yearEndOf(publication) : null,
  ];
  return { from, to: closes.find(Boolean) ?? null };
}

/** The window for reading a table on its own: motivational times have none. */
export const windowOf = (publication: PublicationFacts): QualifyingWindow =>
  publication.type === 'motivational' ? ANY_TIME : publishedWindow(publication);

function possibleStarts(publication: PublicationFacts, today: string) {
  const inAYear = addDays(addYears(today, 1), -1);
  const yearEnd = yearEndOf(publication) ?? inAYear;
  return { from: today, to: yearEnd < today ? today : yearEnd < inAYear ? yearEnd : inAYear };
}

export function targetMeet(
  publication: Publication,
  details: Partial<MeetDetails>,
  today: string,
): TargetMeet {
  const firstDay = details.firstDay ?? publication.meetStart;
  return {
    publication,
    name: details.name ?? publication.name,
    firstDay,
    entryDeadline: details.entryDeadline ?? publication.entryDeadline,
    window: publishedWindow(publication, details),
    courses:
      details.courses ?? COURSES.filter((course) => publication.sets.some((set) => set.course === course)),
    level: details.level ?? null,
    startsBetween: firstDay ? { from: firstDay, to: firstDay } : possibleStarts(publication, today),
  };
}
