import type { Ranking } from '@swimtrack/api/rankings';
import { parseBand } from '@swimtrack/core/age-group';
import { formatDate } from '@swimtrack/core/calendar';
import { ordinal, type Scope } from '@swimtrack/core/ranking';
import { sexName, type Sex } from '@swimtrack/core/sex';
import { joinFacts } from '@/features/swimmers/describe';

export const COVERAGE_NOTE =
  'Season bests among the results on this server, by age group and team at the swim. Meets that were not imported are not counted.';

export const placeName = ({ rank, tied }: Pick<Ranking, 'rank' | 'tied'>): string =>
  (tied ? 'T-' : '') + ordinal(rank);

export const fieldSize = (of: number): string => `of ${of.toLocaleString('en-US')}`;

/** "Top 8%" in the faster half of a list, and "Ahead of 30%" in the other. */
export function topShare(percentile: number | null): string | null {
  if (!percentile) return null;
  return percentile >= 50 ? `Top ${100 - percentile}%` : `Ahead of ${percentile}%`;
}

/** "National", "Western Zone", or the name of the LSC or team. */
export function listName(scope: Scope, withinName: string | null): string {
  if (scope === 'national') return 'National';
  if (scope === 'zone') return withinName ? `${withinName} Zone` : 'Zone';
  return withinName ?? (scope === 'lsc' ? 'LSC' : 'Team');
}

/** "Girls 11-12". */
export const groupName = (sex: Sex, ageGroup: string): string =>
  `${sexName(sex, parseBand(ageGroup)?.ageMax ?? null)} ${ageGroup}`;

export const swimLine = (
  swim: { age: number | null; date: string },
  place: string | null,
  today: string,
): string => joinFacts(swim.age !== null && `Age ${swim.age}`, place, formatDate(swim.date, today));
