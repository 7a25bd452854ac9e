import { setOnce } from '../database/settings.js';
import { now } from '../time.js';

async function isUnused(db) {
  for (const table of ['users', 'chefs', 'recipes']) {
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) return false;
  }
  return true;
}

/**
 * Runs `load(trx)` on a database that nobody has used yet, at most once. It is one transaction,
 * so an interrupted load leaves the database new, and a second server waits and then skips it.
 */
export async function loadIntoNewDatabase(db, load) {
  await db.transaction().execute(async (trx) => {
    if (!(await isUnused(trx))) return;
    if (await setOnce(trx, 'samplesLoadedAt', now())) await load(trx);
  });
}
