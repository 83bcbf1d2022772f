import { ageRangeOn } from '@swimtrack/core/age';
import type { Course } from '@swimtrack/core/event';
import { nameWords } from '@swimtrack/core/names';
import type { RelayRace, RelaySwimmer } from '@swimtrack/core/relays/relay';
import { personalBests } from '@swimtrack/core/swim';
import type { SwimmerProfile } from '@/resources/swimmers';

export interface RelayMember extends RelaySwimmer {
  name: string;
  /** The birthday is unknown, and the swimmer may be a year older than `age`. */
  ageAssumed: boolean;
}

/** A swimmer with their present age and their best times in one course. */
export function memberOf(
  { swimmer, swims, birth }: SwimmerProfile,
  course: Course,
  today: string,
): RelayMember {
  const ages = birth && ageRangeOn(birth, today);
  const bests = personalBests(swims.filter((swim) => swim.course === course));
  return {
    id: swimmer.id,
    name: swimmer.name,
    sex: swimmer.sex,
    age: ages?.min ?? null,
    ageAssumed: ages?.min !== ages?.max,
    times: Object.fromEntries(bests.map(({ event, timeCs }) => [event, timeCs])),
  };
}

export const mayBeTooOld = ({ age, ageAssumed }: RelayMember, { ageMax }: RelayRace): boolean =>
  ageAssumed && age === ageMax;

const nameKey = (name: string) => nameWords(name).sort().join(' ') || name;

/** Two of one name are taken for one swimmer, who must not end up on two legs. */
export const isNamedIn = (squad: readonly RelayMember[], name: string): boolean =>
  squad.some((member) => nameKey(member.name) === nameKey(name));
