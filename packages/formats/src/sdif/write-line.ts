import { windows1252fromString } from '@exodus/bytes/single-byte.js';

const COLUMNS = 160;

/** Fields keyed by the column in which each starts, counting from 1. */
export type Fields = Record<number, string>;

function isWritable(text: string): boolean {
  try {
    windows1252fromString(text);
    return true;
  } catch {
    return false;
  }
}

const STROKED: Record<string, string> = { Ł: 'L', ł: 'l', Đ: 'D', đ: 'd', ı: 'i', ʻ: "'" };

/** One byte a letter: an accent that Windows-1252 lacks is dropped, and a line end cannot start a record. */
function writable(text: string): string {
  const plain = (letter: string) => STROKED[letter] ?? letter.normalize('NFD').replace(/\p{M}/gu, '');
  return [...text.normalize('NFC').replace(/\p{Cc}/gu, ' ')]
    .map((letter) => [letter, plain(letter)].find(isWritable) ?? '?')
    .join('');
}

export const left = (text: string | number | null, width: number): string =>
  writable(String(text ?? '')).slice(0, width);

export const right = (value: string | number, width: number): string => String(value).padStart(width);

/** SDIF sets text to the left of its field, unless it is all digits. */
export const alpha = (text: string | number | null, width: number): string =>
  /^\d+$/.test(String(text)) ? right(left(text, width), width) : left(text, width);

/** 160 columns and CRLF. What no field fills stays blank, as SDIF requires. */
export function writeLine(fields: Fields): string {
  let text = ' '.repeat(COLUMNS);
  for (const [column, field] of Object.entries(fields)) {
    const at = Number(column) - 1;
    text = text.slice(0, at) + field + text.slice(at + field.length);
  }
  return `${text}\r\n`;
}
