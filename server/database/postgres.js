import { PostgresDialect, PostgresDriver } from 'kysely';
import pg from 'pg';

// A frozen server's transaction ends before those that wait for its locks give up.
const IDLE_IN_TRANSACTION_MS = 3000;
const STATEMENT_MS = 4000;
// Waiting for a connection and then for a silent one adds up to less than 10 s.
const CONNECT_MS = 4000;
const SILENCE_MS = 5000;
const GOODBYE_MS = 1000;

// count(*) and sum() arrive as numbers, as they do from SQLite.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Cuts a silent connection. pg's `query_timeout` would leave it open, for the pool to reuse. */
class WatchedClient extends pg.Client {
  #cutAfter(ms) {
    const cut = () => {
      const silence = new Error(`PostgreSQL gave no answer in ${ms} ms`);
      this.connection.stream.destroy(Object.assign(silence, { code: 'ETIMEDOUT' }));
    };
    return setTimeout(cut, ms).unref();
  }

  query(text, values) {
    const timer = this.#cutAfter(SILENCE_MS);
    return super.query(text, values).finally(() => clearTimeout(timer));
  }

  end(done) {
    this.#cutAfter(GOODBYE_MS);
    return super.end(done);
  }
}

const TIME_LIMITS = {
  Client: WatchedClient,
  // Whatever fell silent together with a cut connection has left the pool by then.
  idleTimeoutMillis: SILENCE_MS,
  onConnect: (client) =>
    client.query(`set statement_timeout = ${STATEMENT_MS};
      set idle_in_transaction_session_timeout = ${IDLE_IN_TRANSACTION_MS}`),
};

/** A failed rollback would hide the error that called for it. Its connection is dropped anyway. */
class CauseKeepingDriver extends PostgresDriver {
  async rollbackTransaction(connection) {
    await super.rollbackTransaction(connection).catch(() => {});
  }
}

export function postgresDialect(connectionString, { timeLimits }) {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_MS,
    ...(timeLimits && TIME_LIMITS),
  });

  // A database restart raises an error event on every open connection, which would end the
  // process. The pool replaces those connections, and queries under way reject by themselves.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));

  return Object.assign(new PostgresDialect({ pool }), {
    createDriver: () => new CauseKeepingDriver({ pool }),
  });
}
