import type { Feed } from '@swimtrack/api/feed/feed';
import { ageOn, birthWindow } from '@swimtrack/core/age';
import { yearOf } from '@swimtrack/core/calendar';
import type { Entrant, MeetResults } from '@swimtrack/formats/batch';
import type { Row } from '../../db/tables.ts';
import { digestText } from '../../digest.ts';
import { birthDateInId, lookupKeys } from './keys.ts';

export type EntrantRow = Row<'entrants'>;

/** An entrant whom no earlier file wrote in just this way, so that their swimmer has to be found. */
export interface Newcomer {
  row: EntrantRow;
  entrant: Entrant;
  meet: MeetResults;
  /** The entrants of its meet in this file whose swimmer is known so far. */
  field: Set<EntrantRow>;
}

const FEED_PREFIX = 'feed:';

export const feedEntrantId = (swimmerId: string) => FEED_PREFIX + swimmerId;
export const isFromFile = (entrantId: string | null | undefined) =>
  !!entrantId && !entrantId.startsWith(FEED_PREFIX);

export function entrantOfFeed(swimmer: NonNullable<Feed['swimmers']>[number], swimmerId: string): EntrantRow {
  const [givenName = '', ...rest] = swimmer.name.split(/\s+/);
  const birthDate = swimmer.birthDate ?? null;
  const birthYear = birthDate ? yearOf(birthDate) : (swimmer.birthYear ?? null);
  const written = { givenName, familyName: rest.join(' '), birthDate, memberId: swimmer.memberId ?? null };
  const born = birthWindow({ birthDate, birthYear });
  return {
    id: feedEntrantId(swimmer.id),
    swimmerId,
    homeId: swimmer.id,
    name: swimmer.name,
    preferredName: null,
    middleInitial: null,
    middleName: null,
    sex: swimmer.sex,
    birthYear,
    bornFrom: born?.earliest ?? null,
    bornTo: born?.latest ?? null,
    teamId: swimmer.teamId ?? null,
    lsc: swimmer.lsc ?? null,
    ageGroup: swimmer.ageGroup ?? null,
    zone: swimmer.zone ?? null,
    firstImportId: null,
    homeTeamId: null,
    ...written,
    ...lookupKeys(written),
  };
}

/**
 * Entry programs insist on a birth date, so someone who lacks it types one, most often a 1 January. An eight-year-old
 * "born 01/01/2001" shows that by her stated age. Beside any other date, an age a few years off is just out of date.
 */
function hasFalseBirthDate({ birthDate, age }: Entrant, { ageDate }: MeetResults): boolean {
  if (!birthDate || !age || !ageDate) return false;
  return Math.abs(ageOn(birthDate, ageDate) - age) > (birthDate.endsWith('-01-01') ? 1 : 5);
}

/** Gives the same object if it has none. */
export function withoutFalseBirthDates(meet: MeetResults): MeetResults {
  if (!meet.entrants.some((entrant) => hasFalseBirthDate(entrant, meet))) return meet;
  const entrants = meet.entrants.map((entrant) =>
    hasFalseBirthDate(entrant, meet) ? { ...entrant, birthDate: null, birthYear: null } : entrant,
  );
  return { ...meet, entrants };
}

/**
 * The ids of a meet's entrants. Whoever is written the same way again has the same id, and so is the same
 * swimmer, whatever the operator has merged or split since. Where the writing says too little for that
 * (no birth date), the id holds for that meet only, or in a sheet for that year.
 */
export function entrantIds(meet: MeetResults): string[] {
  const when = meet.coverage === 'some-rows' ? yearOf(meet.startDate) : meet.startDate;
  const seen = new Map<string, number>();
  return meet.entrants.map((entrant) => {
    const { givenName, familyName, preferredName, middleInitial, sex, memberId, team, lsc } = entrant;
    const birth = entrant.birthDate ?? `${entrant.birthYear} ${entrant.age} ${when}`;
    const text = [
      givenName,
      familyName,
      preferredName,
      middleInitial,
      sex,
      birth,
      memberId,
      team?.code,
      team?.name,
      lsc,
    ].join('\0');
    // Namesakes of whom a file says nothing else are told apart by their order in it.
    const earlier = seen.get(text) ?? 0;
    seen.set(text, earlier + 1);
    return digestText(text + earlier, 20);
  });
}

/** The row of an entrant whose swimmer and team are yet to be found. */
export function entrantOfFile(id: string, entrant: Entrant, meet: MeetResults): EntrantRow {
  const {
    givenName,
    familyName,
    preferredName,
    middleInitial,
    sex,
    birthDate,
    birthYear,
    age,
    memberId,
    lsc,
  } = entrant;
  const knownDate = birthDate ?? birthDateInId(memberId, meet.startDate);
  const born = birthWindow({
    birthDate: knownDate,
    birthYear: birthYear ?? (age && !meet.ageDate ? yearOf(meet.startDate) - age : null),
    sightings: age && meet.ageDate ? [{ date: meet.ageDate, age }] : [],
  });
  return {
    id,
    swimmerId: '',
    homeId: '',
    name: `${givenName} ${familyName}`.trim(),
    givenName,
    familyName,
    preferredName,
    middleInitial,
    middleName: entrant.middleName ?? null,
    sex,
    birthDate,
    birthYear,
    bornFrom: born?.earliest ?? null,
    bornTo: born?.latest ?? null,
    memberId,
    teamId: null,
    homeTeamId: null,
    firstImportId: null,
    lsc,
    ageGroup: null,
    zone: null,
    ...lookupKeys({ givenName, familyName, birthDate: knownDate, memberId }),
  };
}
