import { ReadError } from './read-error.ts';

const MB = 1024 * 1024;

/** docs/formats.md lists these. JSON Lines is streamed, so only its lines are limited. */
export const LIMITS = {
  fileBytes: 64 * MB,
  unzippedBytes: 96 * MB,
  zipMembers: 2000,
  zipDepth: 2,
  nesting: 32,
  recordLength: 1000,
  xmlElements: 600_000,
  jsonBytes: 32 * MB,
  jsonValues: 2_000_000,
  sheetBytes: 32 * MB,
  sheetRows: 200_000,
  sheetColumns: 1000,
  sheetCells: 4_000_000,
  cellLength: 2000,
  textLength: 200,
};

export const megabytes = (bytes: number): string => `${bytes / MB} MB`;

export const pastLimit = (what: string, limit: number | string, place: string | null = null): ReadError =>
  new ReadError(`${what} is past the limit of ${limit.toLocaleString('en-US')}`, place);
