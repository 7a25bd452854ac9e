import { sql } from 'kysely';
import { owner, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('orders')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('basketId', 'text', (column) =>
      column.notNull().references('baskets.id').onDelete('cascade'),
    )
    .addColumn('retailerId', 'text', required)
    .addColumn('weekStart', 'text', required)
    .addColumn('postcode', 'text')
    .addColumn('status', 'text', required)
    .addColumn('failure', 'text')
    .addColumn('reason', 'text')
    .addColumn('retailerOrderRef', 'text')
    .addColumn('checkoutUrl', 'text')
    .addColumn('totalPence', 'bigint', required)
    .addColumn('lines', 'text', required)
    .addColumn('slot', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();

  await db.schema
    .createIndex('ordersByWeek')
    .on('orders')
    .columns(['userId', 'weekStart'])
    .execute();
  await db.schema.createIndex('ordersByBasket').on('orders').column('basketId').execute();
  await db.schema
    .createIndex('oneLiveOrderPerBasket')
    .on('orders')
    .column('basketId')
    .unique()
    .where(sql.ref('status'), '<>', 'cancelled')
    .execute();
}
