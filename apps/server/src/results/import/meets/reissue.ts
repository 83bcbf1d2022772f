import type { Entrant, EntrantTeam } from '@swimtrack/formats/batch';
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
  const isOfNamedClub = ({ written: { team } }: Held) => !!team && named.has(teamText(team));
  // A swimmer who was in none of these clubs has been moved to one. One who was can have swum for another too.
  const moved = new Set(later.entrants.map((entrant) => entrant?.swimmerId));
  for (const { entrant } of held.filter(isOfNamedClub)) moved.delete(entrant.swimmerId);
  return held.filter((swim) => isOfNamedClub(swim) || moved.has(swim.entrant.swimmerId));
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

const entryOf = ({ entrant, swim }: Held) => `${entrant.swimmerId} ${swim.event} ${swim.round}`;
const timeOf = ({ entrant, swim }: Held) =>
  `${entrant.swimmerId} ${swim.event} ${swim.timeCs} ${swim.leadOff}`;
const raceOf = (held: Held) => `${eventOf(held)} ${held.swim.round} ${held.swim.leadOff} ${held.swim.date}`;

function alsoIn(others: Held[], swims: Held[], keyOf: (held: Held) => string): Held[] {
  const keys = new Set(others.map(keyOf));
  return swims.filter((swim) => keys.has(keyOf(swim)));
}

const FEWEST_SWIMS_TO_COMPARE = 10;

/**
 * A reissue repeats most of the times, or at least most of the entries. A meet's time trials do neither, though
 * their file can have the same swimmers, days and cut-off name.
 */
function holdsOtherRaces(later: Source, earlier: Source): boolean {
  const ours = spokenFor(earlier, later, swimsOf(later));
  const theirs = spokenFor(later, earlier, swimsOf(earlier));
  const most = Math.max(ours.length, theirs.length);
  return (
    most >= FEWEST_SWIMS_TO_COMPARE &&
    alsoIn(theirs, ours, timeOf).length * 2 < Math.min(ours.length, theirs.length) &&
    alsoIn(theirs, ours, entryOf).length * 2 < most
  );
}

const clubOf = ({ team }: Entrant) => team && teamText(team);

/** HY3 has no end record, so a copy that lost its end is known only beside the whole file of the same minute. */
function clubsCutFrom({ format, meet: copy }: Source, { meet: whole }: Source): Set<string | null> {
  const lost = whole.entrants.slice(copy.entrants.length);
  const isCopy = format === 'hy3' && copy.writtenAt !== null && copy.writtenAt === whole.writtenAt;
  // One swimmer fewer is more likely a correction by hand.
  const isCut =
    isCopy &&
    lost.length > 1 &&
    [...copy.entrants, ...lost].map(nameOf).join() === whole.entrants.map(nameOf).join();
  return new Set(isCut ? lost.map(clubOf) : []);
}

/** A file can be exported for one sex or one session, and then says nothing of the swims of the others. */
function filteredOut(later: Source, earlier: Source, held: Held[]): Held[] {
  const incoming = swimsOf(later);
  const sexOf = ({ entrant }: Held) => entrant.sex;
  const dayOf = ({ swim }: Held) => swim.date;
  // SDIF dates a final on the day of its prelim, so only files of one format show a missing day.
  return (later.format === earlier.format ? [sexOf, dayOf] : [sexOf]).flatMap((keyOf) => {
    const present = new Set(incoming.map(keyOf));
    const absent = held.filter((old) => !present.has(keyOf(old)));
    return absent.length >= FEWEST_SWIMS_TO_COMPARE && absent.length < held.length ? absent : [];
  });
}

/** A sheet is a new version of one that has its file name, or most of whose rows for the meet it repeats. */
export function isNewVersion(later: Source, earlier: Source): boolean {
  const rows = swimsOf(earlier);
  return (
    later.sheetName === earlier.sheetName || alsoIn(swimsOf(later), rows, timeOf).length * 2 >= rows.length
  );
}

/** The swims held so far that a later results file takes the place of. */
export function replacedBy(later: Source, held: Held[]): Set<Held> {
  if (held.length === 0) return new Set();
  const incoming = swimsOf(later);
  return new Set(
    [...Map.groupBy(held, ({ source }) => source)].flatMap(([earlier, own]) => {
      const scope = spokenFor(later, earlier, own);
      const sameRaces = alsoIn(incoming, scope, raceOf);
      if (isOtherSession(later, incoming, scope)) return sameRaces;
      if (holdsOtherRaces(later, earlier)) return alsoIn(incoming, scope, timeOf);
      const cutOff = clubsCutFrom(later, earlier);
      const spared = new Set(filteredOut(later, earlier, scope));
      const withdrawn = scope.filter((old) => !spared.has(old) && !cutOff.has(clubOf(old.written)));
      return [...sameRaces, ...alsoIn(incoming, own, timeOf), ...withdrawn];
    }),
  );
}
