import { sumOf } from '../money.js';
import { NOISE } from '../packs.js';
import { packsUsed } from './count.js';

/**
 * The meals that an item is still to be bought for, each with the `packs` that it uses. What was
 * ordered earlier gets cooked first, so a shortfall falls on the latest meals.
 */
export function waitingUses({ term, product, outstanding, uses }) {
  const measured = uses.map(({ entryId, amounts }) => ({
    entryId,
    ...packsUsed([{ term, amounts }], product),
  }));
  let covered = sumOf(measured, (use) => use.packs) * (1 - outstanding);
  const left = measured.map((use) => {
    const taken = Math.min(covered, use.packs);
    covered -= taken;
    return { ...use, packs: use.packs - taken };
  });
  return left.filter(
    (use, index) => use.packs > NOISE || !use.countable || index === left.length - 1,
  );
}
