import { compareDates } from '@swimtrack/core/calendar';
import type { MeetResults } from '@swimtrack/formats/batch';
import type { Row } from '../../../db/tables.ts';
import { isCutFrom } from '../../identity/meet-names.ts';
import { isSheet, oldestFirst, type Statement } from './source.ts';

export type MeetRow = Row<'meets'>;

export function lastDayOf(meet: MeetResults): string {
  let last = meet.endDate ?? meet.startDate;
  for (const { swims } of meet.entrants) for (const { date } of swims) if (date > last) last = date;
  return last;
}

/** A meet's name and days: the newest results file's, with a cut-off name made whole. */
export function meetRowOf(id: string, sources: Statement[]): MeetRow | undefined {
  const results = oldestFirst(sources.filter((source) => !isSheet(source)));
  const meets = (results.length > 0 ? results : sources).map(({ meet }) => meet);
  const top = results.at(-1)?.meet ?? meets.toSorted((a, b) => compareDates(a.startDate, b.startDate))[0];
  if (!top) return undefined;
  return {
    id,
    name: (meets.findLast(({ name }) => isCutFrom(top.name, name)) ?? top).name,
    startDate: top.startDate,
    course: top.course,
    endDate: meets.map(lastDayOf).sort().at(-1) ?? null,
    altitudeFeet: meets.findLast(({ altitudeFeet }) => altitudeFeet)?.altitudeFeet ?? null,
    origin: results.length > 0 ? 'results' : 'sheet',
  };
}
