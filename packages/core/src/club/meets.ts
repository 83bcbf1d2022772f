import { compareDates } from '../calendar.ts';
import { groupsOf } from '../groups.ts';
import { slugOf } from '../names.ts';
import { remember } from '../standards/remember.ts';
import type { ClubSwim, ClubSwimmer } from './club.ts';

/** The same for a meet's imported swims, those from a file and those typed. */
export const meetKey = (meet: Pick<ClubSwim, 'meetStartDate' | 'meetName'>): string =>
  `${meet.meetStartDate}-${slugOf(meet.meetName)}`;

/** A swimmer's swims by `meetKey`. */
export const swimsByMeet = remember((swims: readonly ClubSwim[]) => {
  const meets = new Map<string, ClubSwim[]>();
  for (const same of groupsOf(swims, (swim) => swim.meetStartDate + swim.meetName)) {
    const key = meetKey(same[0]);
    meets.set(key, [...(meets.get(key) ?? []), ...same]);
  }
  return meets;
});

export interface ClubMeet {
  key: string;
  name: string;
  startDate: string;
  swimmerCount: number;
}

/** The meets that any of the swimmers raced at, newest first. */
export function clubMeets(swimmers: readonly ClubSwimmer[]): ClubMeet[] {
  const meets = new Map<string, ClubMeet>();
  for (const { swims } of swimmers) {
    for (const [key, [swim]] of swimsByMeet(swims)) {
      const swimmerCount = (meets.get(key)?.swimmerCount ?? 0) + 1;
      if (swim) meets.set(key, { key, name: swim.meetName, startDate: swim.meetStartDate, swimmerCount });
    }
  }
  return [...meets.values()].sort(
    (a, b) => compareDates(b.startDate, a.startDate) || b.swimmerCount - a.swimmerCount,
  );
}
