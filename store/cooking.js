import { createSlice } from '@reduxjs/toolkit';

const RESUME_WITHIN_MS = 12 * 60 * 60 * 1000;

/**
 * Where the cook is in Cook Mode, so that a restart finds it again. `progress` is null, or
 * `{recipe, servings, index, endsAt, changedAt}`, with each timer's end under its step's number.
 */
export const cookingSlice = createSlice({
  name: 'cooking',
  initialState: { progress: null },
  reducers: {
    cookingChanged: (_state, { payload: progress }) => ({ progress }),
    cookingEnded: () => ({ progress: null }),
  },
});

export const { cookingChanged, cookingEnded } = cookingSlice.actions;

/** The cooking that was cut short, unless it has lain idle for so long that the meal is over. */
export function selectCookingToResume({ cooking: { progress } }) {
  if (!progress) return null;
  const idleSince = Math.max(progress.changedAt, ...Object.values(progress.endsAt));
  return Date.now() - idleSince < RESUME_WITHIN_MS ? progress : null;
}
