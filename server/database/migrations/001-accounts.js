import { owner, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('settings')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('emailProven', 'integer', required)
    .addColumn('passwordHash', 'text')
    .addColumn('role', 'text', required)
    .addColumn('postcode', 'text')
    .addColumn('defaultServings', 'integer', required)
    .addColumn('spendLimitPence', 'integer')
    .addColumn('dietDefaults', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('generation', 'integer', required)
    .addColumn('codeEnteredAt', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  // Keyed by address, because a code may be what creates the account.
  await db.schema
    .createTable('oneTimeCodes')
    .addColumn('email', 'text', primaryKey)
    .addColumn('codeHash', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
