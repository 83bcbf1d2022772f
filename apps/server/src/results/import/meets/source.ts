import { promisify } from 'node:util';
import { constants, deflateRaw, inflateRawSync } from 'node:zlib';
import type { Format, MeetResults } from '@swimtrack/formats/batch';
import type { EntrantRow } from '../../identity/entrant.ts';

/** What one file said of one meet. */
export interface Statement {
  format: Format;
  /** Only a sheet's name matters: one with the same name corrects it. */
  sheetName: string | null;
  meet: MeetResults;
}

export interface Source extends Statement {
  importId: number;
  /** In the order of the meet's entrants. */
  entrants: (EntrantRow | undefined)[];
}

export const isSheet = ({ meet }: Pick<Statement, 'meet'>) => meet.coverage === 'some-rows';

const deflate = promisify(deflateRaw);

/** Compresses on another thread, all in one go, while the import carries on. */
export async function pack(statement: Statement): Promise<string> {
  const json = Buffer.from(JSON.stringify(statement));
  const chunkSize = Math.max(constants.Z_MIN_CHUNK, json.length >> 1);
  return (await deflate(json, { level: constants.Z_BEST_SPEED, chunkSize })).toString('base64');
}

export const unpack = (content: string): Statement =>
  JSON.parse(inflateRawSync(Buffer.from(content, 'base64')).toString());

/** SDIF gives only the day on which it was written, and yields to any fuller file of that day. */
const stampOf = ({ format, meet: { writtenAt } }: Statement) =>
  writtenAt && `${writtenAt.slice(0, 10)} ${format === 'sdif' ? 0 : 1}${writtenAt.slice(10)}`;

/** From the order of import to the order of authority: a file goes last, unless one written later is there. */
export function oldestFirst<S extends Statement>(sources: S[]): S[] {
  const ordered: S[] = [];
  for (const source of sources) {
    const stamp = stampOf(source);
    const newer = stamp ? ordered.findIndex((other) => (stampOf(other) ?? '') > stamp) : -1;
    ordered.splice(newer < 0 ? ordered.length : newer, 0, source);
  }
  return ordered;
}
