import type { Ranking } from '@swimtrack/api/rankings';
import { formatCount } from '@swimtrack/core/numbers';
import { ordinal, SCOPE_NAMES, type Scope } from '@swimtrack/core/ranking';

export const COVERAGE_NOTE =
  'Season bests among the results on this server, by age group and team at the swim. Meets that were not imported are not counted.';

export const placeName = ({ rank, tied }: Pick<Ranking, 'rank' | 'tied'>): string =>
  (tied ? 'T-' : '') + ordinal(rank);

export const fieldSize = (of: number): string => `of ${formatCount(of)}`;

/** "Top 8%", or nothing for a place with nobody behind it. */
export const topShare = (percentile: number | null): string | null =>
  percentile ? `Top ${100 - percentile}%` : null;

/** Only an official rank is called national, since no server holds every meet. */
export function scopeName({ scope, official }: Pick<Ranking, 'scope' | 'official'>): string {
  if (official || scope === 'lsc' || scope === 'team') return SCOPE_NAMES[scope];
  return scope === 'zone' ? 'Zone, on this server' : 'All on this server';
}

/** "All swimmers", "Western Zone", or the name of the LSC or team. */
export function listName(scope: Scope, withinName: string | null): string {
  if (scope === 'national') return 'All swimmers';
  if (scope === 'zone') return withinName ? `${withinName} Zone` : 'Zone';
  return withinName ?? (scope === 'lsc' ? 'LSC' : 'Team');
}
