import { isDeepStrictEqual } from 'node:util';
import { hasGrown } from '../../core/amounts.js';
import { needsRechecked, withCupboard } from '../../core/basket/build.js';
import { chooseProduct } from '../../core/basket/choose.js';
import { isCovered, shortfallOf } from '../../core/basket/needs.js';
import { planChangeOf } from '../../core/basket/plannedMeals.js';
import { giveWay } from '../http/turns.js';
import { shelvesFor } from '../retailers/shelves.js';
import { rebuilt } from './build.js';
import { withContents } from './store.js';

const termsIn = (needs) => needs.map(({ term }) => term);

// The household is worked out for the plan as it is, so it says nothing sure of a draft for other meals.
const isForPlan = (record, meals) => !planChangeOf(record.contents.meals, meals);

/**
 * A draft against the orders and the cupboard as they are now, unsaved, and the `changes` that put
 * something back in it. If nothing has changed, `record` is the very one that was given.
 */
export async function withCurrentHousehold(partner, record, week) {
  const { needs, decisions } = record.contents;
  const hasStock = week.household.supplies.length > 0;
  const shelves = hasStock ? await shelvesFor(partner, termsIn(needs)) : {};
  await giveWay();
  const now = needsRechecked(record.contents, week.household, shelves);
  await giveWay();
  const where = (differs) => needs.filter((need, index) => differs(need, now[index]));
  const named = (kind) => (need) => ({ kind, productName: need.name });

  const suggested = where((was, is) => was.probablyHave !== is.probablyHave);
  const changes = suggested.filter(({ id }) => decisions[id]?.fromCupboard).map(named('cupboard'));
  const recovered = where((was, is) => !isDeepStrictEqual(was.shortfall, is.shortfall));
  if (recovered.length > 0 && isForPlan(record, week.meals)) {
    const uncovered = where((was, is) => hasGrown(shortfallOf(is), shortfallOf(was)));
    return {
      record: await rebuilt(partner, record, week),
      changes: [...changes, ...uncovered.map(named('uncovered'))],
    };
  }
  if (suggested.length === 0) return { record, changes };
  return { record: withContents(record, withCupboard(record.contents, now)), changes };
}

/** A draft rebuilt if the shop now has something for a need that is without a product, as after a sell-out. */
export async function withGapsFilled(partner, record, week) {
  const gaps = record.contents.needs.filter((need) => !need.product && !isCovered(need));
  const shelves = await shelvesFor(partner, termsIn(gaps));
  const canFill = gaps.some((need) => chooseProduct(need, shelves[need.term] ?? []));
  return canFill && isForPlan(record, week.meals) ? rebuilt(partner, record, week) : record;
}
