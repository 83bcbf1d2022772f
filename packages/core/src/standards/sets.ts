import { bandName, compareBands, type AgeBand } from '../age-group.ts';
import { compareEvents } from '../event.ts';
import { slugOf } from '../names.ts';
import type { StandardSet, StandardTime } from './publication.ts';

/** Such as "usas-futures-2026-scy-f-18-under". Users save these, so the form never changes. */
export const setIdOf = (scope: Omit<StandardSet, 'id' | 'times'> & { publicationId: string }): string =>
  `${scope.publicationId}-${slugOf(`${scope.course} ${scope.sex} ${bandName(scope)}`)}`;

/** Programme order, slowest level first. */
export const compareTimes = (a: StandardTime, b: StandardTime): number =>
  compareEvents(a.event, b.event) || b.timeCs - a.timeCs;

/** Each age band once, youngest first. */
export const bandsOf = (sets: readonly AgeBand[]): AgeBand[] =>
  [...new Map(sets.map(({ ageMin, ageMax }) => [`${ageMin}-${ageMax}`, { ageMin, ageMax }])).values()].sort(
    compareBands,
  );
