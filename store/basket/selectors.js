import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { EditRefused } from '../../core/basket/editRefused.js';
import { applyEdits } from '../../core/basket/edits.js';
import { isAvailable, MAX_TERM_LENGTH, termsOf } from '../../core/basket/needs.js';
import { planChangeOf } from '../../core/basket/plannedMeals.js';
import { isOrdered, openBasketOf, orderedPenceOf } from '../../core/basket/week.js';
import { addDays, daysOfWeek, openingWeek, weekStartOf } from '../../core/calendar.js';
import { unique } from '../../core/lists.js';
import { breakdownOf } from '../../core/spend/breakdown.js';
import { estimateWeek, figuresWithoutDraft, summarise } from '../../core/spend/summary.js';
import { selectLink, selectUser } from '../me';
import { isWithin, selectPlanLoaded, selectWeekEntries } from '../plan';
import { draftEdits } from './draftEdits';
import { selectPricesAt } from './prices';

// All of these are about the week in view, which Week Plan, Add to week and Basket share.

const NONE = [];

// A profile that 0.1.0 stored on the device has none.
export const selectWeekStartsOn = (state) => selectUser(state)?.weekStartsOn ?? 1;

/** A week that the user moved to stays in view for that day, or its nearest if weeks now start otherwise. */
export const selectWeekStart = createSelector(
  [(state) => state.baskets.viewed, (state) => state.baskets.openedOn, selectWeekStartsOn],
  (viewed, openedOn, weekStartsOn) =>
    viewed?.on === openedOn
      ? weekStartOf(addDays(viewed.weekStart, 3), weekStartsOn)
      : openingWeek(openedOn, weekStartsOn),
);

/** The day that the user went to find a meal for, if it is in the week in view. */
export function selectSoughtDate(state) {
  const date = state.baskets.soughtDate;
  return date && isWithin(daysOfWeek(selectWeekStart(state)), { date }) ? date : null;
}

export const selectLimit = (state) => selectUser(state)?.spendLimitPence ?? null;

export const selectMeals = (state) => selectWeekEntries(state, selectWeekStart(state));

const selectSaved = (state) => state.baskets.weeks[selectWeekStart(state)];
export const selectWeekLoaded = (state) => selectSaved(state) !== undefined;

function withEdits(basket, { basketId, edits }) {
  if (basketId !== basket.id || !basket.open) return basket;
  try {
    return { ...applyEdits(basket, edits), status: 'draft' };
  } catch (error) {
    // The basket has moved on beneath the edit. The server will refuse it too, and say why.
    if (error instanceof EditRefused) return basket;
    throw error;
  }
}

export const selectBaskets = createSelector(
  [selectSaved, draftEdits.select],
  (saved = NONE, taps) => saved.map((basket) => taps.reduce(withEdits, basket)),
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

/** The week's sent baskets. */
export const selectOrders = createSelector(
  [selectSaved],
  (saved = NONE) => saved.filter(isOrdered),
  {
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export const selectOrderedFigures = createSelector([selectOrders], (orders) =>
  orders.length > 0 ? figuresWithoutDraft(orderedPenceOf(orders)) : null,
);

/** What the Basket's bar shows: the draft, or else what has been ordered, or null. */
export const selectBasketFigures = (state) => selectDraft(state) ?? selectOrderedFigures(state);

/** The id of the order that a change to the week should wait for, as its checkout is unfinished. */
export const selectUnfinishedOrderId = (state) =>
  selectDraft(state)
    ? undefined
    : selectOrders(state).find(({ status }) => status === 'submitted')?.orderId;

/** Whether the week in view has yet to be ordered, and isn't over. */
export const selectIsStillToShop = createSelector(
  [selectWeekLoaded, selectOrders, selectWeekStart, (state) => state.baskets.openedOn],
  (loaded, orders, weekStart, date) =>
    loaded && orders.length === 0 && date <= addDays(weekStart, 6),
);

export const selectOrderedBasket = (state, orderId) =>
  Object.values(state.baskets.weeks)
    .flat()
    .find((basket) => basket.orderId === orderId);

/** How the plan has moved on from the draft, or else from the last order: `{kind, titles, basket}` or null. */
export const selectPlanChange = createSelector(
  [selectSaved, selectMeals, selectPlanLoaded],
  (saved = NONE, meals, planLoaded) => {
    const basket = openBasketOf(saved) ?? saved.filter(isOrdered).at(-1);
    const change = planLoaded && basket && planChangeOf(basket.meals, meals);
    return change ? { ...change, basket } : null;
  },
);

export const selectIsStale = (state) => Boolean(selectPlanChange(state)?.basket.open);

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
  selectCanShop(state) ? selectPricesAt(state, selectLink(state).retailerId) : null;

const selectHousehold = (state) => state.baskets.households[selectWeekStart(state)];

/** What core needs to price the week, or null until all of it is here. */
export const selectPricedWeek = createSelector(
  [selectMeals, selectBaskets, selectHousehold, selectPrices, selectPlanLoaded],
  (meals, baskets, household, prices, planLoaded) =>
    prices && household && planLoaded ? { meals, baskets, household, prices } : null,
);

/** The week's estimate, or null. Without prices there is one only while the draft matches the plan. */
export const selectEstimate = createSelector(
  [selectPricedWeek, selectMeals, selectBaskets, selectShopChanged],
  (week, meals, baskets, shopChanged) =>
    shopChanged ? null : estimateWeek(week ?? { meals, baskets, prices: null }),
);

/** Each meal's part of the week's orders and estimate, by its plan entry's id. */
export const selectMealShares = createSelector(
  [selectEstimate, selectOrders],
  (estimate, orders) => {
    const { meals } = breakdownOf(estimate, orders);
    return new Map(
      meals.map(({ entryId, pence, perServingPence }) => [entryId, { pence, perServingPence }]),
    );
  },
);

const selectDraftNeeds = (state) => openBasketOf(selectSaved(state) ?? NONE)?.needs ?? NONE;

/** `(state, recipe)`: the terms whose prices the week depends on, with `recipe`'s if one is given. */
export const selectTermsToPrice = createSelector(
  [selectMeals, selectDraftNeeds, (_state, recipe) => recipe],
  (meals, needs, recipe) => {
    const recipes = [...meals.filter(isAvailable).map((meal) => meal.recipe), recipe];
    const inDraft = needs.map((need) => need.term).filter((term) => term.length <= MAX_TERM_LENGTH);
    return unique([...termsOf(recipes.filter((one) => one?.ingredients)), ...inDraft]).sort();
  },
);
