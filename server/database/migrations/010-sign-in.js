import { required } from './columns.js';

/** A code for each network address that asks, and the reason why a session was ended. */
export async function up(db) {
  await db.schema.alterTable('sessions').addColumn('endReason', 'text').execute();

  const codes = await db.selectFrom('oneTimeCodes').selectAll().execute();
  await db.schema.dropTable('oneTimeCodes').execute();
  await db.schema
    .createTable('oneTimeCodes')
    .addColumn('email', 'text', required)
    .addColumn('askedFrom', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('attemptsElsewhere', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('oneCodePerAsker', ['email', 'askedFrom'])
    .execute();
  for (const code of codes) {
    await db
      .insertInto('oneTimeCodes')
      .values({ ...code, askedFrom: '', attemptsElsewhere: code.attempts })
      .execute();
  }
}
