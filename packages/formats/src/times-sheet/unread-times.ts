import { askColumns } from '../question.ts';
import type { ReadContext } from '../read-context.ts';
import { quoted, ReadError } from '../read-error.ts';
import { LIKE_A_TIME } from '../sheet/cells.ts';
import type { Grid, Row } from '../sheet/grid.ts';
import type { TimesTable } from './columns.ts';
import type { Slot } from './slots.ts';

const NOT_A_RESULT =
  /seed|entry|adj|conver|improve|drop|diff|split|point|pts|score|goal|target|cut|standard|record|prev|reaction|resultsec|time_n|^age/i;
const CELLS_SHOWN = 3;

/** Counts the cells that look like times and gave no swim, so that a layout that nobody foresaw cannot pass in silence. */
export class UnreadTimes {
  private readonly context: ReadContext;
  private readonly examples: string[] = [];
  private headings: string[] = [];
  /** In rows that gave nothing. */
  private lost = 0;
  /** Beside a time that was read, where they are more likely to be something else. */
  private beside = 0;

  constructor(context: ReadContext) {
    this.context = context;
  }

  /** Gives the check of each of the table's rows. `isRead` is whether a time in it was taken, or left out for a reason. */
  watch(table: TimesTable, slots: Slot[]): (row: Row, isRead: boolean) => void {
    const { header } = table;
    const otherFields = header.cells.map((heading) => !!heading);
    for (const { column } of table.otherColumns) otherFields[column] = false;
    const isSlot = (column: number) => slots.some(({ time }) => time === column);
    const isExplained = header.cells.map(
      (heading, column) => otherFields[column] || isSlot(column) || NOT_A_RESULT.test(heading),
    );
    const isSeed = header.cells.map((heading, column) => !isSlot(column) && NOT_A_RESULT.test(heading));
    return (row, isRead) =>
      row.cells.forEach((text, column) => {
        if ((isRead ? isExplained : isSeed)[column] || !LIKE_A_TIME.test(text)) return;
        const heading = header.cells[column];
        const name = `column ${column + 1}${heading ? ` (${quoted(heading)})` : ''}`;
        this.context.note(`${header.place}: ${name} seems to hold times and was not read.`);
        if (this.headings.length === 0) this.headings = header.cells;
        this.add(text, `${row.place}, ${name}`, isRead);
      });
  }

  /** A sheet in which no header was found. */
  addSheet({ rows }: Grid): void {
    for (const { place, cells } of rows)
      for (const text of cells) if (LIKE_A_TIME.test(text)) this.add(text, place, true);
  }

  private add(text: string, place: string, isBeside: boolean): void {
    if (isBeside) this.beside++;
    else {
      this.lost++;
      this.context.leaveUnread({
        page: null,
        text: `${place}: ${text}`,
        reason: 'a time in a column that was not read',
      });
    }
    if (this.examples.length < CELLS_SHOWN) this.examples.push(`${quoted(text)} at ${place}`);
  }

  /** Refuses a file that lost as many swims as it gave, or holds over twice as many other times. */
  check(swims: number): void {
    const count = this.lost + this.beside;
    const isTold = swims > 0 && !!this.context.options.columns?.time;
    if (count === 0 || isTold || (this.lost < swims && count <= swims * 2)) return;
    throw new ReadError(
      `${count} of the cells that look like times gave no swim, and ${swims} did: ${this.examples.join('; ')}. Say which column holds the times, or remove or hide what is not results`,
      null,
      askColumns(['time'], this.headings),
    );
  }
}
