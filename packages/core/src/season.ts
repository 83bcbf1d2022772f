import { yearOf } from './calendar.ts';

/** A season runs from 1 September to 31 August and is named "2026-2027". */
export function seasonOf(date: string): string {
  const firstYear = yearOf(date) - (date.slice(5) < '09-01' ? 1 : 0);
  return `${firstYear}-${firstYear + 1}`;
}

export const seasonDates = (season: string): { from: string; to: string } => ({
  from: `${season.slice(0, 4)}-09-01`,
  to: `${season.slice(5)}-08-31`,
});
