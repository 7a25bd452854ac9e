import { compareText } from '../lists.js';
import { costOf } from '../spend/total.js';
import { countPacks } from './count.js';
import { suitsDiet } from './diet.js';

/** Products that suit the needs' diets, each with its count and cost for the needs, best buy first. */
export const optionsFor = (needs, products) =>
  products
    .filter((product) => needs.every((need) => suitsDiet(product, need.diet)))
    .map((product) => ({ product, ...countPacks(needs, product) }))
    .map((option) => ({ ...option, costPence: costOf({ ...option.product, qty: option.qty }) }))
    .sort(
      (a, b) =>
        a.checkAmount - b.checkAmount ||
        a.costPence - b.costPence ||
        a.packs - b.packs ||
        compareText(a.product.productId, b.product.productId),
    );

/** The products that are right for every one of some needs. */
export function commonShelf(needs, shelves) {
  const [shelf, ...others] = needs.map((need) => shelves[need.term] ?? []);
  return shelf.filter(({ productId }) =>
    others.every((other) => other.some((product) => product.productId === productId)),
  );
}

/**
 * The build's pick. A near product, which has a `difference`, is taken only when none is right, and
 * value ranges are left to be offered as savings.
 */
export function chooseForAll(needs, products) {
  const all = optionsFor(needs, products);
  const right = all.filter(({ product }) => !product.difference);
  const options = right.length > 0 ? right : all;
  const best = options.find(({ product }) => product.range === 'standard') ?? options[0];
  return best?.product ?? null;
}

export const chooseProduct = (need, products) => chooseForAll([need], products);
