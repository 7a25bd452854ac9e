import { boughtLines } from '../spend/total.js';
import { withoutProduct } from './items.js';
import { linesOf } from './lines.js';

/**
 * Brings the products being bought up to date, and lists what the user would notice.
 * A product missing from `current` is out of stock, which leaves its line unpriced.
 */
export function reprice(items, current) {
  const bought = new Map(boughtLines(linesOf(items).lines).map((line) => [line.productId, line]));
  const changes = [...bought.values()].flatMap(({ productId, productName, unitPricePence }) => {
    const now = current.get(productId);
    if (!now) return [{ kind: 'stock', productName }];
    if (now.unitPricePence === unitPricePence) return [];
    return [{ kind: 'price', productName, fromPence: unitPricePence, toPence: now.unitPricePence }];
  });
  const updated = items.map((item) => {
    if (!bought.has(item.product?.productId)) return item;
    const product = current.get(item.product.productId);
    return product ? { ...item, product } : withoutProduct(item);
  });
  return { items: updated, changes };
}
