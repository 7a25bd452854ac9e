import { sql } from 'kysely';
import { owner, required } from './columns.js';

export async function up(db) {
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  await add('users', 'weekStartsOn', 'integer', (column) => column.notNull().defaultTo(1));

  await add('planEntries', 'leftOut', 'integer', (column) => column.notNull().defaultTo(0));
  await add('planEntries', 'changedAt', 'text');
  await db
    .updateTable('planEntries')
    .set({ changedAt: sql.ref('createdAt') })
    .execute();

  // A basket counts in the week of `weekStart`, which can move. It is for the days from `firstDay`.
  await add('baskets', 'firstDay', 'text');
  await add('baskets', 'cupboardNotes', 'text');
  await db
    .updateTable('baskets')
    .set({ firstDay: sql.ref('weekStart') })
    .execute();
  // With the version in it, a user's baskets can be checked for changes without reading their rows.
  await db.schema
    .createIndex('basketsByFirstDay')
    .on('baskets')
    .columns(['userId', 'firstDay', 'version'])
    .execute();

  await db.schema
    .createTable('stocktakes')
    .addColumn('userId', 'text', owner)
    .addColumn('date', 'text', required)
    .addColumn('historyKey', 'text', required)
    .addColumn('stock', 'text', required)
    .addPrimaryKeyConstraint('stocktakesKey', ['userId', 'date'])
    .execute();
}
