import { createSelector, nanoid } from '@reduxjs/toolkit';
import { draftEdits } from './basket/draftEdits';
import { selectCanShop, selectMeals, selectWeekStart } from './basket/selectors';
import { selectLink } from './me';
import { planEdits } from './plan';
import { serverApi } from './serverApi';

export const { useMealPricesQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{ids, pricedFor, servings, version}`, and keeps the last two with the answer. */
    mealPrices: build.query({
      query: ({ ids, pricedFor, servings }) => ({
        url: '/recipes',
        params: { ids: ids.join(), limit: ids.length, pricedFor, servings },
        shopping: true,
      }),
      transformResponse: ({ items, weekPence }, _meta, { servings, version }) => ({
        servings,
        version,
        byId: Object.fromEntries(
          items
            .filter(({ addsPence }) => addsPence !== null)
            .map(({ id, addsPence, unpricedCount }) => [
              id,
              { addsPence, unpricedCount, weekPence },
            ]),
        ),
      }),
      providesTags: ['Prices'],
    }),
  }),
});

const selectPlanOutline = createSelector([selectMeals], (meals) =>
  meals.map(({ recipeId, servings, recipe }) => [recipeId, servings, recipe.updatedAt]).join(),
);

function selectSavedBaskets(state) {
  const baskets = state.baskets.weeks[selectWeekStart(state)];
  return baskets?.length > 0 ? baskets : null;
}

const selectVersion = createSelector(
  [selectWeekStart, selectPlanOutline, selectSavedBaskets, (state) => selectLink(state).retailerId],
  () => nanoid(),
);

/**
 * Changes whenever the week in view does in a way that may change a meal's price. Null with no
 * supermarket, and while the server has yet to hear of an edit.
 */
export function selectPricesVersion(state) {
  const isSettled = planEdits.select(state).length + draftEdits.select(state).length === 0;
  return selectCanShop(state) && isSettled ? selectVersion(state) : null;
}
