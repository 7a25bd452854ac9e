import { draftFrom1 } from '../../../core/formats/draft1.js';

/** Parts each basket's items into needs, decisions and extras. A sent one may yet fail and reopen. */
export async function up(db) {
  for (const { id } of await db.selectFrom('baskets').select('id').execute()) {
    const row = await db
      .selectFrom('baskets')
      .select('contents')
      .where('id', '=', id)
      .executeTakeFirst();
    const contents = JSON.stringify(draftFrom1(JSON.parse(row.contents)));
    await db.updateTable('baskets').set({ contents }).where('id', '=', id).execute();
  }
}
