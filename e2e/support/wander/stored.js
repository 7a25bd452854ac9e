import { sumOf } from '../../../core/money.js';
import { boughtLines } from '../../../core/spend/bill.js';
import { WEEK } from '../shop.js';

/** What the server holds for the week. `meals` and `extras` have a name for each one planned or bought. */
export async function storedWeek(cook, server) {
  const entries = (await cook.get('/plan-entries')).body.items;
  const baskets = (await cook.get(`/baskets?weekStart=${WEEK}`)).body.items;
  const extras = baskets
    .flatMap(({ lines }) => boughtLines(lines))
    .filter(({ kind }) => kind === 'extra')
    .flatMap(({ productName, qty }) => Array(qty).fill(productName));
  const partnerOrders = await server.db.selectFrom('standInOrders').select('status').execute();
  return {
    entries,
    baskets,
    totalPence: sumOf(baskets, (basket) => basket.totalPence),
    meals: entries.map(({ recipe }) => recipe.title).sort(),
    extras: extras.sort(),
    orders: partnerOrders.filter(({ status }) => ['pending', 'confirmed'].includes(status)).length,
  };
}
