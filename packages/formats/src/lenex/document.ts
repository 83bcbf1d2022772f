import { SaxesParser } from 'saxes';
import { LIMITS, pastLimit } from '../limits.ts';
import { ReadError } from '../read-error.ts';
import { checkDecoded, decodeText } from '../text.ts';

/** An element that matters to results. Containers such as RESULTS are left out of the tree. */
export interface Element {
  name: string;
  attributes: Record<string, string | undefined>;
  children: Element[];
  line: number;
}

const KEPT = new Set([
  ...['LENEX', 'MEET', 'AGEDATE', 'SESSION', 'EVENT', 'SWIMSTYLE', 'RANKING'],
  ...['CLUB', 'ATHLETE', 'RELAY', 'RESULT', 'SPLIT', 'RELAYPOSITION'],
]);
// These repeat elements of the same names, which are not results.
const IGNORED = new Set(['ENTRIES', 'RECORDLISTS', 'TIMESTANDARDLISTS']);

const DECLARED_ENCODING = /^\s*<\?xml[^>]*?encoding\s*=\s*["']([\w.:-]+)/;

export const childrenOf = (element: Element, name: string): Element[] =>
  element.children.filter((child) => child.name === name);

export const faultAt = (element: Element, cause: string): ReadError => new ReadError(cause, placeOf(element));

export const placeOf = ({ line, name }: Element): string => `line ${line}, ${name}`;

/** Parses XML into its LENEX element. The parser knows only XML's five entities and never expands others. */
export function parseDocument(bytes: Uint8Array, encoding: string | undefined): Element {
  const declared = DECLARED_ENCODING.exec(decodeText(bytes.subarray(0, 200), 'windows-1252'))?.[1];
  const text = checkDecoded(decodeText(bytes, encoding ?? declared ?? 'utf-8'));
  const parser = new SaxesParser();
  const document: Element = { name: '', attributes: {}, children: [], line: 0 };
  const parents: (Element | null)[] = [];
  let parent: Element | null = document;
  let elements = 0;
  parser.on('opentag', ({ name, attributes }) => {
    if (parents.length === 0 && name !== 'LENEX') throw new ReadError('this XML file is not Lenex');
    if (parents.push(parent) > LIMITS.nesting)
      throw pastLimit('the nesting', LIMITS.nesting, `line ${parser.line}`);
    if (parent && KEPT.has(name)) {
      if (++elements > LIMITS.xmlElements) throw pastLimit('the number of elements', LIMITS.xmlElements);
      const element = { name, attributes, children: [], line: parser.line };
      parent.children.push(element);
      parent = element;
    } else if (IGNORED.has(name)) parent = null;
  });
  parser.on('closetag', () => {
    parent = parents.pop() ?? null;
  });
  parser.on('error', ({ message }) => {
    const cause = message.replace(/^\d+:\d+: /, '').replace(/[:.].*/s, '');
    const isCutShort = cause === 'unclosed tag' || cause === 'unexpected end';
    throw new ReadError(
      isCutShort ? 'the file is cut short' : `not valid XML (${cause})`,
      `line ${parser.line}, column ${parser.column}`,
    );
  });
  parser.write(text.trimStart()).close();
  return document.children[0] ?? document;
}
