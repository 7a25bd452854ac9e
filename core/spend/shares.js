import { packsUsed } from '../basket/count.js';
import { needFinder } from '../basket/lines.js';
import { isCovered, shortfallOf } from '../basket/needs.js';
import { splitPence } from '../money.js';
import { boughtLines, costOf } from './bill.js';

/** The uses that some needs are still to be bought for, each `{entryId, term, amounts}`. */
export const usesToBuyFor = (needs) =>
  needs.flatMap(({ term, uses }) =>
    uses
      .filter((use) => !isCovered(use))
      .map((use) => ({ entryId: use.entryId, term, amounts: shortfallOf(use) })),
  );

/**
 * A draft's meals, each with its `pence`. A shared line is split by how much of it each meal uses,
 * or evenly when that is unknown, in whole pence that add up exactly.
 */
export function mealsWithShares({ meals, needs }, lines) {
  const needsOf = needFinder(needs);
  const shares = new Map(meals.map((meal) => [meal.entryId, 0]));
  for (const line of boughtLines(lines)) {
    const uses = usesToBuyFor(needsOf(line));
    const measured = uses.map((use) => packsUsed([use], line));
    const known = measured.every(({ countable }) => countable);
    const weights = measured.map(({ packs }) => (known ? packs : 1));
    splitPence(costOf(line), weights).forEach((pence, index) => {
      const { entryId } = uses[index];
      shares.set(entryId, shares.get(entryId) + pence);
    });
  }
  return meals.map((meal) => ({ ...meal, pence: shares.get(meal.entryId) }));
}
