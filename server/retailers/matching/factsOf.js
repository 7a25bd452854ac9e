import { LRUCache } from 'lru-cache';
import { parsePackSize } from '../../../core/packSize.js';
import { termKey } from '../../../core/terms.js';
import { AISLES } from './vocabulary/aisles.js';

// Fresh herbs come in 20 g and up; anything lighter is dried.
const MOST_GRAMS_OF_DRIED_HERB = 18;

const BOTTLE_OF_DRINK = /\b(?:35|70) ?cl\b/i;

const aisles = new LRUCache({
  max: 2000,
  memoMethod(category) {
    const key = termKey(category.replaceAll('&', ' and '));
    return AISLES.find(([pattern]) => pattern.test(key))?.[1] ?? [];
  },
});

/** What a shop's category says about a product, such as '<drinks>'. */
export const aisleFacts = (category) => (category ? aisles.memo(category) : []);

/** What a product's name, aisle and pack imply, as words, with the pack's size and count. */
export function factsOf(product, name) {
  const facts = new Set([...name.facts, ...aisleFacts(product.category)]);
  const pack = parsePackSize(product.packSize) ?? {};
  if (pack.millilitres) facts.add('<liquid>');
  if (pack.grams) facts.add('<solid>');
  if (BOTTLE_OF_DRINK.test(product.packSize)) facts.add('<drinks>');
  if (pack.drainedGrams) facts.add('tinned');
  if (pack.grams <= MOST_GRAMS_OF_DRIED_HERB && !facts.has('<fresh>')) facts.add('<cupboard>');
  if (name.words.includes('fresh')) facts.delete('<cupboard>');
  const size = pack.grams ?? pack.millilitres;
  return { facts: [...facts], pack: { size, count: pack.count ?? 1 } };
}
