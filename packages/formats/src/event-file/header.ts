import { courseOfLetter } from '@swimtrack/core/event';
import type { EventFile } from '@swimtrack/core/meet-entries/event-file';
import type { Line } from './line.ts';

export type Header = Omit<EventFile, 'sessions' | 'events' | 'guessed' | 'warnings'>;

/** `dates` is where the first day, last day, age-up date and course letters start. */
function commonFacts(line: Line, dates: number, venue: number) {
  const startDate = line.date(dates);
  if (!startDate) throw line.unreadable(dates, "the meet's first day");
  // "YLS" is a yards meet that takes times from the other two courses, and "YO" one that takes only yards.
  const courses = [...new Set(line.text(dates + 3).toUpperCase())].flatMap(
    (letter) => courseOfLetter(letter) ?? [],
  );
  const [course] = courses;
  if (!course) throw line.unreadable(dates + 3, 'a course (Y, S or L)');
  return {
    name: line.text(0) || 'Unnamed meet',
    venue: line.text(venue) || null,
    startDate,
    endDate: line.date(dates + 1),
    ageUpDate: line.date(dates + 2),
    course,
    courses,
  };
}

export const readEv3Header = (line: Line): Header => ({
  type: 'ev3',
  ...commonFacts(line, 2, 1),
  surcharges: { teamCents: line.cents(6), swimmerCents: line.cents(7), facilityCents: line.cents(8) },
  altitudeFeet: line.count(15),
  timesSince: line.date(16),
  limits: line.limits(18),
  entryDeadline: line.date(23),
  city: line.text(26) || null,
  state: line.text(27) || null,
  lsc: line.text(30) || null,
});

export const readHyvHeader = (line: Line): Header => ({
  type: 'hyv',
  ...commonFacts(line, 1, 5),
  surcharges: { teamCents: null, swimmerCents: null, facilityCents: null },
  limits: { total: null, individual: null, relay: null },
  altitudeFeet: null,
  timesSince: null,
  entryDeadline: null,
  city: null,
  state: null,
  lsc: null,
});
