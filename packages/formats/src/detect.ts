import { ReadError } from './read-error.ts';
import { peekText } from './text.ts';

export type Content =
  | 'zip'
  | 'xls'
  | 'pdf'
  | 'hy3'
  | 'sdif'
  | 'ev3'
  | 'hyv'
  | 'xml'
  | 'json'
  | 'report'
  | 'web-page'
  | 'delimited';

/** Enough of a file to tell what it is. */
export const HEAD_BYTES = 4096;

const SIGNATURES: [Content, RegExp][] = [
  ['zip', /^PK[\cC\cE\cG]/],
  ['xls', /^\xD0\xCF\cQ\xE0/],
  ['pdf', /^%PDF/],
  ['ev3', /^([^;\r\n]*;){2}(\d\d?\/\d\d?\/\d{4};){3}[YSL]/],
  ['hyv', /^[^;\r\n]*;(\d\d?\/\d\d?\/\d{4};){3}[YSL]/],
  ['hy3', /^A1\d\d/],
  ['sdif', /^A0.{9}[\d ]\d/],
  ['web-page', /^(?=<(?!\?xml|lenex))[^]*<(head|pre|frameset)\b/i],
  ['xml', /^</],
  ['json', /^((```|\/\/|#).*\s+)?(\{|\[\s*[[{\]])/],
  // An event's heading and then its columns' headings, set apart by spaces alone.
  [
    'report',
    /^ *((Event +|#)\d|(Girls|Boys|Women|Men|Mixed) )[^]*?^ *(Lane +)?(Name|Team|School) [A-Za-z ]*(Seed|Prelim|Finals)[A-Za-z ]*\r?$/m,
  ],
];

const WRONG_FILES: [RegExp, string][] = [
  [/^$/, 'the file is empty'],
  [/^<(!doctype html|html|table)/i, 'this is a web page. Save its table as CSV or XLSX'],
  [/^[A-Z]\d.{126}\d\d(.{30})?\r?\n[A-Z]\d/, 'the first line (A0 or A1) of this results file is missing'],
];

/** Tells a format by content, since extensions are often wrong or missing. */
export function detectContent(bytes: Uint8Array): Content {
  const head = peekText(bytes, HEAD_BYTES).trimStart();
  const content = SIGNATURES.find(([, signature]) => signature.test(head))?.[0] ?? 'delimited';
  if (content !== 'delimited' && content !== 'xml') return content;
  const wrong = WRONG_FILES.find(([signature]) => signature.test(head));
  if (wrong) throw new ReadError(wrong[1]);
  if (!head.includes('\0')) return content;
  throw new ReadError(
    'this is not a supported format (HY3, SDIF, Lenex, results zip, CSV, XLSX or JSON feed)',
  );
}
