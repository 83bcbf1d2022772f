import type { MeetResults } from '@swimtrack/formats/batch';
import { nameKeyOf } from '../../identity/keys.ts';
import { teamText } from '../../identity/team-names.ts';
import { isFuller, raceKeyOf, racesOf, type RaceSwim } from './race.ts';
import type { Statement } from './source.ts';

/** A later results file, beside the swims that the meet had before it. */
export interface Comparison<Earlier extends RaceSwim> {
  meet: MeetResults;
  later: RaceSwim[];
  earlier: Earlier[];
  /** Each swim that both have, by its later account. */
  pairs: ReadonlyMap<RaceSwim, Earlier>;
}

/** Tells whether a file names the club of an earlier swim. Unattached swimmers are a club only in a file of all clubs. */
export function clubsNamedBy({ meet, later, earlier }: Omit<Comparison<RaceSwim>, 'pairs'>) {
  const written = new Set(meet.entrants.map(({ team }) => team && teamText(team)));
  const codes = new Map<string | null, Set<string | undefined>>();
  for (const { teamId, team } of later)
    codes.set(teamId, (codes.get(teamId) ?? new Set()).add(team?.code ?? undefined));
  // Two codes in one meet are two clubs there, even where the operator has merged them.
  const isNamed = ({ teamId, team }: RaceSwim) => {
    const own = codes.get(teamId);
    if (team && written.has(teamText(team))) return true;
    return !!own && (!team?.code || own.has(team.code) || own.has(undefined));
  };
  const attached = earlier.filter(({ teamId }) => teamId);
  const hasAllClubs = attached.length > 0 && written.has(null) && attached.every(isNamed);
  return (swim: RaceSwim) => (swim.teamId ? isNamed(swim) : hasAllClubs);
}

const timeOf = ({ swimmerId, swim }: RaceSwim) => `${swimmerId} ${swim.timeCs} ${swim.leadOff}`;

/**
 * The swims of races that the later file has under another stroke, course, round or day: the 100 Back that was
 * really the 100 Fly. Such a race is known by its swimmers, most of whom have the same time in a new race.
 */
function inRelabelledRaces<E extends RaceSwim>({ later, pairs }: Comparison<E>, candidates: E[]): E[] {
  const raceOf = (swim: RaceSwim) => `${raceKeyOf(swim)} ${swim.swim.eventNumber}`;
  const newTimes = new Set(later.filter((swim) => swim.swim.timeCs && !pairs.has(swim)).map(timeOf));
  const repeated = new Set([...pairs.values()].map(raceOf));
  const swims = [...Map.groupBy(candidates, raceOf)].flatMap(([race, own]) =>
    !repeated.has(race) && own.filter((swim) => newTimes.has(timeOf(swim))).length * 2 > own.length
      ? own
      : [],
  );
  // One equal time, in files that have nothing else in common, is chance.
  return swims.length + pairs.size > 1 ? swims : [];
}

/**
 * The earlier swims that a later file takes back. It speaks for a club's swims in the races that it holds, and
 * for nothing else: a file of prelims leaves the finals alone, and one club's file the other clubs.
 */
export function withdrawnSwims<E extends RaceSwim>(comparison: Comparison<E>): E[] {
  const { later, earlier, pairs } = comparison;
  const paired = new Set(pairs.values());
  const missing = earlier.filter((swim) => !paired.has(swim));
  if (missing.length === 0) return [];
  const isOfNamedClub = clubsNamedBy(comparison);
  // Where a fuller format has the swim, that knows better which race it was.
  const holdsRaceOf = racesOf(
    later.map((swim) => {
      const twin = pairs.get(swim);
      return twin && isFuller(twin, swim) ? twin : swim;
    }),
  );
  const swimmerIds = new Set(later.map(({ swimmerId }) => swimmerId));
  const inOtherRaces = missing.filter(
    (swim) => !holdsRaceOf(swim) && (isOfNamedClub(swim) || swimmerIds.has(swim.swimmerId)),
  );
  return [
    ...missing.filter((swim) => isOfNamedClub(swim) && holdsRaceOf(swim)),
    ...inRelabelledRaces(comparison, inOtherRaces),
  ];
}

/** HY3 has no end record, so a copy that lost its end is known only beside the whole file of the same minute. */
export function isCutShort({ format, meet: copy }: Statement, { meet: whole }: Statement): boolean {
  if (format !== 'hy3' || copy.writtenAt === null || copy.writtenAt !== whole.writtenAt) return false;
  // One swimmer fewer is more likely a correction by hand.
  if (whole.entrants.length - copy.entrants.length < 2) return false;
  const start = whole.entrants.slice(0, copy.entrants.length);
  return copy.entrants.map(nameKeyOf).join() === start.map(nameKeyOf).join();
}
