import { summarise } from '../spend/summary.js';

/**
 * Figures as they will stand at checkout: in their slot, or else in the shop's cheapest. Savings are
 * weighed on these, so that none is undone by a small-basket charge that has yet to show.
 */
export function asDelivered(figures) {
  if (figures.leastDeliveryPence === null) return figures;
  const slot = { pricePence: figures.deliveryTerms.cheapestSlotPence };
  return summarise(figures, slot, figures.orderedPence);
}

export const deliveredPence = (figures) => figures.totalPence + (figures.leastDeliveryPence ?? 0);
