import type { Row } from '../sheet/grid.ts';
import { NAME_FIELDS, SWIMMER_FIELDS, type Field, type TimesTable } from './columns.ts';
import { without, type Section } from './section.ts';

const DITTO = /^(["”〃]|''|ditto)$/i;
const OCCASION: Field[] = ['meet', 'date'];
const RACE: Field[] = ['event', 'distance', 'stroke', 'course'];

/**
 * A row with what it leaves unsaid: from its section's headings, or from the row above. A blank name continues the
 * swimmer above. So do the meet and the event, where the row starts further in, as in an outline.
 */
export function completeRow(table: TimesTable, written: Row, above: Row | null, section: Section): Row {
  const cells = written.cells.map((cell, column) =>
    above && DITTO.test(cell) ? (above.cells[column] ?? '') : cell,
  );
  const row: Row = { place: written.place, cells };
  const isBlank = (field: Field) => !table.text(row, field);
  const isNamed = !NAME_FIELDS.every(isBlank);
  const implied = {
    ...(isNamed && section.cells?.name ? without(section.cells, SWIMMER_FIELDS) : section.cells),
  };
  if (above) {
    const start = cells.findIndex(Boolean);
    const isLeading = (field: Field) => table.has(field) && table.indexOf(field) < start;
    const continued = RACE.filter(isLeading);
    if (OCCASION.every(isBlank) && OCCASION.some(isLeading)) continued.push(...OCCASION);
    const isSame = (field: Field) => isBlank(field) || table.text(row, field) === table.text(above, field);
    if (!isNamed && SWIMMER_FIELDS.every((field) => field === 'age' || isSame(field))) {
      const kept = SWIMMER_FIELDS.filter((field) => field !== 'age' || isSame('date'));
      if (NAME_FIELDS.some((field) => table.has(field))) continued.push(...kept, 'team', 'lsc');
    }
    for (const field of continued) implied[field] = table.text(above, field) || implied[field];
  }
  row.implied = implied;
  return row;
}
