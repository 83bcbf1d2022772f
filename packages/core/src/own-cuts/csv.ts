import { eventName } from '../event.ts';
import type { PublicationFacts } from '../standards/publication.ts';
import { formatTime } from '../time.ts';
import type { CutRow } from './rows.ts';

const FACT_HEADINGS = {
  season: 'Season',
  type: 'Type',
  publisher: 'Publisher',
  lsc: 'LSC',
  zone: 'Zone',
  validFrom: 'Qualify From',
  validTo: 'Qualify To',
  meetStart: 'Meet Date',
  entryDeadline: 'Entry Deadline',
};
type Fact = keyof typeof FACT_HEADINGS;

// Ages take two columns, since a spreadsheet would turn 11-12 into a date.
const HEADINGS = [
  'Publication',
  'Sex',
  'Age Min',
  'Age Max',
  'Course',
  'Event',
  'Level Name',
  'Time',
  'Ceiling',
];

/** A spreadsheet runs a cell that starts like a formula, unless an apostrophe comes first. */
const guard = (text: string) => text.replace(/^(?='*[=+\-@])/, "'");

export const unguard = (text: string): string => text.replace(/^'(?='*[=+\-@])/, '');

function cellOf(value: string | number | null | undefined): string {
  const text = guard(
    String(value ?? '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  return /[",;|]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** A table of cuts as a CSV file that reads back to the same cuts and facts. It starts with the mark that Excel needs for UTF-8. */
export function cutsCsv(
  facts: Pick<PublicationFacts, 'name'> & Partial<Pick<PublicationFacts, Fact>>,
  rows: readonly CutRow[],
): string {
  const known = (Object.keys(FACT_HEADINGS) as Fact[]).filter((fact) => facts[fact]);
  const lines = [
    [...HEADINGS, ...known.map((fact) => FACT_HEADINGS[fact])],
    ...rows.map(({ sex, ageMin, ageMax, course, event, level, timeCs, ceilingCs }) => [
      ...[facts.name, sex, ageMin, ageMax, course, eventName(event), level],
      ...[formatTime(timeCs), ceilingCs ? formatTime(ceilingCs) : ''],
      ...known.map((fact) => facts[fact]),
    ]),
  ];
  return `\uFEFF${lines.map((cells) => `${cells.map(cellOf).join(',')}\r\n`).join('')}`;
}
