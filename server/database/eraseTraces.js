import { sql, SqliteAdapter } from 'kysely';
import { readSetting, setOnce } from './settings.js';

// SQLite zeroes a deleted row, but its log keeps older pages, and a page that was once split can
// keep a stray copy. Only emptying the log and rewriting the file remove those.

/** A setting that is there while no account has been deleted since the file was last rewritten. */
const REWRITTEN = 'fileRewritten';
/** Every request waits during a rewrite, so a larger file has its own at the next start. */
const QUICK_REWRITE_BYTES = 3_000_000;
const RETRY_MS = 1000;

const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;
const firstRow = async (db, query) => (await query.execute(db)).rows[0];

/** Doesn't wait for another process's read, such as a backup, but tries again after it. */
async function emptyLog(db) {
  const { busy } = await db.connection().execute(async (connection) => {
    const { timeout } = await firstRow(connection, sql`select * from pragma_busy_timeout`);
    await sql`pragma busy_timeout = 0`.execute(connection);
    return firstRow(connection, sql`pragma wal_checkpoint(truncate)`).finally(() =>
      sql`pragma busy_timeout = ${sql.lit(timeout)}`.execute(connection),
    );
  });
  // If the database is closed by then, closing has emptied the log.
  if (busy) setTimeout(() => emptyLog(db).catch(() => {}), RETRY_MS).unref();
}

async function rewrite(db) {
  await sql`vacuum`.execute(db);
  await setOnce(db, REWRITTEN, 'yes');
}

/** Clears what a deleted account left in SQLite's files. Call it once the deletion is committed. */
export async function eraseTraces(db) {
  if (!isSqlite(db)) return;
  await db.deleteFrom('settings').where('name', '=', REWRITTEN).execute();
  const size = sql`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
  try {
    if ((await firstRow(db, size)).bytes <= QUICK_REWRITE_BYTES) await rewrite(db);
  } finally {
    await emptyLog(db);
  }
}

/** Does any rewrite that is still owed, whatever the file's size. */
export async function finishErasing(db) {
  if (!isSqlite(db)) return;
  if (!(await readSetting(db, REWRITTEN))) await rewrite(db);
  await emptyLog(db);
}
