import { searchPhrases } from '../matching/searchPhrases.js';
import { shelfOf } from '../shelves.js';
import { learnLoosePrices } from './learnLoosePrices.js';
import { learnShop } from './learnShop.js';
import { productSearch } from './productSearch.js';
import { readCatalogueFile } from './readCatalogueFile.js';
import { inOrderableSteps } from './weighedGoods.js';
import { indexWords } from './wordIndex.js';

const PRODUCTS_PER_TRIAL = 400;

/** Code that has never run is twice as slow, so a large shop is tried before anyone waits on it. */
function warmUp(products, candidates) {
  for (let at = PRODUCTS_PER_TRIAL; at < products.length; at += PRODUCTS_PER_TRIAL) {
    const term = products[at].reading.words.slice(-1).join();
    shelfOf(term, candidates(term));
  }
}

/**
 * A shop's catalogue file, indexed. `candidates(term)` is what the shop's own search would hand
 * the matcher, and `search(query, limit)` is what a shopper sees in Product Search.
 */
export async function loadCatalogue(file) {
  const listed = [...(await readCatalogueFile(file)).values()];
  learnShop(listed);
  learnLoosePrices(listed);
  const products = listed.map(inOrderableSteps);
  const byId = new Map(products.map((product) => [product.productId, product]));
  const index = indexWords(products);
  const candidates = (term) => [
    ...new Set(searchPhrases(term).flatMap((phrase) => index.withAll(phrase.split(' ')))),
  ];
  warmUp(products, candidates);
  return { products, byId, candidates, search: productSearch(index, candidates) };
}
