import { isRelay } from '@swimtrack/core/event';
import { zoneOf } from '@swimtrack/core/lsc';
import { rankedAgeGroup, SCOPES, type Scope } from '@swimtrack/core/ranking';
import { seasonOf } from '@swimtrack/core/season';
import type { Selectable } from 'kysely';
import type { Tables } from '../../../db/tables.ts';
import type { SeasonBest } from '../../../db/tables/rankings.ts';
import { boardId } from './board.ts';

export const SCOPE_BITS: Record<Scope, number> = { national: 1, zone: 2, lsc: 4, team: 8 };

export const SCOPE_COLUMNS = { zone: 'zone', lsc: 'lsc', team: 'teamId' } as const;

export const isBestIn = (best: SeasonBest, scope: Scope): boolean => (best.scopes & SCOPE_BITS[scope]) !== 0;

export const SWIM_COLUMNS = [
  'swimmerId',
  'meetId',
  'teamId',
  'lsc',
  'event',
  'course',
  'timeCs',
  'date',
  'dq',
  'age',
] as const;
export const SWIMMER_COLUMNS = ['id', 'sex', 'birthYear', 'ageGroup', 'lsc', 'zone'] as const;

export type RankedSwim = Pick<Tables['swims'], (typeof SWIM_COLUMNS)[number]>;
type RankedSwimmer = Pick<Selectable<Tables['swimmers']>, (typeof SWIMMER_COLUMNS)[number]> & {
  latestSeason: string;
};

/** A swim as a possible season best, or nothing if it is not ranked. */
export function contenderOf(swim: RankedSwim, swimmer: RankedSwimmer): SeasonBest | undefined {
  const { swimmerId, meetId, teamId, lsc, event, course, timeCs, date, age } = swim;
  if (swim.dq || timeCs === null || isRelay(event)) return undefined;
  const ageGroup = rankedAgeGroup(swim, swimmer);
  const board = boardId({ season: seasonOf(date), course, sex: swimmer.sex, ageGroup, event });
  // The swimmer's own zone stands in only where a feed stated it, for an LSC that is not in the list.
  const zone = zoneOf(lsc) ?? (zoneOf(swimmer.lsc) ? null : swimmer.zone || null);
  return { swimmerId, board, position: 0, timeCs, scopes: 0, zone, lsc, teamId, meetId, date, age };
}

const byText = (a: string | null, b: string | null) => (a === b ? 0 : (a ?? '') < (b ?? '') ? -1 : 1);

/** Of two equal times the earlier is the best. The rest only makes the order of imports irrelevant. */
const fastestFirst = (a: SeasonBest, b: SeasonBest) =>
  a.timeCs - b.timeCs ||
  byText(a.date, b.date) ||
  byText(a.meetId, b.meetId) ||
  byText(a.teamId, b.teamId) ||
  byText(a.lsc, b.lsc);

function leads(contender: SeasonBest, faster: SeasonBest[], scope: Scope): boolean {
  if (scope === 'national') return faster.length === 0;
  const column = SCOPE_COLUMNS[scope];
  return contender[column] !== null && !faster.some((best) => best[column] === contender[column]);
}

/** Of one swimmer's swims on one board, those that are their best in the nation or in a zone, LSC or team. */
export function selectBests(contenders: SeasonBest[]): SeasonBest[] {
  const bests: SeasonBest[] = [];
  for (const contender of contenders.sort(fastestFirst)) {
    let scopes = 0;
    for (const scope of SCOPES) if (leads(contender, bests, scope)) scopes |= SCOPE_BITS[scope];
    if (scopes !== 0) bests.push({ ...contender, position: bests.length, scopes });
  }
  return bests;
}
