import { MAX_EXTRAS } from '../../core/basket/extras.js';
import { MAX_HAND_QTY } from '../../core/basket/handQuantity.js';
import { groupBy } from '../../core/lists.js';
import { sumOf } from '../../core/money.js';
import { productAt } from '../baskets/moveExtras.js';
import { owned } from '../database/owned.js';

const RECENT_ORDERS = 12;
const RECENT_WEEKS = 4;

/** The extras of the last few weeks that had any, a list for each week, latest first. */
async function recentExtras(db, userId) {
  const orders = await owned(db, 'baskets', userId)
    .select()
    .select(['retailerId', 'weekStart', 'purchases'])
    .where('status', '=', 'checkedOut')
    .orderBy('firstDay', 'desc')
    .orderBy('createdAt')
    .limit(RECENT_ORDERS)
    .execute();
  const extras = orders.flatMap(({ purchases, ...order }) =>
    JSON.parse(purchases)
      .filter(({ kind }) => kind === 'extra')
      .map(({ product, qty }) => ({ ...order, product, qty })),
  );
  return [...groupBy(extras, (extra) => extra.weekStart).values()].slice(0, RECENT_WEEKS);
}

/**
 * The user's usual extras at a partner's current prices, each in the quantity of its latest week.
 * One is `regular` if it was in the latest week, or in more than one.
 */
export async function usualsOf(app, user, partner) {
  const weeks = await recentExtras(app.db, user.id);
  const byProduct = groupBy(
    weeks.flat(),
    ({ product }) => `${product.productName} ${product.packSize}`,
  );
  const usuals = new Map();
  for (const bought of [...byProduct.values()].slice(0, MAX_EXTRAS)) {
    const [latest] = bought;
    const inLatestWeek = bought.filter(({ weekStart }) => weekStart === latest.weekStart);
    const original = {
      ...latest,
      qty: Math.min(
        MAX_HAND_QTY,
        sumOf(inLatestWeek, ({ qty }) => qty),
      ),
    };
    const { product, qty } = (await productAt(app, partner, original)) ?? original;
    if (usuals.has(product.productId)) continue;
    usuals.set(product.productId, {
      ...product,
      qty,
      available: product !== original.product,
      regular: weeks[0].includes(latest) || inLatestWeek.length < bought.length,
    });
  }
  return [...usuals.values()];
}
