import { sumOf } from '../money.js';

// These take a week's baskets, oldest first.

export const ORDERED_STATUSES = ['submitted', 'checkedOut'];

export const isOrdered = (basket) => ORDERED_STATUSES.includes(basket.status);

/** The week's one draft, or its failed basket while that can still be retried. */
export const openBasketOf = (baskets) => baskets.find((basket) => basket.open) ?? null;

export const orderedPenceOf = (baskets) =>
  sumOf(baskets.filter(isOrdered), (basket) => basket.totalPence);
