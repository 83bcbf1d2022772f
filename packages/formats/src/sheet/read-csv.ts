import Papa from 'papaparse';
import type { Batch } from '../batch.ts';
import { LIMITS, megabytes, pastLimit } from '../limits.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { checkDecoded, countLineEnds, decodeText } from '../text.ts';
import { addRow, type Grid } from './grid.ts';
import { readGrids } from './read-grids.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;

// Reports wrap cells as ="text" to keep Excel from reformatting them, which is not valid CSV.
const FORMULA_WRAP = /(?<=^|[,;\t|])=(?=")/gm;
// Left by a program that read such a report as plain cells and quoted them again.
const WRAPPED_CELL = /^="(.*)"$/s;

/** The separator that gives the most cells with words in them. Commas within names and times then lose. */
function separatorOf(text: string): string {
  const declared = /^"?sep=([,;\t|])/i.exec(text)?.[1];
  if (declared) return declared;
  const sample = text.slice(0, SAMPLE_LENGTH);
  const widths = SEPARATORS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data;
    return Math.max(
      0,
      ...rows.map((cells) => cells.filter((cell) => /\p{L}/u.test(cell) && cell.length < 30).length),
    );
  });
  return SEPARATORS[widths.indexOf(Math.max(...widths))] ?? ',';
}

function checkCellCount(text: string, delimiter: string): void {
  const cells = countLineEnds(text, 0, text.length, delimiter) + countLineEnds(text, 0, text.length);
  if (cells > LIMITS.sheetCells) throw pastLimit('the number of cells', LIMITS.sheetCells);
}

/** In a file whose lines are all as wide, a last one that is narrower and unended was cut off. */
function checkLastLine(widths: number[], place: string): void {
  const [width = 0, ...others] = new Set(widths.slice(0, -1));
  if (widths.length > 2 && others.length === 0 && (widths.at(-1) ?? width) < width) {
    throw new ReadError('the last line has fewer cells than the others, so the file seems cut short', place);
  }
}

export function readCsv(bytes: Uint8Array, context: ReadContext): Batch[] {
  if (bytes.length > LIMITS.sheetBytes) throw pastLimit("the sheet's size", megabytes(LIMITS.sheetBytes));
  const decoded = decodeText(bytes, context.options.encoding ?? 'utf-8');
  const lines = checkDecoded(decoded.replace(/\r+\n|\r/g, '\n')).replace(FORMULA_WRAP, '');
  const delimiter = separatorOf(lines);
  // A space after the separator would keep a quoted cell from being read as one.
  const text = lines.replaceAll(`${delimiter} "`, `${delimiter}"`);
  checkCellCount(text, delimiter);
  const grid: Grid = { name: null, rows: [] };
  let line = 1;
  let offset = 0;
  const widths: number[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const place = `line ${line}`;
      if (errors.length > 0)
        throw new ReadError('a quotation mark is not closed, or the file is cut short', place);
      const cells = data.map((cell) => (cell.startsWith('=') ? cell.replace(WRAPPED_CELL, '$1') : cell));
      addRow(grid, cells, place);
      if (data.length > 1) widths.push(data.length);
      if (meta.cursor === text.length && !text.endsWith('\n')) checkLastLine(widths, place);
      line += countLineEnds(text, offset, meta.cursor);
      offset = meta.cursor;
    },
  });
  return readGrids([grid], context);
}
