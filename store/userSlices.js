import { createSelector } from '@reduxjs/toolkit';
import { basketsSlice, selectKeptBaskets } from './basket/slice';
import { cookingSlice } from './cooking';
import { favouritesSlice } from './favourites';
import { meSlice } from './me';
import { selectKeptRecipes } from './offlineRecipes';
import { isWithin, keptDays, planSlice, selectPlanLoaded, selectSavedEntries } from './plan';
import { recipesSlice } from './recipes';
import { unsavedFormsSlice } from './unsavedForms';

const selectKeptPlan = createSelector([selectSavedEntries, selectPlanLoaded], (entries, loaded) => {
  const days = keptDays();
  return { entries: entries.filter((entry) => isWithin(days, entry)), loaded };
});

/**
 * The slices that belong to the signed-in user. Each is stored on the device, restored at start
 * and emptied at sign-out. `stored(state)` picks what to store, where that is less than the whole
 * slice; it must return the same object while nothing has changed.
 */
export const USER_SLICES = [
  { slice: meSlice },
  { slice: recipesSlice, stored: selectKeptRecipes },
  { slice: favouritesSlice },
  { slice: planSlice, stored: selectKeptPlan },
  { slice: basketsSlice, stored: selectKeptBaskets },
  { slice: cookingSlice },
  { slice: unsavedFormsSlice },
];
