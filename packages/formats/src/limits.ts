import { formatCount } from '@swimtrack/core/numbers';
import { ReadError } from './read-error.ts';

const MB = 1024 * 1024;

/** docs/formats.md lists these. JSON Lines is streamed, so only its lines are limited. */
export const LIMITS = {
  /** Also that of a file in a zip, and of one object of a feed. */
  fileBytes: 32 * MB,
  unzippedBytes: 64 * MB,
  zipMembers: 2000,
  zipDepth: 2,
  nesting: 32,
  /** HY3 and SDIF lines, Lenex elements and swims of a sheet, over all that a file holds. */
  items: 400_000,
  /** Separators, line ends, tags and the like, each of which costs a parser far more than a letter does. */
  marks: 4_000_000,
  /** A row of a CSV, or a tag of XML. */
  partLength: 250_000,
  pages: 600,
  /** Runs of text in a PDF. A full page of three columns has about 1,000. */
  pdfCells: 800_000,
  recordLength: 1000,
  jsonValues: 2_000_000,
  sheetRows: 200_000,
  sheetColumns: 1000,
  sheetCells: 1_000_000,
  xlsBytes: 8 * MB,
  cellLength: 2000,
  textLength: 200,
};

export const megabytes = (bytes: number): string => `${bytes / MB} MB`;

export const pastLimit = (what: string, limit: number | string, place: string | null = null): ReadError =>
  new ReadError(
    `${what} is past the limit of ${typeof limit === 'number' ? formatCount(limit) : limit}`,
    place,
  );
