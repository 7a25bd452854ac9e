import { productKey } from '../../../core/counting/namedThing.js';
import { BY_THE_KILO } from '../../../core/packSize.js';
import { typicalWeight } from '../../../core/typicalWeights.js';

const NOT_THE_THING = /\b(?:loose|counter|by weight|price)\b/gi;
const STEP_GRAMS = 100;
// Nobody orders grapes or mussels one at a time.
const LIGHTEST_PIECE_GRAMS = 50;

/**
 * A product that is priced by the kilo, restated as what can be ordered: one typical piece, or a
 * step of 100 g. The till weighs it, so its price may vary. Any other product comes back as it is.
 */
export function inOrderableSteps(product) {
  if (!BY_THE_KILO.test(product.packSize)) return product;
  const thing = productKey(product.productName.replace(BY_THE_KILO, '').replace(NOT_THE_THING, ''));
  const piece = typicalWeight(thing);
  const grams = piece?.sold >= LIGHTEST_PIECE_GRAMS && !piece.container ? piece.sold : STEP_GRAMS;
  return {
    ...product,
    packSize: `${grams}g`,
    unitPricePence: Math.ceil((product.unitPricePence * grams) / 1000),
    priceVaries: true,
  };
}
