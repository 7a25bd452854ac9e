import { withoutLapsedSuggestions, withSuggestions } from '../cupboard/suggest.js';
import { withProducts } from './choose.js';
import { decisionsFor } from './decisions.js';
import { mealsToShopFor, needsOf } from './needs.js';
import { mealsById, plannedMealOf, withdrawnTitles } from './plannedMeals.js';
import { subtractSupplies } from './supplies.js';

/**
 * What a household brings to a week from its orders: its `supplies`, the ids of the needs that it lately
 * `had`, the `decisions` that a need new to a draft starts with, and its `choices` of product by need id.
 */
export const NEW_HOUSEHOLD = Object.freeze({ supplies: [], had: [], decisions: {}, choices: {} });

/** A pantry need remembers its first amounts, so that its line can say when it has grown. */
function withFirstAmounts(needs, earlierNeeds) {
  const earlier = new Map(earlierNeeds.map((need) => [need.id, need]));
  return needs.map((need) =>
    need.pantry
      ? { ...need, firstAmounts: earlier.get(need.id)?.firstAmounts ?? need.amounts }
      : need,
  );
}

/** Needs less what is ordered for the week, and marked where the cupboard probably has the rest. */
function lackingFrom(wanted, planned, { supplies, had }, shelves) {
  const context = { mealsById: mealsById(planned), shelves };
  const lacking = subtractSupplies(wanted, supplies, context);
  return withSuggestions(lacking.needs, lacking.supplies, had, context);
}

/** A draft's needs against the household as it is now, which other weeks may have drawn on since. */
export function needsRechecked(contents, household, shelves) {
  const whole = contents.needs.map(({ shortfall, ...need }) => ({
    ...need,
    uses: need.uses.map(({ entryId, amounts }) => ({ entryId, amounts })),
  }));
  return lackingFrom(whole, contents.meals, household, shelves);
}

/** A draft's contents with the suggestions of its `rechecked` needs. */
export function withCupboard(contents, rechecked) {
  const needs = contents.needs.map(({ probablyHave, ...need }, index) =>
    rechecked[index].probablyHave ? { ...need, probablyHave: true } : need,
  );
  return { ...contents, needs, decisions: withoutLapsedSuggestions(contents.decisions, needs) };
}

/**
 * Works out a week's basket, keeping the decisions and extras of its `draft` if it has one. The
 * server builds with this and the phone estimates with it, which is why they agree to the penny.
 */
export function buildContents({ meals, draft, household, prices: { shelves, deliveryTerms } }) {
  const previous = draft ?? { needs: [], extras: [], decisions: household.decisions };
  const shopFor = mealsToShopFor(meals);
  const planned = shopFor.map(plannedMealOf);
  const lacking = lackingFrom(needsOf(shopFor), planned, household, shelves);
  const needs = withProducts(lacking, shelves, household.choices);

  return {
    meals: planned,
    leftOut: withdrawnTitles(meals),
    needs: withFirstAmounts(needs, previous.needs),
    decisions: withoutLapsedSuggestions(decisionsFor(needs, previous, household.decisions), needs),
    extras: previous.extras,
    deliveryTerms,
  };
}
