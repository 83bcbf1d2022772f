import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database } from '../../db/database.ts';
import { digestOf } from '../../digest.ts';
import { BUNDLED_DATA_DIR } from '../../paths.ts';

const CATALOGUES = ['standards', 'records', 'top-performers'];

function readFiles(dir: string): Map<string, string> {
  const files = CATALOGUES.flatMap((catalogue) => [
    `${catalogue}.csv`,
    ...readdirSync(path.join(dir, catalogue)).map((file) => `${catalogue}/${file}`),
  ]).filter((file) => file.endsWith('.csv'));
  return new Map(files.sort().map((file) => [file, readFileSync(path.join(dir, file), 'utf8')]));
}

/** Imports the bundled standards and records, unless the database already has these very files. */
export async function loadBundle(database: Database, dir = BUNDLED_DATA_DIR): Promise<void> {
  const files = readFiles(dir);
  const digest = digestOf([...files]);
  const loaded = await database.db.selectFrom('loadedBundle').select('digest').executeTakeFirst();
  if (loaded?.digest === digest) return;
  const { importBundle } = await import('./import-bundle.ts');
  await importBundle(database, files, digest);
}
