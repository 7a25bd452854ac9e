import { applyEdits } from '../basket/edits.js';
import { linesOf, sharingKey } from '../basket/lines.js';
import { groupBy } from '../lists.js';
import { sumOf } from '../money.js';
import { billOf, costOf, NO_DELIVERY_TERMS } from './bill.js';
import { changeTo, linesAfter } from './change.js';
import { swappableLines } from './swaps.js';

// Lines that could share a pack are weighed together, since two swaps can save more, or less, than
// the sum of each. The work triples with every line in such a group, so a group has a limit.
const MAX_GROUP = 6;

// Any number of swaps of one kind hurt less than one of the next.
const PAIN = { right: 1, near: 1e3, extra: 1e6, slot: 1e9 };

// A plan is `{pain, savingPence, swaps}`, where the saving is on groceries. Plans are kept in a Map,
// which holds the least painful one for each saving.
const NO_SWAPS = { pain: 0, savingPence: 0, swaps: [] };

const editsOf = (swaps) => swaps.map(({ edit }) => edit);
const productIdOf = (option) => option.change.product.productId;

function addJoined(plans, one, other) {
  const pain = one.pain + other.pain;
  const savingPence = one.savingPence + other.savingPence;
  if (plans.get(savingPence)?.pain <= pain) return;
  // Nested, and flattened once at the end, as most plans are thrown away.
  plans.set(savingPence, { pain, savingPence, swaps: [one.swaps, other.swaps] });
}

/**
 * Leaves out each plan that another beats on both saving and pain. Those that save at most
 * `roomPence` all stay, since saving more than that brings on a small-basket charge.
 */
function unbeaten(plans, roomPence = -Infinity) {
  let leastPain = Infinity;
  return [...plans.values()]
    .sort((a, b) => b.savingPence - a.savingPence)
    .filter(({ pain, savingPence }) => {
      const isGentler = pain < leastPain;
      leastPain = Math.min(pain, leastPain);
      return isGentler || savingPence <= roomPence;
    });
}

/** A product that costs no less can only save by sharing a pack with another line. */
function withoutDearerOptions(choices, needsOn) {
  const wanted = groupBy(
    choices.flatMap((choice) => choice.options).filter(({ change }) => !change.qty),
    productIdOf,
  );
  const mayShare = (option) =>
    needsOn.has(productIdOf(option)) || wanted.get(productIdOf(option)).length > 1;
  return choices.map(({ options, ...choice }) => ({
    ...choice,
    options: options.filter(
      (one) => one.costPence < costOf(choice.line) || (!one.change.qty && mayShare(one)),
    ),
  }));
}

/**
 * Splits lines into groups with no product in common. A group maps each of its products to the
 * lines that may end up on it, as `{choice, option}` with no option for the line that is there.
 */
function groupsOf(choices) {
  const groupOn = new Map();
  for (const choice of choices) {
    const takers = new Map([[choice.line.productId, [{ choice }]]]);
    groupOn.set(choice.line.productId, { choices: [choice], takers });
  }
  // Right products have the first call on a group's room.
  const moves = choices
    .flatMap((choice) => choice.options.map((option) => ({ choice, option })))
    .sort((a, b) => Boolean(a.option.difference) - Boolean(b.option.difference));
  for (const move of moves) {
    const group = groupOn.get(move.choice.line.productId);
    const id = productIdOf(move.option);
    const other = groupOn.get(id) ?? { choices: [], takers: new Map([[id, []]]) };
    if (other !== group) {
      if (group.choices.length + other.choices.length > MAX_GROUP) continue;
      group.choices.push(...other.choices);
      for (const [productId, takers] of other.takers) {
        group.takers.set(productId, takers);
        groupOn.set(productId, group);
      }
    }
    group.takers.get(id).push(move);
  }
  return new Set(groupOn.values());
}

/** Every set of lines that could be on one product together. One that buys a pack short is alone. */
function gatheringsOf(takers, staying) {
  const isShort = ({ option }) => option?.change.qty;
  const together = takers
    .filter((taker) => !isShort(taker))
    .reduce((sets, taker) => [...sets, ...sets.map((some) => [...some, taker])], [[]]);
  const alone = staying.length > 0 ? [] : takers.filter(isShort).map((taker) => [taker]);
  return [...together, ...alone];
}

/** What some of a draft's needs alone cost after `edits`. */
function groceriesPence(figures, needs, edits = []) {
  if (needs.length === 0) return 0;
  const { lines } = linesOf(applyEdits({ ...figures, needs, extras: [] }, edits));
  return billOf(lines, null, NO_DELIVERY_TERMS).groceriesPence;
}

/** The plan that leaves exactly `takers` on a product, beside its `staying` needs. */
function planFor(figures, takers, staying, costNow) {
  const swaps = takers
    .filter(({ option }) => option)
    .map(({ choice: { line }, option: { change, difference } }) => ({
      line,
      difference,
      edit: { itemIds: line.itemIds, ...change },
    }));
  const needs = [...staying, ...takers.flatMap(({ choice }) => choice.needs)];
  return {
    pain: sumOf(swaps, ({ difference }) => (difference ? PAIN.near : PAIN.right)),
    savingPence: costNow - groceriesPence(figures, needs, editsOf(swaps)),
    swaps,
  };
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
    for (const some of gatheringsOf(possible, staying)) {
      const bits = some.reduce((all, { choice }) => all | (1 << choices.indexOf(choice)), 0);
      const step = planFor(figures, some, staying, costNow);
      byPlaced.forEach((plans, placed) => {
        if (placed & bits) return;
        plans.forEach((plan) => addJoined((next[placed | bits] ??= new Map()), plan, step));
      });
    }
    // Several lines have too many plans to keep those that are beaten.
    byPlaced = next.map((plans) => (choices.length > 1 ? unbeaten(plans) : [...plans.values()]));
  }
  return byPlaced[2 ** choices.length - 1];
}

/** For each group of lines and each extra, the plans of which at most one can be taken. */
function independentPlans(figures, shelves, extraSwaps) {
  const fromExtras = figures.lines.filter((line) => line.usedExtra);
  const needsOn = groupBy(
    figures.needs.filter(({ id }) => !fromExtras.some(({ itemIds }) => itemIds.includes(id))),
    (need) => sharingKey(need, figures.decisions),
  );
  // Swapping an extra that a recipe draws on would put that recipe's line back.
  const freeSwaps = extraSwaps.filter(
    ({ line }) => !fromExtras.some(({ usedExtra }) => usedExtra.id === line.id),
  );
  const groups = groupsOf(withoutDearerOptions(swappableLines(figures, shelves), needsOn));
  const asPlan = (swap) => ({
    pain: PAIN.extra + (swap.difference ? PAIN.near : 0),
    savingPence: costOf(swap.line) - costOf(swap.result),
    swaps: [swap],
  });
  return [
    ...[...groups].map((group) => plansFor(figures, group, needsOn)),
    ...[...groupBy(freeSwaps, ({ line }) => line.id).values()].map((swaps) => swaps.map(asPlan)),
  ].map((plans) => plans.filter((plan) => plan.savingPence > 0));
}

/**
 * The least painful swaps that take `targetPence` off the total: to right products, then to near ones,
 * then of `extraSwaps`, then to the cheaper `slot`. Of those that hurt as little, the ones that save
 * most. When the target is out of reach, the most that swaps can save, with `shortPence` still to find.
 */
export function fewestSwaps(figures, shelves, targetPence, { extraSwaps = [], slot } = {}) {
  const { groceriesPence: nowPence } = figures.bill;
  const rule = figures.slot && figures.deliveryTerms.smallBasket;
  const roomPence = rule ? nowPence - rule.underPence : -Infinity;

  let plans = [NO_SWAPS];
  for (const choices of independentPlans(figures, shelves, extraSwaps)) {
    const next = new Map(plans.map((plan) => [plan.savingPence, plan]));
    for (const plan of plans) choices.forEach((more) => addJoined(next, plan, more));
    plans = unbeaten(next, roomPence);
  }

  const outcomes = [undefined, ...(slot ? [slot] : [])].flatMap((newSlot) =>
    plans.map(({ pain, savingPence, swaps }) => {
      const lines = [{ productId: 'groceries', unitPricePence: nowPence - savingPence, qty: 1 }];
      const pence = -changeTo(figures, { lines, slot: newSlot });
      return { pain: pain + (newSlot ? PAIN.slot : 0), pence, swaps, newSlot };
    }),
  );
  const reachable = Math.min(
    targetPence,
    outcomes.reduce((most, { pence }) => Math.max(most, pence), 0),
  );
  const [best] = outcomes
    .filter(({ pence }) => pence >= reachable)
    .sort((a, b) => a.pain - b.pain || b.pence - a.pence);

  const swaps = best.swaps.flat(Infinity);
  const lines = linesAfter(figures, editsOf(swaps));
  const savingPence = 0 - changeTo(figures, { lines, slot: best.newSlot });
  return {
    swaps,
    slot: best.newSlot ?? null,
    savingPence,
    shortPence: Math.max(0, targetPence - savingPence),
  };
}
