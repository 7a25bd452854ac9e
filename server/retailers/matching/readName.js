import { LRUCache } from 'lru-cache';
import { phraseTable } from './phraseTable.js';
import { respell } from './respell.js';
import {
  BRAND_ENDINGS,
  MISLEADING_BRANDS,
  SHOP_LABELS,
  TELLING_BRANDS,
} from './vocabulary/brands.js';
import { phrasesOf, wordsOf } from './vocabulary/lists.js';
import { classOf, tokenise } from './words.js';

const brands = (list, tells) => phrasesOf(list).map((words) => [respell(words), tells]);
const brandAt = phraseTable([
  ...brands(`${SHOP_LABELS}, ${MISLEADING_BRANDS}`, null),
  ...Object.entries(TELLING_BRANDS).flatMap(([tells, list]) => brands(list, tells)),
]);
const ENDS_A_BRAND = new Set(wordsOf(BRAND_ENDINGS));
const COLOURS = new Set(
  wordsOf('red white black green blue yellow golden silver little wild sweet'),
);
const JOINS_A_BRAND = new Set(wordsOf('and the de la le di of st'));
const LONGEST_BRAND = 4;

// The part of a name that each of these words opens.
const OPENERS = new Map([
  [',', 'note'],
  [')', 'note'],
  ['(', 'aside'],
  ['in', 'packing'],
  ['with', 'with'],
  ['for', 'with'],
]);

/** How many words open the name as a brand that isn't listed: "Orange Hill Farms", "Zorba". */
function unlistedBrandLength(words) {
  if (brandAt(words, 0)) return 0;
  for (
    let at = 0;
    at < Math.min(LONGEST_BRAND, words.length - 1) && !OPENERS.has(words[at]);
    at += 1
  ) {
    const isDairyMilk = words[at] === 'dairy' && words[at + 1] === 'milk';
    if (at > 0 && ENDS_A_BRAND.has(words[at]) && !isDairyMilk) return at + 1;
  }
  const isUnknown = (at) =>
    at < words.length && classOf(words[at]) === 'unknown' && !OPENERS.has(words[at]);
  const start = words[0] === 'the' ? 1 : 0;
  if (JOINS_A_BRAND.has(words[start + 1]) && isUnknown(start) && isUnknown(start + 2))
    return start + 3;
  const mayOpen =
    isUnknown(start) || COLOURS.has(words[start]) || classOf(words[start]) === 'plain';
  if (mayOpen && isUnknown(start + 1)) return start + 2;
  return isUnknown(start) ? start + 1 : 0;
}

function read(name) {
  const tokens = respell(tokenise(name));
  const words = [];
  const parts = [];
  const facts = [];
  const add = (word, part) => {
    words.push(word);
    parts.push(part);
  };

  const brandLength = unlistedBrandLength(tokens);
  let part = 'main';
  for (let at = 0; at < tokens.length; at += 1) {
    const word = tokens[at];
    const brand = brandAt(tokens, at);
    if (brand) {
      if (brand.value) facts.push(brand.value);
      tokens.slice(at, at + brand.length).forEach((brandWord) => add(brandWord, 'brand'));
      at += brand.length - 1;
    } else if (OPENERS.has(word)) {
      // A size or label before the name proper ("2 x 400g Tomatoes") doesn't end it.
      if (parts.includes('main') || word === '(') part = OPENERS.get(word);
      else if (word === ')') part = 'main';
    } else {
      // "The Vegan Food Co" and "Dog Food" still say what they are.
      const isMaker = at < brandLength && classOf(word) !== 'changed';
      add(word, isMaker ? 'maker' : part);
    }
  }
  if (parts.includes('packing')) facts.push('tinned');
  return { words, parts, facts };
}

const remembered = new LRUCache({ max: 100_000, memoMethod: read });

/**
 * How a product name is built. Each of its `words` has a place in `parts`:
 *
 *   Tesco  Zorba  Chopped Tomatoes  in Juice  with Basil  , Extra Thick  (Suma)
 *   brand  maker  main              packing   with        note           aside
 *
 * A `brand` is listed and a `maker` is guessed. `facts` are what the name implies without saying.
 */
export const readName = (name) => remembered.memo(name);
