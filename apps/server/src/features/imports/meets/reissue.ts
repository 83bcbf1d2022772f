import type { EntrantTeam } from '@swimtrack/formats/batch';
import { nameKeyOf } from '../../identity/keys.ts';
import { comparableTeam, isSameTeam, teamText } from '../../identity/teams.ts';
import { eventOf, swimsOf, type Held } from './held.ts';
import type { Source } from './source.ts';

export function clubsOf({ meet }: Pick<Source, 'meet'>): Map<string, EntrantTeam> {
  return new Map(meet.entrants.flatMap(({ team }) => (team ? [[teamText(team), team]] : [])));
}

const nameOf = (person: Parameters<typeof nameKeyOf>[0] & { sex: string }) =>
  `${person.sex} ${nameKeyOf(person)}`;

/**
 * The earlier file's swims that the later one speaks for: those of the clubs and the swimmers that it names.
 * A file with most of the clubs is the whole meet again, and speaks for all.
 */
function spokenFor(later: Source, earlier: Source, held: Held[]): Held[] {
  const clubs = [...clubsOf(later).values()].map(comparableTeam);
  const earlierClubs = clubsOf(earlier);
  const named = new Set<string>();
  for (const [text, club] of earlierClubs) {
    const comparable = comparableTeam(club);
    if (clubs.some((other) => isSameTeam(comparable, other))) named.add(text);
  }
  const hasUnattached = later.meet.entrants.some(({ team }) => !team);
  const isWhole =
    named.size > 1 ? named.size * 2 > earlierClubs.size : named.size === earlierClubs.size && hasUnattached;
  if (isWhole) return held;
  const swimmers = new Set(later.entrants.map((entrant) => entrant?.swimmerId));
  return held.filter(
    ({ written: { team }, entrant }) =>
      swimmers.has(entrant.swimmerId) || (team && named.has(teamText(team))),
  );
}

/** Files for other sessions of a meet, such as the boys' or the second day's, have other swimmers or other days. */
function isOtherSession(later: Source, incoming: Held[], held: Held[]): boolean {
  const swimmers = new Set(later.entrants.map((entrant) => entrant?.swimmerId));
  const names = new Set(later.meet.entrants.map(nameOf));
  const people = [...new Set(held.map(({ entrant }) => entrant))];
  const shared = people.filter((entrant) => swimmers.has(entrant.swimmerId) || names.has(nameOf(entrant)));
  if (shared.length * 2 < Math.min(people.length, later.meet.entrants.length)) return true;

  const dates = new Set(incoming.map(({ swim }) => swim.date));
  const events = new Set(incoming.map(eventOf));
  return incoming.length > 0 && !held.some((old) => dates.has(old.swim.date) || events.has(eventOf(old)));
}

const raceOf = (held: Held) => `${eventOf(held)} ${held.swim.round} ${held.swim.leadOff} ${held.swim.date}`;

/** The swims held so far that a later results file takes the place of. */
export function replacedBy(later: Source, held: Held[]): Set<Held> {
  if (held.length === 0) return new Set();
  const incoming = swimsOf(later);
  const races = new Set(incoming.map(raceOf));
  return new Set(
    [...Map.groupBy(held, ({ source }) => source)].flatMap(([earlier, own]) => {
      const scope = spokenFor(later, earlier, own);
      return isOtherSession(later, incoming, scope) ? scope.filter((old) => races.has(raceOf(old))) : scope;
    }),
  );
}
