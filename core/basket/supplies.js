import { subtractAmounts, sumAmounts } from '../amounts.js';
import { addDays } from '../calendar.js';
import { unique } from '../lists.js';
import { NOISE } from '../packs.js';
import { packsUsed } from './count.js';
import { suitsDiet } from './diet.js';
import { shortfallOf } from './needs.js';

// A supply is something that the household already has: `packs` of a `product`, which is right for
// some `terms`, with the uses that it was `orderedFor`, each `{recipeId, term, amounts}`. It is for the
// meals from `firstDay` to `lastDay`. After that it is in the cupboard, if it has a `keepsUntil`.

/** An order's purchase as a supply. An extra has nothing to spare, nor have packs that couldn't be counted. */
export const supplyFrom = ({ kind, product, qty, uses }, { retailerId, firstDay }) => ({
  retailerId,
  product,
  packs: kind === 'need' && packsUsed(uses, product).countable ? qty : 0,
  terms: unique(uses.map((use) => use.term)),
  orderedFor: uses,
  firstDay,
  lastDay: addDays(firstDay, 6),
});

/** A recipe has what was ordered for it, even where the user chose fewer packs than were counted. */
function takeAsOrdered(want, supply) {
  if (want.meal.date > supply.lastDay) return;
  for (const use of supply.orderedFor) {
    if (use.recipeId !== want.meal.recipeId || use.term !== want.term) continue;
    const missing = subtractAmounts(want.amounts, use.amounts);
    const taken = { term: want.term, amounts: subtractAmounts(want.amounts, missing) };
    supply.packs = Math.max(0, supply.packs - packsUsed([taken], supply.product).packs);
    use.amounts = subtractAmounts(use.amounts, want.amounts);
    want.amounts = missing;
  }
}

function takeSpare(want, supply) {
  if (supply.packs < NOISE || !suitsDiet(supply.product, want.meal.diet)) return;
  want.amounts = want.amounts.flatMap((amount) => {
    const { packs, countable } = packsUsed([{ ...want, amounts: [amount] }], supply.product);
    if (!countable) return [amount];
    const missing = 1 - supply.packs / packs;
    supply.packs = Math.max(0, supply.packs - packs);
    return missing > NOISE ? [{ ...amount, quantity: amount.quantity * missing }] : [];
  });
}

function withShortfalls(need, wants) {
  const uses = need.uses.map((use) => {
    const { amounts } = wants.get(use);
    if (amounts === shortfallOf(use)) return use;
    return subtractAmounts(use.amounts, amounts).length > 0 ? { ...use, shortfall: amounts } : use;
  });
  if (!uses.some((use) => use.shortfall)) return need;
  return { ...need, uses, shortfall: sumAmounts(uses.flatMap(shortfallOf)) };
}

/**
 * The one step that takes what the household has off what it needs. That is the week's orders,
 * and with `fromCupboard` what is left of earlier ones. Answers with the `needs`, each with any `shortfall`, and the `supplies` that are left.
 */
export function subtractSupplies(needs, supplies, { mealsById, shelves, fromCupboard = false }) {
  if (supplies.length === 0) return { needs, supplies };
  const left = supplies.map((one) => ({
    ...one,
    orderedFor: one.orderedFor.map((use) => ({ ...use })),
  }));
  const byTerm = new Map();
  const byProduct = new Map();
  const list = (index, key) => index.get(key) ?? index.set(key, []).get(key);
  for (const supply of left) {
    for (const term of supply.terms) list(byTerm, term).push(supply);
    list(byProduct, supply.product.productId).push(supply);
  }
  const boughtFor = (term) => byTerm.get(term) ?? [];
  const rightFor = (term) =>
    (Object.hasOwn(shelves, term) ? shelves[term] : [])
      .filter((product) => !product.difference)
      .flatMap((product) => byProduct.get(product.productId) ?? []);

  const isThereOn = (date, { firstDay, lastDay, keepsUntil }) =>
    date >= firstDay && (date <= lastDay || (fromCupboard && date <= keepsUntil));

  const wants = new Map();
  for (const { term, uses } of needs) {
    for (const use of uses) {
      wants.set(use, { term, meal: mealsById.get(use.entryId), amounts: shortfallOf(use) });
    }
  }
  for (const [take, suppliesFor] of [
    [takeAsOrdered, boughtFor],
    [takeSpare, boughtFor],
    [takeSpare, rightFor],
  ]) {
    for (const want of wants.values()) {
      for (const supply of suppliesFor(want.term)) {
        if (want.amounts.length > 0 && isThereOn(want.meal.date, supply)) take(want, supply);
      }
    }
  }
  return { needs: needs.map((need) => withShortfalls(need, wants)), supplies: left };
}
