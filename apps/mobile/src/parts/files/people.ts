import type { FileSwimmer } from '@swimtrack/api/file-rows';
import { privateSwimmer, type PrivateSwimmer } from '@swimtrack/api/saved-swimmers';
import { birthdayProblem } from '@swimtrack/core/own-times/checks';
import { matchPeople, type FilePerson, type KnownSwimmer } from '@swimtrack/core/own-times/who-is-who';
import type { Sex } from '@swimtrack/core/sex';
import { useMemo } from 'react';
import { useNameAnswers } from '@/resources/name-answers';
import { isSaved, useSavedProfiles, type SwimmerProfile } from '@/resources/swimmers';
import { withData, type Loadable } from '@/sync/loadable';

export interface Found<Person> {
  person: Person;
  profile: SwimmerProfile;
  /** Otherwise show `IsThis`. */
  isSure: boolean;
}

function asKnown({ swimmer, birth, sources }: SwimmerProfile): KnownSwimmer {
  const { teamCode, memberId } = isSaved(swimmer) ? swimmer : {};
  const teams = new Set([swimmer.teamName, teamCode, ...sources.kept.map(({ teamName }) => teamName)]);
  return { ...swimmer, birth, memberId, teams: [...teams].flatMap((team) => team ?? []) };
}

/**
 * The space's swimmers among a file's people, who may be any rows with a name, sex, age and team. Pass a stable
 * array. `ageDate` is the day on which the ages held, or a stable function that gives it.
 */
export function useFoundSwimmers<Person extends FilePerson>(
  people: readonly Person[],
  ageDate: string | ((person: Person) => string),
): Loadable<Found<Person>[]> {
  const saved = useSavedProfiles();
  const remembered = useNameAnswers();
  const [profiles, answers] = [saved.data, remembered.data];
  const found = useMemo(() => {
    if (!profiles || !answers) return undefined;
    const byId = new Map(profiles.map((profile) => [profile.swimmer.id, profile]));
    const ageDateOf = typeof ageDate === 'string' ? () => ageDate : ageDate;
    return matchPeople(people, profiles.map(asKnown), answers, ageDateOf).flatMap(
      ({ swimmerId, ...match }) => {
        const profile = byId.get(swimmerId);
        return profile ? { ...match, profile } : [];
      },
    );
  }, [people, profiles, answers, ageDate]);
  return withData([saved, remembered], found);
}

/** Someone in a file as a swimmer to add. A detail that could not be saved is left out. */
export function newSwimmerFrom(
  person: FilePerson & Partial<Pick<FileSwimmer, 'lsc' | 'birthYear'>>,
  sex: Sex,
  ageDate: string,
): PrivateSwimmer {
  const { shape } = privateSwimmer;
  const birthday = shape.birthday.safeParse(person.birthDate).data;
  return {
    name: person.name.slice(0, 200),
    sex,
    birthday: birthday && !birthdayProblem(birthday, ageDate) ? birthday : null,
    birthYear: shape.birthYear.safeParse(person.birthYear).data,
    seenAge: shape.seenAge.safeParse({ date: ageDate, age: person.age }).data,
    teamName: shape.teamName.safeParse(person.team).data,
    teamCode: shape.teamCode.safeParse(person.teamCode).data,
    lsc: shape.lsc.safeParse(person.lsc).data,
    memberId: shape.memberId.safeParse(person.memberId).data,
  };
}
