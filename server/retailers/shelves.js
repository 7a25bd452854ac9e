import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { suitsDiet } from '../../core/basket/diet.js';
import { termKey } from '../../core/terms.js';
import { unitPriceOf } from '../../core/unitPrice.js';
import { aisleFacts } from './matching/factsOf.js';
import { verdictsOn } from './matching/verdicts.js';

const SHELF_SIZE = 12;
const MOST_NEAR_PRODUCTS = 6;
const MOST_FOR_A_DIET = 2;
const TERMS_AT_ONCE = 8;
const KEYS_IN_A_TURN = 100;
// Sized in letters of terms and names, so that no run of odd terms can fill the memory.
const CACHE = {
  maxSize: 2_000_000,
  sizeCalculation: (shelf, term) =>
    shelf.reduce((sum, { productName }) => sum + productName.length, term.length + 100),
  ttl: 5 * 60_000,
};

const caches = new WeakMap();

/** The shelf for each term, as `{termKey: Product[]}`. Other requests get their turns meanwhile. */
export async function shelvesFor(partner, terms) {
  if (!caches.has(partner.adapter)) caches.set(partner.adapter, new LRUCache(CACHE));
  const cache = caches.get(partner.adapter);
  const shelves = new Map();
  for (const term of new Set(terms)) {
    const key = termKey(term);
    shelves.set(key, cache.get(key));
    if (shelves.size % KEYS_IN_A_TURN === 0) await nextTurn();
  }
  const unseen = [...shelves.keys()].filter((term) => !shelves.get(term));

  // Each worker waits for the partner on its own, but they take turns to use the processor.
  let turn = Promise.resolve();
  const myTurn = () => (turn = turn.then(() => nextTurn()));
  async function work() {
    while (unseen.length > 0) {
      const term = unseen.shift();
      await myTurn();
      const candidates = await partner.candidates(term).catch((error) => {
        unseen.length = 0;
        throw error;
      });
      shelves.set(term, shelfOf(term, candidates));
      cache.set(term, shelves.get(term));
    }
  }
  await Promise.all(Array.from({ length: TERMS_AT_ONCE }, work));
  return Object.fromEntries(shelves);
}

/** A term's right products, cheapest first, then its near ones, each with its `difference`. */
export function shelfOf(term, candidates) {
  const judged = verdictsOn(term, candidates)
    .filter(({ verdict }) => verdict !== 'wrong')
    .sort((a, b) => a.product.unitPricePence - b.product.unitPricePence);
  const right = judged.filter(({ verdict }) => verdict === 'right');
  const near = judged.filter(({ verdict }) => verdict === 'near');
  // The build takes the cheapest near product when none is right, so it gets only the nearest.
  const kept = right.length > 0 ? withNear(trim(right), near) : trim(nearestOf(near));
  return kept.map(({ product, difference }) => asNear(product, difference));
}

/** Adds the near products worth offering, and some for a diet that all the others break. */
function withNear(right, near) {
  const kept = [...right, ...bestValue(near)];
  for (const diet of ['vegetarian', 'vegan']) {
    const suits = ({ product }) => suitsDiet(product, diet);
    if (!kept.some(suits)) kept.push(...nearestOf(near.filter(suits)).slice(0, MOST_FOR_A_DIET));
  }
  return kept;
}

function nearestOf(near) {
  const least = Math.min(...near.map(({ distance }) => distance));
  return near.filter(({ distance }) => distance === least);
}

/** A product for the phone, with its `difference` if it has one. */
export const asNear = (product, difference) => ({
  ...asProduct(product),
  ...(difference && { difference }),
});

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
    // Many frozen foods don't say so in their names, and the cupboard needs to know.
    ...(aisleFacts(product.category).includes('frozen') && { frozen: true }),
  };
}

// The best buy for any amount and diet is the cheapest of its size, range and animal content,
// so those always stay. The rest only add choice, while there is room.
function trim(byPrice) {
  const kinds = new Set();
  const cheapestOfKind = new Set(
    byPrice.filter(({ product: { productName, packSize, range, animal } }) => {
      // With no printed size, a single and a bag differ only by name.
      const kind = `${packSize?.toLowerCase() || productName}|${range}|${animal}`;
      return !kinds.has(kind) && kinds.add(kind);
    }),
  );
  let room = SHELF_SIZE - cheapestOfKind.size;
  return byPrice.filter((judged) => cheapestOfKind.has(judged) || room-- > 0);
}

const priceForSize = ({ product }) => unitPriceOf(product)?.pence ?? Number.MAX_SAFE_INTEGER;

/** The near products most likely to save: the cheapest packs, and the cheapest for their size. */
function bestValue(byPrice) {
  if (byPrice.length <= MOST_NEAR_PRODUCTS) return byPrice;
  const forSize = byPrice.toSorted((a, b) => priceForSize(a) - priceForSize(b));
  const inTurn = new Set(byPrice.flatMap((judged, at) => [judged, forSize[at]]));
  const best = [...inTurn].slice(0, MOST_NEAR_PRODUCTS);
  return byPrice.filter((judged) => best.includes(judged));
}
