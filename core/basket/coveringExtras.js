import { NOISE } from '../packs.js';
import { packsUsed } from './count.js';
import { decisionOn } from './decisions.js';
import { suitsDiet } from './diet.js';
import { amountsToBuy } from './needs.js';

/**
 * Works out where a draft's extras can stand in for its needs. The server notes on each extra the
 * terms that it is `rightFor`; the user's decision to use it holds only while there is enough of it.
 */
export function extrasForNeeds({ needs, decisions, extras }) {
  const bought = extras.filter(
    ({ product, removed, haveAlready }) => product && !removed && !haveAlready,
  );
  const packsLeft = new Map(bought.map((extra) => [extra, extra.qty]));

  /** The packs of an extra that some needs would take, or null if it can't cover them. */
  function packsOf(extra, some) {
    const { packs, countable } = packsUsed(amountsToBuy(some), extra.product);
    const suits = some.every((need) => suitsDiet(extra.product, need.diet));
    return countable && suits && packs <= packsLeft.get(extra) + NOISE ? packs : null;
  }

  const used = new Map();
  for (const need of needs) {
    const { useExtra, removed } = decisionOn(need, decisions);
    const extra =
      useExtra &&
      !removed &&
      bought.find(
        ({ id, product }) => id === useExtra.id && product.productId === useExtra.productId,
      );
    const packs = extra ? packsOf(extra, [need]) : null;
    if (packs === null) continue;
    packsLeft.set(extra, packsLeft.get(extra) - packs);
    used.set(need, extra);
  }

  return {
    /** The extra that a need is taken from, if any. */
    usedBy: (need) => used.get(need),
    /** An extra that could cover all of some needs, if any. */
    offeredTo: (some) =>
      bought.find(
        (extra) =>
          some.every(({ term }) => extra.rightFor?.includes(term)) && packsOf(extra, some) !== null,
      ),
  };
}
