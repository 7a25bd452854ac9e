import { cheapestBillOf } from '../spend/bill.js';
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

/** Whether a change in the total is a saving, and will still be one once there is a slot. */
export function isSaving(figures, changePence) {
  if (changePence >= 0) return false;
  const leftPence = figures.totalPence + changePence;
  if (figures.leastDeliveryPence === null || leftPence === 0) return true;
  const groceries = [{ productId: 'groceries', unitPricePence: leftPence, qty: 1 }];
  return cheapestBillOf(groceries, figures.deliveryTerms).totalPence < deliveredPence(figures);
}
