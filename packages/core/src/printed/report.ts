import { isRelay } from '../event.ts';
import type { Round } from '../swim.ts';
import { readColumns, type Columns } from './columns.ts';
import { readEventHeading, repeatsHeading, type EventHeading } from './event-heading.ts';
import { readHeat, readRoundTitle, type Heat } from './heat.ts';
import { readBareLegs, readNumberedLegs, type Leg } from './legs.ts';
import type { Line, Quote } from './line.ts';
import { holdsOutcome } from './outcome.ts';
import { readRow, ROW_NUMBER, type Row } from './row.ts';
import { readSplitLine } from './splits.ts';
import { readTitle, type ReportKind, type Title } from './title.ts';

/** A row, with all that the lines above and below it say about it. */
export interface ReportRow extends Row {
  line: Quote;
  title: Title;
  /** Null where neither the title nor the headings tell. */
  kind: ReportKind | null;
  heading: EventHeading;
  event: string;
  columns: Columns | null;
  /** The round that a title or a heat above the row names. */
  round: Round | null;
  heat: Heat | null;
  isAlternate: boolean;
  legs: Leg[];
  splitTimes: number[];
}

interface Unread {
  line: Line;
  reason: string;
}

export interface Report {
  /** The first page's. */
  title: Title;
  hasEvents: boolean;
  rows: ReportRow[];
  divingRows: number;
  unread: Unread[];
}

/** Points, such as 45.50, look like times. */
const SCORES = /^(\S+ ){0,3}(Team Rankings|Scores|High Point)\b/;
/** Meet Maestro's second line of a row. */
const SECOND_LINE = /^(?:Age (\d\d?)|Relay ([A-Z])) ?· ?(.+)/;
/** "Pool Record: 1:03.31", or a standard, whose time comes first. */
const RECORD = /^[^,]*: |^[\d:]+\.\d\d/;

const NAME_THEN_AGE = /^[\d*. -]{0,6}\p{Lu}\p{Ll}\S* \p{Lu}\D* \d\d? \p{Lu}/u;

/** Any two of a number, a name and a time. */
function looksLikeRow({ text, words }: Line): boolean {
  const isNumbered = ROW_NUMBER.test(words[0]?.text.replace(/\.$/, '') ?? '');
  const hasName = /^[\d*. -]{0,6}\p{L}[^\d,]*, \p{L}/u.test(text);
  const signs = [isNumbered, hasName || NAME_THEN_AGE.test(text), holdsOutcome(text)];
  return signs.filter(Boolean).length >= 2 && !RECORD.test(text);
}

/** Under a relay that was disqualified, a bare line is more likely the reason than two names. */
const awaitsBareLegs = ({ name, legs, times }: ReportRow) =>
  name === null &&
  legs.length < 8 &&
  legs.every(({ number }) => number === null) &&
  times.every(({ outcome }) => (outcome.status ?? 'NT') === 'NT');

function kindUnder(columns: Columns | null, heat: Heat | null): ReportKind | null {
  const isSwum = columns?.times.some(({ kind }) => kind !== 'seed');
  if (columns?.hasLanes || (heat && !columns?.times.some(({ kind }) => kind === 'final'))) return 'heatSheet';
  return columns ? (isSwum ? 'results' : 'psychSheet') : null;
}

/** Walks down a report's lines, keeping track of the event, round and heat that they are in. */
class ReportReader {
  readonly report: Report = { title: readTitle([]), hasEvents: false, rows: [], divingRows: 0, unread: [] };
  private title = this.report.title;
  private titleLines: string[] = [];
  private heading: EventHeading | null = null;
  private columns: Columns | null = null;
  private round: Round | null = null;
  private heat: Heat | null = null;
  private isAlternates = false;
  private isScores = false;
  /** The row that splits, legs and a second line belong to. It stays open over a page's end. */
  private row: ReportRow | null = null;

  read(line: Line): void {
    if (line.isTitle) return void this.titleLines.push(line.text);
    if (this.titleLines.length > 0) this.closeTitle();
    if (this.readBelowRow(line) || this.readHeading(line) || this.isScores) return;
    if (this.readRow(line)) return;
    if (looksLikeRow(line)) this.leaveUnread(line);
    else if (this.row && awaitsBareLegs(this.row)) this.row.legs.push(...(readBareLegs(line) ?? []));
  }

  private closeTitle(): void {
    const title = readTitle(this.titleLines);
    this.titleLines = [];
    if (this.report.hasEvents && !title.kind) return;
    this.title = title;
    if (!this.report.hasEvents) this.report.title = title;
  }

  private readBelowRow(line: Line): boolean {
    const { row } = this;
    if (!row) return false;
    const splitTimes = readSplitLine(line);
    const legs = !splitTimes && row.name === null ? readNumberedLegs(line) : null;
    const second = splitTimes ? null : SECOND_LINE.exec(line.text);
    if (splitTimes) row.splitTimes.push(...splitTimes);
    if (legs) row.legs.push(...legs);
    if (second?.[1]) Object.assign(row, { age: Number(second[1]), team: second[3] });
    if (second?.[2]) row.relayLetter = second[2];
    return Boolean(splitTimes ?? legs ?? second);
  }

  private readHeading(line: Line): boolean {
    const found = readEventHeading(line.text);
    if (found) {
      const goesOn = found.isRepeat && this.heading && repeatsHeading(found.heading, this.heading);
      if (!goesOn) this.openEvent(found.heading);
      this.readSubheading(found.lead);
      return true;
    }
    const columns = readColumns(line);
    if (columns) this.columns = columns;
    return columns !== null || this.readSubheading(line.text);
  }

  private openEvent(heading: EventHeading): void {
    this.report.hasEvents ||= heading.event !== null || heading.isDiving;
    // Headings over relays do not fit the rows of swimmers, nor the other way round.
    if (Boolean(this.columns?.name) === isRelay(heading.event ?? '')) this.columns = null;
    // The age groups of one event may be headed without its number.
    const isAgeGroup = heading.number === null && heading.event === this.heading?.event;
    this.heading = isAgeGroup ? { ...heading, number: this.heading?.number ?? null } : heading;
    this.round = this.heat = this.row = null;
    this.isAlternates = this.isScores = false;
  }

  private readSubheading(text: string): boolean {
    const found = readHeat(text);
    const round = found ? found.round : readRoundTitle(text);
    if (found ?? round) {
      if (found && found.heat.number !== this.heat?.number) this.heat = found.heat;
      this.round = round ?? this.round;
      this.isAlternates = false;
    } else if (/^Alternates?\b/.test(text)) this.isAlternates = true;
    else if (SCORES.test(text) && !holdsOutcome(text)) {
      this.isScores = true;
      this.row = null;
    } else return false;
    return true;
  }

  private readRow(line: Line): boolean {
    const { heading, columns, heat, round, title } = this;
    if (!heading?.event) return false;
    const isRelayEvent = isRelay(heading.event);
    // A heading cut short before "Relay" must not turn teams into swimmers.
    const row = columns && !columns.name && !isRelayEvent ? null : readRow(line, columns, isRelayEvent);
    if (!row) return false;
    const kind = title.kind ?? kindUnder(columns, heat);
    const { event } = heading;
    const isAlternate = this.isAlternates;
    this.row = Object.assign(row, {
      line: { text: line.text, page: line.page, column: line.column },
      title,
      kind,
      heading,
      sex: heading.sex === 'X' ? row.sex : (heading.sex ?? row.sex),
      event,
      columns,
      round,
      heat,
      isAlternate,
      legs: [],
      splitTimes: [],
    });
    this.report.rows.push(this.row);
    return true;
  }

  private leaveUnread(line: Line): void {
    const { heading, report } = this;
    this.row = null;
    if (heading?.isDiving) report.divingRows++;
    else if (!heading) report.unread.push({ line, reason: 'No event is named above this line' });
    else if (!heading.event)
      report.unread.push({ line, reason: `"${heading.name}" is not a standard swimming event` });
    else report.unread.push({ line, reason: 'The name, team and time could not be told apart' });
  }
}

/** Reads the lines of results, a heat sheet or a psych sheet, in the order in which a person would. */
export function readReport(lines: Iterable<Line>): Report {
  const reader = new ReportReader();
  for (const line of lines) reader.read(line);
  return reader.report;
}
