import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS, pastLimit } from './limits.ts';
import { quoted, ReadError } from './read-error.ts';

function withEncoding<Result>(encoding: string, decode: () => Result): Result {
  try {
    return decode();
  } catch {
    throw new ReadError(`the text encoding ${quoted(encoding)} is not supported. Save the file as UTF-8`);
  }
}

/** Decodes as a browser does: a byte-order mark wins over `encoding`. */
export const decodeText = (bytes: Uint8Array, encoding: string): string =>
  withEncoding(encoding, () => legacyHookDecode(bytes, encoding));

export const streamDecoder = (head: Uint8Array, encoding: string) =>
  withEncoding(encoding, () => new TextDecoder(getBOMEncoding(head) ?? encoding));

/** Stops counting once past the limit on marks. */
export function countOf(mark: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0 && count <= LIMITS.marks; at = text.indexOf(mark, at + 1))
    count++;
  return count;
}

export function checkMarks(text: string, marks: string): void {
  if (text.length <= LIMITS.marks) return;
  const count = [...marks].reduce((sum, mark) => sum + countOf(mark, text), 0);
  if (count > LIMITS.marks) throw pastLimit('the number of separators and line ends', LIMITS.marks);
}

/** Refuses text that was decoded wrongly, which would otherwise store garbled names. */
export function checkDecoded(text: string, firstLine = 1): string {
  const place = (index: number) => `line ${firstLine + countOf('\n', text.slice(0, index))}`;
  const nul = text.indexOf('\0');
  if (nul >= 0) throw new ReadError('the text holds a NUL character, so the file is damaged', place(nul));
  const garbled = text.indexOf('\uFFFD');
  if (garbled < 0) return text;
  throw new ReadError(
    'a letter is in another encoding than expected. Save the file as UTF-8, or name its encoding, such as --encoding windows-1252',
    place(garbled),
  );
}
