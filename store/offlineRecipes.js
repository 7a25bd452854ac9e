import { createSelector } from '@reduxjs/toolkit';
import { isTemporary } from '../api/errors';
import { keepPictures } from '../api/pictures';
import { createQueue } from '../api/queue';
import { selectFavourites } from './favourites';
import { selectSavedEntries } from './plan';
import { loadRecipe, recipeWithdrawn, selectRecipe } from './recipes';

/** The newest summary of each recipe that is saved or planned. */
export const selectKeptSummaries = createSelector(
  [selectFavourites, selectSavedEntries],
  (favourites, entries) => {
    const oldestFirst = [...favourites, ...entries.map(({ recipe }) => recipe)].sort((a, b) =>
      a.updatedAt.localeCompare(b.updatedAt),
    );
    return [...new Map(oldestFirst.map((summary) => [summary.id, summary])).values()];
  },
);

/** The part of the `recipes` slice that stays on the device. */
export const selectKeptRecipes = createSelector(
  [selectKeptSummaries, (state) => state.recipes],
  (summaries, recipes) =>
    Object.fromEntries(
      summaries.filter(({ id }) => recipes[id]).map(({ id }) => [id, recipes[id]]),
    ),
);

async function fetchWhatChanged(dispatch, getState) {
  for (const summary of selectKeptSummaries(getState())) {
    const held = selectRecipe(getState(), summary.id);
    if (held && held.updatedAt >= summary.updatedAt) continue;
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

const inOrder = createQueue();

/** Brings every saved or planned recipe onto the device whole, with its picture. */
export const keepRecipesOffline = () => (dispatch, getState) =>
  inOrder(async () => {
    await fetchWhatChanged(dispatch, getState);
    const recipes = Object.values(selectKeptRecipes(getState()));
    await keepPictures(recipes.map(({ imageKey }) => imageKey).filter(Boolean));
  });
