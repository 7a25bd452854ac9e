import { hasGrown, sumAmounts } from '../amounts.js';
import { NOISE } from '../packs.js';
import { boughtLines } from '../spend/total.js';
import { packsUsed } from './count.js';
import { suitsDiet } from './diet.js';
import { itemFinder, linesOf } from './lines.js';

// Extras were bought for their own sake, so they never count towards a recipe.
function suppliesOf(basket) {
  const itemsOf = itemFinder(basket.items);
  return boughtLines(linesOf(basket.items).lines)
    .filter((line) => line.recipeId)
    .map((line) => {
      const items = itemsOf(line);
      const { product } = items[0];
      // Ordering fewer packs than were counted settles that need: the user chose to go without.
      return { items, product, packsLeft: Math.max(line.qty, packsUsed(items, product).packs) };
    });
}

/** The amounts of a need that a supply may serve: for the meals that it suits or was ordered for. */
function amountsServed(need, { items, product }) {
  const orderedFor = items.flatMap((item) => item.recipeIds);
  return need.uses
    .filter(({ diet, recipeId }) => suitsDiet(product, diet) || orderedFor.includes(recipeId))
    .flatMap((use) => use.amounts);
}

function draw(need, supply) {
  const { packs, countable } = packsUsed([need], supply.product);
  if (countable) {
    if (packs === 0) return;
    const amounts = sumAmounts(amountsServed(need, supply));
    const served = packsUsed([{ term: need.term, amounts }], supply.product).packs;
    const taken = Math.min(packs, served, supply.packsLeft);
    supply.packsLeft -= taken;
    need.outstanding *= 1 - taken / packs;
    if (need.outstanding < NOISE) need.outstanding = 0;
    return;
  }
  // Packs that couldn't be counted are taken to cover what they were ordered for, and no more.
  const ordered = supply.items.find((item) => item.term === need.term);
  if (ordered && !hasGrown(need.amounts, ordered.amounts)) need.outstanding = 0;
}

/** Lowers each need's `outstanding` part by what the week's orders already bring. */
export function afterOrders(weekNeeds, orderedBaskets, shelves) {
  if (orderedBaskets.length === 0) return weekNeeds;
  const needs = weekNeeds.map((need) => ({ ...need }));
  const supplies = orderedBaskets.flatMap(suppliesOf);
  const wasOrderedFor = (need, supply) => supply.items.some((item) => item.term === need.term);
  const wouldDo = (need, supply) =>
    !wasOrderedFor(need, supply) &&
    shelves[need.term].some(({ productId }) => productId === supply.product.productId);

  // Packs serve what they were ordered for first; what is left over may serve another term.
  for (const serves of [wasOrderedFor, wouldDo]) {
    for (const need of needs) {
      for (const supply of supplies) {
        if (need.outstanding > 0 && serves(need, supply)) draw(need, supply);
      }
    }
  }
  return needs;
}
