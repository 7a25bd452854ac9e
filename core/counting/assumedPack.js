import { packOf } from '../packSize.js';
import { foldText } from '../terms.js';

// A bag or punnet never costs this little, so "Lemons" at 37p are sold singly.
const DEAREST_UNDER_A_PLURAL = 60;
// Above this, "Gold Kiwi" is a pack of them.
const MOST_PENCE_A_GRAM_SINGLY = 1.05;
const LIGHTEST_SOLD_SINGLY = 30;
const LEAST_GRAMS = 30;

// "Sirloin Steak 22...": the digits that are left start a size of hundreds of grams or millilitres.
const CUT_SHORT = /(?:^|[a-z,)] )([1-9]\d{0,2})(m)?(?:\.{3}|…)$/i;

/** Whether a name's last word for the thing, `noun`, is written as the singular. */
export const namesOne = (productName, noun) =>
  foldText(productName)
    .split(/[^a-z]+/)
    .includes(noun);

function isSoldSingly({ productName, unitPricePence }, { key, weight }) {
  if (!weight || weight.container || weight.sliced) return false;
  if (unitPricePence <= DEAREST_UNDER_A_PLURAL) return true;
  if (weight.sold < LIGHTEST_SOLD_SINGLY || !namesOne(productName, key.split(' ').at(-1)))
    return false;
  const isOneOfItsParts = weight.whole || weight.sold > weight.piece;
  return isOneOfItsParts || !(unitPricePence > weight.sold * MOST_PENCE_A_GRAM_SINGLY);
}

/**
 * A product's pack, also where the shop prints no size. `sold` is `{key, weight}` of what the
 * product's name says it is. A pack that `isGuess` is about that size, and one that `isLeast` holds
 * at least that much.
 */
export function assumedPack(product, sold) {
  const { weight } = sold;
  const printed = packOf(product);
  // Nobody sells one "Loose" mushroom for £3.
  const isLooseByWeight =
    printed?.count === 1 &&
    !(printed.grams ?? printed.millilitres) &&
    weight?.sold < LIGHTEST_SOLD_SINGLY &&
    product.unitPricePence > DEAREST_UNDER_A_PLURAL;
  if (printed && !isLooseByWeight) return printed;

  const [, digits, isLiquid] = CUT_SHORT.exec(product.productName) ?? [];
  if (digits) {
    return { [isLiquid ? 'millilitres' : 'grams']: Number(digits.padEnd(3, '0')), isGuess: true };
  }
  if (isSoldSingly(product, sold)) return { count: 1 };
  if (!weight) return { grams: LEAST_GRAMS, isLeast: true };
  const isOnePack = weight.container || weight.sold > weight.piece;
  const least = isOnePack ? weight.sold : weight.piece * (weight.whole ? 2 : 3);
  return { grams: Math.max(least, weight.piece > 1 ? LEAST_GRAMS : 0), isLeast: true };
}
