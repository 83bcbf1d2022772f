import { stripVTControlCharacters } from 'node:util';

export interface PrintOptions {
  json?: boolean;
}

/** A command's answer, on stdout: as JSON, or as lines. With no lines to show, `whenEmpty` goes to stderr. */
export function print({ json }: PrintOptions, answer: unknown, lines: string[], whenEmpty = ''): void {
  if (json) console.log(JSON.stringify(answer));
  else if (lines.length > 0) console.log(stripVTControlCharacters(lines.join('\n')));
  else console.error(whenEmpty);
}
