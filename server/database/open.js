import { Kysely, Migrator } from 'kysely';
import { StartupError } from '../errors.js';
import { migrations } from './migrations/index.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** Connects to PostgreSQL if there is a URL for it, else to SQLite, and brings the schema up to date. */
export async function openDatabase({ databaseUrl, dataDir }) {
  const db = new Kysely({
    dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir),
  });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;

  await db.destroy().catch(() => {});
  const where = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
  // Kysely calls a database with a migration that it doesn't know "corrupted".
  const reason = /previously executed migration .* is missing/.test(error.message)
    ? 'a later release has upgraded it. Run that release, or restore a backup.'
    : error.message || error.code;
  throw new StartupError(`Can't open the database ${where}: ${reason}`, { cause: error });
}
