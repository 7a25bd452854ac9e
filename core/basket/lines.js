import { hasGrown, sumAmounts } from '../amounts.js';
import { compareText, groupBy } from '../lists.js';
import { rememberingLast } from '../remember.js';
import { countPacks } from './count.js';
import { strictestDiet, suitsDiet } from './diet.js';
import { isDormant, isExtra, withoutProduct } from './items.js';

/** Items with the same key may share a line. Items with different keys never affect each other. */
export const sharingKey = (item) =>
  item.product && !isExtra(item) ? `product ${item.product.productId}` : `item ${item.id}`;

function quantityOf(items, product) {
  if (!product) return { qty: 0, countedQty: 0, checkAmount: false, qtyByHand: false };
  const { qty: countedQty, checkAmount } = countPacks(items, product);
  const { handQty } = items[0];
  return handQty !== null && items.every((item) => item.handQty === handQty)
    ? { qty: handQty, countedQty, checkAmount: false, qtyByHand: true }
    : { qty: countedQty, countedQty, checkAmount, qtyByHand: false };
}

function lineOf(items, { haveAlready = false, removed = false }) {
  const [first] = items;
  const { product } = first;
  // Items are stored in order of first use, so the first one's first meal is the line's earliest.
  const [use] = first.uses;
  const otherUses = items
    .flatMap((item) => item.uses)
    .filter(({ recipeId }) => recipeId !== use.recipeId)
    .sort((a, b) => compareText(a.date, b.date));
  const diet = strictestDiet(items.map((item) => item.diet));
  return {
    id: first.id,
    itemIds: items.map((item) => item.id),
    recipeId: use?.recipeId ?? null,
    recipeTitle: use?.title ?? null,
    alsoFor: [...new Set(otherUses.map(({ title }) => title))],
    ingredientName: use ? [...new Set(items.map((item) => item.name))].join(', ') : null,
    // An extra keeps its name when its product is gone, so that the user can look for another.
    productName: product?.productName ?? (use ? null : first.name),
    productId: product?.productId ?? null,
    unitPricePence: product?.unitPricePence ?? null,
    packSize: product?.packSize ?? null,
    amounts: sumAmounts(items.flatMap((item) => item.amounts)),
    ...quantityOf(items, product),
    haveAlready,
    needGrew: (haveAlready || removed) && items.some((i) => hasGrown(i.amounts, i.baseline)),
    partlyOrdered: items.some((item) => item.outstanding < 1),
    unsuitableFor: product && !suitsDiet(product, diet) ? diet : null,
  };
}

const keptLines = rememberingLast((...items) => {
  const unclaimed = items.filter((item) => item.have !== true);
  if (unclaimed.every((item) => item.have === null && item.pantry)) {
    return [lineOf(items, { haveAlready: true })];
  }
  const claimed = items.filter((item) => item.have === true);
  const toBuy = lineOf(unclaimed, {});
  return claimed.length > 0 ? [toBuy, lineOf(claimed, { haveAlready: true })] : [toBuy];
});

function placeOf(item) {
  if (isDormant(item)) return 'unseen';
  if (item.removed) return isExtra(item) ? 'unseen' : 'removed';
  return item.outstanding === 0 ? 'covered' : 'kept';
}

/** A basket's lines, the ones that the user removed, and the ones that earlier orders cover. */
export function linesOf(items) {
  const places = groupBy(items, placeOf);
  const groups = (place) => [...groupBy(places.get(place) ?? [], sharingKey).values()];
  return {
    lines: groups('kept').flatMap((group) => keptLines(...group)),
    removedLines: groups('removed').map((group) => lineOf(group, { removed: true })),
    // Their product is what a top-up would buy, which need not be what was ordered.
    coveredLines: groups('covered').map((group) => lineOf(group.map(withoutProduct), {})),
  };
}

/** Finds the items behind a line. */
export function itemFinder(items) {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (line) => line.itemIds.map((id) => byId.get(id));
}
