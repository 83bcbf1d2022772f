import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../db/database.ts';
import type { SchemaVersion } from '../../db/migrate.ts';
import { explainAs } from '../../operator-error.ts';
import { backUp } from './back-up.ts';

/** Lets the operator return to the earlier release. SQLite only: operators back up PostgreSQL themselves. */
export async function backUpBeforeUpgrade(database: Database, version: SchemaVersion, dataDir: string) {
  if (database.engine.name !== 'sqlite') return;
  const folder = path.join(dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch(explainAs(`Cannot make ${folder}`));
  // Named by version, so that an upgrade that fails at every restart does not fill the disk.
  const file = path.join(folder, `before-upgrade-from-${version.at(-1)}.backup`);
  console.error(`The database is from an earlier release. Backing it up to ${file} before upgrading it.`);
  await backUp(database, file, { force: true });
}
