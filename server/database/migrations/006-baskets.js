import { sql } from 'kysely';
import { owner, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('baskets')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('retailerId', 'text', required)
    .addColumn('weekStart', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('open', 'integer', required)
    .addColumn('slot', 'text')
    .addColumn('contents', 'text', required)
    .addColumn('orderId', 'text')
    .addColumn('version', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await db.schema
    .createIndex('basketsByWeek')
    .on('baskets')
    .columns(['userId', 'weekStart'])
    .execute();
  await db.schema
    .createIndex('oneDraftPerWeek')
    .unique()
    .on('baskets')
    .columns(['userId', 'weekStart'])
    .where(sql.ref('open'), '=', 1)
    .execute();
}
