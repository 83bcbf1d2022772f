import { addDays, addYears, compareDates, yearOf } from '../calendar.ts';
import { altitudeAllowanceCs } from '../conversion/convert.ts';
import { COURSES, type Course } from '../event.ts';
import type { CutSwim } from '../standards/competitor.ts';
import { lastYearOf } from '../standards/editions.ts';
import { cutName } from '../standards/names.ts';
import type { Publication, PublicationFacts } from '../standards/publication.ts';
import { ANY_TIME, type QualifyingWindow } from '../standards/window.ts';
import type { Standing } from '../swim.ts';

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
  /** The day on which ages are taken, where that is not the first day. */
  ageDate: string | null;
  /** The meet takes a time from a high pool as swum, with no allowance. */
  ignoresAltitude: boolean;
}

/** A meet to aim for: a publication's cuts with the rules for using them. */
export interface TargetMeet {
  publication: Publication;
  /** False for a motivational table read by itself: any swim counts, at the age today. */
  isMeet: boolean;
  /** The user's plan for the meet, if there is one. */
  planId: string | null;
  name: string;
  firstDay: string | null;
  entryDeadline: string | null;
  window: QualifyingWindow;
  courses: Course[];
  level: string | null;
  /** The days on which ages may be taken: one day once the meet's date is known. */
  ageDays: { from: string; to: string };
  ignoresAltitude: boolean;
  /** The cuts are an earlier year's, and so only a guide to this meet's. */
  isPastEdition: boolean;
}

/** The course in which the meet is swum. */
export const courseOf = ({ courses }: TargetMeet): Course => courses[0] ?? 'SCY';

/** "Futures", "State Gold", or the name that the user gave the meet. */
export const meetCutName = ({ name, publication }: TargetMeet, level: string): string =>
  name === publication.name ? cutName(publication, level) : name;

/** A swim's time as a meet takes it: less the allowance, where it was swum at altitude. */
export function timeAtMeet(meet: TargetMeet, { event, timeCs, altitudeFeet }: Standing<CutSwim>): number {
  if (!altitudeFeet || meet.ignoresAltitude) return timeCs;
  const method = meet.publication.series?.startsWith('ncaa') ? 'ncaa' : 'colorado';
  return timeCs - altitudeAllowanceCs({ event, method, elevationFeet: altitudeFeet });
}

/** Only a meet's first day is known, and few last longer than this. */
const MEET_DAYS = 5;

export const isOver = ({ firstDay }: { firstDay: string | null }, today: string): boolean =>
  firstDay !== null && addDays(firstDay, MEET_DAYS) <= today;

/** Soonest first, then those with no date, then those that are over. */
export function compareMeets(a: { firstDay: string | null }, b: typeof a, today: string): number {
  const groupOf = (meet: typeof a) => (meet.firstDay === null ? 1 : isOver(meet, today) ? 2 : 0);
  const byDay = compareDates(a.firstDay ?? '', b.firstDay ?? '');
  return groupOf(a) - groupOf(b) || (groupOf(a) === 2 ? -byDay : byDay);
}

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

function possibleStarts(publication: PublicationFacts, today: string) {
  const inAYear = dayBefore(addYears(today, 1));
  const yearEnd = yearEndOf(publication) ?? inAYear;
  return { from: today, to: yearEnd < today ? today : yearEnd < inAYear ? yearEnd : inAYear };
}

export function targetMeet(
  publication: Publication,
  details: Partial<MeetDetails> & { id?: string },
  today: string,
): TargetMeet {
  const published = publishedDates(publication, details);
  const firstDay = details.firstDay ?? published.meetStart;
  const ageDate = details.ageDate ?? firstDay;
  return {
    publication,
    isMeet: true,
    planId: details.id ?? null,
    name: details.name ?? publication.name,
    firstDay,
    entryDeadline: details.entryDeadline ?? published.entryDeadline,
    window: qualifyingWindow(publication, details),
    courses:
      details.courses ?? COURSES.filter((course) => publication.sets.some((set) => set.course === course)),
    level: details.level ?? null,
    ageDays: ageDate ? { from: ageDate, to: ageDate } : possibleStarts(publication, today),
    ignoresAltitude: details.ignoresAltitude ?? false,
    isPastEdition: (lastYearOf(publication) ?? Infinity) < yearOf(firstDay ?? today),
  };
}

/** Motivational times on a day: any swim counts, as swum, at the age on that day. */
export const levelsMeet = (publication: Publication, day: string): TargetMeet => ({
  ...targetMeet(publication, { ageDate: day, ignoresAltitude: true }, day),
  isMeet: false,
  window: ANY_TIME,
});

export type MeetPlans = readonly (MeetDetails & { id: string; publicationId: string })[];

/** The rules by which a publication's tables are read: those of the user's next meet with these cuts. */
export function meetOfTable(publication: Publication, meetPlans: MeetPlans, today: string): TargetMeet {
  if (publication.type === 'motivational') return levelsMeet(publication, today);
  const [meetPlan = {}] = meetPlans
    .filter(({ publicationId }) => publicationId === publication.id)
    .sort((a, b) => compareMeets(a, b, today));
  return targetMeet(publication, meetPlan, today);
}
