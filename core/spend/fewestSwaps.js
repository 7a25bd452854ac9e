import { applyEdits } from '../basket/edits.js';
import { linesOf, sharingKey } from '../basket/lines.js';
import { groupBy } from '../lists.js';
import { billOf, NO_DELIVERY_TERMS } from './bill.js';
import { changeFrom } from './change.js';
import { cheaperSwaps, swappableLines } from './swaps.js';

// Lines that could share a pack are weighed together, since two swaps can save more, or less, than
// the sum of each. The work triples with every line in such a group, so a group has a limit.
const MAX_GROUP = 6;

// A plan is `{count, savingPence, swaps}`. A list of plans holds the best one at each count.
const NO_SWAPS = { count: 0, savingPence: 0, swaps: [] };

const editsOf = (swaps) => swaps.map(({ edit }) => edit);

function keepBest(plans, one, other) {
  const count = one.count + other.count;
  const savingPence = one.savingPence + other.savingPence;
  if (plans[count]?.savingPence >= savingPence) return;
  // Nested, and flattened once at the end, as most plans are thrown away.
  plans[count] = { count, savingPence, swaps: [one.swaps, other.swaps] };
}

/** Of the products that matter to no other line, only the cheapest can be in a best plan. */
function withoutDearerOptions(choices, needsOn) {
  const wanted = groupBy(
    choices.flatMap((choice) => choice.options),
    ({ product }) => product.productId,
  );
  const isShared = ({ product: { productId } }) =>
    needsOn.has(productId) || wanted.get(productId).length > 1;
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

/** What some of a draft's needs alone cost after `edits`. */
function groceriesPence(figures, needs, edits = []) {
  const { lines } = linesOf(applyEdits({ ...figures, needs, extras: [] }, edits));
  return billOf(lines, null, NO_DELIVERY_TERMS).groceriesPence;
}

/** The plan that leaves exactly `takers` on a product, beside its `staying` needs. */
function planFor(figures, takers, staying, costNow) {
  const swaps = takers
    .filter(({ product }) => product)
    .map(({ choice: { line }, product }) => ({ line, edit: { itemIds: line.itemIds, product } }));
  const needs = [...staying, ...takers.flatMap(({ choice }) => choice.needs)];
  const savingPence = costNow - groceriesPence(figures, needs, editsOf(swaps));
  return { count: swaps.length, savingPence, swaps };
}

/** Gives out a group's lines product by product. A bit for each line says which are placed so far. */
function plansFor(figures, { choices, takers }, needsOn) {
  const movable = new Set(choices.flatMap((choice) => choice.needs));
  let byPlaced = [[NO_SWAPS]];
  for (const [productId, possible] of takers) {
    const here = needsOn.get(productId) ?? [];
    const staying = here.filter((need) => !movable.has(need));
    const costNow = groceriesPence(figures, here);
    const next = [];
    for (const some of subsetsOf(possible)) {
      const bits = some.reduce((all, { choice }) => all | (1 << choices.indexOf(choice)), 0);
      const step = planFor(figures, some, staying, costNow);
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
export function fewestSwaps(figures, shelves, targetPence) {
  const needsOn = groupBy(figures.needs, (need) => sharingKey(need, figures.decisions));
  let best = [NO_SWAPS];
  for (const group of groupsOf(withoutDearerOptions(swappableLines(figures, shelves), needsOn))) {
    const useful = plansFor(figures, group, needsOn).filter((plan) => plan.savingPence > 0);
    const next = [...best];
    for (const plan of best.filter(Boolean)) useful.forEach((more) => keepBest(next, plan, more));
    best = next;
  }

  // The most off the groceries may bring on a small-basket charge, which a lesser swap avoids.
  const singles = cheaperSwaps(figures, shelves).map((swap) => [swap]);
  const plans = [...best.filter(Boolean).map((plan) => plan.swaps.flat(Infinity)), ...singles]
    .map((swaps) => ({ swaps, savingPence: 0 - changeFrom(figures, editsOf(swaps)) }))
    .sort((a, b) => a.swaps.length - b.swaps.length || b.savingPence - a.savingPence);
  const reachable = Math.min(targetPence, Math.max(...plans.map((plan) => plan.savingPence)));
  const plan = plans.find(({ savingPence }) => savingPence >= reachable);
  return { ...plan, shortPence: targetPence - reachable };
}
