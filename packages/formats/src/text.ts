import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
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

export function countLineEnds(text: string, from: number, to: number, lineEnd = '\n'): number {
  let count = 0;
  for (let at = text.indexOf(lineEnd, from); at >= 0 && at < to; at = text.indexOf(lineEnd, at + 1)) count++;
  return count;
}

/** Refuses text that was decoded wrongly, which would otherwise store garbled names. */
export function checkDecoded(text: string, firstLine = 1): string {
  const place = (index: number) => `line ${firstLine + countLineEnds(text, 0, index)}`;
  const nul = text.indexOf('\0');
  if (nul >= 0) throw new ReadError('the text holds a NUL character, so the file is damaged', place(nul));
  const garbled = text.indexOf('\uFFFD');
  if (garbled < 0) return text;
  throw new ReadError(
    'a letter is in another encoding than expected. Save the file as UTF-8, or name its encoding, such as --encoding windows-1252',
    place(garbled),
  );
}
