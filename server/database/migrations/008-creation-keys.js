import { owner, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('creationKeys')
    .addColumn('userId', 'text', owner)
    .addColumn('key', 'text', required)
    .addColumn('fieldsHash', 'text', required)
    .addColumn('made', 'text', required)
    .addPrimaryKeyConstraint('creationKeysKey', ['userId', 'key'])
    .execute();
}
