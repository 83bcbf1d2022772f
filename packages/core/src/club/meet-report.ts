import { bandIncludes } from '../age-group.ts';
import { pairedEvent } from '../event.ts';
import { groupsOf } from '../groups.ts';
import { earnedBy, type Earned } from '../news/earned.ts';
import { heldCuts, type CutSources, type HeldCut } from '../news/held-cuts.ts';
import type { NewsGoal } from '../news/news.ts';
import { ageAtSwim } from '../standards/competitor.ts';
import { motivationalOn } from '../standards/editions.ts';
import { personalBests, type Standing } from '../swim.ts';
import type { ClubSwim, ClubSwimmer } from './club.ts';
import { swimsByMeet, type ClubMeet } from './meets.ts';
import { isSameSwim, recordBoard, type BoardRecord, type BoardSources } from './record-board.ts';
import { recordKey } from './team-records.ts';

/** A swimmer's fastest swim of one event at the meet, set against their swims at earlier meets. */
interface EventResult extends Omit<Earned<ClubSwim, never>, 'goals'> {
  swimmer: ClubSwimmer;
  swim: Standing<ClubSwim>;
}

export interface SwimmerReport<Goal> {
  swimmer: ClubSwimmer;
  results: EventResult[];
  disqualifications: number;
  /** For each meet that they had no cut for until now, the cuts that they made. */
  qualified: [HeldCut, ...HeldCut[]][];
  goals: Goal[];
}

/** Only swims of the same course and age group can hold a level already, so earlier seasons are not judged again. */
function levelsEarned(swim: ClubSwim, swimmer: ClubSwimmer, { ladder }: CutSources): HeldCut[] {
  const age = ageAtSwim(swim, swimmer.birth)?.min ?? 0;
  const table = motivationalOn(ladder, swim.date)?.sets.find((set) => bandIncludes(set, age));
  const swims = swimmer.swims.filter(
    (other) =>
      other.course === swim.course &&
      (ageAtSwim(other, swimmer.birth)?.max ?? Infinity) >= (table?.ageMin ?? 0),
  );
  return earnedBy(swim, { ...swimmer, swims }, { ladder, meets: [], goals: [] }).cuts;
}

/** Null for a swimmer who was not at the meet. */
export function swimmerReport<Goal extends NewsGoal>(
  swimmer: ClubSwimmer,
  meet: ClubMeet,
  { goals, ...sources }: CutSources & { goals: readonly Goal[] },
): SwimmerReport<Goal> | null {
  const swims = swimsByMeet(swimmer.swims).get(meet.key);
  if (!swims) return null;
  const lastDay = swims.reduce((last, { date }) => (date > last ? date : last), meet.startDate);
  const before = swimmer.swims.filter((swim) => swim.date <= lastDay && !swims.includes(swim));

  const results = personalBests(swims).map((swim) => {
    const spellings = [pairedEvent(swim.event, 'SCY'), pairedEvent(swim.event, 'LCM')];
    const ofEvent = { ...swimmer, swims: before.filter(({ event }) => spellings.includes(event)) };
    const earned = earnedBy(swim, ofEvent, { ladder: [], meets: sources.meets, goals: [] });
    return { ...earned, cuts: [...levelsEarned(swim, ofEvent, sources), ...earned.cuts], swimmer, swim };
  });

  const meetCuts = results.flatMap(({ cuts }) => cuts.filter((cut) => !cut.isMotivational));
  const heldBefore =
    meetCuts.length > 0
      ? [...heldCuts({ ...sources, ladder: [] }, { ...swimmer, swims: before }).values()]
      : [];
  return {
    swimmer,
    results,
    disqualifications: swims.filter(({ dq }) => dq).length,
    qualified: groupsOf(meetCuts, ({ name }) => name).filter(
      ([cut]) => !heldBefore.some(({ name }) => name === cut.name),
    ),
    goals: goals.filter((goal) => goal.isReachedBy([...before, ...swims]) && !goal.isReachedBy(before)),
  };
}

export interface Tally {
  swimmers: number;
  /** Events with an earlier time to beat. A first time is no best and no miss, so it is counted apart. */
  compared: number;
  bests: number;
  firstTimes: number;
  disqualifications: number;
  /** Null where nothing could be compared. */
  percent: number | null;
}

export function tallyOf(reports: readonly SwimmerReport<unknown>[]): Tally {
  const results = reports.flatMap((report) => report.results);
  const compared = results.filter(({ bestBefore }) => bestBefore).length;
  const bests = results.filter(({ dropCs }) => dropCs !== null).length;
  return {
    swimmers: reports.length,
    compared,
    bests,
    firstTimes: results.length - compared,
    disqualifications: reports.reduce((sum, report) => sum + report.disqualifications, 0),
    percent: compared > 0 ? Math.round((100 * bests) / compared) : null,
  };
}

export type Drop = EventResult & { dropCs: number; share: number };

/** By the share of the time that went, so that a sprint can beat a mile. */
export const largestDrops = (reports: readonly SwimmerReport<unknown>[]): Drop[] =>
  reports
    .flatMap((report) => report.results)
    .flatMap(({ dropCs, ...result }) =>
      dropCs === null ? [] : { ...result, dropCs, share: dropCs / (result.swim.timeCs + dropCs) },
    )
    .sort((a, b) => b.share - a.share);

export interface BrokenRecord {
  record: BoardRecord;
  was: BoardRecord;
}

/** The records that stood when the meet began and that it bettered. A first time on the board breaks nothing. */
export function recordsBroken(sources: BoardSources, meet: ClubMeet): BrokenRecord[] {
  const swims = new Set(sources.swimmers.flatMap((each) => swimsByMeet(each.swims).get(meet.key) ?? []));
  const fastest = recordBoard(sources, ({ swim }) => swim !== null && swims.has(swim));
  const marks = fastest.flatMap(({ holders }) => holders);
  const standing = recordBoard(sources, (mark) =>
    mark.swim
      ? mark.swim.date <= meet.startDate && !swims.has(mark.swim)
      : // A sheet of records from after the meet already lists its swims.
        (mark.date ?? '') <= meet.startDate &&
        !marks.some((swum) => swum.timeCs === mark.timeCs && isSameSwim(swum, mark)),
  );
  const byKey = new Map(standing.map((record) => [recordKey(record, record.band), record]));
  return fastest.flatMap((record) => {
    const was = byKey.get(recordKey(record, record.band));
    return was && record.timeCs < was.timeCs ? { record, was } : [];
  });
}
