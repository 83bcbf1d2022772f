import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';
import type { Db } from './tables.ts';

/** Placeholders that a prepared query is built with. Each run fills in the real values. */
export type Slots<Values> = { [Name in keyof Values]: Expression<Values[Name]> };

class Slot {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

const SLOTS = new Proxy({}, { get: (_target, name) => sql.val(new Slot(name)) });

/** Statement names, by SQL text. PostgreSQL keeps the plan of a statement that has a name. */
export const statementNames = new Map<string, string>();

/** Plans take memory on every connection, and a query that holds a list has a text for each length. */
const MOST_NAMES = 200;

function nameStatement({ sql: text }: CompiledQuery): void {
  if (!statementNames.has(text)) statementNames.set(text, `swimtrack${statementNames.size}`);
}

/** For a common query whose text varies a little: each text is planned once on each connection. */
export async function runKeepingPlan<Row>(db: Db, builder: Compilable<Row>): Promise<Row[]> {
  const query = builder.compile();
  if (statementNames.size < MOST_NAMES) nameStatement(query);
  return (await db.executeQuery(query)).rows;
}

/**
 * A query that many requests make. It is built once, and planned once on each connection, which together cost
 * more than running it. It must name its columns, since a kept plan of `select *` fails once a column is added.
 */
export function prepared<Row, Values = void>(build: (db: Db, slots: Slots<Values>) => Compilable<Row>) {
  const byEngine = new WeakMap<object, CompiledQuery<Row>>();

  function compiledFor(db: Db): CompiledQuery<Row> {
    const { adapter } = db.getExecutor();
    const compiled = byEngine.get(adapter);
    if (compiled) return compiled;
    const query = build(db, SLOTS as Slots<Values>).compile();
    byEngine.set(adapter, query);
    nameStatement(query);
    return query;
  }

  return async (db: Db, values: Values): Promise<Row[]> => {
    const query = compiledFor(db);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
