import { formatChange, formatPence } from '../money.js';

/** Where a total stands against a limit. Zero is a limit; null is none. */
export function standingOf(totalPence, limitPence) {
  if (limitPence === null) return { over: false, overPence: 0, fill: 0, message: null };
  const overPence = Math.max(0, totalPence - limitPence);
  const over = overPence > 0;
  return {
    over,
    overPence,
    fill: over ? 1 : totalPence / (limitPence || 1),
    message: over
      ? `${formatPence(overPence)} over your limit`
      : `${formatPence(limitPence - totalPence)} left`,
  };
}

/** The limit is the week's, so what has been ordered counts with what has not. */
export const weekPenceOf = ({ totalPence, orderedPence }) => totalPence + orderedPence;

/** What there is to save. With no slot yet, that includes room for the cheapest delivery. */
export const penceToSave = (figures, limitPence) =>
  standingOf(weekPenceOf(figures) + (figures.leastDeliveryPence ?? 0), limitPence).overPence;

/**
 * What a choice would do, for showing before it is made. It has a `warning` if the week would end
 * over the limit, and `crosses` if it is this choice that takes it there.
 */
export function effectOf(changePence, figures, limitPence) {
  const weekPence = weekPenceOf(figures);
  const { over, message } = standingOf(weekPence + changePence, limitPence);
  return {
    change: formatChange(changePence),
    warning: over ? message : null,
    crosses: over && !standingOf(weekPence, limitPence).over,
  };
}

/** The two figures behind a week that has an order, or null for one that has none. */
export function orderedText({ totalPence, orderedPence }) {
  if (orderedPence === 0) return null;
  const ordered = `${formatPence(orderedPence)} already ordered`;
  return totalPence > 0 ? `${ordered} + ${formatPence(totalPence)} to order` : ordered;
}

/** What a total leaves out, so that nobody takes it for the final bill. */
export function omissionsOf({
  hasSlot,
  buysSomething,
  orderedPence,
  leastDeliveryPence,
  unpricedCount,
}) {
  const least = leastDeliveryPence ? `: at least ${formatPence(leastDeliveryPence)}` : '';
  const needsSlot = !hasSlot && (buysSomething || !orderedPence);
  const unpriced = `${unpricedCount} ${unpricedCount === 1 ? 'item' : 'items'} not priced`;
  return [needsSlot && `Delivery not included yet${least}`, unpricedCount > 0 && unpriced].filter(
    Boolean,
  );
}
