import { parsePackSize } from '../../core/packSize.js';
import { compareProducts, describe } from './matching/sameThing.js';
import { asNear } from './shelves.js';

const SEARCH_RESULTS = 60;
const MOST_EQUIVALENTS = 20;

/** How unlike two packs are in size: 0 for the same, and more the further apart. */
function sizeGap(a, b) {
  const [one, other] = [a, b].map(({ packSize }) => parsePackSize(packSize) ?? {});
  const measure = ['grams', 'millilitres', 'count'].find((name) => one[name] && other[name]);
  return measure ? Math.abs(Math.log(one[measure] / other[measure])) : 10;
}

/**
 * The products at `partner` that are the same thing as `product`, in any size, best first. One that
 * is not quite the same has a `difference`. `shopName` names the shop that `product` is from, if it
 * is another. Where the partner sells that very product, it is the first.
 */
export async function equivalentsOf(partner, product, { shopName = partner.name } = {}) {
  // The partner's own copy says more, such as its aisle.
  const [own] = shopName === partner.name ? await partner.products([product.productId]) : [];
  const wanted = describe(own ?? product, shopName);
  const queries = [...new Set([wanted.words, wanted.things].map((words) => words.join(' ')))];
  const found = await Promise.all([
    ...queries.filter(Boolean).map((query) => partner.search({ query, limit: SEARCH_RESULTS })),
    wanted.things.length > 0 ? partner.candidates(wanted.things.join(' ')) : [],
  ]);
  const others = [...new Map(found.flat().map((other) => [other.productId, other])).values()];

  return compareProducts(wanted, others, partner.name)
    .sort(
      (a, b) =>
        a.distance - b.distance ||
        sizeGap(product, a.product) - sizeGap(product, b.product) ||
        a.product.unitPricePence - b.product.unitPricePence,
    )
    .slice(0, MOST_EQUIVALENTS)
    .map((other) => asNear(other.product, other.difference));
}
