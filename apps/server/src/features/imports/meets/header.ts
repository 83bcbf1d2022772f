import type { MeetResults } from '@swimtrack/formats/batch';
import type { Row } from '../../../db/tables.ts';
import { plainName } from '../../identity/keys.ts';
import { isSheet, oldestFirst, type Statement } from './source.ts';

export type MeetRow = Row<'meets'>;

export const meetKey = (name: string) => plainName(name).replaceAll(' ', '');

// SDIF and USA Swimming's reports cut a name at 30 characters and HY3 at 45. The last may have been spaces.
const CUT_OFF_LENGTHS = new Set([28, 29, 30, 43, 44, 45]);

const isCutFrom = (short: string, long: string) =>
  CUT_OFF_LENGTHS.has(short.length) && long.length > short.length && meetKey(long).startsWith(meetKey(short));

export const areNamedAlike = (a: string, b: string) =>
  meetKey(a) === meetKey(b) || isCutFrom(a, b) || isCutFrom(b, a);

export function lastDayOf(meet: MeetResults): string {
  let last = meet.endDate ?? meet.startDate;
  for (const { swims } of meet.entrants) for (const { date } of swims) if (date > last) last = date;
  return last;
}

/** A meet's name and days: the newest results file's, with a cut-off name made whole. */
export function meetRowOf(id: string, sources: Statement[]): MeetRow | undefined {
  const results = oldestFirst(sources.filter((source) => !isSheet(source)));
  const meets = (results.length > 0 ? results : sources).map(({ meet }) => meet);
  const top = results.at(-1)?.meet ?? meets.toSorted((a, b) => a.startDate.localeCompare(b.startDate))[0];
  if (!top) return undefined;
  return {
    id,
    name: (meets.findLast(({ name }) => isCutFrom(top.name, name)) ?? top).name,
    startDate: top.startDate,
    course: top.course,
    endDate: meets.map(lastDayOf).sort().at(-1) ?? null,
    origin: results.length > 0 ? 'results' : 'sheet',
  };
}
