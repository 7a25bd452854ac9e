/**
 * Many products are named by brand and flavour alone: "Zorba Raspberry" may be fruit, or Zorba's
 * raspberry yoghurt. These are the signs that tell them apart.
 */
import { foldText, singular } from '../../../core/terms.js';

const SAYS_NOTHING = new Set(['plain', 'unknown', 'number']);
const SOLD_AS_PRODUCE = /\b(?:loose|each|bunch(?:ed)?|class 1)\b/i;
// Tea bags, tablets and coffee pods come in tens. Fruit, herbs and spices don't.
const MOST_PIECES = 9;
const MOST_UNKNOWN_WORDS = 1;
const LONGEST_STRANGE_NAME = 2;

/** The word as the label prints it, in lower case. */
export const printedAs = (word, { productName }) =>
  foldText(productName)
    .split(/\W+/)
    .findLast((printed) => singular(printed) === word);

/** True of a brand that isn't a grocer's and the bare term, with nothing to say that it is the food. */
function isBrandAndTerm(want, shown) {
  const { product, words, parts, classes, says } = shown;
  if (!want.known.flavour || !says('<otherbrand>') || says('<ownlabel>') || says('<grocer>'))
    return false;
  if (product.range === 'value') return false;
  if (SOLD_AS_PRODUCE.test(`${product.productName} ${product.packSize}`)) return false;
  const bare = want.standsFor ?? want.phrases.reduce((a, b) => (b.length < a.length ? b : a));
  return words.every(
    (word, at) =>
      parts[at] !== 'main' ||
      SAYS_NOTHING.has(classes[at]) ||
      (bare.includes(word) && classes[at] !== 'changed'),
  );
}

/** True of "Zorba Mango", but not of "Zorba Mangoes" or "Zorba Ripe Mango", nor of a mango firm's. */
export function mayBeAFlavour(want, shown) {
  const { product, words, parts, trade } = shown;
  const thing = words.findLast((_, at) => parts[at] === 'main');
  return (
    isBrandAndTerm(want, shown) &&
    !trade &&
    printedAs(thing, product) === thing &&
    words.every((word, at) => parts[at] !== 'main' || want.name.includes(word))
  );
}

/** True when the product says "Raspberry" of something sold as raspberries. */
function isInTheSingular(want, { product, words, pack, says }) {
  if (!want.known.plural) return false;
  const thing = want.name.at(-1);
  // "Walnut Halves" and "Apple Bag" are in the singular only because a word follows.
  const isBrandAndThing = says('<otherbrand>') && !says('<grocer>') && words.at(-1) === thing;
  if (want.known.plural === 'byWeight' && !(pack.size && isBrandAndThing)) return false;
  return printedAs(thing, product) === thing;
}

const strangeWords = (want, { words, classes, parts }, isCounted) =>
  words.filter(
    (word, at) => classes[at] === 'unknown' && isCounted(parts[at]) && !want.ruleFor(word),
  );

/** True of a long, strange name with no weight: "Zorba Quorble Zing Set, Warm Walnut". */
function isAColour(want, shown) {
  if (shown.pack.size || !want.known.flavour) return false;
  const thing = want.name.at(-1);
  const isStrange = strangeWords(want, shown, () => true).length > LONGEST_STRANGE_NAME;
  return isStrange && printedAs(thing, shown.product) === thing;
}

function whyAFlavour(want, shown) {
  const { trade, pack, says } = shown;
  if (trade && !want.allWords.has(trade) && want.ruleFor(trade) !== 'allow') {
    return `its maker mostly sells ${trade}`;
  }
  if (says('<cupboard>') && want.ruleFor('jar') === 'refuse' && !says('tinned')) {
    return 'a brand in the cupboard aisle is no fresh produce';
  }
  if (strangeWords(want, shown, (part) => part === 'main').length > MOST_UNKNOWN_WORDS) {
    return 'the rest of its name is unknown';
  }
  return !pack.size && pack.count > MOST_PIECES ? 'it comes in tens, as tea bags do' : undefined;
}

/** Why a product whose words fit is something else all the same, if it is. */
export function whyALookAlike(want, shown) {
  const [misleading, ...proofs] = want.known.onlyIf ?? [];
  if (misleading && shown.says(misleading) && !proofs.some(shown.says)) {
    return `nothing bears out "${misleading}"`;
  }
  if (shown.says('<ownlabel>')) return undefined;
  if (shown.pack.size <= want.sizes.tooSmall) return 'the pack is too small to be the food';
  if (isInTheSingular(want, shown)) return 'in the singular it is a flavour';
  if (isAColour(want, shown)) return 'it looks like a colour or a scent';
  return isBrandAndTerm(want, shown) ? whyAFlavour(want, shown) : undefined;
}
