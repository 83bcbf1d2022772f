import { SaxesParser } from 'saxes';
import { LIMITS, pastLimit } from './limits.ts';
import { ReadError } from './read-error.ts';
import { checkMarks } from './text.ts';

export type Attributes = Record<string, string | undefined>;

interface Visitor {
  open(name: string, attributes: Attributes, line: number): void;
  close?(): void;
}

/** Walks the tags of XML within the limits. The parser knows XML's five entities and never expands others. */
export function walkXml(text: string, visitor: Visitor): void {
  checkMarks(text, '\n\r\t&');
  const parser = new SaxesParser();
  let depth = 0;
  let tags = 0;
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > LIMITS.nesting) throw pastLimit('the nesting', LIMITS.nesting, `line ${parser.line}`);
    if (++tags > LIMITS.marks) throw pastLimit('the number of tags', LIMITS.marks);
    visitor.open(name, attributes, parser.line);
  });
  parser.on('closetag', () => {
    depth--;
    visitor.close?.();
  });
  parser.on('error', ({ message }) => {
    // What follows the parser's own words is text from the file.
    const cause = message.replace(/^\d+:\d+: /, '').replace(/[:.].*/s, '');
    const isCutShort = cause === 'unclosed tag' || cause === 'unexpected end';
    throw new ReadError(
      isCutShort ? 'the file is cut short' : `not valid XML (${cause})`,
      `line ${parser.line}, column ${parser.column}`,
    );
  });
  for (let start = 0; start < text.length; start += LIMITS.partLength) {
    const tagsBefore = tags;
    parser.write(text.slice(start, start + LIMITS.partLength));
    if (tags === tagsBefore && start + LIMITS.partLength < text.length) {
      throw pastLimit("a tag's length", LIMITS.partLength, `line ${parser.line}`);
    }
  }
  parser.close();
}
