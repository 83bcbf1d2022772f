import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import { z } from 'zod';
import { refuseNewer } from '../../db/migrate.ts';
import { explainAs, OperatorError, systemReason } from '../../operator-error.ts';
import { header, run, trailer, type Header, type RowCounts, type Run } from './backup-file.ts';

const MAX_LINE_LENGTH = 256 * 2 ** 20;

const body = z.union([run, trailer]);

async function* linesOf(file: string): AsyncGenerator<unknown, void> {
  const gunzip = createGunzip({ chunkSize: 2 ** 20 });
  const lines = split('\n', { maxLength: MAX_LINE_LENGTH, readableHighWaterMark: 1 });
  for await (const line of pipeline(createReadStream(file), gunzip, lines, () => {})) yield JSON.parse(line);
}

/** A backup's header, and then its rows. A damaged or cut-off file throws before the iteration ends. */
export async function* readBackup(file: string): AsyncGenerator<Header | Run> {
  let isBackup = false;
  let promised: RowCounts | undefined;
  const found: RowCounts = {};
  try {
    for await (const json of linesOf(file)) {
      const line = isBackup ? body.parse(json) : header.parse(json);
      isBackup = true;
      if ('version' in line) refuseNewer(line.version, file);
      if ('table' in line) found[line.table] = (found[line.table] ?? 0) + line.rows.length;
      if ('rowCounts' in line) promised = line.rowCounts;
      else yield line;
    }
    if (isDeepStrictEqual(found, promised)) return;
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    if (systemReason(error)) explainAs(`Cannot read ${file}`)(error);
  }
  throw new OperatorError(
    isBackup
      ? `${file} is damaged or cut short. Nothing was changed.`
      : `${file} is not a file that "swimtrack backup" made, or is damaged. Nothing was changed.`,
  );
}
