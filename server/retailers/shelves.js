import { LRUCache } from 'lru-cache';
import { termKey } from '../../core/terms.js';
import { rightProducts } from './matching/rightProducts.js';

const SHELF_SIZE = 12;
const CACHE = { max: 5000, ttl: 5 * 60_000 };

const caches = new WeakMap();

/** The right products for each term, cheapest first: `{termKey: Product[]}`. */
export async function shelvesFor(partner, terms) {
  if (!caches.has(partner.adapter)) caches.set(partner.adapter, new LRUCache(CACHE));
  const cache = caches.get(partner.adapter);
  const shelfFor = async (term) => {
    const cached = cache.get(term);
    if (cached) return [term, cached];
    const shelf = trim(rightProducts(term, await partner.candidates(term))).map(asProduct);
    cache.set(term, shelf);
    return [term, shelf];
  };
  return Object.fromEntries(await Promise.all([...new Set(terms.map(termKey))].map(shelfFor)));
}

/** Drops the whole cache, so that a look-up still in flight can't put old prices back. */
export function forgetShelves(partner) {
  caches.delete(partner.adapter);
}

/** Those of the products that are in stock now, at current prices, by id. Never cached. */
export async function productsFor(partner, productIds) {
  const ids = [...new Set(productIds)];
  const products = ids.length > 0 ? await partner.products(ids) : [];
  return new Map(products.map((product) => [product.productId, asProduct(product)]));
}

/** Leaves out whatever else a partner says about a product. */
export function asProduct(product) {
  const { productId, productName, unitPricePence, packSize, range, animal, priceVaries } = product;
  return {
    ...{ productId, productName, unitPricePence, packSize, range, animal },
    ...(priceVaries && { priceVaries }),
  };
}

// The best buy for any amount and diet is the cheapest of its size, range and animal content,
// so those always stay. The rest only add choice, while there is room.
function trim(products) {
  const kinds = new Set();
  const byPrice = [...products].sort((a, b) => a.unitPricePence - b.unitPricePence);
  const cheapestOfKind = new Set(
    byPrice.filter(({ packSize, range, animal }) => {
      const kind = `${packSize}|${range}|${animal}`;
      return !kinds.has(kind) && kinds.add(kind);
    }),
  );
  let room = SHELF_SIZE - cheapestOfKind.size;
  return byPrice.filter((product) => cheapestOfKind.has(product) || room-- > 0);
}
