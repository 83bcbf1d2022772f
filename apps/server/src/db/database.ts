import { Kysely } from 'kysely';
import { createEngine } from './create-engine.ts';
import type { DatabaseLocation, Engine } from './engine.ts';
import { migrate, type BeforeUpgrade } from './migrate.ts';
import type { Db, Tables } from './tables.ts';

export interface Database {
  db: Db;
  engine: Engine;
}

export const databaseOn = (engine: Engine): Database => ({
  db: new Kysely<Tables>({ dialect: engine.dialect }),
  engine,
});

/** Connects, creating the database or bringing its tables up to date. */
export async function openDatabase(
  location: DatabaseLocation,
  beforeUpgrade?: BeforeUpgrade,
): Promise<Database> {
  const database = databaseOn(await createEngine(location));
  try {
    await migrate(database, beforeUpgrade);
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
  return database;
}
