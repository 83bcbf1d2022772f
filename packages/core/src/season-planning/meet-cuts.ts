import { compareEvents, COURSES, isRelay, pairedEvent } from '../event.ts';
import type { Sex } from '../sex.ts';
import { tableFor, type Cut } from '../standards/cuts.ts';
import { isBonusLevel } from '../standards/levels.ts';
import type { Publication } from '../standards/publication.ts';
import { remember } from '../standards/remember.ts';
import { courseOf, type TargetMeet } from './meet.ts';

/** The way into an event with a time from one course. */
export interface EntryCut {
  cut: Cut;
  /** Slowest first. */
  bonusCuts: Cut[];
  /** A time in a course that the meet does not accept cannot qualify, but can still bar. */
  isAccepted: boolean;
}

export const eventAtMeet = (meet: TargetMeet, event: string): string => pairedEvent(event, courseOf(meet));

function buildEntryCuts(meet: TargetMeet, sex: Sex, age: number): Map<string, EntryCut[]> {
  const { publication, courses, level } = meet;
  const isBonus = (cut: Cut) => cut.level !== level && isBonusLevel(publication, cut.level);
  const events = new Map<string, EntryCut[]>();
  for (const course of new Set([...courses, ...COURSES])) {
    for (const [raced, cuts] of tableFor(publication, { sex, course, age })) {
      const cut = cuts.find((each) => (level ? each.level === level : !isBonus(each)));
      const event = eventAtMeet(meet, raced);
      const known = events.get(event);
      const isAccepted = courses.includes(course);
      if (!cut || isRelay(event) || !(isAccepted || known)) continue;
      events.set(event, [...(known ?? []), { cut, bonusCuts: cuts.filter(isBonus), isAccepted }]);
    }
  }
  return new Map([...events].sort(([a], [b]) => compareEvents(a, b)));
}

// By publication, since each screen and swimmer makes its own `TargetMeet` of the same one.
const builtFor = remember<Publication, Map<string, Map<string, EntryCut[]>>>(() => new Map());

/** A meet's individual events for a sex and age, in programme order, each with its courses in order of preference. */
export function entryCuts(meet: TargetMeet, sex: Sex, age: number): ReadonlyMap<string, EntryCut[]> {
  const built = builtFor(meet.publication);
  const key = `${sex} ${age} ${meet.courses.join()} ${meet.level ?? ''}`;
  const events = built.get(key) ?? buildEntryCuts(meet, sex, age);
  built.set(key, events);
  return events;
}
