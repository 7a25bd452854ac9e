import { packOf } from '../packSize.js';
import { foldText } from '../terms.js';

// A bag or punnet never costs this little, so "Lemons" at 37p are sold singly.
const DEAREST_UNDER_A_PLURAL = 60;
// Above this, "Gold Kiwi" is a pack of them.
const MOST_PENCE_A_GRAM_SINGLY = 1.05;
// Above this, the price of "Onions Loose" may be for a kilo.
const MOST_PENCE_A_GRAM_LOOSE = 0.6;

// The smallest usual pack, in grams or millilitres.
const LEAST_JAR = 30;
const LEAST_PUNNET = 100;
const LEAST_BOTTLE = 180;
const LEAST_DEAR_BOTTLE = 500;
const DEAR_BOTTLE_PENCE = 700;

// "Steak 22...", "Cans 4x33...", "Wine 75c...": the shop's own list has cut the size short.
const CUT_SHORT = /(?:[a-z,.)]|x\d+) (?:(\d{1,2})x)?([1-9]\d{0,2})(\.\d?)?([mc])?(?:\.{3}|…)$/i;

/** Whether a name's word for the thing, `noun`, is written as the singular. */
const namesOne = (productName, noun) =>
  foldText(productName)
    .split(/[^a-z]+/)
    .includes(noun);

/** Whether a name says 'one' cut, bird or mozzarella, or 'several'. Null for any other product. */
export function portionsNamed(productName, { key }) {
  const noun = /\b(?:steak|fillet|joint|chop|chicken|duck|turkey|goose|mozzarella)$/.exec(key)?.[0];
  if (!noun) return null;
  return namesOne(productName, noun) ? 'one' : 'several';
}

function isSoldSingly({ productName, unitPricePence }, sold) {
  const { key, weight } = sold;
  if (!weight || weight.container || weight.sliced) return false;
  if (unitPricePence <= DEAREST_UNDER_A_PLURAL || portionsNamed(productName, sold) === 'one')
    return true;
  const isDear = !weight.herb && unitPricePence > weight.sold * MOST_PENCE_A_GRAM_SINGLY;
  return !isDear && namesOne(productName, key.split(' ').at(-1));
}

const mayBeByTheKilo = ({ packSize, unitPricePence }, { weight }) =>
  /^loose$/i.test(packSize) &&
  unitPricePence > Math.max(DEAREST_UNDER_A_PLURAL, weight?.sold * MOST_PENCE_A_GRAM_LOOSE);

function cutShortPack(productName) {
  const [, times = 1, digits, fraction, unit] = CUT_SHORT.exec(productName) ?? [];
  if (!digits) return null;
  // What is left is nearly always the start of some hundreds of grams or millilitres.
  const size = fraction ? null : Number(digits.padEnd(3, '0'));
  const each = unit === 'c' ? Number(digits + (fraction ?? '')) * 10 : size;
  if (!each) return null;
  return { [unit ? 'millilitres' : 'grams']: each * times, ...(times > 1 && { count: +times }) };
}

function leastGrams({ productName, unitPricePence }, { key, weight }, density) {
  if (!weight) {
    if (!(density > 0.9)) return LEAST_JAR;
    return unitPricePence >= DEAR_BOTTLE_PENCE ? LEAST_DEAR_BOTTLE : LEAST_BOTTLE;
  }
  if (weight.container || weight.sold > weight.piece) return weight.sold;
  if (weight.whole) return weight.piece * (namesOne(productName, key.split(' ').at(-1)) ? 1 : 2);
  if (weight.piece < 1) return weight.piece * 10;
  return Math.max(weight.piece * 3, weight.piece > 10 ? LEAST_PUNNET : LEAST_JAR);
}

/**
 * A product's pack, also where the shop prints no size. `sold` is the `{key, weight}` of
 * what the product's name says it is. A pack that `isGuess` is about that size, and one that
 * `isLeast` holds at least that much.
 */
export function assumedPack(product, { sold, density }) {
  const printed = packOf(product);
  const cutShort = !printed?.grams && !printed?.millilitres && cutShortPack(product.productName);
  // "Extract 38..." may be 38 ml, but no steak or fillet is sold in tens of grams.
  if (cutShort && portionsNamed(product.productName, sold)) return { ...printed, ...cutShort };
  if (printed) return mayBeByTheKilo(product, sold) ? { ...printed, isLeast: true } : printed;
  if (cutShort) return { ...cutShort, isGuess: true };
  if (isSoldSingly(product, sold)) return { count: 1 };
  return { grams: leastGrams(product, sold, density), isLeast: true };
}
