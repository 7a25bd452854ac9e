import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { today, weekdayOf } from '../../core/calendar.js';
import { keptDays } from '../plan';
import { draftEdits } from './draftEdits';

/** The device works out a draft's lines and bill itself, so that they include unanswered edits. */
function asHeld(basket) {
  if (!basket.open) return basket;
  const { lines, removedLines, coveredLines, bill, slot, ...draft } = basket;
  return { ...draft, slot: slot && { ...slot, pricePence: slot.basePence ?? slot.pricePence } };
}

/** Whatever is unchanged keeps its identity, so that it isn't priced and drawn again. */
function setWeek(state, weekStart, baskets) {
  const held = original(state).weeks[weekStart];
  state.weeks[weekStart] = copyWithStructuralSharing(held, baskets.map(asHeld));
}

/** A reply to an edit may hold only the fields that can have changed. */
function put(state, basket) {
  const week = [...(original(state).weeks[basket.weekStart] ?? [])];
  const index = week.findIndex(({ id }) => id === basket.id);
  if (index < 0) week.push(basket);
  else week[index] = basket.meals ? basket : { ...week[index], ...basket };
  setWeek(state, basket.weekStart, week);
}

/**
 * `openedOn` is the day that the user came to the app, which stays so past midnight, and `soughtDate`
 * the day that they went to find a meal for.
 * `weeks` holds each week's baskets as the server last gave them, and `households` what earlier
 * orders bring to each. `crossedOff` has the ids of the items that the Basket still shows in place.
 */
export const basketsSlice = createSlice({
  name: 'baskets',
  initialState: () => ({
    openedOn: today(),
    viewed: null,
    soughtDate: null,
    weeks: {},
    households: {},
    unanswered: [],
    crossedOff: [],
  }),
  reducers: {
    appReopened(state, { payload: date }) {
      state.openedOn = date;
    },
    weekViewed(state, { payload: weekStart }) {
      state.viewed = { weekStart, on: state.openedOn };
    },
    mealSought(state, { payload: date }) {
      state.soughtDate = date;
    },
    weekLoaded(state, { payload: { weekStart, baskets, household } }) {
      setWeek(state, weekStart, baskets);
      // Weeks that start on another day are from before the user changed it.
      for (const other of Object.keys(state.weeks)) {
        if (weekdayOf(other) !== weekdayOf(weekStart)) delete state.weeks[other];
      }
      const held = original(state).households[weekStart];
      state.households[weekStart] = copyWithStructuralSharing(held, household);
    },
    basketLoaded(state, { payload }) {
      put(state, payload);
    },
    crossedOffFolded(state) {
      if (state.crossedOff.length > 0) state.crossedOff = [];
    },
  },
  extraReducers: draftEdits.reducers({
    onMade(state, { edits, crossesOff }) {
      if (crossesOff) state.crossedOff.push(...edits.flatMap((edit) => edit.itemIds));
    },
    onSaved: (state, { reply }) => put(state, reply),
  }),
});

export const { appReopened, mealSought, weekViewed, weekLoaded, basketLoaded, crossedOffFolded } =
  basketsSlice.actions;

/** What stays on the device, so that recent baskets and their totals can be read offline. */
export const selectKeptBaskets = createSelector(
  [(state) => state.baskets.viewed, (state) => state.baskets.weeks],
  (viewed, weeks) => {
    const { from } = keptDays();
    const kept = Object.entries(weeks).filter(([weekStart]) => weekStart >= from);
    return { viewed, weeks: Object.fromEntries(kept) };
  },
);
