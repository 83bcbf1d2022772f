import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { refuseNewer, versionOf } from '../../db/migrate.ts';
import type { Db } from '../../db/tables.ts';
import { explainAs, OperatorError } from '../../operator-error.ts';
import { FORMAT, type Line, type RowCounts } from './backup-file.ts';
import { tablesAt, type TableShape } from './tables-at.ts';

const MAX_RUN_ROWS = 2000;
const MAX_RUN_BYTES = 4e6;

/** How many rows go on one line of the backup. Judged by the widest row, since one can hold a whole meet. */
async function rowsPerRun(db: Db, { name, textColumns }: TableShape): Promise<number> {
  const lengths = textColumns.map(
    (column) => sql`coalesce(octet_length(cast(${sql.ref(column)} as text)), 0)`,
  );
  const width = sql.join([sql`1`, ...lengths], sql` + `);
  const { rows } = await sql<{
    widest: number | null;
  }>`select max(${width}) as widest from ${sql.table(name)}`.execute(db);
  return Math.min(MAX_RUN_ROWS, Math.ceil(MAX_RUN_BYTES / (rows[0]?.widest ?? 1)));
}

/** Flags are written as SQLite stores them, which PostgreSQL also takes. JSON does the same for timestamps. */
const cellOf = (value: unknown) => (typeof value === 'boolean' ? Number(value) : value);

async function* linesOf(snapshot: Database, rowCounts: RowCounts): AsyncGenerator<Line> {
  const version = await versionOf(snapshot);
  if (version.length === 0) throw new OperatorError('The database is empty: swimtrack has never used it.');
  refuseNewer(version, 'The database');
  yield { format: FORMAT, madeAt: new Date().toISOString(), version: [...version] };

  for (const table of await tablesAt(version)) {
    const { name, columns } = table;
    for await (const rows of snapshot.engine.scan(snapshot.db, name, await rowsPerRun(snapshot.db, table))) {
      rowCounts[name] = (rowCounts[name] ?? 0) + rows.length;
      yield { table: name, columns, rows: rows.map((row) => columns.map((column) => cellOf(row[column]))) };
    }
  }
  yield { rowCounts };
}

async function writeSnapshot({ db, engine }: Database, file: string): Promise<RowCounts> {
  const rowCounts: RowCounts = {};
  const snapshot = db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read');
  await snapshot.execute(async (transaction) => {
    const lines = linesOf({ db: transaction, engine }, rowCounts);
    // A failed write does not wait for the scan, which must be over before its transaction ends.
    await pipeline(
      async function* () {
        for await (const line of lines) yield `${JSON.stringify(line)}\n`;
      },
      createGzip({ level: 3, chunkSize: 2 ** 18 }),
      createWriteStream(file, { flags: 'wx', mode: 0o600, flush: true }),
    ).finally(() => lines.return(undefined));
  });
  return rowCounts;
}

/** Makes a rename survive a power cut. Windows cannot open a folder, and has no need to. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Writes every row as of one moment, without holding up other readers or writers. The file appears whole. */
export async function backUp(database: Database, file: string, { force = false } = {}): Promise<RowCounts> {
  const refuseExisting = () => {
    if (!force && existsSync(file))
      throw new OperatorError(`${file} exists. Choose another name, or add --force to replace it.`);
  };
  refuseExisting();
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  try {
    const rowCounts = await writeSnapshot(database, partial);
    refuseExisting();
    await rename(partial, file);
    await flushFolder(path.dirname(file));
    return rowCounts;
  } catch (error) {
    await rm(partial, { force: true }).catch(() => {});
    return explainAs(`Cannot write the backup ${file}`)(error);
  }
}
