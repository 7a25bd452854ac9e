import { sentBasketFrom1 } from '../../../core/formats/sentBasket1.js';

/** Freezes each sent basket at the counts, prices and total that its order recorded. */
export async function up(db) {
  await db.schema.alterTable('baskets').addColumn('sent', 'text').execute();
  await db.schema.alterTable('baskets').addColumn('purchases', 'text').execute();

  const closed = await db.selectFrom('baskets').select('id').where('open', '=', 0).execute();
  for (const { id } of closed) {
    const row = await db
      .selectFrom('baskets')
      .innerJoin('orders', 'orders.id', 'baskets.orderId')
      .select(['contents', 'lines', 'orders.slot', 'totalPence'])
      .where('baskets.id', '=', id)
      .executeTakeFirstOrThrow();
    const { sent, purchases } = sentBasketFrom1(JSON.parse(row.contents), {
      lines: JSON.parse(row.lines),
      slot: JSON.parse(row.slot),
      totalPence: Number(row.totalPence),
    });
    await db
      .updateTable('baskets')
      .set({ sent: JSON.stringify(sent), purchases: JSON.stringify(purchases) })
      .where('id', '=', id)
      .execute();
  }
}
