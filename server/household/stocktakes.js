import { addDays } from '../../core/calendar.js';
import { afterBasket, NO_STOCK, onMorningOf } from '../../core/cupboard/stock.js';
import { owned } from '../database/owned.js';
import { giveWay } from '../http/turns.js';
import { historyKeyOf, loadBasketHistory, loadMealsCooked } from './history.js';
import { afterCooking } from './mealsUsing.js';

// A stocktake is the stock on one morning, kept so that a build needn't go through years of orders.
// It holds only while the history before it is unchanged, and can always be worked out again.

const KEPT = 4;
const EARLIEST_DAY = '0000-01-01';

async function latestStocktake(db, userId, date, historyKey) {
  const rows = owned(db, 'stocktakes', userId).select();
  const kept = await rows
    .select(['date', 'historyKey'])
    .where('date', '<=', date)
    .orderBy('date', 'desc')
    .execute();
  for (const one of kept) {
    if (
      one.historyKey !== (one.date === date ? historyKey : await historyKeyOf(db, userId, one.date))
    )
      continue;
    const row = await rows
      .select('stock')
      .where((eb) => eb.and(one))
      .executeTakeFirst();
    if (row) return { date: one.date, stock: JSON.parse(row.stock) };
  }
  return { date: EARLIEST_DAY, stock: NO_STOCK };
}

async function saveStocktake(db, userId, { date, ...fields }) {
  const stocktakes = owned(db, 'stocktakes', userId);
  await stocktakes
    .insert({ date, ...fields })
    .onConflict((conflict) => conflict.columns(['userId', 'date']).doUpdateSet(fields))
    .execute();
  await stocktakes
    .delete()
    .where('date', '<', addDays(date, -7 * KEPT))
    .execute();
}

/** Goes through the history from one stocktake to the morning of `date`, a week at a time. */
async function replayed(db, userId, earlier, date, partnerOf) {
  const baskets = await loadBasketHistory(db, userId, {
    from: earlier.date,
    to: addDays(date, -1),
  });
  let { stock, date: from } = earlier;
  while (from < date) {
    // With nothing in the house, no meal matters until the next basket.
    if (stock.supplies.length === 0) from = baskets[0]?.firstDay ?? date;
    const next = [addDays(from, 7), date].sort()[0];
    while (baskets[0]?.firstDay < next) stock = afterBasket(stock, baskets.shift());
    const meals = await loadMealsCooked(db, userId, { from, to: addDays(next, -1) });
    stock = onMorningOf(await afterCooking(stock, meals, partnerOf), next);
    from = next;
    await giveWay();
  }
  return stock;
}

/** The user's stock on the morning of `date`. `partnerOf` is null when the shops can't be asked. */
export async function stockOn(db, userId, date, partnerOf) {
  const historyKey = await historyKeyOf(db, userId, date);
  if (historyKey === null) return NO_STOCK;
  const earlier = await latestStocktake(db, userId, date, historyKey);
  if (earlier.date === date) return earlier.stock;

  const stock = await replayed(db, userId, earlier, date, partnerOf ?? (() => null));
  if (partnerOf)
    await saveStocktake(db, userId, { date, historyKey, stock: JSON.stringify(stock) });
  return stock;
}
