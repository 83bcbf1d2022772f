import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { formatTime } from '@swimtrack/core/time';
import { meetDates, whenLine } from '@/parts/meet-day/wording';
import { firstLinesOf } from '@/platform/pdf/lines';
import { PAGE, type Label, type PdfPage } from '@/platform/pdf/page';
import type { DaySwim, Program } from '@/resources/meet-program';
import { LIGHT_COLORS as INK } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import type { Meaning } from '../meaning';
import { resultText } from '../result-wording';
import { byEvent, withLeg } from './by-event';

const MARGIN = 40;
const RIGHT = PAGE.width - MARGIN;
const TOP = 100;
const ROW = 20;
const NOTE = 9;
const COLUMNS = { Heat: 44, Lane: 74, Swimmer: 106, When: 252, Best: 330, Needs: 380, Result: 520 };

const SIZE = 9.5;

const fitted = (text: string, width: number, size = SIZE) => firstLinesOf(text, size, width, 1)[0] ?? '';

function cellsOf(item: DaySwim, meaning: Meaning) {
  const { heat, lane, alternate } = item.swim;
  const best = meaning.bestOf(item);
  const [stake] = meaning.stakesOf(item);
  const cells: Record<keyof typeof COLUMNS, string> = {
    Heat: alternate ? `Alt ${alternate}` : String(heat ?? ''),
    Lane: String(lane ?? ''),
    Swimmer: fitted(withLeg(item), COLUMNS.When - COLUMNS.Swimmer - 8),
    When: whenLine(item),
    Best: best ? formatTime(best.timeCs) : '',
    Needs: stake
      ? fitted(`${formatTime(stake.timeCs)} for ${stake.name}`, COLUMNS.Result - COLUMNS.Needs - 8)
      : '',
    Result: resultText(item) ?? '',
  };
  return { cells, doubts: stake ? doubtLine(stake) : '' };
}

/** The day by event and heat, with room to write each result. */
export function printPages(program: Program, meaning: Meaning): PdfPage[] {
  const pages: PdfPage[] = [];
  let page: PdfPage = { boxes: [], labels: [] };
  let y = Infinity;
  const write = (text: string, x: number, at: number, style?: Partial<Label>) =>
    text && page.labels.push({ text, x, y: at, size: SIZE, color: INK.text, ...style });
  const band = (at: number, height: number, color: string) =>
    page.boxes.push({ x: MARGIN, y: at, width: RIGHT - MARGIN, height, color });
  const hasRoom = (rows: number) => y + rows * (ROW + NOTE) <= PAGE.height - MARGIN;

  function startPage() {
    page = { boxes: [], labels: [] };
    pages.push(page);
    y = TOP;
    write(fitted(program.meet.name, RIGHT - MARGIN, 16), MARGIN, 54, { size: 16, bold: true });
    write(joinFacts(meetDates(program.meet), program.meet.course), MARGIN, 70, { color: INK.muted });
    write(`Page ${pages.length}`, RIGHT, 70, { color: INK.muted, alignRight: true });
    for (const [name, x] of Object.entries(COLUMNS)) write(name, x, TOP - 6, { size: 8, color: INK.muted });
  }

  for (const { title, items } of byEvent(program)) {
    items.forEach((item, index) => {
      if (!hasRoom(index === 0 ? 2 : 1)) startPage();
      if (index === 0 || y === TOP) {
        band(y, ROW, INK.accentSoft);
        write(title, COLUMNS.Heat, y + 14, { size: 10.5, bold: true });
        y += ROW;
      }
      const { cells, doubts } = cellsOf(item, meaning);
      for (const [name, x] of Object.entries(COLUMNS)) write(cells[name as keyof typeof COLUMNS], x, y + 14);
      write(doubts, COLUMNS.Needs, y + 14 + NOTE, { size: 7, color: INK.muted });
      y += ROW + (doubts ? NOTE : 0);
      band(y - 0.5, 0.5, INK.border);
    });
  }
  return pages;
}
