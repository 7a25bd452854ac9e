import { withProducts } from './choose.js';
import { decisionsFor } from './decisions.js';
import { mealsToShopFor, needsOf } from './needs.js';
import { mealsById, plannedMealOf, withdrawnTitles } from './plannedMeals.js';
import { subtractSupplies } from './supplies.js';

/**
 * What a household brings to a week from its orders: its `supplies`, the `decisions` that a new
 * draft starts with, and its `choices` of product by need id.
 */
export const NEW_HOUSEHOLD = Object.freeze({ supplies: [], decisions: {}, choices: {} });

/** A pantry need remembers its first amounts, so that its line can say when it has grown. */
function withFirstAmounts(needs, earlierNeeds) {
  const earlier = new Map(earlierNeeds.map((need) => [need.id, need]));
  return needs.map((need) =>
    need.pantry
      ? { ...need, firstAmounts: earlier.get(need.id)?.firstAmounts ?? need.amounts }
      : need,
  );
}

/**
 * Works out a week's basket, keeping the decisions and extras of its `draft` if it has one. The
 * server builds with this and the phone estimates with it, which is why they agree to the penny.
 */
export function buildContents({ meals, draft, household, prices: { shelves, deliveryTerms } }) {
  const previous = draft ?? { needs: [], extras: [], decisions: household.decisions };
  const shopFor = mealsToShopFor(meals);
  const planned = shopFor.map(plannedMealOf);
  const lacking = subtractSupplies(needsOf(shopFor), household.supplies, {
    mealsById: mealsById(planned),
    shelves,
  });
  const needs = withProducts(lacking.needs, shelves, household.choices);

  return {
    meals: planned,
    leftOut: withdrawnTitles(meals),
    needs: withFirstAmounts(needs, previous.needs),
    decisions: decisionsFor(needs, previous),
    extras: previous.extras,
    deliveryTerms,
  };
}
