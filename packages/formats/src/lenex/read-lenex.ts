import type { Entrant, MeetResults } from '../batch.ts';
import { birthOf } from '../meet/dates.ts';
import { memberIdOf } from '../meet/member-id.ts';
import { ENTRIES_NOTE, skipUnknownSwimmer } from '../meet/notes.ts';
import { affiliationOf, NO_TEAM, type Affiliation } from '../meet/team.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { childrenOf, faultAt, parseDocument, placeOf, type Element } from './document.ts';
import { readEvents, sessionDate } from './events.ts';
import { eventOfResult, readRelay, readSwim } from './results.ts';
import { parseCourse, parseDate, textOf } from './values.ts';

const FEET_PER_METRE = 3.281;

/** Reads Lenex 3, the XML format of most of the world outside the United States. */
export function readLenex(bytes: Uint8Array, context: ReadContext): MeetResults[] {
  const lenex = parseDocument(bytes, context);
  const meets = childrenOf(lenex, 'MEET');
  if (meets.length === 0) throw new ReadError('this Lenex file holds no meet');
  const created = textOf(lenex, 'created');
  const date = parseDate(created);
  const writtenAt = date && date + (/T[0-2]\d:[0-5]\d/.exec(created)?.[0] ?? '');
  return meets.flatMap((meet) => readMeet(meet, writtenAt, context) ?? []);
}

const hasResult = (element: Element): boolean =>
  element.name === 'RESULT' || element.children.some(hasResult);

function readMeet(meet: Element, writtenAt: string | null, context: ReadContext): MeetResults | null {
  const name = textOf(meet, 'name');
  if (!hasResult(meet)) {
    context.note(ENTRIES_NOTE);
    return null;
  }
  const dates = childrenOf(meet, 'SESSION')
    .flatMap((session) => sessionDate(session) ?? [])
    .sort();
  const [startDate] = dates;
  if (!name || !startDate)
    throw faultAt(
      meet,
      `the meet has no ${name ? 'SESSION with a day of the calendar (YYYY-MM-DD)' : 'name'}`,
    );
  const events = readEvents(meet, context);
  const clubs = childrenOf(meet, 'CLUB');
  const entrants: Entrant[] = [];
  const athletes = new Map<string, Entrant>();
  for (const club of clubs) {
    const affiliation = readClub(club);
    for (const athlete of childrenOf(club, 'ATHLETE')) {
      const entrant = readEntrant(athlete, affiliation, startDate, context);
      if (!entrant) continue;
      entrants.push(entrant);
      athletes.set(textOf(athlete, 'athleteid'), entrant);
      for (const result of childrenOf(athlete, 'RESULT'))
        readSwim(result, eventOfResult(result, events), entrant, context);
    }
  }
  for (const relay of clubs.flatMap((club) => childrenOf(club, 'RELAY'))) {
    for (const result of childrenOf(relay, 'RESULT'))
      readRelay(result, eventOfResult(result, events), athletes, context);
  }
  const course =
    parseCourse(textOf(meet, 'course')) ?? [...events.values()].find((each) => each.course)?.course;
  if (!course) {
    context.note(`${name} was not swum in a pool of 25 yards, 25 metres or 50 metres.`);
    return null;
  }
  const altitude = Math.round(Number(textOf(meet, 'altitude')) * FEET_PER_METRE);
  const altitudeFeet = altitude > 0 && altitude < 30_000 ? altitude : null;
  const endDate = dates.at(-1) ?? null;
  return {
    name,
    startDate,
    endDate,
    course,
    ageDate: null,
    altitudeFeet,
    writtenAt,
    coverage: 'whole-teams',
    entrants,
  };
}

/** A region is an LSC only in the United States. Elsewhere its code would pass for an unrelated one. */
function readClub(club: Element): Affiliation {
  if (textOf(club, 'type') === 'UNATTACHED') return NO_TEAM;
  const lsc = textOf(club, 'nation') === 'USA' ? textOf(club, 'region').slice(0, 20) : '';
  return affiliationOf(textOf(club, 'code'), textOf(club, 'name'), lsc);
}

function readEntrant(
  athlete: Element,
  { team, lsc }: Affiliation,
  meetDate: string,
  context: ReadContext,
): Entrant | null {
  const sex = textOf(athlete, 'gender');
  const givenName = textOf(athlete, 'firstname');
  const familyName = `${textOf(athlete, 'nameprefix')} ${textOf(athlete, 'lastname')}`.trim();
  if ((sex !== 'F' && sex !== 'M') || !(givenName || familyName)) {
    childrenOf(athlete, 'RESULT').forEach(() => skipUnknownSwimmer(placeOf(athlete), context));
    return null;
  }
  const { birthDate, birthYear } = birthOf(parseDate(textOf(athlete, 'birthdate')), meetDate);
  return {
    givenName,
    familyName,
    preferredName: null,
    middleInitial: null,
    sex,
    // 1 January stands for a year whose day is unknown or withheld.
    birthDate: birthDate?.endsWith('-01-01') ? null : birthDate,
    birthYear,
    age: null,
    memberId: memberIdOf(textOf(athlete, 'license')),
    team,
    lsc,
    swims: [],
  };
}
