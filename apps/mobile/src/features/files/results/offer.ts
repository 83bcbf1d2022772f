import { accountSwims, isTyped, type AccountSwim } from '@swimtrack/api/account-swims';
import type { KeptSwim } from '@swimtrack/api/kept-swims';
import type { OwnTime } from '@swimtrack/api/own-times';
import { compareDates } from '@swimtrack/core/calendar';
import { compareRaces } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import { keptSwimProblem } from '@swimtrack/core/own-times/checks';
import { improvesOn, isSameMeet, isWithdrawal, pairResults } from '@swimtrack/core/own-times/kept-swims';
import { matchOwnSwims } from '@swimtrack/core/own-times/same-swim';
import { inOrderSwum } from '@swimtrack/core/progression';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import type { FileResult } from './entrants';

export interface OfferedSwim {
  swim: KeptSwim;
  /** Why it cannot be kept. */
  problem?: string;
  /** An earlier file's account of it, which it corrects, withdraws or adds to. */
  earlier?: AccountSwim;
  /** The typed time that gives way to it. */
  typed?: OwnTime;
  /** It was kept once, and a later file corrected or withdrew it. */
  wasOverruled?: boolean;
}

/** What the open files would change for one swimmer. */
export interface Offer {
  /** The swimmer with every offered swim kept. */
  after: SwimmerProfile;
  rows: OfferedSwim[];
  /** The swims that the swimmer has already, from a file or officially. */
  known: KeptSwim[];
}

export const raceAtMeet = ({
  event,
  course,
  round,
  leadOff,
  meetStartDate,
}: FileResult | AccountSwim): string => [meetStartDate, event, course, round, leadOff].join();

const inProgramOrder = ({ swim: a }: OfferedSwim, { swim: b }: OfferedSwim) =>
  compareDates(b.meetStartDate, a.meetStartDate) || compareRaces(a, b) || inOrderSwum(b, a);

/** `withdrawals` stand for the swimmer's kept swims whose races the files hold. Those that they lack are offered. */
export function offerFor(
  profile: SwimmerProfile,
  results: FileResult[],
  withdrawals: FileResult[],
  today: string,
): Offer {
  const { swimmer, sources } = profile;
  const own = (result: FileResult): KeptSwim => ({ ...result, swimmerId: swimmer.id });
  const birthday = isSaved(swimmer) ? swimmer.enteredBirthday : null;
  const checked = results
    .map(own)
    .map((swim) => ({ swim, problem: keptSwimProblem(swim, today, birthday) ?? undefined }));
  const sound = checked.flatMap(({ swim, problem }) => (problem ? [] : swim));

  const stored = new Map(groupsOf(sources.kept, raceAtMeet).map((race) => [raceAtMeet(race[0]), race]));
  const isStored = (swim: KeptSwim) =>
    stored.get(raceAtMeet(swim))?.some((other) => isSameMeet(swim, other) && !improvesOn(swim, other));
  const kept = [...sources.kept, ...sound];
  const { swims, birthWindow } = accountSwims(swimmer, sources.official, sources.typed, kept);

  const counted = new Set(swims.map(({ id }) => id));
  const fromFiles = profile.swims.filter(({ file }) => file);
  const earlier = pairResults(
    sound.filter(({ id }) => counted.has(id)),
    fromFiles.filter(({ id }) => !counted.has(id)),
  );
  const typedNow = new Set(profile.swims.map(({ id }) => id));
  const replaced = new Map(
    matchOwnSwims(
      sources.typed,
      swims.filter((swim) => !isTyped(swim)),
    ).matches.flatMap(({ own: time, official }) =>
      typedNow.has(time.id) && !counted.has(time.id) ? [[official.id, time] as const] : [],
    ),
  );

  const held = new Set(sound.map(raceAtMeet));
  const lacking = pairResults(withdrawals.filter((swim) => !held.has(raceAtMeet(swim))).map(own), fromFiles);
  const rows = [
    ...checked
      .filter(({ swim, problem }) => problem ?? counted.has(swim.id))
      .map((row) => ({
        ...row,
        earlier: earlier.get(row.swim),
        typed: replaced.get(row.swim.id),
        wasOverruled: isStored(row.swim),
      })),
    ...[...lacking].map(([swim, was]) => ({ swim, earlier: was })),
  ];
  return {
    after: { ...profile, swims, birth: birthWindow },
    rows: rows.sort(inProgramOrder),
    known: sound.filter(({ id }) => !counted.has(id)),
  };
}

/** The user must tick a withdrawal, since a file may hold only part of a race, and a return to an older result. */
export const isTicked = (
  { swim, problem, wasOverruled = false }: OfferedSwim,
  toggled: ReadonlySet<string>,
): boolean => !problem && toggled.has(swim.id) === (isWithdrawal(swim) || wasOverruled);

/** A known swim goes along with a new one of the same race and round, which would otherwise read as its correction. */
export function swimsToKeep({ rows, known }: Offer, toggled: ReadonlySet<string>): KeptSwim[] {
  const ticked = rows.filter((row) => isTicked(row, toggled)).map(({ swim }) => swim);
  const races = new Set(ticked.map((swim) => swim.fileId + raceAtMeet(swim)));
  return [...ticked, ...known.filter((swim) => races.has(swim.fileId + raceAtMeet(swim)))];
}
