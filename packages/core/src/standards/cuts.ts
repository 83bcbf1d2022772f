import { bandIncludes, type AgeBand } from '../age-group.ts';
import type { Course } from '../event.ts';
import type { EventSex } from '../sex.ts';
import type { Publication, StandardSet, StandardTime } from './publication.ts';
import { remember } from './remember.ts';

/** A standard time with the table that it comes from. */
export interface Cut extends StandardTime, AgeBand {
  setId: string;
  course: Course;
}

export interface TableScope {
  sex: EventSex;
  course: Course;
  /** With no age, only open tables apply. */
  age: number | null;
}

export const meetsCut = (timeCs: number, cutCs: number): boolean => timeCs <= cutCs;

export const bandApplies = (band: AgeBand, age: number | null): boolean =>
  age === null ? band.ageMin === null && band.ageMax === null : bandIncludes(band, age);

const widthOf = ({ ageMin, ageMax }: AgeBand) => (ageMax ?? 200) - (ageMin ?? 0);

/** Narrowest band first. Bands can overlap: an open qualifying table beside 18-and-under bonus times. */
const setsFor = ({ sets }: Publication, { sex, course, age }: TableScope): StandardSet[] =>
  sets
    .filter((set) => set.sex === sex && set.course === course && bandApplies(set, age))
    .sort((a, b) => widthOf(a) - widthOf(b));

/** A set, then the wider ones that apply to all of its ages too. */
const setsCovering = (publication: Publication, set: StandardSet): StandardSet[] => [
  set,
  ...setsFor(publication, { ...set, age: set.ageMin ?? 0 }).filter(
    (other) => other.id !== set.id && bandIncludes(other, set.ageMax ?? Infinity),
  ),
];

/** The cuts of each event, slowest first. Where two sets give the same level, the earlier set wins. */
export function cutsByEvent(sets: readonly StandardSet[]): Map<string, Cut[]> {
  const events = new Map<string, Cut[]>();
  for (const { id: setId, course, ageMin, ageMax, times } of sets) {
    for (const time of times) {
      const cuts = events.get(time.event) ?? [];
      if (cuts.some((cut) => cut.level === time.level)) continue;
      events.set(time.event, [...cuts, { ...time, setId, course, ageMin, ageMax }]);
    }
  }
  for (const cuts of events.values()) cuts.sort((a, b) => b.timeCs - a.timeCs);
  return events;
}

const cutsOfSets = remember((publication: Publication) =>
  remember((set: StandardSet) => cutsByEvent(setsCovering(publication, set))),
);

/** A table's cuts by event, with those of any wider table that applies to all of its ages. */
export const cutsOfSet = (publication: Publication, set: StandardSet): ReadonlyMap<string, readonly Cut[]> =>
  cutsOfSets(publication)(set);

const tablesOf = remember<Publication, Map<string, Map<string, Cut[]>>>(() => new Map());

/** Every cut that applies to a sex, course and age, by event. */
export function tableFor(publication: Publication, scope: TableScope): ReadonlyMap<string, readonly Cut[]> {
  const tables = tablesOf(publication);
  const key = scope.sex + scope.course + scope.age;
  const table = tables.get(key) ?? cutsByEvent(setsFor(publication, scope));
  tables.set(key, table);
  return table;
}

/** Slowest first. */
export const cutsFor = (publication: Publication, scope: TableScope, event: string): readonly Cut[] =>
  tableFor(publication, scope).get(event) ?? [];
