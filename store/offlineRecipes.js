import { createSelector } from '@reduxjs/toolkit';
import { isTemporary } from '../api/errors';
import { keepPictures } from '../api/pictures';
import { createQueue } from '../api/queue';
import { selectFavourites } from './favourites';
import { selectSavedEntries } from './plan';
import { loadRecipe, recipeWithdrawn, selectRecipe } from './recipes';

const selectEverySummary = createSelector(
  [selectFavourites, selectSavedEntries],
  (favourites, entries) => [...favourites, ...entries.map(({ recipe }) => recipe)],
);

/** The newest summary of each recipe that is saved or planned. */
export const selectKeptSummaries = createSelector([selectEverySummary], (summaries) => {
  const oldestFirst = [...summaries].sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
  return [...new Map(oldestFirst.map((summary) => [summary.id, summary])).values()];
});

/** The part of the `recipes` slice that stays on the device. */
export const selectKeptRecipes = createSelector(
  [selectKeptSummaries, (state) => state.recipes],
  (summaries, recipes) =>
    Object.fromEntries(
      summaries.filter(({ id }) => recipes[id]).map(({ id }) => [id, recipes[id]]),
    ),
);

// Renaming a chef leaves their recipes' `updatedAt` as it was.
const hasOtherChef = (state, held) =>
  selectEverySummary(state).some(
    ({ id, chefName }) => id === held.id && chefName !== held.chefName,
  );

async function fetchWhatChanged(dispatch, getState) {
  for (const summary of selectKeptSummaries(getState())) {
    const held = selectRecipe(getState(), summary.id);
    if (held && held.updatedAt >= summary.updatedAt && !hasOtherChef(getState(), held)) continue;
    if (summary.status !== 'published') {
      dispatch(recipeWithdrawn(summary.id));
      continue;
    }
    try {
      await dispatch(loadRecipe(summary.id));
    } catch (error) {
      if (isTemporary(error)) return; // the next sync carries on from here
    }
  }
}

// Pictures have a queue of their own, so that no recipe's text waits behind a download.
const [textsInOrder, picturesInOrder] = [createQueue(), createQueue()];

/** Brings every saved or planned recipe onto the device whole, and then its picture. */
export const keepRecipesOffline = () => async (dispatch, getState) => {
  await textsInOrder(() => fetchWhatChanged(dispatch, getState));
  await picturesInOrder(() => {
    const recipes = Object.values(selectKeptRecipes(getState()));
    return keepPictures(recipes.map(({ imageKey }) => imageKey).filter(Boolean));
  });
};
