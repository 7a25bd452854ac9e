import { sameAmounts } from '../amounts.js';
import { groupBy } from '../lists.js';
import { rememberingLast } from '../remember.js';
import { chooseForAll, chooseProduct, commonShelf } from './choose.js';
import { isDormant, isExtra, isPinned, newNeedItem, withoutProduct } from './items.js';
import { itemFinder, linesOf, sharingKey } from './lines.js';
import { isAvailable, mealsToShopFor, needsOf, planKeyOf } from './needs.js';
import { afterOrders } from './shortfall.js';
import { isOrdered } from './week.js';

// `products[id]` is null when sold out, and absent when there is no news since it was stored.
function refreshed(item, products) {
  const product = item.product && products[item.product.productId];
  if (product === undefined) return item;
  return product ? { ...item, product } : withoutProduct(item);
}

const itemFor = rememberingLast((need, earlier, shelf) => {
  if (!earlier) return { ...newNeedItem(need), product: chooseProduct(need, shelf) };
  const sameNeed =
    sameAmounts(need.amounts, earlier.amounts) && need.outstanding === earlier.outstanding;
  // What was put aside for one recipe counts as a grown need when another recipe calls for it.
  const newlyWanted = need.recipeIds.some((id) => !earlier.recipeIds.includes(id));
  const item = {
    ...earlier,
    ...need,
    handQty: sameNeed ? earlier.handQty : null,
    baseline: newlyWanted && (earlier.have || earlier.removed) ? [] : earlier.baseline,
  };
  return isPinned(item) ? item : { ...item, product: chooseProduct(need, shelf) };
});

/** Needs that picked the same product apart may be cheaper together in another size. */
function chooseTogether(items, shelves) {
  const groups = groupBy(
    items.filter((item) => !isPinned(item)),
    sharingKey,
  );
  const chosen = new Map();
  for (const group of groups.values()) {
    if (group.length === 1) continue;
    const product = chooseForAll(group, commonShelf(group, shelves));
    if (product !== group[0].product)
      for (const item of group) chosen.set(item, { ...item, product });
  }
  return items.map((item) => chosen.get(item) ?? item);
}

/** A new need that lands on a line the user put aside joins it there, and the line says so. */
function joinDecidedLines(items, isNew) {
  const groups = groupBy(items, sharingKey);
  return items.map((item) => {
    const older = isNew(item) ? groups.get(sharingKey(item)).filter((i) => !isNew(i)) : [];
    if (older.length === 0 || !older.every((i) => i.have || i.removed)) return item;
    return { ...item, have: older[0].have, removed: older[0].removed, baseline: [] };
  });
}

/** A hand quantity was for the whole line, so it ends when any of the line's needs has changed. */
function dropOutdatedHandQuantities(items, previous) {
  const itemsOf = itemFinder(items);
  const outdated = new Set(
    linesOf(previous)
      .lines.filter((line) => line.qtyByHand && line.recipeId)
      .filter((line) => itemsOf(line).some((item) => !item || item.handQty === null))
      .flatMap((line) => line.itemIds),
  );
  return items.map((item) => (outdated.has(item.id) ? { ...item, handQty: null } : item));
}

/**
 * Works out a week's basket. The server builds with it and the phone estimates with it, which is
 * why the two agree to the penny.
 *
 * `carried` are the items whose decisions are kept, `baskets` the week's baskets, and `prices` is
 * `{shelves: right products by term, products: current products by id}`.
 */
export function buildContents({ meals, carried, baskets, prices: { shelves, products } }) {
  const previous = carried.map((item) => refreshed(item, products));
  const earlier = new Map(previous.filter((i) => !isExtra(i)).map((item) => [item.term, item]));
  const needs = afterOrders(needsOf(meals), baskets.filter(isOrdered), shelves);
  const matched = needs.map((need) => itemFor(need, earlier.get(need.term), shelves[need.term]));
  const joined = joinDecidedLines(
    chooseTogether(matched, shelves),
    (item) => !earlier.has(item.term),
  );

  const needed = new Set(needs.map((need) => need.term));
  const dormant = [...earlier.values()]
    .filter((item) => !needed.has(item.term) && (item.picked || item.removed || item.have !== null))
    .map((item) => (isDormant(item) ? item : { ...item, uses: [], amounts: [], handQty: null }));

  return {
    items: [
      ...dropOutdatedHandQuantities(joined, previous),
      ...dormant,
      ...previous.filter(isExtra),
    ],
    meals: mealsToShopFor(meals).map(({ id, date, servings, recipe }) => ({
      entryId: id,
      recipeId: recipe.id,
      title: recipe.title,
      date,
      servings,
    })),
    leftOut: [...new Set(meals.filter((m) => !isAvailable(m)).map((meal) => meal.recipe.title))],
    planKey: planKeyOf(meals),
  };
}
