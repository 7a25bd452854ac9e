import { createSlice } from '@reduxjs/toolkit';
import { client, fetchAll } from '../api/client';
import { isTemporary } from '../api/errors';
import { createQueue } from '../api/queue';
import { summaryOf } from './recipes';

function withHeart(saved, { recipe, on }) {
  const others = saved.filter(({ id }) => id !== recipe.id);
  return on ? [recipe, ...others] : others;
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: {
    saved: [], // recipe summaries, newest first, with the unsent hearts applied
    unsent: {}, // by recipe id: the latest {recipe, on} that the server has yet to hear
    loaded: false,
  },
  reducers: {
    heartTapped(state, { payload: heart }) {
      state.saved = withHeart(state.saved, heart);
      state.unsent[heart.recipe.id] = heart;
    },
    heartAnswered(state, { payload: { recipe, on, refused } }) {
      if (state.unsent[recipe.id]?.on !== on) return; // tapped again since
      delete state.unsent[recipe.id];
      if (refused) state.saved = withHeart(state.saved, { recipe, on: !on });
    },
    favouritesLoaded(state, { payload: recipes }) {
      state.saved = Object.values(state.unsent).reduce(withHeart, recipes);
      state.loaded = true;
    },
  },
});

const { heartTapped, heartAnswered, favouritesLoaded } = favouritesSlice.actions;

export const selectFavourites = (state) => state.favourites.saved;
export const selectFavouritesLoaded = (state) => state.favourites.loaded;
export const selectIsFavourite = (state, recipeId) =>
  state.favourites.saved.some(({ id }) => id === recipeId);

const inOrder = createQueue();

/** Sends the waiting hearts, and resolves to the refusal if there was one. */
async function sendHearts(dispatch, getState) {
  let refusal = null;
  for (const heart of Object.values(getState().favourites.unsent)) {
    const method = heart.on ? 'put' : 'delete';
    try {
      await client.request({ method, url: `/favourites/${heart.recipe.id}` });
      dispatch(heartAnswered(heart));
    } catch (error) {
      if (isTemporary(error)) throw error;
      dispatch(heartAnswered({ ...heart, refused: true }));
      refusal = error;
    }
  }
  return refusal;
}

/** Shows at once. Without a connection the heart waits for the next sync; only a refusal rejects. */
export const toggleFavourite = (recipe) => async (dispatch, getState) => {
  const on = !selectIsFavourite(getState(), recipe.id);
  dispatch(heartTapped({ recipe: summaryOf(recipe), on }));
  const refusal = await inOrder(() => sendHearts(dispatch, getState)).catch(() => null);
  if (refusal) throw refusal;
};

export const syncFavourites = () => (dispatch, getState) =>
  inOrder(async () => {
    await sendHearts(dispatch, getState);
    const items = await fetchAll('/favourites');
    dispatch(favouritesLoaded(items.map(({ recipe }) => recipe)));
  });
