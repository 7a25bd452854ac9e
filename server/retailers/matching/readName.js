import { brandAt } from './brands.js';
import { spellName } from './spellName.js';
import { BRAND_ENDINGS } from './vocabulary/brands.js';
import { MADE_IN_THE_PLURAL, PRAISE } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { classOf, isOutOfItsName, isThing } from './words.js';

const ENDS_A_BRAND = new Set(wordsOf(BRAND_ENDINGS));
const JOINS_A_BRAND = new Set(wordsOf('and the de la le di of st'));
const PRAISING = new Set(wordsOf(PRAISE));
const LONGEST_BRAND = 4;
const BRAND_WORDS = 2;
const DASH = /\s[-–—|]\s/;

// The part of a name that each of these words opens.
const OPENERS = new Map([
  [',', 'note'],
  [')', 'note'],
  ['(', 'aside'],
  ['in', 'packing'],
  ['with', 'with'],
  ['for', 'with'],
]);

const NO_LESSONS = { labelLength: () => 0, classes: new Map() };

export const opensAPart = (word) => OPENERS.has(word);

/** How many opening words are a brand by their ending: "Orange Hill Farms", "The Olive Tree Co". */
function namedMakerLength(tokens) {
  for (let at = 0; at < Math.min(LONGEST_BRAND, tokens.length - 1); at += 1) {
    if (OPENERS.has(tokens[at])) break;
    const isDairyMilk = tokens[at] === 'dairy' && tokens[at + 1] === 'milk';
    if (at > 0 && ENDS_A_BRAND.has(tokens[at]) && !isDairyMilk) return at + 1;
  }
  return 0;
}

/** How many opening words are a brand only by being unknown: "Zorba", "Green Isle". */
function guessedMakerLength(tokens, isUnknown) {
  const start = tokens[0] === 'the' ? 1 : 0;
  const [first, second, third] = tokens.slice(start);
  if (isUnknown(first) && JOINS_A_BRAND.has(second) && isUnknown(third)) return start + 3;
  if (isUnknown(second) && !isThing(first) && !OPENERS.has(first)) return start + 2;
  return isUnknown(first) ? start + 1 : 0;
}

/** How many words open the name as its maker's, and whether that is only a guess. */
function openingOf({ tokens, inCapitals }, lessons, isUnknown) {
  const learned = Math.max(lessons.labelLength(tokens), inCapitals);
  if (brandAt(tokens, 0)) return { length: learned, isGuess: false };
  const named = namedMakerLength(tokens);
  const likely = Math.max(learned, named) || guessedMakerLength(tokens, isUnknown);
  // A name is never all maker: "Zorba Quorbles" are quorbles.
  const length = Math.min(
    tokens.findLastIndex((word) => !OPENERS.has(word)),
    likely,
  );
  return { length, isGuess: length > 0 && !named };
}

/** "Sweet & Crunchy", "Aromatic & Punchy": a pair with one sure word of praise is all praise. */
function isPraise(tokens, at, isUnknown) {
  const partner =
    tokens[at + 1] === 'and' ? tokens[at + 2] : tokens[at - 1] === 'and' && tokens[at - 2];
  if (!partner || !(PRAISING.has(tokens[at]) || isUnknown(tokens[at]))) return false;
  return classOf(partner) === 'plain' || PRAISING.has(partner);
}

/**
 * How a product name is built. Each of its `words` has a place in `parts` and one of `classes`:
 *
 *   Zorba  Chopped Tomatoes  in Juice  with Basil  , Extra Thick  (Suma)
 *   maker  main              packing   with        note           aside
 *
 * A `maker` is a brand learned or guessed from its place. A listed one, like praise, has the part
 * `brand` and is passed over. `facts` are what the name implies without saying. `lessons` are what
 * the shop's catalogue taught, if there is one.
 */
export function readName(name, lessons = NO_LESSONS) {
  const spelled = spellName(name);
  const { tokens, respelled, isCutShort } = spelled;
  // Brands borrow words from the names of foods: "Jack Daniel's" is no Monterey Jack.
  const borrowed = tokens.slice(0, BRAND_WORDS).filter((word) => isOutOfItsName(word, tokens));
  const classHere = (word) =>
    borrowed.includes(word) ? 'unknown' : (lessons.classes.get(word) ?? classOf(word));
  const isUnknown = (word) => Boolean(word) && !OPENERS.has(word) && classHere(word) === 'unknown';
  const opening = openingOf(spelled, lessons, isUnknown);
  const words = [];
  const parts = [];
  const facts = new Set(opening.isGuess ? ['<otherbrand>'] : []);
  const add = (word, part) => {
    words.push(word);
    parts.push(part);
  };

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
      const isMaker = at < opening.length && classOf(word) !== 'changed';
      add(word, isMaker ? 'maker' : isPraise(tokens, at, isUnknown) ? 'brand' : part);
      hasThing ||= !isMaker && (isThing(word) || classHere(word) === 'thing');
    } else if (at < opening.length) {
      continue;
    } else if (part === 'aside' || word === '(') {
      part = word !== ')' ? 'aside' : hasThing ? 'note' : 'main';
    } else if (hasThing || (word !== ',' && at > 0 && classOf(tokens[at - 1]) !== 'plain')) {
      part = OPENERS.get(word);
    } else if (DASH.test(name) && isUnknown(tokens[at - 1]) && tokens.slice(at).some(isThing)) {
      // "Zorba Zing - Raspberry" is some unknown product, in a flavour.
      facts.add('<made>');
    }
  }
  if (parts.includes('packing')) facts.add('tinned');
  if (MADE_IN_THE_PLURAL.test(name)) facts.add('<made>');
  if (isCutShort && part === 'main') facts.add('<cutshort>');
  return { words, parts, classes: words.map(classHere), facts: [...facts], respelled };
}

/** A catalogue's products come with their `reading`. Those of any other partner are read here. */
export const readingOf = (product) => product.reading ?? readName(product.productName);
