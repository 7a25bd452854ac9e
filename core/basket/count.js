import { packsFor, wholePacks } from '../packs.js';
import { remembering } from '../remember.js';

// Enough for every product on every shelf of a very long week. Each tap counts them all again.
const MAX_REMEMBERED = 20_000;

const packsForAmount = remembering(
  (term, amount, product) => packsFor({ term, amounts: [amount] }, product),
  MAX_REMEMBERED,
  (term, { quantity, unit }, { packSize, productName }) =>
    `${term}\n${quantity}${unit}\n${packSize}\n${productName}`,
);

/**
 * How much of a product some needs use up, in fractions of a pack. `countable` is false when an
 * amount can't be converted to the pack's measure, and so is missing from `packs`.
 */
export function packsUsed(needs, product) {
  let packs = 0;
  let countable = true;
  for (const { term, amounts, outstanding = 1 } of needs) {
    for (const amount of amounts) {
      const part = packsForAmount(term, amount, product);
      if (part === null) countable = false;
      else packs += part * outstanding;
    }
  }
  return { packs, countable };
}

/** The packs to buy for needs that share a product, counted once for all of them. */
export function countPacks(needs, product) {
  const { packs, countable } = packsUsed(needs, product);
  const qty = Math.max(1, wholePacks(packs));
  return { qty, checkAmount: !countable, packs };
}
