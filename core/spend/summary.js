import { buildContents } from '../basket/build.js';
import { linesOf } from '../basket/lines.js';
import { isAvailable, isCovered, weekTerms } from '../basket/needs.js';
import { planChangeOf } from '../basket/plannedMeals.js';
import { openBasketOf, orderedPenceOf } from '../basket/week.js';
import { billOf, boughtLines, cheapestBillOf, NO_DELIVERY_TERMS, unpricedLines } from './bill.js';

/** A draft's or an estimate's figures: its contents with their lines, bill and what the bar shows. */
export function summarise(contents, slot, orderedPence) {
  const derived = linesOf(contents);
  const { lines } = derived;
  const bill = billOf(lines, slot, contents.deliveryTerms);
  const buysSomething = boughtLines(lines).length > 0;
  const cheapest = !slot && buysSomething && cheapestBillOf(lines, contents.deliveryTerms);
  return {
    ...contents,
    ...derived,
    slot,
    bill,
    totalPence: bill.totalPence,
    orderedPence,
    buysSomething,
    hasSlot: slot !== null,
    leastDeliveryPence: cheapest ? cheapest.deliveryPence : null,
    unpricedCount: unpricedLines(lines).length,
  };
}

const NOTHING = {
  meals: [],
  needs: [],
  decisions: {},
  extras: [],
  deliveryTerms: NO_DELIVERY_TERMS,
};

/** The figures of a week that has only its orders. */
export const figuresWithoutDraft = (orderedPence) => summarise(NOTHING, null, orderedPence);

function hasPricesFor(meals, prices) {
  if (!prices || meals.some((meal) => isAvailable(meal) && !meal.recipe.ingredients)) return false;
  return weekTerms(meals).every((term) => Array.isArray(prices.shelves[term]));
}

/**
 * What the week comes to: its draft while that matches the plan, so that there is only one total,
 * and otherwise what building it would give. Null until every price that it needs is known.
 */
export function estimateWeek({ meals, baskets, household, prices }) {
  const draft = openBasketOf(baskets);
  if (draft && prices && draft.retailerId !== prices.retailerId) return null;
  const orderedPence = orderedPenceOf(baskets);
  if (draft && isBuiltFor(draft, meals)) return summarise(draft, draft.slot, orderedPence);
  if (!hasPricesFor(meals, prices)) return null;
  const contents = buildContents({ meals, draft, household, prices });
  return summarise(contents, slotKeptBy(contents, draft?.slot, orderedPence > 0), orderedPence);
}

// A meal that was removed and planned again is no change to the shopping, but has another id.
const isBuiltFor = (draft, meals) =>
  !planChangeOf(draft.meals, meals) &&
  draft.meals.every(({ entryId }) => meals.some(({ id }) => id === entryId));

/** Whether orders cover the week, this week's own or a neighbour's, and a draft has nothing more to bring. */
export const isAllOrdered = (contents, hasOrder) =>
  (hasOrder || contents.needs.some(isCovered)) && boughtLines(linesOf(contents).lines).length === 0;

/** A rebuild keeps the slot, unless there is nothing left to deliver. */
export const slotKeptBy = (contents, slot, hasOrder) =>
  slot && !isAllOrdered(contents, hasOrder) ? slot : null;
