import { countPacks } from './count.js';
import { suitsDiet } from './diet.js';

/** Orders text by code unit, which unlike `localeCompare` is the same on phone and server. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

/** Products that suit the diet, each with its count and cost for the needs, best buy first. */
export const optionsFor = (needs, diet, products) =>
  products
    .filter((product) => suitsDiet(product, diet))
    .map((product) => ({ product, ...countPacks(needs, product) }))
    .sort(
      (a, b) =>
        a.checkAmount - b.checkAmount ||
        a.costPence - b.costPence ||
        a.packs - b.packs ||
        compareText(a.product.productId, b.product.productId),
    );

/** The build's pick among right products. Value ranges are left to be offered as savings. */
export function chooseProduct(need, products) {
  const options = optionsFor([need], need.diet, products);
  const best = options.find(({ product }) => product.range === 'standard') ?? options[0];
  return best?.product ?? null;
}
