import { explainAs } from '../operator-error.ts';
import type { DatabaseLocation, Engine } from './engine.ts';
import { createSqliteFile, sqliteFile } from './sqlite/file.ts';

/** Loads only the engine in use. */
export async function createEngine({ dataDir, databaseUrl }: DatabaseLocation): Promise<Engine> {
  if (databaseUrl) return (await import('./postgres/engine.ts')).postgresEngine(databaseUrl);
  await createSqliteFile(dataDir).catch(explainAs(`Cannot use ${dataDir} as the data folder`));
  return (await import('./sqlite/engine.ts')).sqliteEngine(sqliteFile(dataDir));
}
