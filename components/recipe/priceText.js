import { formatPence } from '../../core/money.js';
import { effectOf, standingOf } from '../../core/spend/standing.js';
import { counted } from '../basket/basketText';

/** A price from `useMealPrices` in words. `warning` is for the meal that tips the week over. */
export function priceText({ addsPence, unpricedCount, weekPence }, limitPence) {
  const week = { totalPence: weekPence, orderedPence: 0 };
  const { change, warning, crosses } = effectOf(addsPence, week, limitPence);
  const { overPence } = standingOf(weekPence + addsPence, limitPence);
  return {
    change,
    warning: crosses ? warning : null,
    shortWarning: crosses ? `${formatPence(overPence)} over` : null,
    unpriced: unpricedCount > 0 ? `${counted(unpricedCount, 'item')} not priced` : null,
    shortUnpriced: unpricedCount > 0 ? `${unpricedCount} not priced` : null,
  };
}
