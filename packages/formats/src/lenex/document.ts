import type { ReadContext } from '../read-context.ts';
import { walkXml, type Attributes } from '../xml.ts';
import { ReadError } from '../read-error.ts';
import { decodeText, peekText } from '../text.ts';

/** An element that matters to results. Containers such as RESULTS are left out of the tree. */
export interface Element {
  name: string;
  attributes: Attributes;
  children: Element[];
  line: number;
}

const KEPT = new Set([
  ...['LENEX', 'MEET', 'AGEDATE', 'SESSION', 'EVENT', 'SWIMSTYLE', 'RANKING'],
  ...['CLUB', 'ATHLETE', 'RELAY', 'RESULT', 'SPLIT', 'RELAYPOSITION'],
]);
// These repeat elements of the same names, which are not results.
const IGNORED = new Set(['ENTRIES', 'RECORDLISTS', 'TIMESTANDARDLISTS']);

// Real UTF-16 is known by its byte-order mark, and .NET programs declare it over UTF-8.
const DECLARED_ENCODING = /^\s*<\?xml[^>]*?encoding\s*=\s*["'](?!utf-16)([\w.:-]+)/i;

export const childrenOf = (element: Element, name: string): Element[] =>
  element.children.filter((child) => child.name === name);

export const faultAt = (element: Element, cause: string): ReadError => new ReadError(cause, placeOf(element));

export const placeOf = ({ line, name }: Element): string => `line ${line}, ${name}`;

/** What is read of the elements that come in thousands. The parser's own attribute tables take ten times the memory. */
const READ_ATTRIBUTES: Partial<Record<string, string[]>> = {
  SPLIT: ['distance', 'swimtime'],
  RANKING: ['resultid', 'place'],
  RESULT: ['resultid', 'eventid', 'swimtime', 'status'],
  RELAYPOSITION: ['number', 'athleteid', 'status'],
  ATHLETE: ['athleteid', 'firstname', 'lastname', 'nameprefix', 'gender', 'birthdate', 'license'],
};

function slim(name: string, attributes: Attributes): Attributes {
  const names = READ_ATTRIBUTES[name];
  if (!names) return attributes;
  const kept: Attributes = {};
  for (const each of names) kept[each] = attributes[each];
  return kept;
}

/** Parses XML into its LENEX element. */
export function parseDocument(bytes: Uint8Array, context: ReadContext): Element {
  const declared = DECLARED_ENCODING.exec(peekText(bytes, 200))?.[1];
  const text = decodeText(bytes, context.options.encoding ?? declared ?? 'utf-8');
  const document: Element = { name: '', attributes: {}, children: [], line: 0 };
  const parents: (Element | null)[] = [];
  let parent: Element | null = document;
  walkXml(text.trimStart(), {
    open(name, attributes, line) {
      if (parents.push(parent) === 1 && name !== 'LENEX') throw new ReadError('this XML file is not Lenex');
      if (parent && KEPT.has(name)) {
        context.countItem();
        const element = { name, attributes: slim(name, attributes), children: [], line };
        parent.children.push(element);
        parent = element;
      } else if (IGNORED.has(name)) parent = null;
    },
    close() {
      parent = parents.pop() ?? null;
    },
  });
  return document.children[0] ?? document;
}
