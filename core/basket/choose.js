import { compareText, groupBy } from '../lists.js';
import { costOf } from '../spend/bill.js';
import { countPacks, packsUsed } from './count.js';
import { suitsDiet } from './diet.js';
import { amountsToBuy, isCovered } from './needs.js';

const isWeighed = ({ unit }) => unit === 'g' || unit === 'ml';

/**
 * For a count that needs checking, the share of the weight asked for that `qty` packs are likely to
 * hold. Pieces and spoons are left out, so that a pinch or a handful never buys the biggest pack.
 */
function likelyShare(needs, product, qty) {
  const weighed = needs.map((need) => ({ ...need, amounts: need.amounts.filter(isWeighed) }));
  const { packs } = packsUsed(weighed, product);
  return packs > 0 ? Math.min(1, qty / packs) : 0;
}

/** Products that suit the needs' diets, each with its count and cost for the needs, best buy first. */
export function optionsFor(needs, products) {
  const amounts = amountsToBuy(needs);
  return products
    .filter((product) => needs.every((need) => suitsDiet(product, need.diet)))
    .map((product) => {
      const { qty, checkAmount, packs } = countPacks(amounts, product);
      const costPence = costOf({ unitPricePence: product.unitPricePence, qty });
      const share = checkAmount ? likelyShare(amounts, product, qty) : 1;
      return { product, qty, checkAmount, packs, costPence, share };
    })
    .sort(
      (a, b) =>
        a.checkAmount - b.checkAmount ||
        b.share - a.share ||
        a.costPence - b.costPence ||
        a.packs - b.packs ||
        compareText(a.product.productId, b.product.productId),
    );
}

/** The products that would do for every one of some needs. Near for one of them is near for all. */
export function commonShelf(needs, shelves) {
  const [shelf, ...others] = needs.map((need) => shelves[need.term] ?? []);
  return shelf.flatMap((product) => {
    const copies = others.map((other) => other.find((one) => one.productId === product.productId));
    return copies.every(Boolean) ? (copies.find((one) => one.difference) ?? product) : [];
  });
}

/**
 * The build's pick. A near product, which has a `difference`, is taken only when none is right, and
 * value ranges are left to be offered as savings.
 */
function chooseForAll(needs, products) {
  const all = optionsFor(needs, products);
  const right = all.filter(({ product }) => !product.difference);
  const options = right.length > 0 ? right : all;
  const best = options.find(({ product }) => product.range === 'standard') ?? options[0];
  return best?.product ?? null;
}

export const chooseProduct = (need, products) => chooseForAll([need], products);

function withOwnProduct(need, shelves, choices) {
  if (isCovered(need)) return { ...need, product: null };
  const choice = choices[need.id];
  if (choice && suitsDiet(choice, need.diet)) return { ...need, product: choice, chosen: true };
  return { ...need, product: chooseProduct(need, shelves[need.term]) };
}

/**
 * Gives each need its `product`: the one in `choices` that the user ordered for it before, or else
 * the best buy. The draft's decisions play no part, so taking one back always leaves this pick.
 */
export function withProducts(needs, shelves, choices) {
  const matched = needs.map((need) => withOwnProduct(need, shelves, choices));
  const open = matched.filter(({ product, chosen }) => product && !product.difference && !chosen);
  // Needs that picked the same product apart may be cheaper together in another size.
  const together = new Map();
  for (const group of groupBy(open, (need) => need.product.productId).values()) {
    if (group.length === 1) continue;
    const product = chooseForAll(group, commonShelf(group, shelves));
    for (const need of group) together.set(need, { ...need, product });
  }
  return matched.map((need) => together.get(need) ?? need);
}
