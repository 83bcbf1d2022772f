import { mkdir } from 'node:fs/promises';
import { Kysely } from 'kysely';
import { createEngine, type DatabaseLocation, type Engine } from './engine.ts';
import { migrate } from './migrate.ts';
import type { Db, Tables } from './tables.ts';

export interface Database {
  db: Db;
  engine: Engine;
}

/** Connects, creating the database or bringing its tables up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  await mkdir(location.dataDir, { recursive: true, mode: 0o700 });
  const engine = await createEngine(location);
  const db = new Kysely<Tables>({ dialect: engine.dialect });
  try {
    await migrate(db, engine);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, engine };
}
