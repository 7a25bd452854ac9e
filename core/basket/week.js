import { sumOf } from '../money.js';
import { isExtra, withoutProduct } from './items.js';

// These take a week's baskets, oldest first, each with `items`, `status`, `open` and `retailerId`.

export const isOrdered = (basket) => ['submitted', 'checkedOut'].includes(basket.status);

/** The week's one draft, or its failed basket while that can still be retried. */
export const openBasketOf = (baskets) => baskets.find((basket) => basket.open) ?? null;

export const orderedPenceOf = (baskets) =>
  sumOf(baskets.filter(isOrdered), (basket) => basket.totalPence);

/** The items whose decisions the next build keeps. A top-up repeats no extras or hand counts. */
export function carriedItems(baskets, retailerId) {
  const source = openBasketOf(baskets) ?? baskets.filter(isOrdered).at(-1);
  if (!source) return [];
  const items = source.open
    ? source.items
    : source.items.filter((item) => !isExtra(item)).map((item) => ({ ...item, handQty: null }));
  return source.retailerId === retailerId ? items : items.map(withoutProduct);
}
