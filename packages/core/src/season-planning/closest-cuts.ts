import { bandName } from '../age-group.ts';
import { assumedAge } from '../age.ts';
import { isRelay, lengthsIn } from '../event.ts';
import { fastestFirst, type Competitor, type CutSwim } from '../standards/competitor.ts';
import { cutsByEvent, cutsFor, tableFor, type Cut } from '../standards/cuts.ts';
import { ANY_TIME, type QualifyingWindow } from '../standards/judge.ts';
import { cutName } from '../standards/names.ts';
import type { Publication } from '../standards/publication.ts';
import { fitOf, judgeCuts, reachedAndNext } from '../standards/set-check.ts';
import type { Standing } from '../swim.ts';
import type { TargetMeet } from './meet.ts';
import { isMet, qualifications } from './qualification.ts';
import { recentDropCs, shareToDrop } from './reach.ts';

export interface CutSources {
  /** The age-group motivational standards in force. */
  ladder: Publication | null;
  meets: readonly TargetMeet[];
  /** Saved motivational tables, such as a single age or the next age group. */
  saved: readonly { publication: Publication; setId: string }[];
}

/** One event's cuts that a swimmer may be chasing, slowest first, and where they come from. */
export interface Chase {
  publication: Publication;
  meet: TargetMeet | null;
  cuts: readonly Cut[];
  window: QualifyingWindow;
  /** From a table that the swimmer has yet to grow into. */
  isAhead?: boolean;
}

function motivationalChases({ ladder, saved }: CutSources, swimmer: Competitor, today: string): Chase[] {
  const { sex, birth } = swimmer;
  const courses = new Set(['SCY', 'LCM', ...swimmer.swims.map((swim) => swim.course)] as const);
  const age = assumedAge(birth, today);
  const chasesIn = (publication: Publication, table: ReadonlyMap<string, readonly Cut[]>, isAhead = false) =>
    [...table].flatMap(([event, cuts]) =>
      isRelay(event) ? [] : { publication, meet: null, cuts, window: ANY_TIME, isAhead },
    );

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
  const { publication, window } = meet;
  return qualifications(meet, swimmer).flatMap((qualification) => {
    const { status, cut, age } = qualification;
    if (status === 'too-fast' || status === 'too-late' || status === 'cannot-tell') return [];
    if (!isMet(qualification)) return { publication, meet, cuts: [cut], window };
    // Past the qualifying time there may be a faster level, as Gold is past Silver.
    const scope = { sex: swimmer.sex, course: cut.course, age: age?.min ?? null };
    return meet.level ? [] : { publication, meet, cuts: cutsFor(publication, scope, cut.event), window };
  });
}

export const chasesOf = (sources: CutSources, swimmer: Competitor, today: string): Chase[] => [
  ...motivationalChases(sources, swimmer, today),
  ...sources.meets.flatMap((meet) => meetChases(meet, swimmer)),
];

export interface Aim extends Pick<Chase, 'publication' | 'meet' | 'isAhead'> {
  cut: Cut;
}

/** "AA", "13-14 BB" or "Futures", or the name that the user gave the meet. */
export function aimName({ cut, meet, publication, isAhead }: Aim): string {
  if (meet && meet.name !== publication.name) return meet.name;
  return (isAhead ? `${bandName(cut)} ` : '') + cutName(publication, cut.level);
}

export interface CloseCut extends Aim {
  /** The fastest swim that counts for the cut. */
  swim: Standing<CutSwim>;
  gapCs: number;
  share: number;
  perLengthCs: number;
  recentDropCs: number | null;
}

/** The next cut of each chase, nearest first by the share of the time to drop. */
export function closestCuts(chases: readonly Chase[], { swims }: Competitor, today: string): CloseCut[] {
  return chases
    .flatMap(({ cuts, window, ...source }) => {
      const { next } = reachedAndNext(judgeCuts(swims, cuts, window));
      if (!next?.counting) return [];
      const { cut, counting: swim } = next;
      const gapCs = swim.timeCs - cut.timeCs;
      return {
        ...source,
        cut,
        swim,
        gapCs,
        share: shareToDrop(swim.timeCs, cut.timeCs),
        perLengthCs: Math.ceil(gapCs / lengthsIn(cut.event, cut.course)),
        recentDropCs: recentDropCs(fastestFirst(swims, cut.event, cut.course), today),
      };
    })
    .sort((a, b) => a.share - b.share);
}
