import { windows1252fromString } from '@exodus/bytes/single-byte.js';

/** A line from its fields, each keyed by the column in which it starts. */
export function line(width, fields) {
  let text = `${' '.repeat(width - 2)}00`;
  for (const [column, value] of Object.entries(fields)) {
    const field = String(value ?? '');
    text = text.slice(0, column - 1) + field + text.slice(column - 1 + field.length);
  }
  return text;
}

export const right = (value, width) => String(value ?? '').padStart(width);
export const usDate = (date) => (date ? date.slice(5, 7) + date.slice(8, 10) + date.slice(0, 4) : '');
export const courseCode = (course) => ({ SCY: 'Y', SCM: 'S', LCM: 'L' })[course];
export const roundCode = (round) => (round === 'prelim' ? 'P' : 'F');

export const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );

/** As the meet programs save them: Windows-1252, with CRLF. */
export const toBytes = (lines) =>
  Buffer.from(windows1252fromString(lines.map((text) => `${text}\r\n`).join('')));
