import { LRUCache } from 'lru-cache';
import { phraseTable } from './phraseTable.js';
import { respell } from './respell.js';
import {
  BRAND_ENDINGS,
  MISLEADING_BRANDS,
  SHOP_LABELS,
  TELLING_BRANDS,
} from './vocabulary/brands.js';
import { MADE_IN_THE_PLURAL, PRAISE } from './vocabulary/descriptions.js';
import { phrasesOf, wordsOf } from './vocabulary/lists.js';
import { classOf, isThing, tokenise } from './words.js';

const brands = (list, fact) => phrasesOf(list).map((words) => [respell(words), fact]);
const brandAt = phraseTable([
  ...brands(SHOP_LABELS, '<ownlabel>'),
  ...brands(MISLEADING_BRANDS, '<otherbrand>'),
  ...Object.entries(TELLING_BRANDS).flatMap(([fact, list]) => brands(list, fact)),
]);
const ENDS_A_BRAND = new Set(wordsOf(BRAND_ENDINGS));
const JOINS_A_BRAND = new Set(wordsOf('and the de la le di of st'));
const PRAISING = new Set(wordsOf(PRAISE));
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

const isUnknown = (word) => word !== undefined && !OPENERS.has(word) && classOf(word) === 'unknown';

/** How many opening words are a brand by their ending: "Orange Hill Farms", "The Olive Tree Co". */
function namedMakerLength(words) {
  for (let at = 0; at < Math.min(LONGEST_BRAND, words.length - 1); at += 1) {
    if (OPENERS.has(words[at])) break;
    const isDairyMilk = words[at] === 'dairy' && words[at + 1] === 'milk';
    if (at > 0 && ENDS_A_BRAND.has(words[at]) && !isDairyMilk) return at + 1;
  }
  return 0;
}

/** How many opening words are a brand only by being unknown: "Zorba", "Green Isle". */
function guessedMakerLength(words) {
  const start = words[0] === 'the' ? 1 : 0;
  const [first, second, third] = words.slice(start);
  if (isUnknown(first) && JOINS_A_BRAND.has(second) && isUnknown(third)) return start + 3;
  if (isUnknown(second) && !isThing(first) && !OPENERS.has(first)) return start + 2;
  return isUnknown(first) ? start + 1 : 0;
}

/** "Sweet & Crunchy", "Aromatic & Punchy": a pair with one sure word of praise is all praise. */
function isPraise(words, at) {
  if (!PRAISING.has(words[at]) && !isUnknown(words[at])) return false;
  const partner =
    words[at + 1] === 'and' ? words[at + 2] : words[at - 1] === 'and' && words[at - 2];
  return Boolean(partner) && (classOf(partner) === 'plain' || PRAISING.has(partner));
}

function read(name) {
  const printed = tokenise(name);
  const tokens = respell(printed);
  const words = [];
  const parts = [];
  const facts = new Set();
  const add = (word, part) => {
    words.push(word);
    parts.push(part);
  };

  const hasBrand = Boolean(brandAt(tokens, 0));
  const named = hasBrand ? 0 : namedMakerLength(tokens);
  const makerLength = hasBrand ? 0 : named || guessedMakerLength(tokens);
  if (makerLength > 0 && !named) facts.add('<otherbrand>');

  let part = 'main';
  let hasThing = false;
  for (let at = 0; at < tokens.length; at += 1) {
    const word = tokens[at];
    const brand = brandAt(tokens, at);
    if (brand) {
      facts.add(brand.value);
      tokens.slice(at, at + brand.length).forEach((brandWord) => add(brandWord, 'brand'));
      at += brand.length - 1;
    } else if (!OPENERS.has(word)) {
      // "The Vegan Food Co" still says what it sells.
      const isMaker = at < makerLength && classOf(word) !== 'changed';
      add(word, isMaker ? 'maker' : isPraise(tokens, at) ? 'brand' : part);
      hasThing ||= !isMaker && isThing(word);
    } else if (part === 'aside' || word === '(') {
      part = word !== ')' ? 'aside' : hasThing ? 'note' : 'main';
    } else if (hasThing || (word !== ',' && at > 0 && classOf(tokens[at - 1]) !== 'plain')) {
      part = OPENERS.get(word);
    } else if (isUnknown(tokens[at - 1]) && tokens.slice(at).some(isThing)) {
      // "Zorba Zing - Raspberry" is some unknown product, in a flavour.
      facts.add('<made>');
    }
  }
  if (parts.includes('packing')) facts.add('tinned');
  if (MADE_IN_THE_PLURAL.test(name)) facts.add('<made>');
  const respelled = printed.filter((word) => !tokens.includes(word));
  return { words, parts, facts: [...facts], respelled };
}

const remembered = new LRUCache({ max: 100_000, memoMethod: read });

/**
 * How a product name is built. Each of its `words` has a place in `parts`:
 *
 *   Zorba  Chopped Tomatoes  in Juice  with Basil  , Extra Thick  (Suma)
 *   maker  main              packing   with        note           aside
 *
 * A `maker` is a brand guessed from its place. A listed one, like praise, has the part `brand` and
 * is passed over. `facts` are what the name implies without saying, and `respelled` the printed
 * words that gave way to a standard spelling.
 */
export const readName = (name) => remembered.memo(name);
