import type { MeetResults } from '../batch.ts';
import { Records } from '../fixed-width/records.ts';
import { ENTRIES_NOTE } from '../meet/notes.ts';
import type { ReadContext } from '../read-context.ts';
import { readMeet } from './header.ts';
import { MeetReader } from './meet-reader.ts';

const WIDTH = 160;
const RESULTS_TYPE = 2;
const ENTRIES_TYPES = [1, 20];

/** Reads SDIF version 3 (.cl2, .sd3). */
export function readSdif(bytes: Uint8Array, context: ReadContext): MeetResults[] {
  const records = new Records(bytes, WIDTH, context.options.encoding);
  const readers: MeetReader[] = [];
  let reader: MeetReader | undefined;
  let writtenAt: string | null = null;
  let isEntries = false;
  let hasEnded = false;
  while (records.next()) {
    context.countItem();
    if (records.type === 'Z0') hasEnded = true;
    else if (records.isCutShort && !hasEnded) break;
    if (records.type === 'A0') {
      const fileType = records.integer(12, 13);
      isEntries = ENTRIES_TYPES.includes(fileType);
      writtenAt = records.date(106);
      hasEnded = false;
      if (!isEntries && fileType !== RESULTS_TYPE) {
        throw records.fault('this SDIF file is a roster or another export, not meet results');
      }
    } else if (isEntries) continue;
    else if (records.type === 'B1') {
      readers.push((reader = new MeetReader(records, readMeet(records, writtenAt), context)));
    } else if (reader) reader.readLine();
    else if (/^[C-GZ]/.test(records.type)) throw records.fault('the meet (a B1 line) is missing');
  }
  if (!hasEnded) throw records.fault('the file is cut short: its closing Z0 line is missing');
  if (isEntries) context.note(ENTRIES_NOTE);
  return readers.map((each) => each.finish());
}
