import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { tempDir } from '../../../test/temp-dir.ts';
import { openDatabase } from '../src/db/open-database.ts';

export const onPostgres = process.env.TEST_ENGINE === 'postgres';
/** For a test that runs once and covers each engine that is at hand. */
export const onPostgresToo = process.env.TEST_DATABASE_URL ? [false, true] : [false];

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Where an empty database can be opened, on the engine under test. It is removed when the test ends, or
 * through `cleanUp` (pass `afterAll` to share it in a file).
 */
export async function testLocation({ cleanUp = onTestFinished, postgres = onPostgres } = {}) {
  const dataDir = tempDir(cleanUp);
  if (!postgres) return { dataDir, databaseUrl: undefined };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  cleanUp(() => administer(`drop database ${name} with (force)`));
  return { dataDir, databaseUrl: new URL(name, process.env.TEST_DATABASE_URL).href };
}

/** A migrated database without the bundled standards and records. */
export async function testDatabase({ cleanUp = onTestFinished } = {}) {
  const location = await testLocation({ cleanUp });
  const database = await openDatabase(location);
  cleanUp(() => database.db.destroy());
  return { ...database, location };
}
