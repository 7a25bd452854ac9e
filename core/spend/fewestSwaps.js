import { applyEdits } from '../basket/edits.js';
import { isExtra } from '../basket/items.js';
import { groupBy } from '../lists.js';
import { costOfItems } from './change.js';
import { swappableLines } from './swaps.js';

// Lines that could share a pack are weighed together, since two swaps can save more, or less, than
// the sum of each. The work triples with every line in such a group, so a group has a limit.
const MAX_GROUP = 6;

// A plan is `{count, savingPence, swaps}`. A list of plans holds the best one at each count.
const NO_SWAPS = { count: 0, savingPence: 0, swaps: [] };

function keepBest(plans, one, other) {
  const count = one.count + other.count;
  const savingPence = one.savingPence + other.savingPence;
  if (plans[count]?.savingPence >= savingPence) return;
  // Nested, and flattened once at the end, as most plans are thrown away.
  plans[count] = { count, savingPence, swaps: [one.swaps, other.swaps] };
}

/** Of the products that matter to no other line, only the cheapest can be in a best plan. */
function withoutDearerOptions(choices, itemsOn) {
  const wanted = groupBy(
    choices.flatMap((choice) => choice.options),
    ({ product }) => product.productId,
  );
  const isShared = ({ product: { productId } }) =>
    itemsOn.has(productId) || wanted.get(productId).length > 1;
  return choices.map(({ options, ...choice }) => {
    const cheapest = options.find((option) => !isShared(option));
    return { ...choice, options: options.filter((one) => one === cheapest || isShared(one)) };
  });
}

/**
 * Splits lines into groups with no product in common. A group maps each of its products to the
 * lines that may end up on it, as `{choice, product}` with no product for the line that is there.
 */
function groupsOf(choices) {
  const groupOn = new Map();
  for (const choice of choices) {
    const takers = new Map([[choice.line.productId, [{ choice }]]]);
    groupOn.set(choice.line.productId, { choices: [choice], takers });
  }
  for (const choice of choices) {
    const group = groupOn.get(choice.line.productId);
    for (const { product } of choice.options) {
      const id = product.productId;
      const other = groupOn.get(id) ?? { choices: [], takers: new Map([[id, []]]) };
      if (other !== group) {
        if (group.choices.length + other.choices.length > MAX_GROUP) continue;
        group.choices.push(...other.choices);
        for (const [productId, takers] of other.takers) {
          group.takers.set(productId, takers);
          groupOn.set(productId, group);
        }
      }
      group.takers.get(id).push({ choice, product });
    }
  }
  return new Set(groupOn.values());
}

const subsetsOf = (list) =>
  list.reduce((subsets, entry) => [...subsets, ...subsets.map((some) => [...some, entry])], [[]]);

/** The plan that leaves exactly `takers` on a product, beside its `staying` items. */
function planFor(takers, staying, costNow) {
  const swaps = takers
    .filter(({ product }) => product)
    .map(({ choice: { line }, product }) => ({ line, edit: { itemIds: line.itemIds, product } }));
  const items = [...staying, ...takers.flatMap(({ choice }) => choice.needs)];
  const after = applyEdits(
    items,
    swaps.map(({ edit }) => edit),
  );
  return { count: swaps.length, savingPence: costNow - costOfItems(after), swaps };
}

/** Gives out a group's lines product by product. A bit for each line says which are placed so far. */
function plansFor({ choices, takers }, itemsOn) {
  const movable = new Set(choices.flatMap((choice) => choice.needs));
  let byPlaced = [[NO_SWAPS]];
  for (const [productId, possible] of takers) {
    const here = itemsOn.get(productId) ?? [];
    const staying = here.filter((item) => !movable.has(item));
    const costNow = costOfItems(here);
    const next = [];
    for (const some of subsetsOf(possible)) {
      const bits = some.reduce((all, { choice }) => all | (1 << choices.indexOf(choice)), 0);
      const step = planFor(some, staying, costNow);
      byPlaced.forEach((plans, placed) => {
        if (placed & bits) return;
        plans.forEach((plan) => keepBest((next[placed | bits] ??= []), plan, step));
      });
    }
    byPlaced = next;
  }
  return byPlaced[2 ** choices.length - 1];
}

/**
 * The fewest swaps that save `targetPence`, and of those the ones that save most. When that is out
 * of reach, the most that swaps can save, with `shortPence` still to find.
 */
export function fewestSwaps(items, shelves, targetPence) {
  const itemsOn = groupBy(
    items.filter((item) => item.product && !isExtra(item)),
    (item) => item.product.productId,
  );
  let best = [NO_SWAPS];
  for (const group of groupsOf(withoutDearerOptions(swappableLines(items, shelves), itemsOn))) {
    const useful = plansFor(group, itemsOn).filter((plan) => plan.savingPence > 0);
    const next = [...best];
    for (const plan of best.filter(Boolean)) useful.forEach((more) => keepBest(next, plan, more));
    best = next;
  }

  const plans = best.filter(Boolean);
  const reachable = Math.min(targetPence, Math.max(...plans.map((plan) => plan.savingPence)));
  const { swaps, savingPence } = plans.find((plan) => plan.savingPence >= reachable);
  return { swaps: swaps.flat(Infinity), savingPence, shortPence: targetPence - reachable };
}
