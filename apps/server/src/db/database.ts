import { Kysely } from 'kysely';
import type { Engine } from './engine.ts';
import type { Db, Tables } from './tables.ts';

export interface Database {
  db: Db;
  engine: Engine;
}

export const databaseOn = (engine: Engine): Database => ({
  db: new Kysely<Tables>({ dialect: engine.dialect }),
  engine,
});
