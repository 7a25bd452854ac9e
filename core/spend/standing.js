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

/** The whole week's standing, once orders have been placed in it. */
export function weekStandingOf(totalPence, orderedPence, limitPence) {
  const weekPence = totalPence + orderedPence;
  const { over, overPence, message } = standingOf(weekPence, limitPence);
  const ordered = `${formatPence(orderedPence)} already ordered`;
  if (over) return { over, message: `${ordered}: the week is ${formatPence(overPence)} over` };
  return { over, message: `${ordered}: ${message ?? formatPence(weekPence)} for the week` };
}

/** What a choice would do, for showing before it is made. */
export function effectOf(changePence, { totalPence, orderedPence }, limitPence) {
  const own = standingOf(totalPence + changePence, limitPence);
  const week = standingOf(totalPence + orderedPence + changePence, limitPence);
  let warning = null;
  if (own.over) warning = own.message;
  else if (week.over) warning = `Week ${week.message}`;
  return { change: formatChange(changePence), warning };
}

/** What a total leaves out, so that nobody takes it for the final bill. */
export function omissionsOf({ hasSlot, unpricedCount }) {
  const unpriced = `${unpricedCount} ${unpricedCount === 1 ? 'item' : 'items'} not priced`;
  return [!hasSlot && 'Delivery not included yet', unpricedCount > 0 && unpriced].filter(Boolean);
}
