import Papa from 'papaparse';
import type { Batch } from '../batch.ts';
import { LIMITS, pastLimit } from '../limits.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { checkMarks, countMarks, decodeText } from '../text.ts';
import { addRow, type Grid } from './grid.ts';
import { readGrids } from './read-grids.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;

// Reports wrap cells as ="text" to keep Excel from reformatting them, which is not valid CSV.
const FORMULA_WRAP = /(?<=^|[,;\t|])=(?=")/gm;
// Left by a program that read such a report as plain cells and quoted them again.
const WRAPPED_CELL = /^="(.*)"$/s;

/** A piece that holds another separator was cut in the wrong place, as between a relay's names. */
const isWholeLabel = (cell: string) => cell.length < 30 && /\p{L}/u.test(cell) && !/[;\t|]/.test(cell.trim());

/** The separator that gives the most cells with words in them. Commas within names and times then lose. */
function separatorOf(text: string): string {
  const declared = /^"?sep=([,;\t|])/i.exec(text)?.[1];
  if (declared) return declared;
  const sample = text.slice(0, SAMPLE_LENGTH);
  const widths = SEPARATORS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data;
    return Math.max(0, ...rows.map((cells) => cells.filter(isWholeLabel).length));
  });
  return SEPARATORS[widths.indexOf(Math.max(...widths))] ?? ',';
}

/** In a file whose lines are all as wide, a last one that is narrower and unended was cut off. */
function checkLastLine(widths: number[], place: string): void {
  const [width = 0, ...others] = new Set(widths.slice(0, -1));
  if (widths.length > 2 && others.length === 0 && (widths.at(-1) ?? width) < width) {
    throw new ReadError('the last line has fewer cells than the others, so the file seems cut short', place);
  }
}

export function readCsv(bytes: Uint8Array, context: ReadContext): Batch[] {
  const decoded = decodeText(bytes, context.options.encoding ?? 'utf-8');
  checkMarks(decoded, `\r\n${SEPARATORS.join('')}`);
  const lines = decoded.replace(/\r{1,2}\n|\r/g, '\n').replace(FORMULA_WRAP, '');
  const delimiter = separatorOf(lines);
  // A space after the separator would keep a quoted cell from being read as one. A doubled mark is within a cell.
  const spaceBeforeCell = new RegExp(`(?<=[${delimiter}]) (?="(?!"[^"${delimiter}\\n]))`, 'g');
  return readGrids([parseGrid(lines.replace(spaceBeforeCell, ''), delimiter)], context);
}

/** Parses a part at a time, so that a quotation mark that is never closed is given up on early. */
function parseGrid(text: string, delimiter: string): Grid {
  const grid: Grid = { name: null, rows: [] };
  const widths: number[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    chunkSize: LIMITS.partLength,
    chunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
      if (data.length === 0 && meta.cursor < text.length) {
        throw pastLimit(
          'the length of a row, or of text after an opening quotation mark,',
          LIMITS.partLength,
          `line ${line}`,
        );
      }
      data.forEach((cells, index) => {
        const place = `line ${line}`;
        if (errors[0]?.row === index)
          throw new ReadError('a quotation mark is not closed, or the file is cut short', place);
        addRow(
          grid,
          cells.map((cell) => (cell.startsWith('=') ? cell.replace(WRAPPED_CELL, '$1') : cell)),
          place,
        );
        if (cells.length > 1) widths.push(cells.length);
        line += cells.reduce((sum, cell) => sum + countMarks('\n', cell), 1);
      });
    },
    complete() {
      if (!text.endsWith('\n')) checkLastLine(widths, `line ${line - 1}`);
    },
  } as Papa.ParseConfig<string[]>);
  return grid;
}
