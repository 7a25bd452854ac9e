import { LRUCache } from 'lru-cache';
import { termKey } from '../../core/terms.js';
import { giveWay } from '../http/turns.js';
import { verdictsOn } from '../retailers/matching/verdicts.js';

const rightIds = new LRUCache({ max: 2000, ttl: 5 * 60_000 });

// A shelf holds only the best buys, and an extra may be any of the right products.
async function rightIdsFor(partner, term) {
  const key = `${partner.id} ${term}`;
  if (!rightIds.has(key)) {
    await giveWay();
    const judged = verdictsOn(term, await partner.candidates(term));
    const right = judged.filter(({ verdict }) => verdict === 'right');
    rightIds.set(key, new Set(right.map(({ product }) => product.productId)));
  }
  return rightIds.get(key);
}

/** A draft's extras, each with the terms of its needs that it is `rightFor`. */
export async function withRightFor(partner, { needs, extras }) {
  const termWords = needs.map(({ term }) => ({ term, words: term.split(' ') }));
  const noted = [];
  for (const { rightFor: _, ...extra } of extras) {
    await giveWay();
    const named = new Set(termKey(extra.product?.productName ?? '').split(' '));
    const rightFor = [];
    // Only a term that shares a word with the product is worth judging.
    for (const { term } of termWords.filter(({ words }) => words.some((word) => named.has(word)))) {
      if ((await rightIdsFor(partner, term)).has(extra.product.productId)) rightFor.push(term);
    }
    noted.push(rightFor.length > 0 ? { ...extra, rightFor } : extra);
  }
  return noted;
}
