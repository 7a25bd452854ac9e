import { createSelector, createSlice } from '@reduxjs/toolkit';
import { client } from '../api/client';
import { isTemporary } from '../api/errors';
import { compareText } from '../core/lists.js';
import { summaryOf } from './recipes';
import { unansweredEdits } from './unansweredEdits';

function withHeart(saved, { recipe, on }) {
  const others = saved.filter(({ id }) => id !== recipe.id);
  return on ? [recipe, ...others] : others;
}

// An edit is `{recipe, on}`. Of several for one recipe, only the last need be sent.
const hearts = unansweredEdits('favourites', {
  waitsOffline: true,
  nextBatch: (edits) => edits.filter(({ recipe }) => recipe.id === edits[0].recipe.id),
  async send(edits) {
    const { recipe, on } = edits.at(-1);
    await client.request({ method: on ? 'put' : 'delete', url: `/favourites/${recipe.id}` });
  },
});

export const favouritesSlice = createSlice({
  name: 'favourites',
  // `saved` holds recipe summaries, newest first, withdrawn ones included.
  initialState: { saved: [], unanswered: [], loaded: false },
  reducers: {
    favouritesLoaded(state, { payload: recipes }) {
      state.saved = recipes;
      state.loaded = true;
    },
  },
  extraReducers: hearts.reducers({
    onSaved(state, { edits }) {
      state.saved = withHeart(state.saved, edits.at(-1));
    },
  }),
});

const { favouritesLoaded } = favouritesSlice.actions;

export const selectFavourites = createSelector(
  [(state) => state.favourites.saved, hearts.select],
  (saved, unanswered) => unanswered.reduce(withHeart, saved),
);
export const selectFavouritesLoaded = (state) => state.favourites.loaded;
export const selectIsFavourite = (state, recipeId) =>
  selectFavourites(state).some(({ id }) => id === recipeId);

/** The recipes whose heart, on or off, the server has yet to hear of. */
export const selectUnsentHearts = createSelector(
  [(state) => state.favourites.saved, hearts.select],
  (saved, unanswered) =>
    [...new Map(unanswered.map((edit) => [edit.recipe.id, edit])).values()]
      .filter(({ recipe, on }) => on !== saved.some(({ id }) => id === recipe.id))
      .map(({ recipe }) => recipe),
);

/** Shows at once. Without a connection the heart waits for the next sync; only a refusal rejects. */
export const toggleFavourite = (recipe) => async (dispatch, getState) => {
  const on = !selectIsFavourite(getState(), recipe.id);
  await dispatch(hearts.make({ recipe: summaryOf(recipe), on })).catch((error) => {
    if (!isTemporary(error)) throw error;
  });
};

export const syncFavourites = () => (dispatch, getState) =>
  hearts.inOrder(async () => {
    await hearts.sendAll(dispatch, getState);
    const { items, withdrawn = [] } = (await client.get('/favourites')).data;
    const all = [...items, ...withdrawn].sort((a, b) => compareText(b.createdAt, a.createdAt));
    dispatch(favouritesLoaded(all.map(({ recipe }) => recipe)));
  });
