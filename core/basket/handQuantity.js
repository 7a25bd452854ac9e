import { hasGrown, sumAmounts } from '../amounts.js';
import { groupBy } from '../lists.js';
import { sumOf } from '../money.js';
import { wholePacks } from '../packs.js';
import { parsePackSize } from '../packSize.js';
import { countPacks, packsUsed } from './count.js';
import { amountsToBuy } from './needs.js';

export const MAX_HAND_QTY = 99;

// Shops round the same pack differently: 4 pints is printed as 2.27 or 2.272 litres.
const SAME_SIZE = 0.01;

/** How many packs of `to` hold what one of `from` does, or null when they can't be compared. */
export function packRatio(from, to, needs = []) {
  if (from.packSize === to.packSize) return 1;
  const [a, b] = [from, to].map((product) => parsePackSize(product.packSize) ?? {});
  const measure = ['grams', 'millilitres', 'count'].find((name) => a[name] && b[name]);
  if (measure)
    return Math.abs(a[measure] / b[measure] - 1) < SAME_SIZE ? 1 : a[measure] / b[measure];
  // Six loose onions and a bag compare by how much of each the need uses.
  const [ofFrom, ofTo] = [from, to].map((product) => packsUsed(amountsToBuy(needs), product));
  return ofFrom.countable && ofTo.countable && ofFrom.packs > 0 ? ofTo.packs / ofFrom.packs : null;
}

/** An extra's quantity in another product. More than one was set by hand, and keeps its amount. */
export const qtyInOtherPacks = (qty, from, to) =>
  qty === 1 ? 1 : Math.min(MAX_HAND_QTY, wholePacks(qty * (packRatio(from, to) ?? 1)));

const totalToBuy = (needs) => sumAmounts(amountsToBuy(needs).flatMap((need) => need.amounts));

/**
 * A line's quantity as set by hand, which each of its needs' decisions then holds as `byHand`. It
 * names the `pack` that was counted, so that the amount outlasts a change of product.
 */
export const handQuantityOf = (qty, needs, product) => ({
  qty,
  pack: { productName: product.productName, packSize: product.packSize },
  raised: qty > countPacks(amountsToBuy(needs), product).qty,
  needIds: needs.map((need) => need.id),
  amounts: totalToBuy(needs),
});

/** A lowered quantity ends when its needs grow. A raised one stays. */
export const isOutgrown = ({ raised, needIds, amounts }, needs) =>
  !raised && hasGrown(totalToBuy(needs.filter((need) => needIds.includes(need.id))), amounts);

/** The packs of a product to buy for needs that share it: as counted, or as set by hand. */
export function quantityOf(needs, decisions, product) {
  const { qty: countedQty, checkAmount } = countPacks(amountsToBuy(needs), product);
  const byHandOf = (need) => decisions[need.id]?.byHand;
  if (!needs.some(byHandOf)) return { qty: countedQty, countedQty, checkAmount, qtyByHand: false };

  // Lines that were set apart may since have been swapped to one product.
  const parts = [...groupBy(needs, (need) => byHandOf(need)?.needIds.join()).values()].map(
    (some) => {
      const count = countPacks(amountsToBuy(some), product);
      const counted = count.checkAmount ? count.qty : count.packs;
      const byHand = byHandOf(some[0]);
      if (!byHand) return { needed: counted, raised: 0 };
      const packs = byHand.qty * (packRatio(byHand.pack, product, some) ?? 1);
      return byHand.raised
        ? { needed: counted, raised: packs }
        : { needed: Math.min(counted, packs), raised: 0 };
    },
  );
  const packs = Math.max(
    sumOf(parts, (part) => part.needed),
    sumOf(parts, (part) => part.raised),
  );
  return { qty: wholePacks(packs), countedQty, checkAmount: false, qtyByHand: true };
}
