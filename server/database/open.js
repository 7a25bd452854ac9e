import { Kysely, Migrator } from 'kysely';
import { StartupError } from '../errors.js';
import { migrations } from './migrations/index.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

const connect = ({ databaseUrl, dataDir }, options) =>
  new Kysely({
    dialect: databaseUrl ? postgresDialect(databaseUrl, options) : sqliteDialect(dataDir),
  });

async function migrate(db, { databaseUrl, dataDir }) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;

  const where = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
  // Kysely calls a database with a migration that it doesn't know "corrupted".
  const reason = /previously executed migration .* is missing/.test(error.message)
    ? 'a later release has upgraded it. Run that release, or restore a backup.'
    : error.message || error.code;
  throw new StartupError(`Can't open the database ${where}: ${reason}`, { cause: error });
}

/**
 * Connects to PostgreSQL if there is a URL for it, else to SQLite. First it brings the schema up to
 * date and runs `setUp(db)`, which may both take longer than a request's queries are allowed.
 */
export async function openDatabase(config, setUp) {
  const patient = connect(config, { timeLimits: false });
  try {
    await migrate(patient, config);
    await setUp?.(patient);
  } finally {
    await patient.destroy().catch(() => {});
  }
  return connect(config, { timeLimits: true });
}
