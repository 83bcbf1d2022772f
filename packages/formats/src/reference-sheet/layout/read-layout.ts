import type { Batch } from '../../batch.ts';
import { pastLimit } from '../../limits.ts';
import type { Page } from '../../printed/positioned-text.ts';
import type { ReadContext } from '../../read-context.ts';
import { ReadError } from '../../read-error.ts';
import type { Grid } from '../../sheet/grid.ts';
import { CutsCollector } from '../cuts-collector.ts';
import { optionScope, plainScope, type Scope } from '../labels.ts';
import { raceOf } from '../race.ts';
import { titleFacts } from '../title-facts.ts';
import { blocksOf, eventColumnsOf, splitAbreast, type Block } from './blocks.ts';
import type { HeadingsInForce } from './columns.ts';
import {
  ASPECTS,
  headingsIn,
  isTitle,
  joinWrapped,
  OF_THE_CALENDAR,
  speaksOf,
  titleScope,
  type Heading,
} from './headings.ts';
import { itemsOf, lineOf, type Line } from './lines.ts';
import { layOutPasted } from './pasted.ts';
import { withStrokesNamed } from './stroke-headings.ts';
import { readTable, type PlacedTime } from './table.ts';
import { nearest, rowHeight, textOf, wordRowsOf, wordsInColumns, type Span, type WordRow } from './words.ts';
import { joinWrappedEvents } from './wrapped-events.ts';

/** Far more than any table of cuts has. Placing cells takes longer the more there are in a line. */
const MOST_WORDS_IN_A_LINE = 300;
const MOST_ROWS = 5000;

/** What the lines so far say of the table whose events stand here. It holds until they say otherwise. */
interface Said extends Span {
  title: Scope;
  headings: HeadingsInForce;
  ageColumn?: Span;
}

const namesOneLevel = (row: Heading[] = []) => row.filter(({ scope }) => scope.level).length === 1;

/** Reads tables of cuts by where their words stand, for documents whose columns are not named by field. */
class LayoutReader {
  private readonly context: ReadContext;
  private readonly times: (PlacedTime & { title: Scope })[] = [];
  private readonly unreadLines = new Map<Line, string>();
  private readonly texts: string[] = [];
  private readonly titlePages = new Map<string, number | null>();
  private name: string[] | undefined;
  private tables: Said[] = [];

  constructor(context: ReadContext) {
    this.context = context;
  }

  readonly unread = (line: Line, reason: string): void => void this.unreadLines.set(line, reason);

  readPage(lines: Line[], title: Scope = {}): void {
    const blocks = blocksOf(withStrokesNamed(joinWrappedEvents(lines)));
    // A level named over a page, such as "Bonus", does not carry to a page with headings of its own.
    if (blocks[0]?.above.some((line) => (headingsIn(line)?.length ?? 0) > 1)) {
      for (const said of this.tables) {
        delete said.title.level;
        if (namesOneLevel(said.headings.level)) delete said.headings.level;
      }
    }
    for (const block of blocks) {
      const abreast = splitAbreast(block);
      const read = (abreast?.map(blocksOf) ?? [[block]]).map((parts) => {
        const [events = { from: 0, to: 0 }] = parts.flatMap(eventColumnsOf);
        const before = nearest(this.tables, events);
        const said = {
          ...before,
          ...events,
          title: { ...before?.title, ...title },
          headings: { ...before?.headings },
        };
        for (const part of parts) this.readBlock(part, said);
        return { before, said };
      });
      const others = abreast ? [] : this.tables.filter((each) => each !== read[0]?.before);
      this.tables = [...others, ...read.map(({ said }) => said)];
    }
    this.tables = this.tables.slice(-1);
  }

  private readBlock(block: Block, said: Said): void {
    const rows: Heading[][] = [];
    const titles: Line[] = [];
    for (const line of block.above) {
      const headings = headingsIn(line);
      this.texts.push(textOf(line.words));
      if (itemsOf(line, 'event').length > 0 && itemsOf(line, 'time').some(({ timeCs }) => timeCs))
        this.unread(line, 'it has words that are not part of an event or a label');
      if (headings) rows.push(headings);
      else if (isTitle(line)) titles.push(line);
    }
    // Lines under the last table are footnotes.
    if (block.rows.length === 0 && this.times.length > 0 && rows.length === 0) return;
    this.name ??= titles.map(({ words }) => textOf(words)).filter((text) => !OF_THE_CALENDAR.test(text));
    for (const title of titles) {
      const scope = titleScope(title);
      said.title = { ...said.title, ...scope };
      // A new title starts a new table, while one that heads every page does not.
      const firstPage = this.titlePages.get(textOf(title.words));
      if (firstPage === undefined) this.titlePages.set(textOf(title.words), title.page);
      else if (firstPage !== title.page) continue;
      for (const aspect of ASPECTS)
        if (speaksOf(scope, aspect) && said.headings[aspect]?.length === 1) said.headings[aspect] = [];
    }
    for (const row of joinWrapped(rows)) {
      // "Women, Bonus, Men" ends at the next "Women, Men".
      const { level, sex } = said.headings;
      if (level === sex && namesOneLevel(level) && row.some(({ scope }) => scope.sex))
        delete said.headings.level;
      said.ageColumn = row.find(({ text }) => /^ages?$/i.test(text)) ?? said.ageColumn;
      for (const aspect of ASPECTS)
        if (row.some(({ scope }) => speaksOf(scope, aspect))) said.headings[aspect] = row;
    }
    const found = (time: PlacedTime) => {
      this.context.countItem();
      this.times.push({ ...time, title: said.title });
    };
    readTable(block, said.headings, said.ageColumn, { found, unread: this.unread });
  }

  /** Null for a document that is not mostly cuts. */
  finish(): Batch[] | null {
    const { context } = this;
    const lines = new Set(this.times.map(({ line }) => line));
    if (lines.size === 0 || (lines.size < this.unreadLines.size && !context.options.standards)) return null;
    const cuts = new CutsCollector(context, (this.name ?? []).join(' '));
    const facts = titleFacts(this.name ?? [], this.texts, context.options);
    for (const { timeCs, event, own, heading, title, line } of this.times) {
      try {
        const sources = {
          fallback: { ...title, ...optionScope(context.options) },
          banner: undefined,
          own,
          heading,
        };
        cuts.add({ race: raceOf({ ...event, place: line.place }, sources), timeCs, facts, ...line });
      } catch (error) {
        if (!(error instanceof ReadError) || error.question) throw error;
        this.unread(line, error.message.replace(`${line.place}: `, ''));
      }
    }
    for (const [{ page, place, words }, reason] of this.unreadLines)
      context.leaveUnread({ page, text: textOf(words), reason: `${place}: ${reason}` });
    const batches = cuts.batches();
    return batches.some((batch) => batch.kind === 'document' && batch.document.standards.length > 0)
      ? batches
      : null;
  }
}

function checkedLine(row: WordRow): Line {
  if (row.words.length > MOST_WORDS_IN_A_LINE)
    throw pastLimit('the number of words in a line', MOST_WORDS_IN_A_LINE, row.place);
  return lineOf(row);
}

/** Null when the pages hold no table of cuts. */
export function readCutsPages(pages: Page[], context: ReadContext): Batch[] | null {
  const reader = new LayoutReader(context);
  for (const { cells, number } of pages) reader.readPage(wordRowsOf(cells, number).map(checkedLine));
  return reader.finish();
}

/** Reads sheets that are laid out for the eye, and text pasted from a PDF. Null when they hold no cuts. */
export function readCutsGrids(grids: Grid[], context: ReadContext): Batch[] | null {
  const isTooLarge = ({ rows }: Grid) =>
    rows.length > MOST_ROWS ||
    rows.some(({ cells }) => cells.join(' ').split(/ +/).length > MOST_WORDS_IN_A_LINE);
  if (grids.some(isTooLarge)) return null;
  const reader = new LayoutReader(context);
  for (const { name, rows } of grids) {
    const inColumns = rows.map(({ cells, place }, index) =>
      lineOf({ y: rowHeight(index), place, page: null, words: wordsInColumns(cells) }),
    );
    const isPasted = rows.every(
      ({ cells }, index) =>
        cells.length === 1 || !inColumns[index]?.items.some(({ kind }) => kind === 'time'),
    );
    reader.readPage(isPasted ? layOutPasted(rows, reader.unread) : inColumns, plainScope(name ?? '') ?? {});
  }
  return reader.finish();
}
