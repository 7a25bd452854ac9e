import { isExtra, withoutProduct } from '../../core/basket/items.js';
import { parsePackSize } from '../../core/packSize.js';
import { termKey } from '../../core/terms.js';
import { asProduct, shelvesFor } from '../retailers/shelves.js';

const SEARCH_RESULTS = 20;
// Shops round the same pack differently: 4 pints is printed as 2.27 or 2.272 litres.
const SIZE_TOLERANCE = 0.03;

/** What a product is, without its size or its shop's own name. */
function describe({ productName, packSize }, shopName) {
  const dropped = new Set(termKey(`${packSize} ${shopName.split(' ')[0]}`).split(' '));
  const words = termKey(productName).split(' ');
  return words.filter((word) => !dropped.has(word)).join(' ') || productName;
}

function samePack(a, b) {
  const [one, other] = [a, b].map((product) => parsePackSize(product.packSize) ?? {});
  return ['grams', 'millilitres', 'count'].every((measure) => {
    const [x, y] = [one[measure] ?? 0, other[measure] ?? 0];
    return Math.abs(x - y) <= x * SIZE_TOLERANCE;
  });
}

async function counterpart(product, oldShopName, partner) {
  const term = termKey(describe(product, oldShopName));
  const [shelves, found] = await Promise.all([
    shelvesFor(partner, [term]),
    partner.search({ query: term, limit: SEARCH_RESULTS }),
  ]);
  const namesakes = found.filter((other) => describe(other, partner.name) === term).map(asProduct);
  return [...namesakes, ...shelves[term]].find((other) => samePack(product, other));
}

/** A basket's extras at another supermarket: the same thing in the same size, or no product. */
export function moveExtras(app, { retailerId, contents }, partner) {
  const extras = contents.items.filter((item) => isExtra(item) && !item.removed);
  if (retailerId === partner.id) return extras;
  const oldShopName = app.partners.get(retailerId)?.name ?? retailerId;
  return Promise.all(
    extras.map(async (item) => {
      const product = item.product && (await counterpart(item.product, oldShopName, partner));
      return product ? { ...item, product, name: product.productName } : withoutProduct(item);
    }),
  );
}
