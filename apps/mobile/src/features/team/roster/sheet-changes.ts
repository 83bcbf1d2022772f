import type { FileSwimmer } from '@swimtrack/api/file-rows';
import type { SwimmerToAdd } from '@swimtrack/api/kept-swims';
import { MAX_GROUP_LENGTH, MAX_MEMBER_ID_LENGTH, type RosterChange } from '@swimtrack/api/roster';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { toTypedDate } from '@swimtrack/core/calendar';
import { groupNamed } from '@swimtrack/core/club/training-groups';
import { groupsOf } from '@swimtrack/core/groups';
import { slugOf } from '@swimtrack/core/names';
import { birthdayProblem } from '@swimtrack/core/own-times/checks';
import type { Sex } from '@swimtrack/core/sex';
import { randomUUID } from 'expo-crypto';
import { newSwimmerFrom, type Found } from '@/parts/files/people';
import { joinFacts } from '@/ui/wording';
import { birthdayOf } from '../club/club-swimmers';

/** A sheet's people, each once, with every group spelt as the roster or the sheet first has it. */
export function peopleOfSheets(rows: readonly FileSwimmer[], knownGroups: readonly string[]): FileSwimmer[] {
  const names = [...knownGroups];
  const sameRows = groupsOf(rows, ({ name, birthDate, age, memberId }) =>
    [slugOf(name), birthDate, age, memberId].join(),
  );
  return sameRows.map(([person]) => {
    const group = groupNamed(person.group?.slice(0, MAX_GROUP_LENGTH) ?? '', names);
    if (group && !names.includes(group)) names.push(group);
    return { ...person, group, memberId: person.memberId?.slice(0, MAX_MEMBER_ID_LENGTH) ?? null };
  });
}

export interface Update {
  name: string;
  change: RosterChange;
  /** Such as "Silver → Gold". Empty where the sheet says nothing new. */
  words: string;
}

const fromTo = (was: string | null | undefined, now: string) => (was ? `${was} → ${now}` : now);

/** What a row says of someone on the roster. A blank cell changes nothing. */
export function updateFrom({ person, profile }: Found<FileSwimmer>, today: string): Update {
  const swimmer = profile.swimmer as SavedSwimmer;
  const born = birthdayOf(swimmer);
  const ifNew = (value: string | null, held: string | null | undefined) =>
    value && value !== held ? value : undefined;
  const [trainingGroup, memberId] = [
    ifNew(person.group, swimmer.trainingGroup),
    ifNew(person.memberId, swimmer.memberId),
  ];
  const written = ifNew(person.birthDate, born);
  const problem = written && birthdayProblem(written, today, profile.swims);
  const birthday = problem ? undefined : written;
  return {
    name: swimmer.name,
    change: {
      swimmerId: swimmer.id,
      ...(trainingGroup && { trainingGroup }),
      ...(memberId && { memberId }),
      ...(birthday && { birthday }),
    },
    words: joinFacts(
      trainingGroup && fromTo(swimmer.trainingGroup, trainingGroup),
      birthday && `born ${fromTo(born && toTypedDate(born), toTypedDate(birthday))}`,
      memberId && `id ${fromTo(swimmer.memberId, memberId)}`,
      problem && `birthday left out: ${problem.toLowerCase()}`,
    ),
  };
}

export function addition(person: FileSwimmer, sex: Sex, today: string): [SwimmerToAdd, RosterChange] {
  const id = randomUUID();
  return [
    { ...newSwimmerFrom(person, sex, today), id },
    { swimmerId: id, trainingGroup: person.group },
  ];
}
