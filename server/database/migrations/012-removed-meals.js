import { sql } from 'kysely';

export async function up(db) {
  await db.schema.alterTable('planEntries').addColumn('removedAt', 'text').execute();
  // What an Idempotency-Key asked for, since the entry itself can be moved or resized.
  await db.schema.alterTable('planEntries').addColumn('plannedAs', 'text').execute();
  await db
    .updateTable('planEntries')
    .set({ plannedAs: sql`"recipeId" || ' ' || "date" || ' ' || "servings"` })
    .execute();
}
