import { utils } from '@e965/xlsx';
import { LIMITS, pastLimit } from '../limits.ts';
import type { ReadContext } from '../read-context.ts';
import { decodeText } from '../text.ts';
import { walkXml } from '../xml.ts';
import type { Member } from '../zip/archive.ts';

const EXCEL_ROWS = 1_048_576;
const PART = /^(\[Content_Types\]|(xl|_rels|docProps)\/.*)\.(xml|rels)$/i;

// A filter hides the headings and names that the rows below it depend on, so leaving them out would misread those.
const HIDDEN_CELLS = 'The workbook has hidden rows or columns, which were read with the rest.';

function columnOf(address: string): number {
  let column = 0;
  for (const letter of address.replace(/\d.*/s, '')) column = column * 26 + letter.charCodeAt(0) - 64;
  return column;
}

/** A link makes the library hold a cell for each that it covers. */
function linkedCells(range = ''): number {
  const { s: first, e: last } = utils.decode_range(range);
  return (last.r - first.r + 1) * (last.c - first.c + 1);
}

/** The parts of an XLSX that hold its cells, by name, once they are known to be sound XML within the limits. */
export async function checkedParts(
  members: Member[],
  context: ReadContext,
): Promise<Record<string, Uint8Array>> {
  const parts: Record<string, Uint8Array> = {};
  let cellsBefore = 0;
  for (const member of members) {
    if (!PART.test(member.name)) continue;
    const bytes = (parts[member.name] = await member.bytes());
    let [row, rows, columns] = [0, 0, 0];
    let address = '';
    walkXml(decodeText(bytes, 'utf-8'), {
      open(tag, { r, ref, hidden }) {
        const name = tag.slice(tag.indexOf(':') + 1);
        if ((name === 'row' || name === 'col') && (hidden === '1' || hidden === 'true'))
          context.note(HIDDEN_CELLS);
        if (name === 'row') row = r ? Number(r) : row + 1;
        else if (name === 'hyperlink') cellsBefore += Math.abs(linkedCells(ref));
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
  return parts;
}
