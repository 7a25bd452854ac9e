import { hasGrown } from '../amounts.js';
import { boughtLines } from '../spend/total.js';
import { packsUsed } from './count.js';
import { isExtra } from './items.js';
import { itemFinder, linesOf } from './lines.js';

const NOISE = 1e-9;

// Extras were bought for their own sake, so they never count towards a recipe.
function suppliesOf(basket) {
  const itemsOf = itemFinder(basket.items);
  return boughtLines(linesOf(basket.items).lines)
    .map((line) => ({ items: itemsOf(line), packsLeft: line.qty }))
    .filter(({ items }) => !isExtra(items[0]));
}

function draw(need, supply) {
  const { packs, honest } = packsUsed([need], supply.items[0].product);
  if (honest) {
    if (packs === 0) return;
    const taken = Math.min(packs, supply.packsLeft);
    supply.packsLeft -= taken;
    need.outstanding *= 1 - taken / packs;
    if (need.outstanding < NOISE) need.outstanding = 0;
    return;
  }
  // Packs that couldn't be counted are taken to cover what they were ordered for, and no more.
  const ordered = supply.items.find((item) => item.term === need.term);
  if (ordered && !hasGrown(need.amounts, ordered.amounts)) need.outstanding = 0;
}

/** Gives each need its `outstanding` part, after what the week's orders already bring. */
export function afterOrders(weekNeeds, orderedBaskets, shelves) {
  const needs = weekNeeds.map((need) => ({ ...need, outstanding: 1 }));
  const supplies = orderedBaskets.flatMap(suppliesOf);
  const wasOrderedFor = (need, supply) => supply.items.some((item) => item.term === need.term);
  const wouldDo = (need, supply) =>
    shelves[need.term].some(({ productId }) => productId === supply.items[0].product.productId);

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
