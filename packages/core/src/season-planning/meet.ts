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

/** An edition's dates say nothing of a later year's meet that borrows its times. */
function publishedDates(publication: PublicationFacts, { firstDay }: Partial<MeetDetails>) {
  const yearEnd = yearEndOf(publication);
  if (publication.type === 'motivational' || (firstDay && yearEnd && firstDay > yearEnd)) {
    return { validFrom: null, validTo: null, entryDeadline: null };
  }
  return publication;
}

function qualifyingWindow(publication: PublicationFacts, details: Partial<MeetDetails>): QualifyingWindow {
  const { validFrom, validTo, entryDeadline } = publishedDates(publication, details);
  const firstDay = details.firstDay ?? publication.meetStart;
  const closes = [
    details.windowTo,
    details.entryDeadline,
    validTo,
    entryDeadline,
    firstDay && addDays(firstDay, -1),
    // A window that opened for one year's meet is not still open in the next.
    !details.windowFrom && validFrom ? yearEndOf(publication) : null,
  ];
  return { from: details.windowFrom ?? validFrom, to: closes.find(Boolean) ?? null };
}

/** The window for reading a table: none for motivational times, and a meet's as the user's plan has it. */
export function windowOf(
  publication: PublicationFacts,
  plans: readonly (MeetDetails & { publicationId: string })[],
): QualifyingWindow {
  if (publication.type === 'motivational') return ANY_TIME;
  return qualifyingWindow(publication, plans.find((plan) => plan.publicationId === publication.id) ?? {});
}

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
    entryDeadline: details.entryDeadline ?? publishedDates(publication, details).entryDeadline,
    window: qualifyingWindow(publication, details),
    courses:
      details.courses ?? COURSES.filter((course) => publication.sets.some((set) => set.course === course)),
    level: details.level ?? null,
    startsBetween: firstDay ? { from: firstDay, to: firstDay } : possibleStarts(publication, today),
  };
}
