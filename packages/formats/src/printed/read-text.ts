import { linesOfText } from '@swimtrack/core/printed/text-lines';
import sniffEncoding from 'html-encoding-sniffer';
import { Parser } from 'htmlparser2';
import type { Contents } from '../batch.ts';
import { pastLimit } from '../limits.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { checkMarks, countMarks, decodeText } from '../text.ts';
import { readMeetReport } from './read-printed.ts';

const MOST_LINES = 60_000;
const MOST_CHARACTERS = 5_000_000;

/** The fixed-width text of a web page, which is all that a meet program puts in it. */
function preformattedText(html: string): string {
  checkMarks(html, '<&');
  const pieces: string[] = [];
  let depth = 0;
  const parser = new Parser({
    onopentagname(name) {
      if (name === 'pre') depth++;
      if (name === 'pre' || name === 'br') pieces.push('\n');
    },
    onclosetag: (name) => void (name === 'pre' && depth--),
    ontext: (text) => void (depth > 0 && pieces.push(text)),
  });
  parser.end(html);
  return pieces.join('');
}

/** The text of a report that is a web page or plain text. */
export function reportText(bytes: Uint8Array, isWebPage: boolean, context: ReadContext): string {
  const declared = isWebPage ? sniffEncoding(bytes, { defaultEncoding: 'utf-8' }) : 'utf-8';
  const decoded = decodeText(bytes, context.options.encoding ?? declared);
  return isWebPage ? preformattedText(decoded) : decoded;
}

export function readPrintedText(bytes: Uint8Array, isWebPage: boolean, context: ReadContext): Contents {
  const text = reportText(bytes, isWebPage, context);
  if (text.length > MOST_CHARACTERS) throw pastLimit('the number of characters', MOST_CHARACTERS);
  if (Math.max(countMarks('\n', text), countMarks('\r', text)) > MOST_LINES)
    throw pastLimit('the number of lines', MOST_LINES);
  const batches = readMeetReport([linesOfText(text)], context);
  if (batches) return { format: 'printed', batches };
  throw new ReadError(
    isWebPage
      ? "this web page is not Meet Manager's results. In a meet's live results, open one event and save that page. Save a table of times as CSV or XLSX"
      : 'this text has the headings of meet results, but no swims under them',
  );
}
