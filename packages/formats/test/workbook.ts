import { utils, write, type BookType } from '@e965/xlsx';

interface Extras {
  merged?: string[];
  hidden?: string[];
  hiddenRows?: number[];
  bookType?: BookType;
  date1904?: boolean;
}

/**
 * A workbook of `{ sheetName: rows }`. A cell is a value, or a number with a format as Excel stores it.
 * `merged` are ranges of the first sheet, and `hidden` are names of sheets.
 */
export function workbook(
  sheets: Record<string, unknown[][]>,
  { merged = [], hidden = [], hiddenRows = [], bookType = 'xlsx', date1904 = false }: Extras = {},
): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  const [first = {}] = Object.values(book.Sheets);
  first['!merges'] = merged.map(utils.decode_range);
  for (const row of hiddenRows) (first['!rows'] ??= [])[row] = { hidden: true };
  book.Workbook = {
    WBProps: { date1904 },
    Sheets: book.SheetNames.map((name) => ({ name, Hidden: hidden.includes(name) ? 1 : 0 })),
  };
  return write(book, { type: 'buffer', bookType, compression: true });
}

export const numberCell = (value: number, format: string) => ({ t: 'n', v: value, z: format });
export const timeCell = (timeCs: number) => numberCell(timeCs / 8_640_000, 'mm:ss.00');
export const dateCell = (date: string) => numberCell(Date.parse(date) / 86_400_000 + 25_569, 'mm/dd/yyyy');
