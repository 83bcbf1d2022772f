import writeWorkbook from 'write-excel-file/node';

/** An XLSX of `{ sheetName: rows }`. A cell is a value, or `timeCell` or `dateCell` as Excel stores them. */
export const workbook = (sheets) =>
  writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const timeCell = (timeCs) => ({ value: timeCs / 8_640_000, type: Number, format: 'mm:ss.00' });
export const dateCell = (date) => ({ value: new Date(date), type: Date, format: 'mm/dd/yyyy' });
