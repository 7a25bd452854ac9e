import { linesOf } from '../core/basket/lines.js';
import { draftFrom1 } from '../core/formats/draft1.js';
import { sentBasketFrom1 } from '../core/formats/sentBasket1.js';
import { boughtLines } from '../core/spend/bill.js';

function basketFrom1(basket) {
  const draft = draftFrom1(basket);
  if (basket.open) return draft;
  // The device held a sent basket's total but not its counts. The server's arrive with the next read.
  const order = { ...basket, lines: boughtLines(linesOf(draft).lines) };
  const { needs, decisions, extras, ...columns } = draft;
  return { ...columns, ...sentBasketFrom1(basket, order).sent };
}

/**
 * How each stored slice goes from one format to the next, starting at version 1. When a slice changes
 * shape after a release, add an entry, which raises the version.
 */
export const CACHE_UPGRADES = [
  {
    favourites: ({ unsent, ...favourites }) => ({
      ...favourites,
      unanswered: Object.entries(unsent).map(([key, heart]) => ({ ...heart, key })),
    }),
    baskets: ({ viewed, weeks }) => ({
      viewed,
      weeks: Object.fromEntries(
        Object.entries(weeks).map(([weekStart, baskets]) => [weekStart, baskets.map(basketFrom1)]),
      ),
    }),
  },
];
