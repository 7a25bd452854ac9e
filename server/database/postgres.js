import { PostgresDialect } from 'kysely';
import pg from 'pg';

// count(*) and sum() arrive as numbers, as they do from SQLite.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000 });

  // A database restart raises an error event on every open connection, which would end the
  // process. The pool replaces those connections, and queries under way reject by themselves.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));

  return new PostgresDialect({ pool });
}
