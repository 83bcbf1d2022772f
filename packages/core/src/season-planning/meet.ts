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

/** The course in which the meet is swum. */
export const courseOf = ({ courses }: TargetMeet): Course => courses[0] ?? 'SCY';

const yearEndOf = (publication: PublicationFacts) => {
  const year = lastYearOf(publication);
  return year === null ? null : `${year}-12-31`;
};

/** An edition's dates say nothing of a later year's meet that borrows its times. */
function publishedDates(publication: PublicationFacts, details: Partial<MeetDetails>) {
  const yearEnd = yearEndOf(publication);
  const given = [details.firstDay, details.entryDeadline, details.windowFrom, details.windowTo];
  const isBorrowed = yearEnd !== null && given.some((day) => day && day > yearEnd);
  return publication.type === 'motivational' || isBorrowed
    ? { validFrom: null, validTo: null, entryDeadline: null, meetStart: null }
    : publication;
}

const dayBefore = (day: string) => addDays(day, -1);

function qualifyingWindow(publication: PublicationFacts, details: Partial<MeetDetails>): QualifyingWindow {
  const { validFrom, validTo, entryDeadline, meetStart } = publishedDates(publication, details);
  const from = details.windowFrom ?? validFrom;
  const firstDay = details.firstDay ?? meetStart;
  const closings = [
    validTo ?? (details.entryDeadline ? null : entryDeadline),
    details.entryDeadline,
    firstDay && dayBefore(firstDay),
  ];
  const to = details.windowTo ?? closings.filter(Boolean).sort()[0] ?? null;
  if (to !== null || validFrom === null || details.windowFrom) return { from, to };
  // Published windows stay open for about a year or more, and none outlasts its edition's year.
  return { from, to: yearEndOf(publication), sureUntil: dayBefore(addYears(validFrom, 1)) };
}

export type MeetPlans = readonly (MeetDetails & { publicationId: string })[];

export const detailsOf = ({ id }: PublicationFacts, plans: MeetPlans): Partial<MeetDetails> =>
  plans.find((plan) => plan.publicationId === id) ?? {};

/** The window for reading a table: none for motivational times, and a meet's as the user's plan has it. */
export function windowOf(publication: PublicationFacts, plans: MeetPlans): QualifyingWindow {
  if (publication.type === 'motivational') return ANY_TIME;
  return qualifyingWindow(publication, detailsOf(publication, plans));
}

function possibleStarts(publication: PublicationFacts, today: string) {
  const inAYear = dayBefore(addYears(today, 1));
  const yearEnd = yearEndOf(publication) ?? inAYear;
  return { from: today, to: yearEnd < today ? today : yearEnd < inAYear ? yearEnd : inAYear };
}

export function targetMeet(
  publication: Publication,
  details: Partial<MeetDetails>,
  today: string,
): TargetMeet {
  const published = publishedDates(publication, details);
  const firstDay = details.firstDay ?? published.meetStart;
  return {
    publication,
    name: details.name ?? publication.name,
    firstDay,
    entryDeadline: details.entryDeadline ?? published.entryDeadline,
    window: qualifyingWindow(publication, details),
    courses:
      details.courses ?? COURSES.filter((course) => publication.sets.some((set) => set.course === course)),
    level: details.level ?? null,
    startsBetween: firstDay ? { from: firstDay, to: firstDay } : possibleStarts(publication, today),
  };
}
