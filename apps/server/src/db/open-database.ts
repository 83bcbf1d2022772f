import { createEngine } from './create-engine.ts';
import { databaseOn, type Database } from './database.ts';
import type { DatabaseLocation } from './engine.ts';
import { migrate, type BeforeUpgrade } from './migrate.ts';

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
