import { sumAmounts } from '../amounts.js';
import { groupBy } from '../lists.js';
import { splitPence, sumOf } from '../money.js';

// Reads a sent basket as 0.1.0 stored it: a list of `items`, each a need or an extra together with
// the user's decisions. No pack is counted here, so later counting rules can't change the result.

const MILLILITRES = { tsp: 5, tbsp: 15, pinch: 0.5 };

export const isExtra = (item) => item.term === null;
const lineKey = (item) => (item.product && !isExtra(item) ? item.product.productId : item.id);
const sharingLines = (items) => [...groupBy(items, lineKey).values()];

/** The items behind each line, by what became of the line. */
export function itemGroups1(items) {
  const shown = items.filter((item) => (isExtra(item) ? !item.removed : item.uses.length > 0));
  const wanted = shown.filter((item) => !item.removed);
  const kept = sharingLines(wanted.filter((item) => item.outstanding > 0)).flatMap((group) => {
    const lacking = group.filter((item) => item.have !== true);
    if (lacking.every((item) => item.have === null && item.pantry)) {
      return [{ items: group, haveAlready: true }];
    }
    return [
      { items: lacking, haveAlready: false },
      { items: group.filter((item) => item.have === true), haveAlready: true },
    ].filter((line) => line.items.length > 0);
  });
  return {
    kept,
    bought: kept.filter(({ items: [first], haveAlready }) => first.product && !haveAlready),
    removed: sharingLines(shown.filter((item) => item.removed)),
    covered: sharingLines(wanted.filter((item) => item.outstanding === 0)),
  };
}

function lineOf(items, product, qty, haveAlready = false) {
  const [first] = items;
  const [use, ...otherUses] = items.flatMap((item) => item.uses);
  const others = otherUses.filter(({ recipeId }) => recipeId !== use.recipeId);
  return {
    id: first.id,
    kind: isExtra(first) ? 'extra' : 'need',
    itemIds: items.map((item) => item.id),
    recipeId: use?.recipeId ?? null,
    recipeTitle: use?.title ?? null,
    alsoFor: [...new Set(others.map(({ title }) => title))],
    ingredientName: use ? [...new Set(items.map((item) => item.name))].join(', ') : null,
    productId: product?.productId ?? null,
    productName: product?.productName ?? (use ? null : first.name),
    unitPricePence: product?.unitPricePence ?? null,
    packSize: product?.packSize ?? null,
    amounts: sumAmounts(items.flatMap((item) => item.amounts)),
    qty: product ? qty : 0,
    qtyByHand: Boolean(product) && items.every((item) => item.handQty === qty),
    partlyOrdered: items.some((item) => item.outstanding < 1),
    haveAlready,
    removed: first.removed,
    probablyHave: false,
  };
}

const sizeOf = (amounts) =>
  sumOf(amounts, ({ quantity, unit }) => quantity * (MILLILITRES[unit] ?? 1));

/** An item's uses, less the part that earlier orders brought, which fell to the earliest meals. */
export function usesWithShortfall1({ uses, outstanding }) {
  let ordered = sumOf(uses, (use) => sizeOf(use.amounts)) * (1 - outstanding);
  return uses.map((use) => {
    const size = sizeOf(use.amounts);
    const left = outstanding === 0 ? 0 : Math.max(0, 1 - ordered / size);
    ordered = Math.max(0, ordered - size);
    const shortfall = use.amounts.map(({ quantity, unit }) => ({
      quantity: quantity * left,
      unit,
    }));
    return { ...use, shortfall: sumAmounts(shortfall) };
  });
}

const usesBoughtFor = (items) =>
  items.flatMap((item) =>
    usesWithShortfall1(item)
      .filter(({ shortfall }) => shortfall.length > 0)
      .map(({ entryId, recipeId, shortfall }) => ({
        entryId,
        recipeId,
        term: item.term,
        amounts: shortfall,
      })),
  );

/** The meals of a 0.1.0 basket. Its `planKey` held each recipe's `updatedAt`. */
export function meals1({ meals, planKey, items }) {
  const diets = new Map(items.flatMap((item) => item.uses).map((use) => [use.entryId, use.diet]));
  const parts = planKey.split(';').map((meal) => meal.split(','));
  const updatedAt = new Map(parts.map(([, recipeId, , instant]) => [recipeId, instant]));
  return meals.map((meal) => ({
    ...meal,
    diet: diets.get(meal.entryId) ?? null,
    recipeUpdatedAt: updatedAt.get(meal.recipeId),
    shoppingKey: null,
  }));
}

/** The decisions, by need id, that removed a need or said whether the user has it. */
export function putAside1(items) {
  const decided = items.filter((item) => !isExtra(item) && (item.removed || item.have !== null));
  const decisionOf = ({ have, removed, baseline, recipeIds }) => ({
    ...(have !== null && { haveAlready: have }),
    ...(removed && { removed }),
    ...((have || removed) && { asideFor: { amounts: baseline, recipeIds } }),
  });
  return Object.fromEntries(decided.map((item) => [item.id, decisionOf(item)]));
}

/** `{sent, purchases}` for a basket's `contents`. The order's lines are in the order of the basket's. */
export function sentBasketFrom1(contents, order) {
  const { kept, bought, removed, covered } = itemGroups1(contents.items);
  const recorded = new Map(bought.map((line, index) => [line, order.lines[index]]));
  const uncounted = (items) => items[0].handQty ?? 1;
  const shares = new Map();

  const purchases = bought.map((line) => {
    const { qty, unitPricePence } = recorded.get(line);
    const uses = usesBoughtFor(line.items);
    const weights = uses.map((use) => sizeOf(use.amounts));
    splitPence(qty * unitPricePence, weights).forEach((pence, index) => {
      const { entryId } = uses[index];
      shares.set(entryId, (shares.get(entryId) ?? 0) + pence);
    });
    return {
      kind: isExtra(line.items[0]) ? 'extra' : 'need',
      product: { ...line.items[0].product, unitPricePence },
      qty,
      chosenFor: line.items.filter((item) => item.picked && !isExtra(item)).map(({ term }) => term),
      uses: uses.map(({ entryId, ...use }) => use),
    };
  });

  const deliveryPence = order.slot.pricePence;
  return {
    purchases,
    sent: {
      lines: kept.map((line) => {
        const { qty = uncounted(line.items), ...ordered } = recorded.get(line) ?? {};
        const { product } = line.items[0];
        return lineOf(line.items, product && { ...product, ...ordered }, qty, line.haveAlready);
      }),
      removedLines: removed.map((items) => lineOf(items, items[0].product, uncounted(items))),
      coveredLines: covered.map((items) => lineOf(items, null)),
      meals: meals1(contents).map((meal) => ({ ...meal, pence: shares.get(meal.entryId) ?? 0 })),
      leftOut: contents.leftOut,
      putAside: putAside1(contents.items),
      bill: {
        groceriesPence: order.totalPence - deliveryPence,
        deliveryPence,
        smallBasketPence: 0,
        totalPence: order.totalPence,
      },
    },
  };
}
