/**
 * Many products are named by brand and flavour alone: "Zorba Raspberry" may be fruit, or Zorba's
 * raspberry yoghurt. These are the signs that tell them apart.
 */
import { foldText, singular } from '../../../core/terms.js';
import { readName } from './readName.js';
import { classOf } from './words.js';

const SAYS_NOTHING = new Set(['plain', 'unknown', 'number']);
const SOLD_AS_PRODUCE = /\b(?:loose|each|bunch(?:ed)?|class 1)\b/i;
// Tea bags, tablets and coffee pods come in tens. Fruit, herbs and spices don't.
const MOST_PIECES = 9;
const MOST_UNKNOWN_WORDS = 1;
const LONGEST_STRANGE_NAME = 2;

/** True of a brand that isn't the shop's and the bare term, with nothing else to say that it is the food. */
export function mayBeAFlavour(product, want) {
  const { words, parts, facts } = readName(product.productName);
  if (!want.isAlsoAFlavour || !facts.includes('<otherbrand>') || facts.includes('<ownlabel>'))
    return false;
  if (SOLD_AS_PRODUCE.test(`${product.productName} ${product.packSize}`)) return false;
  return words.every(
    (word, at) =>
      parts[at] !== 'main' || SAYS_NOTHING.has(classOf(word)) || want.bareWords.has(word),
  );
}

function printsSingular(product, thing) {
  const printed = foldText(product.productName).split(/\W+/);
  return printed.findLast((word) => singular(word) === thing) === thing;
}

/** True when the product says "Raspberry" of something sold as raspberries. */
export function isInTheSingular(product, want, { size }) {
  if (!want.plural) return false;
  const thing = want.phrases[0].at(-1);
  const { words, facts } = readName(product.productName);
  // "Walnut Halves" and "Apple Bag" are in the singular only because a word follows.
  const isBrandAndThing = facts.includes('<otherbrand>') && words.at(-1) === thing;
  if (want.plural === 'byWeight' && !(size && isBrandAndThing)) return false;
  return printsSingular(product, thing);
}

/** True of a long, strange name with no weight: "Zorba Quorble Zing Set, Warm Walnut". */
export function isAColour(product, want, { size }) {
  if (size || !want.isAlsoAFlavour) return false;
  const { words } = readName(product.productName);
  const strange = words.filter((word) => classOf(word) === 'unknown' && !want.verdicts.has(word));
  return strange.length > LONGEST_STRANGE_NAME && printsSingular(product, want.phrases[0].at(-1));
}

/** True when a product that may be a flavour gives itself away by its maker, wording or pack. */
export function isAFlavour(product, want, { size, count }) {
  if (!mayBeAFlavour(product, want)) return false;
  const { words, parts } = readName(product.productName);
  const trade = product.makerKnownFor;
  const unknown = words.filter(
    (word, at) => parts[at] === 'main' && classOf(word) === 'unknown' && !want.verdicts.has(word),
  );
  return (
    Boolean(trade && !want.words.has(trade) && want.verdicts.get(trade) !== 'allow') ||
    unknown.length > MOST_UNKNOWN_WORDS ||
    (!size && count > MOST_PIECES)
  );
}
