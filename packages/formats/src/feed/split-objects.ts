import { LIMITS, megabytes, pastLimit } from '../limits.ts';
import { ReadError } from '../read-error.ts';

export interface JsonText {
  text: string;
  /** The line on which it starts. */
  line: number;
}

const QUOTE = 34;
const COMMA = 44;
const BACKSLASH = 92;
const NEWLINE = 10;
const SPACE = 32;
const OPEN_BRACE = 123;
const CLOSE_BRACE = 125;
const OPEN_BRACKET = 91;
const CLOSE_BRACKET = 93;

/**
 * Cuts a stream of text into its top-level objects, so that one object on many lines and one on each line read
 * alike. The limits are applied here, before anything is parsed.
 */
export class ObjectSplitter {
  /** The line that has been reached. */
  line = 1;
  private held = '';
  private startLine = 1;
  private depth = 0;
  private values = 0;
  private isInString = false;
  private isEscaped = false;

  /** The objects that this chunk completes. A string that runs past its line ends its object, for the parser to refuse. */
  *push(chunk: string): Generator<JsonText> {
    let start = 0;
    while (start < chunk.length) {
      if (this.depth === 0) start = this.skipSpace(chunk, start);
      const end = this.scan(chunk, start);
      this.held += chunk.slice(start, end);
      start = end;
      if (this.held.length > LIMITS.fileBytes) throw this.tooLarge('size', megabytes(LIMITS.fileBytes));
      if (this.values > LIMITS.jsonValues) throw this.tooLarge('number of values', LIMITS.jsonValues);
      if (this.depth === 0) yield* this.end();
    }
  }

  /** What is held, whole or not. */
  end(): JsonText[] {
    const text = this.held;
    this.held = '';
    this.values = 0;
    return text ? [{ text, line: this.startLine }] : [];
  }

  private tooLarge(what: string, limit: string | number): ReadError {
    const { message } = pastLimit(`the object's ${what}`, limit);
    return new ReadError(
      `${message}. Write a long feed as JSON Lines, in smaller objects`,
      `line ${this.startLine}`,
    );
  }

  private skipSpace(chunk: string, from: number): number {
    let index = from;
    for (; chunk.charCodeAt(index) <= SPACE; index++) if (chunk.charCodeAt(index) === NEWLINE) this.line++;
    this.startLine = this.line;
    if (index === chunk.length || chunk.charCodeAt(index) === OPEN_BRACE) return index;
    throw new ReadError(
      'expected an object such as {"swimmers": [...], "swims": [...]}',
      `line ${this.line}`,
    );
  }

  /** Runs to the end of the object or of the chunk. */
  private scan(chunk: string, from: number): number {
    let { depth, values, isInString, isEscaped, line } = this;
    let index = from;
    while (index < chunk.length) {
      const code = chunk.charCodeAt(index++);
      if (isInString) {
        if (code === NEWLINE) {
          depth = 0;
          break;
        }
        if (isEscaped) isEscaped = false;
        else if (code === QUOTE) isInString = false;
        else if (code === BACKSLASH) isEscaped = true;
      } else if (code === QUOTE) isInString = true;
      else if (code === COMMA) values++;
      else if (code === NEWLINE) line++;
      else if (code === OPEN_BRACE || code === OPEN_BRACKET) {
        values++;
        if (++depth > LIMITS.nesting) throw pastLimit('the nesting', LIMITS.nesting, `line ${line}`);
      } else if ((code === CLOSE_BRACE || code === CLOSE_BRACKET) && --depth === 0) break;
    }
    Object.assign(this, { depth, values, isInString, isEscaped, line });
    return index;
  }
}
