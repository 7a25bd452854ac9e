import { packHolds } from './counting/packHolds.js';
import { remembering } from './remember.js';

export const NOISE = 1e-9;

// The most that a doubtful conversion may spend on more than one pack without saying so.
const MOST_DOUBTFUL_PENCE = 1500;
// Enough for every product on every shelf of a very long week. Each tap counts them all again.
const MAX_REMEMBERED = 20_000;

const rememberedHolds = remembering(
  packHolds,
  MAX_REMEMBERED,
  (term, unit, { packSize, productName, unitPricePence }) =>
    `${term}\n${unit}\n${packSize}\n${productName}\n${unitPricePence}`,
);

/** Packs to buy for a fraction of packs. Floating-point noise never buys one. */
export function wholePacks(fraction) {
  return fraction > 0 ? Math.max(1, Math.ceil(fraction * (1 - NOISE))) : 0;
}

/**
 * The exact `packs` of a product that some needs fill, and the part of them that is `believed`.
 * `countable` is false when an amount has no honest conversion, and so is missing from both, or when
 * doubtful conversions come to an implausible count or cost, and so are missing from `believed`.
 */
export function measurePacks(needs, product) {
  let [sure, doubtful, limit, converts] = [0, 0, Infinity, true];
  for (const { term, amounts } of needs) {
    for (const { quantity, unit } of amounts) {
      const holds = rememberedHolds(term, unit, product);
      if (!holds) converts = false;
      else if (holds.believedUpTo === Infinity) sure += quantity / holds.held;
      else {
        doubtful += quantity / holds.held;
        limit = Math.min(limit, holds.believedUpTo);
      }
    }
  }
  const whole = wholePacks(doubtful);
  const isAbsurd =
    whole > limit || (whole > 1 && whole * product.unitPricePence > MOST_DOUBTFUL_PENCE);
  const packs = sure + doubtful;
  return { packs, believed: isAbsurd ? sure : packs, countable: converts && !isAbsurd };
}

/** The packs of `product` that one need fills, as a fraction, or null when it isn't countable. */
export function packsFor(need, product) {
  const { packs, countable } = measurePacks([need], product);
  return countable ? packs : null;
}
