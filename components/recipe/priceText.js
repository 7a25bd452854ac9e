import { formatChange, formatPence } from '../../core/money.js';
import { standingOf } from '../../core/spend/standing.js';
import { counted } from '../basket/basketText';

/** A price from `useMealPrices` in words. `warning` is for the meal that tips the week over. */
export function priceText({ addsPence, unpricedCount, weekPence }, limitPence) {
  const { over, overPence, message } = standingOf(weekPence + addsPence, limitPence);
  const crosses = over && !standingOf(weekPence, limitPence).over;
  return {
    change: formatChange(addsPence),
    warning: crosses ? message : null,
    shortWarning: crosses ? `${formatPence(overPence)} over` : null,
    unpriced: unpricedCount > 0 ? `${counted(unpricedCount, 'item')} not priced` : null,
    shortUnpriced: unpricedCount > 0 ? `${unpricedCount} not priced` : null,
  };
}
