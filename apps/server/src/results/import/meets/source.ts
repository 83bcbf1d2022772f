import { promisify } from 'node:util';
import { constants, deflateRaw, deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Format, MeetResults } from '@swimtrack/formats/batch';
import type { EntrantRow } from '../../identity/entrant.ts';
import { checkVersion } from '../stored-version.ts';

/** What one file said of one meet. */
export interface Statement {
  format: Format;
  /** A sheet saved again in the same place corrects this one. */
  sheetPath: string | null;
  meet: MeetResults;
  /** Stored by release 0.1, which never asked what a file was. */
  isFromFirstRelease?: boolean;
}

/** A statement with its import, and with who its entrants are. */
export interface Source extends Statement {
  importId: number;
  /** In the order of the meet's entrants. */
  entrants: (EntrantRow | undefined)[];
}

/** Printed results count as a sheet: neither need hold all of a club's swims. */
export const isSheet = ({ meet }: Pick<Statement, 'meet'>) => meet.coverage === 'some-rows';

/** Release 0.1 wrote no version. It kept only a sheet's name, and no event numbers. */
const SOURCE_VERSION = 2;

const deflate = promisify(deflateRaw);

/** A results file is compressed on another thread while the import carries on. A sheet's meets are many and small. */
export const pack = (statements: Statement[]): Promise<string[]> =>
  Promise.all(
    statements.map(async ({ format, sheetPath, meet, isFromFirstRelease }) => {
      const version = isFromFirstRelease ? undefined : SOURCE_VERSION;
      const json = Buffer.from(JSON.stringify({ version, format, sheetPath, meet }));
      const options = {
        level: constants.Z_BEST_SPEED,
        chunkSize: Math.max(constants.Z_MIN_CHUNK, json.length >> 1),
      };
      return (statements.length > 1 ? deflateRawSync(json, options) : await deflate(json, options)).toString(
        'base64',
      );
    }),
  );

/** `importPath` is the file that the import was made from. */
export function unpack(content: string, importPath: string | null = null): Statement {
  const { version, format, sheetPath, meet } = JSON.parse(
    inflateRawSync(Buffer.from(content, 'base64')).toString(),
  );
  checkVersion(version, SOURCE_VERSION);
  return {
    format,
    sheetPath: version || !isSheet({ meet }) ? (sheetPath ?? null) : importPath,
    meet,
    isFromFirstRelease: !version,
  };
}

/** SDIF gives only the day on which it was written, and yields to any fuller file of that day. */
const stampOf = ({ format, meet: { writtenAt } }: Statement) =>
  writtenAt && `${writtenAt.slice(0, 10)} ${format === 'sdif' ? 0 : 1}${writtenAt.slice(10)}`;

/** Sorts files by when they were written. One that does not say, or that ties, keeps its place in the order of import. */
export function oldestFirst<S extends Statement>(sources: S[]): S[] {
  const ordered: S[] = [];
  for (const source of sources) {
    const stamp = stampOf(source);
    const newer = stamp ? ordered.findIndex((other) => (stampOf(other) ?? '') > stamp) : -1;
    ordered.splice(newer < 0 ? ordered.length : newer, 0, source);
  }
  return ordered;
}
