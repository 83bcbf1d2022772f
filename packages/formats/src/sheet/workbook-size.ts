import { LIMITS, pastLimit } from '../limits.ts';
import { decodeText } from '../text.ts';
import { walkXml } from '../xml.ts';
import type { Member } from '../zip/archive.ts';

const EXCEL_ROWS = 1_048_576;

function columnOf(address: string): number {
  let column = 0;
  for (const letter of address.replace(/\d.*/s, '')) column = column * 26 + letter.charCodeAt(0) - 64;
  return column;
}

/** The workbook library fills in every row, and every cell out to the farthest value, so these are measured first. */
export async function checkWorkbookSize(members: Member[]): Promise<void> {
  let cellsBefore = 0;
  for (const member of members) {
    // Read whatever its name, since unzipping is also what proves a member's size.
    const bytes = await member.bytes();
    if (!/\.(xml|rels)$/i.test(member.name)) continue;
    let [row, rows, columns] = [0, 0, 0];
    let address = '';
    walkXml(decodeText(bytes, 'utf-8'), {
      open(tag, { r }) {
        const name = tag.slice(tag.indexOf(':') + 1);
        if (name === 'row') row = r ? Number(r) : row + 1;
        else if (name === 'c') address = r ?? '';
        else if (name === 'v' || name === 'is') {
          rows = Math.max(rows, row, parseInt(address.replace(/^\D+/, ''), 10) || 0);
          columns = Math.max(columns, columnOf(address));
        }
        if (!(row <= EXCEL_ROWS) || !(cellsBefore + rows * columns <= LIMITS.sheetCells)) {
          throw pastLimit('the number of cells', LIMITS.sheetCells);
        }
      },
    });
    cellsBefore += Math.max(rows * columns, row);
  }
}
