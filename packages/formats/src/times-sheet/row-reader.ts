import { distanceOf } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import { swimDateFault } from '../meet/dates.ts';
import { admitSwim, impossibleTime } from '../meet/times.ts';
import { ask, askColumns } from '../question.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { isBlank } from '../sheet/cells.ts';
import { dateReader } from '../sheet/dates.ts';
import type { Row } from '../sheet/grid.ts';
import { headingKey, unreadable, type Cell } from '../sheet/table.ts';
import type { TimesTable } from './columns.ts';
import type { SheetSwim } from './group-meets.ts';
import { parseLabel, type Label } from './label.ts';
import { checkDecimalComma, readOutcome } from './outcome.ts';
import { agreedCourse, courseOfRow, eventCell, notASwim } from './race.ts';
import { nextSection, NO_SECTION, type Section } from './section.ts';
import type { Slot } from './slots.ts';
import { readSwimmer, storedText } from './swimmer.ts';

// Slower than this, 2831 was typed for 28.31, or a spreadsheet took minutes for hours.
const SLOWEST_CS_PER_25 = 3 * 60 * 100;
const SUMMARY = /^((grand |sub)?totals?|averages?):?$/i;

/** Reads the rows of one sheet of times, in order. */
export class RowReader {
  readonly swims: SheetSwim[] = [];
  private readonly table: TimesTable;
  private readonly slots: Slot[];
  private readonly context: ReadContext;
  private readonly readDate: (cell: Cell) => string;
  private readonly labels = new Map<string, Label | null>();
  private section: Section;

  constructor(table: TimesTable, slots: Slot[], context: ReadContext) {
    this.table = table;
    this.slots = slots;
    this.context = context;
    this.section = nextSection(NO_SECTION, table.name ?? '');
    const sources = [...new Set(slots.map(({ date }) => date)), 'birthDate' as const];
    const dates = table.rows.flatMap((row) => sources.map((source) => this.cell(row, source).text));
    const isUsaSwimmingReport = headingKey(table.text(table.header, 'time')) === 'swimtimeformatted';
    this.readDate = dateReader(dates, context.options.dateOrder ?? (isUsaSwimmingReport ? 'mdy' : undefined));
    for (const title of table.titles) this.readHeading(title);
  }

  read(row: Row): void {
    const { table, slots, context } = this;
    const first = row.cells.find(Boolean) ?? '';
    if (this.readHeading(row) || SUMMARY.test(first)) return context.skip('heading or total');
    const filled = slots.filter((slot) => slots.length === 1 || !isBlank(table.text(row, slot.time)));
    for (const slot of filled) this.readSlot(row, slot, filled.length <= 1);
  }

  /** Whether the row is a heading: a single cell of words, or an event's name over several cells. */
  private readHeading({ cells }: Row): boolean {
    const filled = cells.filter(Boolean);
    const isHeading =
      filled.length === 1
        ? /\p{L}/u.test(filled.join())
        : filled.length <= 3 && !!parseLabel(filled.join(' '))?.event;
    if (isHeading) this.section = nextSection(this.section, filled.join(' '));
    return isHeading;
  }

  private cell(row: Row, source: Slot['date']): Cell {
    return typeof source === 'object' ? source : this.table.cell(row, source);
  }

  private labelOf(text: string): Label | null {
    if (!this.labels.has(text)) this.labels.set(text, parseLabel(text));
    return this.labels.get(text) ?? null;
  }

  private readSlot(row: Row, slot: Slot, isOnlyTime: boolean): void {
    const { table, context } = this;
    const { options } = context;
    const named = eventCell(table, row);
    const label = this.labelOf(named.text);
    const spelled = slot.event ?? (named.text ? label?.event : this.section.event);
    const otherKind = notASwim(named.text || this.section.heading, spelled);
    if (otherKind) return context.skip(otherKind);
    const time = table.cell(row, slot.time);
    checkDecimalComma(table, row, time);
    const outcome = readOutcome(table, row, time, isOnlyTime);
    if (typeof outcome === 'string') return context.skip(outcome);
    if (!spelled && !named.text) {
      throw new ReadError(
        'the event is not given, in an Event column or a heading such as 100 Free',
        row.place,
        askColumns(['event'], table.header.cells),
      );
    }
    if (!spelled || distanceOf(spelled.event) % 25 !== 0)
      throw unreadable(named, 'an event, such as 100 Free');

    const { event } = spelled;
    const { timeCs, dq, leadOff } = outcome;
    const stated = [slot.course, outcome.course, courseOfRow(table, row)];
    const fallback = this.section.course ?? options.course;
    // Where only the letter after a time gives the course, a bare DQ has none, and is not worth a refusal.
    if (!timeCs && !fallback && !spelled.course && !stated.some(Boolean))
      return context.skip('DQ in no known course');
    const course = agreedCourse(spelled, stated, fallback, row);
    const date = this.swimDate(this.cell(row, slot.date));
    const place =
      (isOnlyTime &&
        !dq &&
        Number(/^[*=]?(\d{1,4})(st|nd|rd|th|\.0?)?$/i.exec(table.text(row, 'place'))?.[1])) ||
      null;
    const swim = {
      event,
      course,
      timeCs,
      dq,
      date,
      round: slot.round ?? outcome.round,
      leadOff,
      place,
      splits: null,
    };
    if (timeCs && !dq && timeCs > (distanceOf(event) / 25) * SLOWEST_CS_PER_25) {
      return impossibleTime(`${formatTime(timeCs)} is impossibly slow for the ${event}`, time.place, context);
    }
    if (!admitSwim(swim, time, context)) return;
    this.swims.push({
      meet: storedText(this.cell(row, slot.meet)) || (options.meet ?? ''),
      swimmer: readSwimmer({ table, row, options }, label?.sex ?? this.section.sex, date, this.readDate),
      localId: table.text(row, 'localId'),
      swim,
    });
  }

  private swimDate(cell: Cell): string {
    const date = isBlank(cell.text) ? this.context.options.date : this.readDate(cell);
    if (!date) throw new ReadError("the swim's date is not given", cell.place, ask('date'));
    const fault = swimDateFault(date);
    if (fault) throw new ReadError(fault, cell.place);
    return date;
  }
}
