import { owner, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('planEntries')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('recipeId', 'text', (column) => column.notNull().references('recipes.id'))
    .addColumn('date', 'text', required)
    .addColumn('servings', 'integer', required)
    .addColumn('idempotencyKey', 'text')
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('planEntriesOncePerKey', ['userId', 'idempotencyKey'])
    .execute();
  await db.schema
    .createIndex('planEntriesByDate')
    .on('planEntries')
    .columns(['userId', 'date'])
    .execute();
}
