import { formatDate } from '@swimtrack/core/calendar';
import { tallyOf, type BrokenRecord } from '@swimtrack/core/club/meet-report';
import type { ClubMeet } from '@swimtrack/core/club/meets';
import { countOf } from '@swimtrack/core/numbers';
import { firstLinesOf, linesOf } from '@/platform/pdf/lines';
import { PAGE, type Label, type PdfPage } from '@/platform/pdf/page';
import { LIGHT_COLORS as ink } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import {
  byGroup,
  headlineOf,
  HOW_IT_COUNTS,
  percentText,
  reportOf,
  tallyLine,
  thinHistoryNote,
  type ReportRow,
} from './report';

const LEFT = 44;
const RIGHT = PAGE.width - LEFT;
const WIDTH = RIGHT - LEFT;
const BOTTOM = PAGE.height - 60;
const LINE = 13;
const NAME_WIDTH = 150;
const WHAT_WIDTH = WIDTH - NAME_WIDTH - 64;
const MOST_LINES = 30;

interface Table {
  title: string;
  note?: string;
  rows: Omit<ReportRow, 'swimmerId'>[];
}

type Reports = Parameters<typeof byGroup>[0];

/** One part of the report, which starts on a page of its own. */
function partPages(title: string, subtitle: string, reports: Reports, tables: Table[]): PdfPage[] {
  const pages: PdfPage[] = [];
  let page: PdfPage;
  let y = 0;
  const write = (lines: string[], x: number, top: number, style: Partial<Label> = {}) =>
    lines.forEach((text, at) =>
      page.labels.push({ text, x, y: top + at * LINE, size: 10, color: ink.text, ...style }),
    );

  function startPage() {
    page = { boxes: [{ x: 0, y: 0, width: PAGE.width, height: 84, color: ink.accent }], labels: [] };
    pages.push(page);
    write(firstLinesOf(title, 19, WIDTH, 1), LEFT, 44, { size: 19, bold: true, color: ink.onAccent });
    write(firstLinesOf(subtitle, 11, WIDTH, 1), LEFT, 64, { size: 11, color: ink.onAccent });
    y = 96;
  }

  startPage();
  const tally = tallyOf(reports);
  write([headlineOf(tally)], LEFT, 128, { size: 26, bold: true });
  write([joinFacts(countOf(tally.swimmers, 'swimmer'), tallyLine(tally))], LEFT, 148, {
    size: 11,
    color: ink.muted,
  });
  const notes = linesOf(thinHistoryNote(tally), 9, WIDTH);
  write(notes, LEFT, 164, { size: 9, color: ink.warning });
  y = 156 + LINE * notes.length;

  for (const table of tables) {
    table.rows.forEach(({ name, what, figure }, index) => {
      const names = firstLinesOf(name, 10, NAME_WIDTH - 8, MOST_LINES);
      const whats = firstLinesOf(what, 10, WHAT_WIDTH, MOST_LINES);
      const height = 7 + LINE * Math.max(1, names.length, whats.length);
      const isFull = y + height + (index === 0 ? 70 : 0) > BOTTOM;
      if (isFull) startPage();
      if (isFull || index === 0) {
        const notes = linesOf(table.note ?? '', 9, WIDTH);
        write([index > 0 ? `${table.title}, continued` : table.title], LEFT, y + 26, {
          size: 13,
          bold: true,
          color: ink.accent,
        });
        write(notes, LEFT, y + 39, { size: 9, color: ink.muted });
        y += 33 + LINE * notes.length;
      }
      page.boxes.push({ x: LEFT, y, width: WIDTH, height: 0.5, color: ink.border });
      write(names, LEFT, y + 14, { bold: true });
      write(whats, LEFT + NAME_WIDTH, y + 14);
      write(figure ? [figure] : [], RIGHT, y + 14, { bold: true, alignRight: true });
      y += height;
    });
  }
  return pages;
}

/** With training groups: the whole team's highlights, and then each group in full. */
export function reportPages(
  meet: ClubMeet,
  whose: string | null,
  reports: Reports,
  broken: BrokenRecord[],
): PdfPage[] {
  const subtitle = (group?: string) => joinFacts(formatDate(meet.startDate), group, whose);
  const groups = byGroup(reports);
  const { sections } = reportOf(reports, broken);
  const groupRows = groups.map((group) => {
    const tally = tallyOf(group.reports);
    return { name: group.name, what: tallyLine(tally), figure: percentText(tally) };
  });
  const opening =
    groups.length > 0
      ? [{ title: 'By group', rows: groupRows }, ...sections.filter(({ isHighlight }) => isHighlight)]
      : sections;
  const pages = [
    ...partPages(meet.name, subtitle(), reports, opening),
    ...groups.flatMap((group) =>
      partPages(meet.name, subtitle(group.name), group.reports, reportOf(group.reports, broken).sections),
    ),
  ];
  const footnote = { y: PAGE.height - 36, size: 7, color: ink.muted };
  return pages.map(({ boxes, labels }, at) => ({
    boxes,
    labels: [
      ...labels,
      { ...footnote, text: HOW_IT_COUNTS, x: LEFT },
      { ...footnote, text: `${at + 1} of ${pages.length}`, x: RIGHT, alignRight: true },
    ],
  }));
}
