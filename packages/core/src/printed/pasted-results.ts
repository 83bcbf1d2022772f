import { isRelay, type Course } from '../event.ts';
import type { Sex } from '../sex.ts';
import type { Round, Split } from '../swim.ts';
import { givenNameFirst } from '../written-name.ts';
import { readReport } from './report.ts';
import { ONLY_A_SEED, swimsOfRow } from './row-swims.ts';
import { linesOfText } from './text-lines.ts';
import type { Status } from './outcome.ts';

export interface PastedSwim {
  /** The line that it came from. */
  text: string;
  /** "First Last", without a middle initial. */
  name: string;
  sex: Sex | null;
  age: number | null;
  team: string | null;
  event: string;
  course: Course | null;
  /** With no course, whether the heading at least says metres. */
  inMetres: boolean;
  round: Round | null;
  /** Null when there is a status, such as DQ. */
  timeCs: number | null;
  status: Status | null;
  place: number | null;
  splits: Split[] | null;
  meetName: string | null;
  /** The meet's first day, since results date no swim. */
  date: string | null;
}

export interface PastedResults {
  swims: PastedSwim[];
  unread: { text: string; reason: string }[];
}

/**
 * Reads the individual swims of results copied from a meet's page or PDF. Null for text without an event's
 * heading and a row under it. A prelim that is printed twice is given once.
 */
export function readPastedResults(text: string): PastedResults | null {
  const report = readReport(linesOfText(text));
  if (report.rows.length === 0) return null;
  const swims = new Map<string, PastedSwim>();
  const unread = report.unread.map(({ line, reason }) => ({ text: line.text, reason }));
  for (const row of report.rows) {
    const { line, heading, title, event, age, team } = row;
    if (row.name === null || isRelay(event)) continue;
    const isResult = (row.kind ?? 'results') === 'results';
    const swum = isResult ? swimsOfRow(row) : [];
    if (swum.length === 0) unread.push({ text: line.text, reason: ONLY_A_SEED });
    for (const swim of swum) {
      const key = [row.name, team, heading.number, event, swim.round, swim.timeCs].join('|');
      if (swims.has(key) && swim.place === null) continue;
      swims.set(key, {
        ...swim,
        text: line.text,
        name: givenNameFirst(row.name),
        sex: row.sex,
        age,
        team,
        event,
        course: heading.course,
        inMetres: heading.inMetres,
        meetName: title.startDate ? title.meetName : null,
        date: title.startDate,
      });
    }
  }
  return { swims: [...swims.values()], unread };
}
