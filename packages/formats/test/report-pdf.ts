import { formatTime } from '@swimtrack/core/time';
import { extractText } from 'unpdf';

/** All that the PDF library does by itself: the yardstick for the speed of reading. */
export const extractBareText = (pdf: Uint8Array) => extractText(new Uint8Array(pdf));

/** Text and where it is drawn, from the page's top left. `right` sets it flush right. */
export interface Drawn {
  text: string;
  x: number;
  y: number;
  size: number;
  right?: boolean;
}

// Near enough to Helvetica's, which are exact for times.
const widthOf = ({ text, size }: Drawn) =>
  [...text].reduce(
    (sum, letter) => sum + (/[.,: il]/.test(letter) ? 0.278 : /[A-Z]/.test(letter) ? 0.68 : 0.556),
    0,
  ) * size;

/** A PDF of text in a standard font. `trailer` adds to the trailer's dictionary. */
export function pdfOf(pages: Drawn[][], { width = 612, height = 792, trailer = '' } = {}): Buffer {
  const draw = (cell: Drawn) =>
    `BT /F ${cell.size} Tf ${(cell.x - (cell.right ? widthOf(cell) : 0)).toFixed(2)} ${(height - cell.y).toFixed(2)} Td (${cell.text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap((cells, index) => {
      const stream = cells.map(draw).join('\n');
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
        `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];
  let body = '%PDF-1.4\n';
  const offsets = objects.map((object, index) => {
    const offset = body.length;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const size = objects.length + 1;
  const end = `xref\n0 ${size}\n0000000000 65535 f \n${offsets.join('')}trailer\n<< /Size ${size} /Root 1 0 R ${trailer} >>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + end, 'latin1');
}

/** A PDF of one page that is drawn in fixed-width text, where two spaces part cells. */
export const pdfOfDrawing = (drawing: string): Buffer =>
  pdfOf([
    drawing.split('\n').flatMap((line, row) =>
      [...line.matchAll(/\S+( \S+)*/g)].map(({ 0: text, index }) => ({
        text,
        x: 18 + 4 * index,
        y: 30 + 11 * row,
        size: 7,
      })),
    ),
  ]);

interface PrintedResult {
  name: string;
  age: number;
  team: string;
  seedCs: number | null;
  /** A time, or a status such as DQ. */
  result: number | string;
  /** A standard, such as BB. */
  mark?: string;
  points?: string;
  splits?: number[];
}

export interface PrintedEvent {
  /** "Girls 11-12 100 LC Meter Freestyle" */
  name: string;
  rows: PrintedResult[];
}

export interface Layout {
  columns: number;
  width: number;
  margin: number;
  linesInColumn: number;
  /** Meet Manager stores a page's cells in no useful order. */
  isReversed: boolean;
  /** Results sorted by age group number no event. */
  isUnnumbered?: boolean;
}

/** Text, where it lies as a share of the column's width, and whether it is flush right there. */
type Piece = [text: string, share: number, right?: boolean];

function linesOf(heading: string, rows: PrintedResult[], hasSeeds: boolean): Piece[][] {
  const ifSeeds = (piece: Piece): Piece[] => (hasSeeds ? [piece] : []);
  const time = (value: number | string) => (typeof value === 'number' ? formatTime(value) : value);
  return [
    [[heading, 0]],
    [
      ['Meet Record:', 0.05],
      ['1:00.00', 0.35],
      ['2019', 0.5],
      ['Old Timer', 0.6],
    ],
    [
      ['Name', 0.075],
      ['Age', 0.41, true],
      ['Team', 0.43],
      ...ifSeeds(['Seed Time', 0.68, true]),
      ['Finals Time', 0.82, true],
    ],
    ...rows.flatMap((row, index): Piece[][] => [
      [
        [typeof row.result === 'number' ? String(index + 1) : '---', 0.055, true],
        [row.name, 0.075],
        [String(row.age), 0.41, true],
        [row.team, 0.43],
        ...ifSeeds([time(row.seedCs ?? 'NT'), 0.68, true]),
        [time(row.result), 0.82, true],
        [row.mark ?? '', 0.835],
        [row.points ?? '', 0.985, true],
      ],
      ...(row.result === 'DQ' ? [[['False start - Misc', 0.1] as Piece]] : []),
      ...(row.splits ? [row.splits.map((split, at): Piece => [time(split), 0.3 + 0.2 * at, true])] : []),
    ]),
  ];
}

/** The pages of results as Meet Manager lays them out. Three columns leave no room for seeds. */
export function resultPages(events: PrintedEvent[], layout: Layout): Drawn[][] {
  const { columns, width, margin, linesInColumn } = layout;
  const pitch = (width - 2 * margin) / columns;
  const size = Math.min(9, pitch / 36);
  const pages: Drawn[][] = [];
  let at = 0;
  function print(pieces: Piece[]) {
    const column = Math.floor(at / linesInColumn);
    const page = (pages[Math.floor(column / columns)] ??= [
      { text: 'Otter Swim Club', x: margin, y: 30, size },
      {
        text: "HY-TEK's MEET MANAGER 8.0 - 9:01 PM 7/14/2026 Page 1",
        x: width - margin,
        y: 30,
        size,
        right: true,
      },
      { text: '2026 Harvest Moon Open - 7/10/2026 to 7/12/2026', x: width / 3, y: 42, size },
      { text: 'Results', x: width / 2, y: 54, size },
    ]);
    // Neighbouring columns seldom share their baselines.
    const y = 70 + (at++ % linesInColumn) * 11 + (column % columns) * 2.5;
    for (const [text, share, right] of pieces)
      if (text) page.push({ text, x: margin + pitch * ((column % columns) + share), y, size, right });
  }
  events.forEach((event, index) => {
    const heading = layout.isUnnumbered ? event.name : `Event ${index + 1}  ${event.name}`;
    linesOf(heading, event.rows, columns < 3).forEach((line, lineIndex) => {
      if (lineIndex > 0 && at % (linesInColumn * columns) === 0) print([[`(${heading})`, 0]]);
      print(line);
    });
  });
  return layout.isReversed ? pages.map((cells) => cells.reverse()) : pages;
}
