import { utils, write } from '@e965/xlsx';

/**
 * A workbook of `{ sheetName: rows }`. A cell is a value, or a number with a format as Excel stores it.
 * `merged` are ranges of the first sheet, and `hidden` are names of sheets.
 */
export function workbook(sheets, { merged = [], hidden = [], bookType = 'xlsx', date1904 = false } = {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  book.Sheets[book.SheetNames[0]]['!merges'] = merged.map(utils.decode_range);
  book.Workbook = {
    WBProps: { date1904 },
    Sheets: book.SheetNames.map((name) => ({ name, Hidden: hidden.includes(name) ? 1 : 0 })),
  };
  return write(book, { type: 'buffer', bookType, compression: true });
}

export const numberCell = (value, format) => ({ t: 'n', v: value, z: format });
export const timeCell = (timeCs) => numberCell(timeCs / 8_640_000, 'mm:ss.00');
export const dateCell = (date) => numberCell(Date.parse(date) / 86_400_000 + 25_569, 'mm/dd/yyyy');
