/** Whether two products are the same thing, whatever their sizes, shops and range labels. */
import { parsePackSize } from '../../../core/packSize.js';
import { foldText, termKey } from '../../../core/terms.js';
import { inPlainWords } from './differences.js';
import { aisleFacts } from './factsOf.js';
import { identify } from './identify.js';
import { readingOf } from './readName.js';
import { DIETS, PACKING, PREFERENCES } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { classOf, isOutOfItsName } from './words.js';

// Plain words that a shopper who chose the product would miss.
const CHOSEN_FOR = new Set(
  wordsOf(`${PREFERENCES} large medium small whole greek bio boneless bonein thick thin grassfed`),
);
const DIET = new Set(wordsOf(DIETS));
const PACKED_IN = new Set(wordsOf(PACKING));
// Words that say how a thing comes, and so make no other thing of it.
const FORMS = new Set(wordsOf('smoked tinned dried spreadable style flavour blend bar bread loaf'));
const RANGES = ['value', 'standard', 'premium'];
const MOST_DIFFERENCES = 3;

const isEssential = (word) =>
  ['thing', 'cut', 'changed'].includes(classOf(word)) && !FORMS.has(word);

/** The words that name a variety, though they may stand where a maker's would: "Royal Gala". */
function varietiesIn({ words, parts }) {
  const named = words.filter((word, at) => parts[at] === 'main' && !isOutOfItsName(word, words));
  const food = named.length > 0 ? identify(named).food : undefined;
  return words.filter(
    (word, at) =>
      food?.rules.get(word) === 'allow' && (parts[at] === 'maker' || isOutOfItsName(word, words)),
  );
}

/** The brand as it is printed: the opening words of the name that make it up. */
function brandIn({ productName }, brandWords) {
  const printed = productName.split(' ');
  const end = printed.findIndex(
    (word) => !brandWords.includes(termKey(word).split(' ')[0]) && word !== '&',
  );
  return printed.slice(0, end).join(' ') || inPlainWords(brandWords);
}

/**
 * What a product is: the `things` that make it so, all the `words` that tell it from others of its
 * kind, and its `brand`, unless it is the shop's own.
 */
export function describe(product, shopName) {
  const reading = readingOf(product);
  const shopWords = termKey(shopName).split(' ');
  const varieties = varietiesIn(reading);
  const isLabel = (at) =>
    ['brand', 'maker'].includes(reading.parts[at]) && !varieties.includes(reading.words[at]);
  const labelWords = reading.words.filter((_, at) => isLabel(at));
  const isOwn =
    reading.facts.includes('<ownlabel>') ||
    product.range !== 'standard' ||
    labelWords.every((word) => shopWords.includes(word) || classOf(word) === 'plain') ||
    foldText(product.productName).startsWith(shopWords[0]);

  const tells = (word, at) =>
    CHOSEN_FOR.has(word) || !(isLabel(at) || ['plain', 'number'].includes(reading.classes[at]));
  const told = reading.words.filter((word, at) => tells(word, at) && word !== shopWords[0]);
  const implied = reading.facts.filter((fact) => isEssential(fact) && !fact.startsWith('<'));
  const isPacking = (word) =>
    reading.parts[reading.words.indexOf(word)] === 'packing' && PACKED_IN.has(word);
  const things = told.filter(
    (word) => isEssential(word) && !isPacking(word) && !varieties.includes(word),
  );
  // "Zorba Smooth Orange" is juice if Zorba makes juice, and is no orange if it comes by the litre.
  const isAFlavour = things.length > 0 && identify(things).food?.flavour;
  const isLiquid = parsePackSize(product.packSize)?.millilitres;
  if (isAFlavour && (reading.trade || isLiquid)) things.push(reading.trade ?? 'juice');
  // With no known thing in it, as in "Marmite" or "Bin Bags", the whole name is the thing.
  const named = told.length > 0 ? told : reading.words;
  return {
    things: [...new Set(things.length > 0 ? things : named.filter((w) => !CHOSEN_FOR.has(w)))],
    words: [...new Set([...named, ...implied])],
    allWords: [...reading.words, ...things],
    implied,
    brandWords: isOwn ? [] : labelWords,
    brand: isOwn ? undefined : brandIn(product, labelWords),
    range: reading.facts.includes('<value>') ? 'value' : product.range,
    isFrozen: product.category ? aisleFacts(product.category).includes('frozen') : undefined,
  };
}

function isSameThing(one, other) {
  const says = (a, b) => a.things.every((word) => b.allWords.includes(word));
  if (one.implied.join() !== other.implied.join()) return false;
  if (says(one, other) && says(other, one)) {
    // "Milk chocolate" is not "chocolate milk".
    const [a, b] = [one, other].map(({ things }) => things.filter((w) => classOf(w) === 'thing'));
    return a.length !== b.length || a.at(-1) === b.at(-1);
  }
  const [a, b] = [one, other].map(({ things }) => things.length > 0 && identify(things));
  return Boolean(a.food) && a.food === b.food && a.others.join() === b.others.join();
}

function brandDifference(wanted, other, shopName) {
  const shares = (a, b) => a.brandWords.length > 0 && b.allWords.includes(a.brandWords[0]);
  if (shares(wanted, other) || shares(other, wanted) || wanted.brand === other.brand) return [];
  if (!wanted.brand) return [`made by ${other.brand}`];
  const own = `${shopName.replace(/['’]s$/, '')}'s own`;
  return [`${other.brand ?? own}, not ${wanted.brand}`];
}

/** "Not organic", "gala, not cox", or nothing. */
function wordDifference(gained, lost) {
  const texts = [inPlainWords(gained), lost.length > 0 && `not ${inPlainWords(lost)}`];
  return gained.length + lost.length > 0 ? [texts.filter(Boolean).join(', ')] : [];
}

/**
 * Those of a shop's `products` that are the same thing as the one described, each as
 * `{product, distance, difference}`.
 */
export function compareProducts(wanted, products, shopName) {
  const alike = products
    .map((product) => ({ product, other: describe(product, shopName) }))
    .filter(({ other }) => isSameThing(wanted, other));
  // A product from another shop comes without its aisle. It is frozen if its like only comes so.
  const namesakes = alike.filter(({ other }) => other.words.join() === wanted.words.join());
  const likest = namesakes.length > 0 ? namesakes : alike;
  const isFrozen = wanted.isFrozen ?? likest.every(({ other }) => other.isFrozen);
  const onlyIn = (a, b) =>
    a.words.filter((word) => !b.allWords.includes(word) && !isEssential(word) && word !== 'frozen');

  return alike.flatMap(({ product, other }) => {
    const [gained, lost] = [onlyIn(other, wanted), onlyIn(wanted, other)];
    const wasFrozen = isFrozen || wanted.words.includes('frozen');
    if (other.isFrozen && !wasFrozen) gained.push('frozen');
    if (other.isFrozen === false && wasFrozen) lost.push('frozen');
    const losesDiet = lost.some((word) => DIET.has(word));
    if (losesDiet || gained.length + lost.length > MOST_DIFFERENCES) return [];
    const rangeGap = RANGES.indexOf(other.range) - RANGES.indexOf(wanted.range);
    const byBrand = brandDifference(wanted, other, shopName);
    const byRange =
      rangeGap < 0 ? [other.range === 'value' ? 'value range' : 'not premium range'] : [];
    const difference = [...wordDifference(gained, lost), ...byBrand, ...byRange].join('; ');
    const distance =
      gained.length + lost.length * 1.5 + byBrand.length + byRange.length + Math.abs(rangeGap) / 4;
    return [{ product, distance, difference }];
  });
}
