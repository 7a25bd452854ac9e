import { measurePacks, wholePacks } from '../packs.js';

/**
 * How much of a product some needs use up, in fractions of a pack that grow in step with the
 * amounts. `countable` is false when `packs` can't be relied on: it lacks an amount that has no
 * conversion, or is implausible.
 */
export function packsUsed(needs, product) {
  const { packs, countable } = measurePacks(needs, product);
  return { packs, countable };
}

/** The packs to buy for needs that share a product, counted once for all of them. */
export function countPacks(needs, product) {
  const { believed, countable } = measurePacks(needs, product);
  return { qty: Math.max(1, wholePacks(believed)), checkAmount: !countable, packs: believed };
}
