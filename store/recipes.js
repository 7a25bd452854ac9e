import { createSlice } from '@reduxjs/toolkit';
import { client } from '../api/client';

/** Whole recipes by id. */
export const recipesSlice = createSlice({
  name: 'recipes',
  initialState: {},
  reducers: {
    recipeLoaded(state, { payload: recipe }) {
      state[recipe.id] = recipe;
    },
    recipeWithdrawn(state, { payload: id }) {
      if (state[id]) state[id].status = 'withdrawn';
    },
  },
});

export const { recipeLoaded, recipeWithdrawn } = recipesSlice.actions;

export const selectRecipe = (state, id) => state.recipes[id];

export const summaryOf = ({ ingredients, steps, ...summary }) => summary;

/** Fetches a whole recipe. A failure leaves the held copy readable. */
export const loadRecipe = (id) => async (dispatch) => {
  try {
    const { data } = await client.get(`/recipes/${id}`);
    dispatch(recipeLoaded(data));
  } catch (error) {
    if (error.status === 404) dispatch(recipeWithdrawn(id));
    throw error;
  }
};
