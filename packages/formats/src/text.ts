import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { LIMITS, pastLimit } from './limits.ts';
import { ask, type Question } from './question.ts';
import { quoted, ReadError } from './read-error.ts';

/** Enough of a decoding to find ASCII marks at the start of a file. */
export const peekText = (bytes: Uint8Array, length: number): string =>
  legacyHookDecode(bytes.subarray(0, length), 'windows-1252');

/** A byte-order mark wins over `encoding`. */
export function decoderFor(head: Uint8Array, encoding: string) {
  try {
    return new TextDecoder(getBOMEncoding(head) ?? encoding, { fatal: true });
  } catch {
    throw new ReadError(`the text encoding ${quoted(encoding)} is not supported. Save the file as UTF-8`);
  }
}

const placeOf = (mark: string, text: string, firstLine: number) =>
  `line ${firstLine + countMarks('\n', text.slice(0, text.indexOf(mark)))}`;

const WORD_WITH_ACCENT = /[a-z]{0,20}[\x80-\xFF][a-z\x80-\xFF]{0,20}/i;

/** The preview shows one accented word as each choice would read it. */
function askEncoding(bytes: Uint8Array): Question {
  const question = ask('encoding');
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 20);
  const near = Buffer.from(bytes.subarray(start, start + 60)).toString('latin1');
  const word = Buffer.from(WORD_WITH_ACCENT.exec(near)?.[0] ?? '', 'latin1');
  const readings = question.choices.map((choice) => legacyHookDecode(word, choice));
  return { ...question, preview: { sheet: null, headings: [...question.choices], rows: [readings] } };
}

/** The fault of bytes that a decoder refused. Reading on would store garbled names. */
export const wrongEncoding = (bytes: Uint8Array, encoding: string, firstLine = 1): ReadError =>
  new ReadError(
    `a letter is not in the encoding ${encoding}`,
    placeOf('\uFFFD', legacyHookDecode(bytes, encoding), firstLine),
    askEncoding(bytes),
  );

export function decodeText(bytes: Uint8Array, encoding: string): string {
  const decoder = decoderFor(bytes, encoding);
  let text;
  try {
    text = decoder.decode(bytes);
  } catch {
    throw wrongEncoding(bytes, decoder.encoding);
  }
  if (!text.includes('\0')) return text;
  throw new ReadError('the text holds a NUL character, so the file is damaged', placeOf('\0', text, 1));
}

/** Stops counting once past the limit on marks. */
export function countMarks(mark: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0 && count <= LIMITS.marks; at = text.indexOf(mark, at + 1))
    count++;
  return count;
}

export function checkMarks(text: string, marks: string): void {
  if (text.length <= LIMITS.marks) return;
  const count = [...marks].reduce((sum, mark) => sum + countMarks(mark, text), 0);
  if (count > LIMITS.marks) throw pastLimit('the number of separators and line ends', LIMITS.marks);
}
