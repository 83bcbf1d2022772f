import { sql } from 'kysely';

function alike(name, value) {
  // A restore gives swimmers new revisions.
  if (name === 'revision' && typeof value === 'number') return undefined;
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Every row of every table that the engine itself lists, in a form that compares across engines. */
export async function allRows({ db }) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row, alike)).sort();
  }
  return tables;
}
