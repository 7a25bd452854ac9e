import { productsFor, shelvesFor } from '../retailers/shelves.js';

/** What core's `buildContents` needs from a partner. A product that is sold out is null. */
export async function pricesFrom(partner, terms, productIds) {
  const [shelves, inStock] = await Promise.all([
    shelvesFor(partner, terms),
    productsFor(partner, productIds),
  ]);
  const products = Object.fromEntries(productIds.map((id) => [id, inStock.get(id) ?? null]));
  return { retailerId: partner.id, shelves, products };
}
