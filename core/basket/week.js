import { sumOf } from '../money.js';

// These take a week's baskets, oldest first.

export const isOrdered = (basket) => ['submitted', 'checkedOut'].includes(basket.status);

/** The week's one draft, or its failed basket while that can still be retried. */
export const openBasketOf = (baskets) => baskets.find((basket) => basket.open) ?? null;

export const orderedPenceOf = (baskets) =>
  sumOf(baskets.filter(isOrdered), (basket) => basket.totalPence);
