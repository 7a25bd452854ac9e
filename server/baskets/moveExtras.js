import { originalOf } from '../../core/basket/extras.js';
import { packRatio, qtyInOtherPacks } from '../../core/basket/handQuantity.js';
import { giveWay } from '../http/turns.js';
import { currentProducts } from '../retailers/currentProducts.js';
import { equivalentsOf } from '../retailers/equivalents.js';

/** The nearest thing to a product at another shop. Any way in which it differs is its `difference`. */
async function counterpartOf(product, shopName, partner) {
  const distance = (other) => Math.abs(Math.log(packRatio(product, other) ?? Infinity));
  const found = await equivalentsOf(partner, product, { shopName });
  const same = found.filter((other) => !other.difference);
  // The sort is stable, so of equal sizes the best match stays first.
  const [best] = (same.length > 0 ? same : found).toSorted(
    (a, b) => distance(a) - distance(b) || 0,
  );
  if (!best || distance(best) === 0) return best;
  const size =
    product.packSize && best.packSize
      ? `${best.packSize}, not ${product.packSize}`
      : 'another size';
  return { ...best, difference: [best.difference, size].filter(Boolean).join(', ') };
}

/** `{product, qty}` at a partner for what the user first chose, there or at another shop. Null if it has none. */
export async function productAt(app, partner, { retailerId, product: chosen, qty }) {
  const product =
    retailerId === partner.id
      ? (await currentProducts(partner, [chosen])).get(chosen.productId)
      : await counterpartOf(chosen, app.partners.get(retailerId)?.name ?? retailerId, partner);
  // Finding a counterpart is work, and a list can have 200 of them.
  await giveWay();
  return product ? { product, qty: qtyInOtherPacks(qty, chosen, product) } : null;
}

async function moved(app, { original: _, ...extra }, original, partner) {
  const found = await productAt(app, partner, original);
  if (!found) return { ...extra, name: original.product.productName, product: null, original };
  const isHome = original.retailerId === partner.id;
  return { ...extra, ...found, name: found.product.productName, ...(!isHome && { original }) };
}

/**
 * A basket's extras at a partner. Each is sought from what the user first chose, so changing back
 * restores it, and so does a sold-out product's return.
 */
export async function moveExtras(app, { retailerId, contents }, partner) {
  const isMove = retailerId !== partner.id;
  const extras = [];
  for (const extra of contents.extras.filter(({ removed }) => !(isMove && removed))) {
    const original = (isMove || !extra.product) && originalOf(extra, retailerId);
    extras.push(original ? await moved(app, extra, original, partner) : extra);
  }
  return extras;
}
