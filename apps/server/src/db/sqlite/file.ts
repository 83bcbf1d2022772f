import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const sqliteFile = (dataDir: string) => path.join(dataDir, 'swimtrack.db');

/** Made here so that only its owner can read it, even in a folder that others can. */
export async function createSqliteFile(dataDir: string): Promise<void> {
  // The recursive call reports a read-only disk as a missing folder. The plain one gives the true reason.
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch(() => mkdir(dataDir, 0o700));
  await writeFile(sqliteFile(dataDir), '', { flag: 'wx', mode: 0o600 }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    },
  );
}
