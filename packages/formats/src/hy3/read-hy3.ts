import type { MeetResults } from '../batch.ts';
import { Records } from '../fixed-width/records.ts';
import { entriesNote } from '../meet/notes.ts';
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
  let fileType = '';
  let hasFullLines = false;
  while (records.next()) {
    context.countItem();
    if (records.isCutShort && hasFullLines)
      throw records.fault('the file is cut short in the middle of a line');
    if (records.type === 'A1') {
      fileType = records.text(3, 4);
      writtenAt = readWrittenAt(records);
      hasFullLines = records.char(WIDTH) !== ' ';
      if (fileType !== ENTRIES_TYPE && !RESULTS_TYPES.includes(fileType)) {
        throw records.fault('this HY3 file is a roster or another export, not meet results');
      }
    } else if (fileType === ENTRIES_TYPE) {
      if (records.type === 'B1') context.note(entriesNote(records.text(3, 47)));
    } else if (records.type === 'B1') {
      readers.push((reader = new MeetReader(records, readMeet(records, writtenAt), context)));
    } else if (reader) reader.readLine();
    else if (/^[C-G]/.test(records.type)) throw records.fault('the meet (a B1 line) is missing');
  }
  if (reader ? !reader.canEndHere() : context.notes.length === 0) {
    throw records.fault('the file is cut short: more results should follow this line');
  }
  return readers.map((each) => each.finish());
}
