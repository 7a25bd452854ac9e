import { boughtLines } from '../spend/bill.js';
import { mapDecisions } from './decisions.js';
import { originalOf } from './extras.js';
import { linesOf } from './lines.js';

/** Every product that a draft holds, bought or not. */
export const productsIn = ({ needs, decisions, extras }) =>
  [...needs, ...Object.values(decisions), ...extras]
    .flatMap(({ product, countedProduct }) => [product, countedProduct])
    .filter(Boolean);

function changesTo(lines, current) {
  const changes = boughtLines(lines).flatMap(({ productId, productName, unitPricePence }) => {
    const now = current.get(productId);
    if (!now) return [{ kind: 'stock', productName }];
    if (now.unitPricePence === unitPricePence) return [];
    return [{ kind: 'price', productName, fromPence: unitPricePence, toPence: now.unitPricePence }];
  });
  return [...new Map(changes.map((change) => [change.productName, change])).values()];
}

/**
 * Brings every product of a draft up to date, and lists the `changes` that the user would notice.
 * `current` has each product by the id that the draft knows it under, or null if it is sold out.
 */
export function reprice(contents, current, retailerId) {
  const updated = (product) => {
    const now = product && current.get(product.productId);
    return now ? { ...product, ...now } : null;
  };
  const updatedExtra = (extra) => {
    const product = updated(extra.product);
    const soldOut = extra.product && !product;
    return { ...extra, product, ...(soldOut && { original: originalOf(extra, retailerId) }) };
  };
  return {
    changes: changesTo(linesOf(contents).lines, current),
    contents: {
      ...contents,
      needs: contents.needs.map((need) => ({ ...need, product: updated(need.product) })),
      decisions: mapDecisions(contents.decisions, (decision) => ({
        ...decision,
        product: updated(decision.product),
        countedProduct: updated(decision.countedProduct),
      })),
      extras: contents.extras.map(updatedExtra),
    },
  };
}

/** Adds `later` changes to a note of earlier ones, keeping the price that the user last saw. */
export function mergeChanges(earlier, later) {
  const byName = new Map(earlier.map((change) => [change.productName, change]));
  for (const change of later) {
    const fromPence = byName.get(change.productName)?.fromPence ?? change.fromPence;
    byName.set(change.productName, change.kind === 'price' ? { ...change, fromPence } : change);
  }
  return [...byName.values()].filter(
    (one) => one.kind !== 'price' || one.fromPence !== one.toPence,
  );
}
