import type { MeetResults } from '../batch.ts';
import { Records } from '../fixed-width/records.ts';
import { ENTRIES_NOTE } from '../meet/notes.ts';
import type { ReadContext } from '../read-context.ts';
import { readMeet, readWrittenAt } from './header.ts';
import { MeetReader } from './meet-reader.ts';

const WIDTH = 130;
const RESULTS_TYPES = ['07', '04'];
const ENTRIES_TYPE = '02';

/** Reads Hy-Tek's own results format. */
export function readHy3(bytes: Uint8Array, context: ReadContext): MeetResults[] {
  const records = new Records(bytes, WIDTH, context.options.encoding);
  const readers: MeetReader[] = [];
  let reader: MeetReader | undefined;
  let writtenAt: string | null = null;
  let isEntries = false;
  let hasFullLines = false;
  while (records.next()) {
    context.countItem();
    if (records.isCutShort && hasFullLines)
      throw records.fault('the file is cut short in the middle of a line');
    if (records.type === 'A1') {
      const fileType = records.text(3, 4);
      writtenAt = readWrittenAt(records);
      hasFullLines = records.char(WIDTH) !== ' ';
      const isResults = RESULTS_TYPES.includes(fileType) || /result/i.test(records.text(5, 29));
      isEntries = fileType === ENTRIES_TYPE || (!isResults && /entries/i.test(records.text(5, 29)));
      if (!isResults && !isEntries) {
        throw records.fault('this HY3 file is a roster or another export, not meet results');
      }
    } else if (isEntries) continue;
    else if (records.type === 'B1') {
      readers.push((reader = new MeetReader(records, readMeet(records, writtenAt), context)));
    } else if (reader) reader.readLine();
    else if (/^[C-G]/.test(records.type)) throw records.fault('the meet (a B1 line) is missing');
  }
  if (reader ? !reader.canEndHere() : !isEntries) {
    throw records.fault('the file is cut short: more results should follow this line');
  }
  if (reader && records.type === 'D1') {
    context.note('The file ends at a swimmer with no results, so it may be cut short.');
  }
  if (isEntries) context.note(ENTRIES_NOTE);
  return readers.map((each) => each.finish());
}
