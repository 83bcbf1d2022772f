import { ageRangeOn, type BirthWindow } from '../age.ts';
import { groupsOf } from '../groups.ts';
import { nameWords, slugOf } from '../names.ts';
import type { Sex } from '../sex.ts';
import { nameLikeness, nameParts } from './name-likeness.ts';

/** Someone as a file wrote them. */
export interface FilePerson {
  name: string;
  sex: Sex | null;
  age: number | null;
  team: string | null;
  teamCode?: string | null;
  birthDate?: string | null;
  memberId?: string | null;
  /** Tells the meets of a file apart. A swimmer is one person in each. */
  meet?: number | null;
}

/** One of the space's swimmers. */
export interface KnownSwimmer {
  id: string;
  name: string;
  sex: Sex;
  birth: BirthWindow | null;
  /** Names and codes of the teams that they have swum for. */
  teams: readonly string[];
  memberId?: string | null;
}

/** What the user said when asked "Is this Leo?". */
export interface NameAnswer {
  swimmerId: string;
  /** The person's `writtenAs`. */
  writtenAs: string;
  isSame: boolean;
}

export interface PersonMatch<Person> {
  person: Person;
  swimmerId: string;
  /** Otherwise the user is asked. */
  isSure: boolean;
}

/** Names a person from one file to the next. It leaves out the age, which changes. */
export const writtenAs = ({ name, team }: FilePerson): string => `${slugOf(name)}/${slugOf(team ?? '')}`;

export const isUnattached = (team: string): boolean => /^(un|unat\w*)\b/i.test(team);

/** Printed results give a team's code or the start of its name: "OTTR" or "Otter Swim Cl". */
export function isSameTeam(a: string, b: string): boolean {
  const [short = '', long = ''] = [a, b].map(slugOf).sort((x, y) => x.length - y.length);
  const initials = nameWords(long).map((word) => word[0]);
  return short === long || (short.length >= 8 && long.startsWith(short)) || short === initials.join('');
}

/** Null where either side does not say. */
function teamAgrees({ team, teamCode }: FilePerson, { teams }: KnownSwimmer): boolean | null {
  const clubs = (names: readonly (string | null | undefined)[]) =>
    names.flatMap((name) => (name && !isUnattached(name) ? name : []));
  const [written, known] = [clubs([team, teamCode]), clubs(teams)];
  if (written.length === 0 || known.length === 0) return null;
  return written.some((name) => known.some((other) => isSameTeam(name, other)));
}

/** 0 where the age fits, and null where either side does not say. Another birth date counts as a year. */
function yearsOff({ age, birthDate }: FilePerson, { birth }: KnownSwimmer, ageDate: string): number | null {
  if (!birth) return null;
  if (birthDate && birthDate >= birth.earliest && birthDate <= birth.latest) return 0;
  const written = birthDate ? ageRangeOn({ earliest: birthDate, latest: birthDate }, ageDate).min : age;
  if (written === null) return null;
  const { min, max } = ageRangeOn(birth, ageDate);
  return Math.max(min - written, written - max, birthDate ? 1 : 0);
}

/** Weakest first. `told` is the user's own word, or an equal member id. */
const STRENGTH = { none: 0, near: 1, sure: 2, told: 3 };

function strengthOf(
  person: FilePerson,
  swimmer: KnownSwimmer,
  { name, ageDate, answer }: { name: ReturnType<typeof nameLikeness>; ageDate: string; answer?: boolean },
): number {
  if (answer === false) return STRENGTH.none;
  if (person.memberId && person.memberId === swimmer.memberId) return STRENGTH.told;
  const years = yearsOff(person, swimmer, ageDate);
  // Leagues take ages on different days, so a year off may still be the same swimmer.
  if ((person.sex && person.sex !== swimmer.sex) || Number(years) > 1) return STRENGTH.none;
  if (answer) return years ? STRENGTH.sure : STRENGTH.told;
  const team = teamAgrees(person, swimmer);
  if (name === 'same') {
    const isContradicted = Boolean(years) || team === false || Boolean(person.memberId && swimmer.memberId);
    return !isContradicted && (years === 0 || team) ? STRENGTH.sure : STRENGTH.near;
  }
  const isWorthAsking =
    name === 'close' ? !years || team : name === 'family' && !years && (team ?? years === 0);
  return isWorthAsking ? STRENGTH.near : STRENGTH.none;
}

interface Candidate<Person> {
  person: Person;
  swimmerId: string;
  strength: number;
}

/** Of each group of rivals the strongest remain. Where those are different people, the user must say. */
function strongest<Person>(groups: Candidate<Person>[][], whoOf: (candidate: Candidate<Person>) => string) {
  return groups.flatMap((rivals) => {
    const top = Math.max(...rivals.map(({ strength }) => strength));
    const best = rivals.filter(({ strength }) => strength === top);
    const isTied = top === STRENGTH.sure && new Set(best.map(whoOf)).size > 1;
    return isTied ? best.map((each) => ({ ...each, strength: STRENGTH.near })) : best;
  });
}

/**
 * Finds the space's swimmers among a file's people. A match is sure where the name is the same, the age or team
 * agrees, nothing disagrees and no rival fits as well. People who match nobody are left out.
 */
export function matchPeople<Person extends FilePerson>(
  people: readonly Person[],
  swimmers: readonly KnownSwimmer[],
  answers: readonly NameAnswer[],
  ageDateOf: (person: Person) => string,
): PersonMatch<Person>[] {
  const named = swimmers.map((swimmer) => ({ swimmer, parts: nameParts(swimmer.name) }));
  const answersTo = new Map(
    groupsOf(answers, (each) => each.writtenAs).map((all) => [all[0].writtenAs, all]),
  );

  const candidates = groupsOf(people, ({ name, team, memberId }) => `${name}/${team}/${memberId}`).flatMap(
    (rows) => {
      const first = rows[0];
      const [written, given] = [nameParts(first.name), answersTo.get(writtenAs(first))];
      return named.flatMap(({ swimmer, parts }) => {
        const name = nameLikeness(written, parts);
        const answer = given?.find(({ swimmerId }) => swimmerId === swimmer.id)?.isSame;
        if (!name && !answer && !(first.memberId && first.memberId === swimmer.memberId)) return [];
        return rows.flatMap((person) => {
          const strength = strengthOf(person, swimmer, { name, answer, ageDate: ageDateOf(person) });
          return strength === STRENGTH.none ? [] : { person, swimmerId: swimmer.id, strength };
        });
      });
    },
  );

  const onePerPerson = strongest(
    groupsOf(candidates, ({ person }) => person),
    ({ swimmerId }) => swimmerId,
  );
  return strongest(
    groupsOf(onePerPerson, ({ person, swimmerId }) => `${person.meet} ${swimmerId}`),
    ({ person }) => `${writtenAs(person)} ${person.age}`,
  ).map(({ person, swimmerId, strength }) => ({ person, swimmerId, isSure: strength > STRENGTH.near }));
}
