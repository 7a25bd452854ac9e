import { readName } from '../matching/readName.js';
import { wordsOf } from '../matching/vocabulary/lists.js';
import { FLAVOURED_GOODS } from '../matching/vocabulary/things.js';
import { classOf } from '../matching/words.js';

const FLAVOURED = new Set(wordsOf(FLAVOURED_GOODS));
const FEWEST_PRODUCTS = 3;
const LEAST_SHARE = 0.6;

/** What stands for a brand other than the shop's: its first unfamiliar word, or its listed name. */
function makerOf({ words, parts, facts }) {
  if (!facts.includes('<otherbrand>') || facts.includes('<ownlabel>')) return undefined;
  if (parts[0] === 'brand') return words.slice(0, 2).join(' ');
  return words.find((word, at) => parts[at] === 'maker' && classOf(word) === 'unknown');
}

function tradeOf(products) {
  const mentions = new Map();
  let flavoured = 0;
  for (const { productName } of products) {
    const { words, parts } = readName(productName);
    const goods = words.filter((word, at) => parts[at] === 'main' && FLAVOURED.has(word));
    if (goods.length > 0) flavoured += 1;
    for (const word of goods) mentions.set(word, (mentions.get(word) ?? 0) + 1);
  }
  if (flavoured < Math.max(FEWEST_PRODUCTS, products.length * LEAST_SHARE)) return null;
  return [...mentions].sort(([a, m], [b, n]) => n - m || (a < b ? -1 : 1))[0][0];
}

/**
 * Learns from the shelf what each brand makes, and sets `makerKnownFor` on the products of
 * those that mostly make flavoured goods. If Zorba's other products are yoghurts, so is "Zorba Mango".
 */
export function markMakerTrades(products) {
  const byMaker = new Map();
  for (const product of products) {
    const maker = makerOf(readName(product.productName));
    if (!maker) continue;
    if (!byMaker.has(maker)) byMaker.set(maker, []);
    byMaker.get(maker).push(product);
  }
  for (const made of byMaker.values()) {
    const trade = tradeOf(made);
    if (trade) made.forEach((product) => (product.makerKnownFor = trade));
  }
}
