import { bandName, compareBands, type AgeBand } from '../age-group.ts';
import { compareDates } from '../calendar.ts';
import { compareCourses, compareEvents, isRelay, type Course } from '../event.ts';
import { nameWords } from '../names.ts';
import { EVENT_SEXES, type EventSex } from '../sex.ts';

export const RECORD_CATEGORIES = ['national', 'world', 'olympic', 'ncaa', 'lsc', 'other'] as const;
export type RecordCategory = (typeof RECORD_CATEGORIES)[number];

/** One record swim. Its date may be a year or a month alone. */
export interface Mark {
  timeCs: number;
  /** A relay's swimmers are separated by semicolons. Where they are unknown, this is the team. */
  holder: string;
  team: string | null;
  date: string | null;
  meet: string | null;
}

/** What a record is a record of. */
export interface RecordScope extends AgeBand {
  listId: string;
  course: Course;
  /** Null where the list does not say. */
  sex: EventSex | null;
  event: string;
}

/** The standing record, as first set. */
export interface SwimRecord extends RecordScope, Mark {
  /** Later swims of the same time, which share the record. */
  tiedWith: Mark[];
  /** Newest first. Neighbours need not be consecutive records. */
  previous: Mark[];
}

export const scopeKey = (scope: RecordScope): string =>
  [scope.listId, scope.course, scope.sex, bandName(scope), scope.event].join('|');

const sexOrder = ({ sex }: RecordScope) => (sex ? EVENT_SEXES.indexOf(sex) : -1);

export const compareScopes = (a: RecordScope, b: RecordScope): number =>
  compareCourses(a.course, b.course) ||
  sexOrder(a) - sexOrder(b) ||
  compareBands(a, b) ||
  compareEvents(a.event, b.event);

const oldestFirst = (a: Mark, b: Mark) => compareDates(a.date ?? '', b.date ?? '');
const toMark = ({ timeCs, holder, team, date, meet }: Mark): Mark => ({ timeCs, holder, team, date, meet });

/** The same for "Lee, Ann" and "Ann Lee". */
export const holderKey = (holder: string): string => nameWords(holder).sort().join(' ');

/** Leaves out a swim that another source gives with a fuller date. */
export function withoutRepeats<Swim extends RecordScope & Mark>(swims: Swim[]): Swim[] {
  const datesOf = new Map<string, string[]>();
  const keyed = swims.map((swim) => {
    const key = [scopeKey(swim), swim.timeCs, holderKey(swim.holder)].join();
    const dates = datesOf.get(key) ?? [];
    datesOf.set(key, dates);
    dates.push(swim.date ?? '');
    return { swim, dates, own: swim.date ?? '' };
  });
  return keyed.flatMap(({ swim, dates, own }) =>
    dates.some((date) => date !== own && date.startsWith(own)) ? [] : [swim],
  );
}

/** The fastest swim of each event is its record, whatever order the swims were stored in. */
export function recordsOf(swims: (RecordScope & Mark)[]): SwimRecord[] {
  const records = new Map<string, SwimRecord>();
  for (const swim of withoutRepeats(swims).sort((a, b) => a.timeCs - b.timeCs || oldestFirst(a, b))) {
    const record = records.get(scopeKey(swim));
    if (!record) records.set(scopeKey(swim), { ...swim, tiedWith: [], previous: [] });
    else (swim.timeCs === record.timeCs ? record.tiedWith : record.previous).push(toMark(swim));
  }
  for (const { previous } of records.values()) {
    previous.sort((a, b) => a.timeCs - b.timeCs || oldestFirst(b, a));
  }
  return [...records.values()].sort(compareScopes);
}

export const standingMarks = (record: SwimRecord): Mark[] => [toMark(record), ...record.tiedWith];

/** Every known swim that held the record, newest first. */
export const progressionOf = (record: SwimRecord): Mark[] => [
  ...standingMarks(record).reverse(),
  ...record.previous,
];

/** Who swam it: nobody for a relay known by its team alone. */
export function swimmersOf({ holder, team }: Mark, event: string): string[] {
  if (!isRelay(event)) return [holder];
  return holder === team ? [] : holder.split(';').map((name) => name.trim());
}
