import { LRUCache } from 'lru-cache';
import { parsePackSize } from '../../../core/packSize.js';
import { termKey } from '../../../core/terms.js';
import { readingOf } from './readName.js';
import { AISLES } from './vocabulary/aisles.js';

// Fresh herbs come in 20 g and up; anything lighter is dried.
const MOST_GRAMS_OF_DRIED_HERB = 18;
const UNFROZEN = ['<fresh>', '<chilled>', '<cupboard>'];

const BOTTLE_OF_DRINK = /\b(?:35|70) ?cl\b/i;
// "340g (150*)", or "205g (130..." where the shop has cut the name short.
const DRAINED_WITHOUT_UNIT = /\dg \(\d+(?:\*|\.{3})/;

const aisles = new LRUCache({
  max: 2000,
  memoMethod(category) {
    const key = termKey(category.replaceAll('&', ' and '));
    return AISLES.find(([pattern]) => pattern.test(key))?.[1] ?? [];
  },
});

/** What a shop's category says about a product, such as '<drinks>'. */
export const aisleFacts = (category) => (category ? aisles.memo(category) : []);

function read(product) {
  const { words, parts, classes, trade, facts: named } = readingOf(product);
  const aisles = aisleFacts(product.category);
  const implied = new Set([...named, ...aisles]);
  const pack = parsePackSize(product.packSize) ?? {};
  if (pack.millilitres) implied.add('<liquid>');
  if (pack.grams) implied.add('<solid>');
  if (BOTTLE_OF_DRINK.test(product.packSize)) implied.add('<drinks>');
  if (pack.drainedGrams || DRAINED_WITHOUT_UNIT.test(product.productName)) implied.add('tinned');
  if (pack.grams <= MOST_GRAMS_OF_DRIED_HERB && !implied.has('<fresh>')) implied.add('<cupboard>');
  if (words.includes('fresh')) implied.delete('<cupboard>');
  if (words.includes('frozen')) UNFROZEN.forEach((fact) => implied.delete(fact));
  const facts = [...implied];
  return {
    product,
    words,
    parts,
    classes,
    trade,
    facts,
    aisles,
    pack: { size: pack.grams ?? pack.millilitres, count: pack.count ?? 1 },
    says: (word) => words.includes(word) || facts.includes(word),
  };
}

const shown = new WeakMap();

/**
 * All that a product shows: its name's `words`, `parts` and `classes`, the `facts` that its name,
 * `aisles` and `pack` imply, and whether it `says` a word either way.
 */
export function shownBy(product) {
  if (!shown.has(product)) shown.set(product, read(product));
  return shown.get(product);
}
