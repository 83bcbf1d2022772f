import { sql, type Kysely } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely/migration';
import { OperatorError } from '../operator-error.ts';
import type { Database } from './database.ts';
import { MIGRATIONS } from './migrations/index.ts';
import type { Db } from './tables.ts';

/** How far a database has come: the names of the migrations that it has had, in order. */
export type SchemaVersion = readonly string[];

export const latestVersion = (): SchemaVersion => Object.keys(MIGRATIONS);

/** Empty for a new database. */
export async function versionOf({ db, engine }: Database): Promise<SchemaVersion> {
  if (!(await engine.hasTable(db, DEFAULT_MIGRATION_TABLE))) return [];
  const names = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  return (await names.execute(db)).rows.map(({ name }) => name).sort();
}

/** Throws if the version has a migration that this code lacks. `holder` starts the message, as in "The database". */
export function refuseNewer(version: SchemaVersion, holder: string): void {
  const unknown = version.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (!unknown) return;
  throw new OperatorError(
    `${holder} is from a newer release of swimtrack than this one (it has had ${unknown}). Nothing was changed: install that release or a later one.`,
  );
}

/** Runs whichever of a version's migrations are missing, inside the caller's transaction. */
export async function migrateTo({ db, engine }: Database, version: SchemaVersion): Promise<void> {
  // On PostgreSQL the migrator would report only that it could not unlock after the failure.
  let cause: unknown;
  const migrations = Object.entries(MIGRATIONS)
    .filter(([name]) => version.includes(name))
    .map(([name, migration]) => {
      const up = (transaction: Db) =>
        migration(transaction.schema, engine.types, engine, transaction as Kysely<unknown>).catch(
          (error: unknown) => {
            throw (cause = error);
          },
        );
      return [name, { up }] as const;
    });
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  // A table of this name in another schema would otherwise be taken for ours.
  const migrationTableSchema = await engine.currentSchema(db);
  const migrator = new Migrator({ db, provider, migrationTableSchema, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  if (error) throw cause ?? error;
}

/** Runs `work` in a transaction, after any running import or migration has finished. */
export const changeSchema = <T>({ db, engine }: Database, work: (transaction: Database) => Promise<T>) =>
  db.transaction().execute(async (transaction) => {
    await engine.lock(transaction, 'import');
    return work({ db: transaction, engine });
  });

export type BeforeUpgrade = (database: Database, from: SchemaVersion) => Promise<void>;

/** Brings the tables up to date, wholly or not at all. Where they already are, it only reads. */
export async function migrate(database: Database, beforeUpgrade?: BeforeUpgrade): Promise<void> {
  const isLatest = (version: SchemaVersion) => {
    refuseNewer(version, 'The database');
    return version.length === latestVersion().length;
  };
  if (isLatest(await versionOf(database))) return;
  await changeSchema(database, async (transaction) => {
    const version = await versionOf(transaction);
    if (isLatest(version)) return;
    if (version.length > 0) await beforeUpgrade?.(database, version);
    await migrateTo(transaction, latestVersion());
  });
}
