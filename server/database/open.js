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
  throw new StartupError(`Can't open the database ${where}: ${error.message || error.code}`, {
    cause: error,
  });
}
