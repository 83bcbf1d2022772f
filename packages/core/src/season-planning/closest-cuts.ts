import { bandName } from '../age-group.ts';
import { assumedAge } from '../age.ts';
import { isRelay, lengthsIn } from '../event.ts';
import { fastestFirst, type Competitor } from '../standards/competitor.ts';
import { cutsByEvent, cutsFor, tableFor, type Cut } from '../standards/cuts.ts';
import type { Publication } from '../standards/publication.ts';
import { levelsMeet, meetCutName, type TargetMeet } from './meet.ts';
import { recentDropCs, shareToDrop } from './reach.ts';
import { fitOf, reachedAndNext } from './table-verdicts.ts';
import { isMet, verdictOnCut, verdictsOf, type Verdict } from './verdict.ts';

export interface CutSources {
  /** The age-group motivational standards in force. */
  ladder: Publication | null;
  meets: readonly TargetMeet[];
  /** Saved motivational tables, such as a single age or the next age group. */
  saved: readonly { publication: Publication; setId: string }[];
}

/** One event's cuts that a swimmer may be chasing, slowest first, and where they come from. */
export interface Chase {
  meet: TargetMeet;
  cuts: readonly Cut[];
  /** From a table that the swimmer has yet to grow into. */
  isAhead?: boolean;
}

function motivationalChases({ ladder, saved }: CutSources, swimmer: Competitor, today: string): Chase[] {
  const { sex, birth } = swimmer;
  const courses = new Set(['SCY', 'LCM', ...swimmer.swims.map((swim) => swim.course)] as const);
  const age = assumedAge(birth, today);
  function chasesIn(publication: Publication, table: ReadonlyMap<string, readonly Cut[]>, isAhead = false) {
    const meet = levelsMeet(publication, today);
    return [...table].flatMap(([event, cuts]) => (isRelay(event) ? [] : { meet, cuts, isAhead }));
  }

  const own = ladder
    ? [...courses].flatMap((course) => chasesIn(ladder, tableFor(ladder, { sex, course, age })))
    : [];
  const starred = saved.flatMap(({ publication, setId }) => {
    const set = publication.sets.find(({ id }) => id === setId);
    const fit = set && fitOf(set, swimmer, today);
    const isNew = fit === 'ahead' || (fit === 'own' && publication.id !== ladder?.id);
    return set && isNew ? chasesIn(publication, cutsByEvent([set]), fit === 'ahead') : [];
  });
  return [...own, ...starred];
}

function meetChases(meet: TargetMeet, swimmer: Competitor): Chase[] {
  return verdictsOf(meet, swimmer).flatMap((verdict) => {
    const { status, cut, age } = verdict;
    if (status === 'too-fast' || status === 'too-late' || status === 'cannot-tell') return [];
    if (!isMet(verdict)) return { meet, cuts: [cut] };
    // Past the qualifying time there may be a faster level, as Gold is past Silver.
    const scope = { sex: swimmer.sex, course: cut.course, age: age?.min ?? null };
    return meet.level ? [] : { meet, cuts: cutsFor(meet.publication, scope, cut.event) };
  });
}

export const chasesOf = (sources: CutSources, swimmer: Competitor, today: string): Chase[] => [
  ...motivationalChases(sources, swimmer, today),
  ...sources.meets.flatMap((meet) => meetChases(meet, swimmer)),
];

export type Aim = Verdict & Pick<Chase, 'isAhead'>;

/** "AA", "13-14 BB" or "Futures", or the name that the user gave the meet. */
export const aimName = ({ cut, meet, isAhead }: Aim): string =>
  (isAhead ? `${bandName(cut)} ` : '') + meetCutName(meet, cut.level);

export const aimsOf = ({ meet, cuts, isAhead }: Chase, swimmer: Competitor): Aim[] =>
  cuts.map((cut) => ({ ...verdictOnCut(meet, swimmer, cut), isAhead }));

export interface CloseCut extends Aim {
  gapCs: number;
  share: number;
  perLengthCs: number;
  recentDropCs: number | null;
}

/** The next cut of each chase, nearest first by the share of the time to drop. */
export function closestCuts(chases: readonly Chase[], swimmer: Competitor, today: string): CloseCut[] {
  return chases
    .flatMap((chase) => {
      const { next } = reachedAndNext(aimsOf(chase, swimmer));
      if (!next?.gapCs || next.gapCs < 0) return [];
      const { cut, gapCs } = next;
      return {
        ...next,
        gapCs,
        share: shareToDrop(cut.timeCs + gapCs, cut.timeCs),
        perLengthCs: Math.ceil(gapCs / lengthsIn(cut.event, cut.course)),
        recentDropCs: recentDropCs(fastestFirst(swimmer.swims, cut.event, cut.course), today),
      };
    })
    .sort((a, b) => a.share - b.share);
}
