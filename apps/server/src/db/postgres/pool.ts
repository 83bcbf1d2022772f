import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { OperatorError, systemReason } from '../../operator-error.ts';
import { statementNames } from '../prepared.ts';
import { connectionErrors, ConnectionFault } from '../storage-fault.ts';

/** Kysely has no way to name a statement. Its other use of `query`, for cursors, is not set up. */
function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]) =>
    client.query({ text, values, name: statementNames.get(text) });
  return { query: query as never, release: (destroy) => client.release(destroy) };
}

export function createPool(connectionString: string): PostgresPool {
  const url = URL.parse(connectionString);
  if (!/^(postgres(ql)?|socket):|^\//.test(connectionString)) {
    throw new OperatorError('DATABASE_URL must look like postgres://user:password@host/database.');
  }
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000, keepAlive: true });
  // Without an error listener, a dropped connection would end the process and not just fail its query.
  pool
    .on('error', () => {})
    .on('connect', (client) => client.on('error', (error) => connectionErrors.add(error)));
  // The URL as a whole would put its password in the log.
  const place = url?.host ? `${url.host}${url.pathname}` : 'DATABASE_URL';
  async function connect() {
    try {
      return namingStatements(await pool.connect());
    } catch (error) {
      const first: Error = error instanceof AggregateError ? error.errors[0] : error;
      throw new ConnectionFault(
        `Cannot connect to PostgreSQL at ${place}: ${systemReason(first) ?? first.message}.`,
      );
    }
  }
  return { connect, end: () => pool.end(), options: pool.options };
}
