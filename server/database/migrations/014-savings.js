import { owner, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('savings')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('key', 'text', required)
    .addColumn('basketId', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('changePence', 'integer', required)
    .addColumn('undo', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('undoneAt', 'text')
    .addUniqueConstraint('savingsOncePerKey', ['userId', 'key'])
    .execute();
}
