import { isDeepStrictEqual } from 'node:util';
import { hasGrown } from '../../core/amounts.js';
import { needsRechecked, withCupboard } from '../../core/basket/build.js';
import { shortfallOf } from '../../core/basket/needs.js';
import { planChangeOf } from '../../core/basket/plannedMeals.js';
import { giveWay } from '../http/turns.js';
import { shelvesFor } from '../retailers/shelves.js';
import { rebuilt } from './build.js';
import { withContents } from './store.js';

/**
 * A draft against the orders and the cupboard as they are now, unsaved, and the `changes` that put
 * something back in it. If nothing has changed, `record` is the very one that was given.
 */
export async function withCurrentHousehold(partner, record, week) {
  const { needs, decisions } = record.contents;
  const hasStock = week.household.supplies.length > 0;
  const shelves = hasStock
    ? await shelvesFor(
        partner,
        needs.map(({ term }) => term),
      )
    : {};
  await giveWay();
  const now = needsRechecked(record.contents, week.household, shelves);
  await giveWay();
  const where = (differs) => needs.filter((need, index) => differs(need, now[index]));
  const named = (kind) => (need) => ({ kind, productName: need.name });

  const suggested = where((was, is) => was.probablyHave !== is.probablyHave);
  const changes = suggested.filter(({ id }) => decisions[id]?.fromCupboard).map(named('cupboard'));
  const recovered = where((was, is) => !isDeepStrictEqual(was.shortfall, is.shortfall));
  // The household is worked out for the plan as it is, so it says nothing sure of other meals.
  if (recovered.length > 0 && !planChangeOf(record.contents.meals, week.meals)) {
    const uncovered = where((was, is) => hasGrown(shortfallOf(is), shortfallOf(was)));
    return {
      record: await rebuilt(partner, record, week),
      changes: [...changes, ...uncovered.map(named('uncovered'))],
    };
  }
  if (suggested.length === 0) return { record, changes };
  return { record: withContents(record, withCupboard(record.contents, now)), changes };
}
