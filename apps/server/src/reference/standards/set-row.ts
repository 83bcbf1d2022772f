import type { AgeBand } from '@swimtrack/core/age-group';
import { isRelay } from '@swimtrack/core/event';
import type { StandardTime } from '@swimtrack/core/standards/publication';
import { compareTimes } from '@swimtrack/core/standards/sets';
import type { Tables } from '../../db/tables.ts';
import { digestOf } from '../../digest.ts';

export type SetRow = Omit<Tables['standardSets'], 'bundled'>;
export type SetScope = Pick<SetRow, 'publicationId' | 'course' | 'sex'> & AgeBand;

type GivenTime = Omit<StandardTime, 'ceilingCs'> & { ceilingCs?: number | null };

/** Of two times for one event and level, the later stands. */
export function timesColumns(
  given: readonly GivenTime[],
): Pick<SetRow, 'times' | 'timesDigest' | 'hasRelays'> {
  const times = new Map<string, StandardTime>();
  for (const { event, level, timeCs, ceilingCs = null } of given) {
    times.set(`${event} ${level}`, { event, level, timeCs, ceilingCs });
  }
  const json = JSON.stringify([...times.values()].sort(compareTimes));
  return {
    times: json,
    timesDigest: digestOf(json),
    hasRelays: Number(given.some(({ event }) => isRelay(event))),
  };
}

/** Whether some swimmer would fall in both sets. */
export const overlap = (a: SetScope, b: SetScope): boolean =>
  a.publicationId === b.publicationId &&
  a.course === b.course &&
  a.sex === b.sex &&
  Math.max(a.ageMin ?? 0, b.ageMin ?? 0) <= Math.min(a.ageMax ?? Infinity, b.ageMax ?? Infinity);
