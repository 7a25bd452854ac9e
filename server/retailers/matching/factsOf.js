import { LRUCache } from 'lru-cache';
import { parsePackSize } from '../../../core/packSize.js';
import { termKey } from '../../../core/terms.js';
import { AISLES } from './vocabulary/aisles.js';

// Fresh herbs come in 20 g and up; anything lighter is dried.
const MOST_GRAMS_OF_DRIED_HERB = 18;

const aisles = new LRUCache({
  max: 2000,
  memoMethod(category) {
    const key = termKey(category.replaceAll('&', ' and '));
    return AISLES.find(([, pattern]) => pattern.test(key))?.[0] ?? '';
  },
});

/** The aisle that a shop's category stands for, such as '<drinks>', or '' when it isn't clear. */
export const aisleOf = (category) => (category ? aisles.memo(category) : '');

/** What a product's name, aisle and pack imply, as words, and the size of one container. */
export function factsOf(product, name) {
  const facts = [...name.facts];
  const aisle = aisleOf(product.category);
  if (aisle) facts.push(aisle);

  const pack = parsePackSize(product.packSize) ?? {};
  if (pack.millilitres) facts.push('<liquid>');
  if (pack.grams) facts.push('<solid>');
  if (pack.drainedGrams) facts.push('tinned');
  const isFresh = aisle === '<fresh>' || name.words.includes('fresh');
  if (pack.grams <= MOST_GRAMS_OF_DRIED_HERB && !isFresh && aisle !== '<cupboard>')
    facts.push('<cupboard>');
  return { facts, size: pack.grams ?? pack.millilitres, count: pack.count ?? 1 };
}
