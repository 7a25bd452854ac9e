import { PostgresAdapter } from 'kysely';
import { primaryKey, required } from './columns.js';

export async function up(db) {
  const bytes = db.getExecutor().adapter instanceof PostgresAdapter ? 'bytea' : 'blob';
  await db.schema
    .createTable('media')
    .addColumn('key', 'text', primaryKey)
    .addColumn('createdAt', 'text', required)
    .addColumn('thumb', bytes, required)
    .addColumn('full', bytes, required)
    .execute();
}
