import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { privateFile } from './privateFile.js';

export const SQLITE_FILE = 'recipe-grocery.sqlite';

/** Takes the write lock up front: a later upgrade fails at once if another process has written. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll back schema changes, so an interrupted migration need leave nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function openFile(dataDir) {
  const file = new Database(privateFile(dataDir, SQLITE_FILE));
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = ON');
  // 4 MB in place of 16: the system keeps its own copy of these pages.
  file.pragma('cache_size = -4000');

  // Kysely prepares each query afresh, which costs more than running most of them.
  const statements = new LRUCache({ max: 500, memoMethod: (sql) => file.prepare(sql) });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => file.close(),
    // How Kysely learns that SQLite has rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return file.inTransaction;
    },
  };
}

export function sqliteDialect(dataDir) {
  const options = { database: async () => openFile(dataDir) };
  return Object.assign(new SqliteDialect(options), {
    createDriver: () => new ImmediateDriver(options),
    createAdapter: () => new TransactionalAdapter(),
  });
}
