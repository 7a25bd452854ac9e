import { termsOf } from '../../core/basket/needs.js';
import { afterMeals } from '../../core/cupboard/stock.js';
import { unique } from '../../core/lists.js';
import { giveWay } from '../http/turns.js';
import { shelvesFor } from '../retailers/shelves.js';

/**
 * Stock once some meals have used it; or only its `terms`, if given. A pack may serve another term
 * than it was bought for, which only the shop that sold it can say. `partnerOf(id)` may give none.
 */
export async function afterCooking(stock, meals, partnerOf, terms) {
  if (meals.length === 0 || stock.supplies.length === 0) return stock;
  const wanted = terms ?? termsOf(meals.map(({ recipe }) => recipe));
  const shops = unique(stock.supplies.map(({ retailerId }) => retailerId))
    .map(partnerOf)
    .filter(Boolean);
  const ofEach = await Promise.all(shops.map((shop) => shelvesFor(shop, wanted)));
  const shelves = Object.fromEntries(
    wanted.map((term) => [term, ofEach.flatMap((some) => some[term] ?? [])]),
  );
  await giveWay();
  return afterMeals(stock, meals, shelves, terms);
}
