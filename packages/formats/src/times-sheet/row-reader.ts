import { distanceOf } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import { swimDateFault } from '../meet/dates.ts';
import { admitSwim, impossibleTime } from '../meet/times.ts';
import { ask, askColumns } from '../question.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { isBlank, readTime, slowestPlausibleCs } from '../sheet/cells.ts';
import { dateReader } from '../sheet/dates.ts';
import type { Row } from '../sheet/grid.ts';
import { headingKey, unreadable, type Cell } from '../sheet/table.ts';
import { completeRow } from './blank-cells.ts';
import { namesSwimmers, type TimesTable } from './columns.ts';
import type { MeetGrouper } from './group-meets.ts';
import { HeadingReader } from './heading-reader.ts';
import { datesIn } from './heading.ts';
import { parseLabel, type Label } from './label.ts';
import { checkDecimalComma, NOT_A_SWIM, readOutcome } from './outcome.ts';
import { agreedCourse, coursesOfCell, eventCell, notASwim } from './race.ts';
import type { Section } from './section.ts';
import type { Slot } from './slots.ts';
import { storedText, SwimmerReader } from './swimmer.ts';

const SUMMARY = /^((grand |sub)?totals?|averages?|(goal|target)s?( times?)?|\w+ (cuts?|standards?)):?$/i;
const PLACE = /^[*=]?(\d{1,4})(st|nd|rd|th|\.0?)?$/i;

/** Every date of a sheet, in its columns, headings and time cells: together they may show the order of day and month. */
function* datesOf(table: TimesTable, slots: Slot[]): Generator<string> {
  const columns = new Set(slots.flatMap(({ date }) => (typeof date === 'object' ? [] : date)));
  yield* table.header.cells.flatMap(datesIn);
  if (!table.has('date')) yield* table.titles.flatMap(({ cells }) => cells.flatMap(datesIn));
  for (const row of table.rows) {
    for (const column of columns) yield table.text(row, column);
    yield table.text(row, 'birthDate');
    if (!table.has('date')) yield* row.cells.flatMap(datesIn);
  }
}

/** Reads the rows of one table of times, in order. */
export class RowReader {
  private readonly table: TimesTable;
  private readonly slots: Slot[];
  private readonly meets: MeetGrouper;
  private readonly context: ReadContext;
  private readonly headings: HeadingReader;
  private readonly swimmers: SwimmerReader;
  private readonly readDate: (cell: Cell) => string;
  private readonly labels = new Map<string, Label | null>();
  private above: Row | null = null;

  constructor(table: TimesTable, slots: Slot[], meets: MeetGrouper, context: ReadContext, above?: Section) {
    this.table = table;
    this.slots = slots;
    this.meets = meets;
    this.context = context;
    this.headings = new HeadingReader(table, context, above);
    // These two reports are only made in the United States.
    const isAmerican = table.header.cells.some((cell) => /^(swimtimeformatted|pfs)$/.test(headingKey(cell)));
    this.readDate = dateReader(
      datesOf(table, slots),
      context.options.dateOrder ?? (isAmerican ? 'mdy' : undefined),
    );
    this.swimmers = new SwimmerReader(table, context.options, this.readDate);
  }

  get section(): Section {
    return this.headings.section;
  }

  /** Whether the row's times are accounted for: taken, or left out for a reason. */
  read(written: Row, next: Row | undefined): boolean {
    const { table, slots, context } = this;
    const isSummary = SUMMARY.test(written.cells.find(Boolean) ?? '');
    if (isSummary || this.headings.read(written, next)) {
      this.above = null;
      context.skip('heading or total');
      return isSummary;
    }
    const row = (this.above = completeRow(table, written, this.above, this.section));
    const filled = slots.filter((slot) => !isBlank(table.text(row, slot.time)));
    for (const slot of slots.length === 1 ? slots : filled) this.readSlot(row, slot, filled.length <= 1);
    return filled.length > 0;
  }

  private cell(row: Row, source: Slot['date']): Cell {
    return typeof source === 'object' ? source : this.table.cell(row, source);
  }

  private labelOf(text: string): Label | null {
    if (!this.labels.has(text)) this.labels.set(text, parseLabel(text));
    return this.labels.get(text) ?? null;
  }

  private readSlot(row: Row, slot: Slot, isOnlyTime: boolean): void {
    const { table, context, section } = this;
    const { options } = context;
    const named = eventCell(table, row, section.stroke);
    const label = this.labelOf(named.text);
    const spelled = slot.event ?? (named.text ? label?.event : section.event);
    const otherKind = notASwim(named.text || (section.unknown ?? ''), spelled);
    if (otherKind) return context.skip(otherKind);
    if (section.isNotSwum || label?.isNotSwum) return context.skip(NOT_A_SWIM);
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
    const { digits, dq, leadOff = false } = outcome;
    const timeCs = digits
      ? readTime(digits === time.text ? time : { text: digits, place: time.place }, event)
      : null;
    const stated = [slot.courses, outcome.courses, coursesOfCell(table, row)];
    // Where only the letter after a time gives the course, a bare DQ has none, and is not worth a refusal.
    if (!timeCs && ![...stated, section.courses, options.course, spelled.course].some(Boolean))
      return context.skip('DQ in no known course');
    const course = agreedCourse(spelled, stated, { section: section.courses, option: options.course }, row);
    const date = this.swimDate(
      outcome.date ? { text: outcome.date, place: time.place } : this.cell(row, slot.date),
    );
    const place = (isOnlyTime && !dq && Number(PLACE.exec(table.text(row, 'place'))?.[1])) || null;
    const round = slot.round ?? outcome.round ?? label?.round ?? section.round ?? null;
    const swim = { event, course, timeCs, dq, date, round, leadOff, place, splits: null };
    if (timeCs && !dq && timeCs > slowestPlausibleCs(event)) {
      return impossibleTime(`${formatTime(timeCs)} is impossibly slow for the ${event}`, time.place, context);
    }
    if (!admitSwim(swim, time, context)) return;
    const swimmer = this.swimmers.read(row, slot.sex ?? label?.sex ?? section.sex, date);
    if (!swimmer.sex) throw new ReadError("the swimmer's sex is not given", row.place, ask('sex'));
    this.meets.add({
      meet: storedText(this.cell(row, slot.meet)) || (options.meet ?? ''),
      swimmer,
      sex: swimmer.sex,
      swim,
      sheet: table.name,
      namedUnder: namesSwimmers(table) ? null : (section.cells?.team ?? ''),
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
