import { compareBands } from '../age-group.ts';
import { COURSES, isRelay } from '../event.ts';
import { zoneOf } from '../lsc.ts';
import { seasonInName } from '../standards/editions.ts';
import type { PublicationFacts, StandardSet, StandardType } from '../standards/publication.ts';
import { bandsOf, compareTimes, setIdOf } from '../standards/sets.ts';
import type { CutRow } from './rows.ts';

/** A user's table as it is stored. A null type, season or zone is worked out from the other facts. */
export interface OwnCuts extends Omit<PublicationFacts, 'series' | 'type' | 'isOwn'> {
  type: StandardType | null;
  times: CutRow[];
}

function setsOf(publicationId: string, rows: readonly CutRow[]): StandardSet[] {
  const sets = new Map<string, StandardSet>();
  for (const { sex, course, ageMin, ageMax, event, level, timeCs, ceilingCs = null } of rows) {
    const scope = { sex, course, ageMin, ageMax };
    const key = JSON.stringify(scope);
    const set = sets.get(key) ?? { ...scope, id: setIdOf({ ...scope, publicationId }), times: [] };
    set.times.push({ event, level, timeCs, ceilingCs });
    sets.set(key, set);
  }
  for (const { times } of sets.values()) times.sort(compareTimes);
  return [...sets.values()].sort((a, b) => compareBands(a, b) || (a.id < b.id ? -1 : 1));
}

/** A user's table in the shape of a bundled publication, so that every rule takes both alike. */
export function ownPublication({ times, ...facts }: OwnCuts) {
  const zone = facts.zone ?? zoneOf(facts.lsc);
  const sets = setsOf(facts.id, times);
  return {
    ...facts,
    isOwn: true,
    // With no series it can never stand in for the motivational ladder or a national meet.
    series: null,
    type: facts.type ?? (facts.lsc ? 'lsc' : zone ? 'zone' : 'championship'),
    season: facts.season ?? seasonInName(facts.name),
    zone,
    courses: COURSES.filter((course) => sets.some((set) => set.course === course)),
    ageBands: bandsOf(sets),
    hasRelays: times.some(({ event }) => isRelay(event)),
    sets,
  };
}

/** The UUID with which the id of an own table's set begins. */
export const ownIdOfSet = (setId: string): string => setId.slice(0, 36);
