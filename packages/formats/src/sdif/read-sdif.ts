import type { MeetResults } from '../batch.ts';
import { Records } from '../fixed-width/records.ts';
import { ENTRIES_NOTE } from '../meet/notes.ts';
import type { ReadContext } from '../read-context.ts';
import { readMeet } from './header.ts';
import { MeetReader } from './meet-reader.ts';
import { ROUND_COLUMNS } from './rounds.ts';

const WIDTH = 160;
const RESULTS_TYPE = 2;
const ENTRIES_TYPES = [1, 20];
/** USA Swimming's own exports of results carry this type of entries too. */
const AMBIGUOUS_TYPE = 1;

function holdsResults(records: Records): boolean {
  while (records.next()) {
    if (records.type === 'D0' && ROUND_COLUMNS.some(({ time }) => records.time(time, time + 7) > 0))
      return true;
  }
  return false;
}

/** Reads SDIF version 3 (.cl2, .sd3). */
export function readSdif(bytes: Uint8Array, context: ReadContext): MeetResults[] {
  const open = () => new Records(bytes, WIDTH, context.options.encoding);
  const records = open();
  let hasResults: boolean | undefined;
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
      const isResults =
        fileType === RESULTS_TYPE || (fileType === AMBIGUOUS_TYPE && (hasResults ??= holdsResults(open())));
      isEntries = !isResults && ENTRIES_TYPES.includes(fileType);
      writtenAt = records.date(106);
      hasEnded = false;
      if (!isEntries && !isResults) {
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
