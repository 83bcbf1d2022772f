import type { Kysely, SchemaModule } from 'kysely';
import type { Engine } from './engine.ts';

export type Migration = (
  schema: SchemaModule,
  types: Engine['types'],
  engine: Engine,
  db: Kysely<unknown>,
) => Promise<void>;
