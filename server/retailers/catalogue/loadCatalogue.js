import { searchPhrases } from '../matching/searchPhrases.js';
import { learnShop } from './learnShop.js';
import { productSearch } from './productSearch.js';
import { readCatalogueFile } from './readCatalogueFile.js';
import { inOrderableSteps } from './weighedGoods.js';
import { indexWords } from './wordIndex.js';

/**
 * A shop's catalogue file, indexed. `candidates(term)` is what the shop's own search would hand
 * the matcher, and `search(query, limit)` is what a shopper sees in Product Search.
 */
export async function loadCatalogue(file) {
  const products = [...(await readCatalogueFile(file)).values()].map(inOrderableSteps);
  const byId = new Map(products.map((product) => [product.productId, product]));
  learnShop(products);
  const index = indexWords(products);
  const candidates = (term) => [
    ...new Set(searchPhrases(term).flatMap((phrase) => index.withAll(phrase.split(' ')))),
  ];
  return { products, byId, candidates, search: productSearch(index, candidates) };
}
