import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { applyEdits, EditRefused } from '../../core/basket/edits.js';
import { pinnedProductIds } from '../../core/basket/items.js';
import { isAvailable, planKeyOf, termsOf } from '../../core/basket/needs.js';
import { isOrdered, openBasketOf, orderedPenceOf } from '../../core/basket/week.js';
import { openingWeek, today } from '../../core/calendar.js';
import { rememberingLast } from '../../core/remember.js';
import { breakdownOf } from '../../core/spend/breakdown.js';
import { estimateWeek, summarise } from '../../core/spend/summary.js';
import { selectLink, selectUser } from '../me';
import { selectPlanLoaded, selectWeekEntries } from '../plan';

// All of these are about the week in view, which Week Plan, Add to week and Basket share.

const NONE = [];
const openingWeekOn = lruMemoize(openingWeek);

/** A week that the user moved to stays in view for the rest of that day. */
export const selectWeekStart = createSelector([(state) => state], ({ baskets: { viewed } }) => {
  const date = today();
  return viewed?.on === date ? viewed.weekStart : openingWeekOn(date);
});

export const selectLimit = (state) => selectUser(state)?.spendLimitPence ?? null;

export const selectMeals = (state) => selectWeekEntries(state, selectWeekStart(state));

const selectSaved = (state) => state.baskets.weeks[selectWeekStart(state)];
export const selectWeekLoaded = (state) => selectSaved(state) !== undefined;

// Remembered, so that a tap applies only its own edit and not all those still unanswered.
const withEdits = rememberingLast((basket, { basketId, edits }) => {
  if (basketId !== basket.id || !basket.open) return basket;
  try {
    return { ...basket, status: 'draft', items: applyEdits(basket.items, edits) };
  } catch (error) {
    // The basket has moved on beneath the edit. The server will refuse it too, and say why.
    if (error instanceof EditRefused) return basket;
    throw error;
  }
});

export const selectBaskets = createSelector(
  [selectSaved, (state) => state.baskets.pending],
  (saved = NONE, pending) =>
    saved.map((basket) => pending.reduce((now, entry) => withEdits(now, entry), basket)),
);

/** The week's draft with its lines and figures, unanswered edits included, or null. */
export const selectDraft = createSelector([selectBaskets], (baskets) => {
  const draft = openBasketOf(baskets);
  return draft && summarise(draft, draft.slot, orderedPenceOf(baskets));
});

export function selectLine(state, lineId) {
  const draft = selectDraft(state);
  const lines = draft ? [...draft.lines, ...draft.removedLines, ...draft.coveredLines] : NONE;
  return lines.find(({ id }) => id === lineId);
}

export const selectOrders = createSelector([selectSaved], (saved = NONE) =>
  saved
    .filter(isOrdered)
    .map(({ orderId, status, totalPence, slot }) => ({ orderId, status, totalPence, slot })),
);

export const selectOrderedBasket = (state, orderId) =>
  Object.values(state.baskets.weeks)
    .flat()
    .find((basket) => basket.orderId === orderId);

/** The basket that the plan has moved on from: the draft, or else the last order. Otherwise null. */
export const selectOutdatedBasket = createSelector(
  [selectSaved, selectMeals, selectPlanLoaded],
  (saved = NONE, meals, planLoaded) => {
    const latest = openBasketOf(saved) ?? saved.filter(isOrdered).at(-1);
    return planLoaded && latest && latest.planKey !== planKeyOf(meals) ? latest : null;
  },
);

export const selectIsStale = (state) => Boolean(selectOutdatedBasket(state)?.open);

export const selectCanShop = (state) => Boolean(selectLink(state)?.servesPostcode);

/** Whether the draft was priced at a supermarket other than the linked one. */
export function selectShopChanged(state) {
  const draft = openBasketOf(selectSaved(state) ?? NONE);
  return (
    draft !== null && selectCanShop(state) && draft.retailerId !== selectLink(state).retailerId
  );
}

/** The linked supermarket's prices, or null while there are none. */
export const selectPrices = (state) =>
  selectCanShop(state) && selectLink(state).retailerId === state.prices.retailerId
    ? state.prices
    : null;

/** What core needs to price the week, or null until all of it is here. */
export const selectPricedWeek = createSelector(
  [selectMeals, selectBaskets, selectPrices, selectWeekLoaded, selectPlanLoaded],
  (meals, baskets, prices, ...loaded) =>
    prices && loaded.every(Boolean) ? { meals, baskets, prices } : null,
);

export const selectEstimate = createSelector(
  [selectPricedWeek],
  (week) => week && estimateWeek(week),
);

/** Each meal's part of the estimate, by its plan entry's id. */
export const selectMealShares = createSelector([selectEstimate], (estimate) => {
  const meals = estimate ? breakdownOf(estimate).meals : NONE;
  return new Map(
    meals.map(({ entryId, pence, perServingPence }) => [entryId, { pence, perServingPence }]),
  );
});

/** The terms and products whose prices the week depends on, with `recipe`'s if one is given. */
export function selectPriceLookups(state, recipe) {
  const items = selectBaskets(state).flatMap((basket) => basket.items);
  const recipes = [
    ...selectMeals(state)
      .filter(isAvailable)
      .map((meal) => meal.recipe),
    recipe,
  ];
  const planned = termsOf(recipes.filter((one) => one?.ingredients));
  const inBasket = items.filter((item) => item.uses.length > 0).map((item) => item.term);
  return { terms: [...new Set([...planned, ...inBasket])], productIds: pinnedProductIds(items) };
}
