import { bandIncludes, bandName } from '../age-group.ts';
import { formatDate } from '../calendar.ts';
import { eventName } from '../event.ts';
import { meetsCut } from '../standards/cuts.ts';
import { formatTime } from '../time.ts';
import {
  everyoneIn,
  fullName,
  swimmerKey,
  type EnteredRace,
  type EnteredRelay,
  type EnteredSwimmer,
  type Entries,
} from './entries.ts';
import type { EventFile, MeetEvent } from './event-file.ts';
import { excessesOf, LIMIT_NOUNS, type Limits } from './limits.ts';

export interface Rejection {
  /** `file` stops the whole file, `swimmer` one swimmer's entries, and `entry` one entry or relay. */
  scope: 'file' | 'swimmer' | 'entry';
  /** A swimmer's name or a relay's. Null for the file. */
  about: string | null;
  /** A sentence that makes sense without `about`. */
  message: string;
}

/** What is known of the host's rules. */
export type HostRules = Limits & Pick<EventFile, 'events' | 'courses' | 'entryDeadline' | 'timesSince'>;

const hasRepeat = (keys: unknown[]) => new Set(keys).size < keys.length;
const present = (causes: (string | false | null | undefined)[]) =>
  causes.filter((cause): cause is string => Boolean(cause));

function fileFaults({ writtenOn, contact, team, swimmers, relays }: Entries, rules: HostRules | null) {
  const races = [...swimmers.flatMap((swimmer) => swimmer.races), ...relays];
  const deadline = rules?.entryDeadline;
  return present([
    races.length === 0 && 'Nobody is entered in any event.',
    !(contact.name?.trim() && contact.phone?.match(/\d/)) &&
      "The file needs a contact's name and phone number.",
    (contact.phone?.replace(/\D/g, '').length ?? 0) > 12 && 'The phone number has more than 12 digits.',
    !team.code && `${team.name} has no team code.`,
    team.code && !/^[A-Za-z\d-]{1,5}$/.test(team.code) && 'A team code is at most five letters or digits.',
    !rules &&
      races.some(({ number }) => !number) &&
      'The entries have no event numbers, so the host may have to place them by hand.',
    deadline && writtenOn > deadline && `Entries closed on ${formatDate(deadline)}.`,
  ]);
}

/** One number can head several age groups. */
function eventOf(race: EnteredRace, rules: HostRules): MeetEvent | undefined {
  const numbered = rules.events.filter(({ number, event }) => number === race.number && event === race.event);
  return (
    numbered.find(({ ageMin, ageMax }) => ageMin === race.ageMin && ageMax === race.ageMax) ?? numbered[0]
  );
}

function seedFault(race: EnteredRace & { isBonus?: boolean }, { times }: MeetEvent, rules: HostRules) {
  const { seed } = race;
  const needsCut = !race.isBonus && times.some(({ cutCs }) => cutCs !== null);
  if (!seed) return needsCut && 'it needs a qualifying time, and is entered with no time';
  const { cutCs = null, ceilingCs = null } = times.find(({ course }) => course === seed.course) ?? {};
  const time = formatTime(seed.timeCs);
  if (!rules.courses.includes(seed.course) || (needsCut && cutCs === null))
    return `the meet does not take ${seed.course} times for it`;
  if (seed.date && seed.date < (rules.timesSince ?? ''))
    return `${time} was swum before ${formatDate(rules.timesSince ?? '')}`;
  if (ceilingCs !== null && meetsCut(seed.timeCs, ceilingCs))
    return `${time} is too fast, as the limit is ${formatTime(ceilingCs)}`;
  return (
    needsCut &&
    cutCs !== null &&
    !meetsCut(seed.timeCs, cutCs) &&
    `${time} misses the cut, ${formatTime(cutCs)}`
  );
}

function raceFaults(race: EnteredRace, swimmers: EnteredSwimmer[], rules: HostRules | null): string[] {
  const event = rules && eventOf(race, rules);
  if (rules && !event)
    return [race.number ? `the meet's event ${race.number} is another event` : 'it has no event number'];
  const band = event ?? race;
  return present([
    ...swimmers.map(
      (swimmer) =>
        swimmer.age !== null &&
        !bandIncludes(band, swimmer.age) &&
        `it is for ${bandName(band)}, and ${swimmer.givenName} is ${swimmer.age}`,
    ),
    event &&
      event.sex !== 'X' &&
      swimmers.some(({ sex }) => sex !== event.sex) &&
      `event ${event.number} is for the other sex`,
    (race.number?.length ?? 0) > 4 && 'its event number is too long for the file',
    rules && event && seedFault(race, event, rules),
  ]);
}

function limitFaults(races: EnteredRace[], relays: EnteredRace[], rules: HostRules): string[] {
  const slotsOf = (all: EnteredRace[]) => all.map((race) => eventOf(race, rules));
  return excessesOf(rules, { individual: slotsOf(races), relay: slotsOf(relays) }).map(
    ({ count, kind, where, limit }) =>
      `is in ${count} ${LIMIT_NOUNS[kind]}s${where}, and the limit is ${limit}`,
  );
}

function swimmerFaults(
  swimmer: EnteredSwimmer,
  relays: EnteredRelay[],
  rules: HostRules | null,
  needsId: boolean,
): string[] {
  const { races } = swimmer;
  const keyOf = (race: EnteredRace) => race.number ?? race.event;
  return present([
    !(swimmer.givenName && swimmer.familyName) && 'needs a first and a last name',
    !swimmer.birthDate && 'has no birth date',
    needsId && !swimmer.memberId && 'has no member id, which a USA Swimming meet needs',
    hasRepeat(races.map(keyOf)) && 'is entered twice in one event',
    hasRepeat(relays.map((relay) => [keyOf(relay), relay.sex, bandName(relay)].join())) &&
      'is in two relays of one event',
    ...(rules ? limitFaults(races, relays, rules) : []),
  ]);
}

function relayFaults(relay: EnteredRelay, all: EnteredRelay[], rules: HostRules | null): string[] {
  const legs = relay.legs.filter((leg) => leg !== null);
  const countOf = (sex: string) => legs.filter((leg) => leg.sex === sex).length;
  const keyOf = (each: EnteredRelay) =>
    [each.number, each.event, each.sex, bandName(each), each.letter].join();
  return present([
    !/^[A-Z]$/.test(relay.letter) && 'its name must be one capital letter',
    all.find((each) => keyOf(each) === keyOf(relay)) !== relay &&
      'another relay in the event has that letter',
    hasRepeat(legs.map(swimmerKey)) && 'one swimmer has two legs',
    relay.sex === 'X' && Math.max(countOf('F'), countOf('M')) > 2 && 'a mixed relay has two of each sex',
    !rules && relay.sex !== 'X' && countOf(relay.sex) < legs.length && 'a swimmer is of the other sex',
    ...raceFaults(relay, legs, rules),
  ]);
}

/** All that a host would turn down in a team's entries. Without the meet's event file, only what any host would. */
export function hostRejections(entries: Entries, rules: HostRules | null = null): Rejection[] {
  const everyone = everyoneIn(entries);
  // A school or summer team has neither an LSC nor member ids.
  const needsId = entries.team.lsc !== null || everyone.some(({ memberId }) => memberId);
  const ofSwimmers = everyone.flatMap((swimmer): Rejection[] => {
    const about = fullName(swimmer);
    const key = swimmerKey(swimmer);
    const relays = entries.relays.filter(({ legs }) => legs.some((leg) => leg && swimmerKey(leg) === key));
    const twin =
      swimmer.memberId && everyone.find((other) => other !== swimmer && other.memberId === swimmer.memberId);
    const causes = present([
      ...swimmerFaults(swimmer, relays, rules, needsId),
      twin && `has the same member id as ${fullName(twin)}`,
    ]);
    return [
      ...causes.map((cause) => ({ scope: 'swimmer' as const, about, message: `${about} ${cause}.` })),
      ...swimmer.races.flatMap((race) =>
        raceFaults(race, [swimmer], rules).map((cause) => ({
          ...{ scope: 'entry' as const, about },
          message: `${about}, ${eventName(race.event)}: ${cause}.`,
        })),
      ),
    ];
  });
  const ofRelays = entries.relays.flatMap((relay) => {
    const about = `${bandName(relay)} ${eventName(relay.event)} ${relay.letter}`;
    return relayFaults(relay, entries.relays, rules).map((cause): Rejection => ({
      scope: 'entry',
      about,
      message: `${about}: ${cause}.`,
    }));
  });
  const ofFile = fileFaults(entries, rules).map((message): Rejection => ({
    scope: 'file',
    about: null,
    message,
  }));
  return [...ofFile, ...ofSwimmers, ...ofRelays];
}
