import { createSelector, createSlice, original, prepareAutoBatched } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { keptDays } from '../plan';

// The device derives lines from items, so that they can include edits the server hasn't seen yet.
const withoutLines = ({ lines, removedLines, coveredLines, ...basket }) => basket;

/** Whatever is unchanged keeps its identity, so that it isn't priced and drawn again. */
function setWeek(state, weekStart, baskets) {
  const held = original(state).weeks[weekStart];
  state.weeks[weekStart] = copyWithStructuralSharing(held, baskets.map(withoutLines));
}

function put(state, basket) {
  const week = [...(original(state).weeks[basket.weekStart] ?? [])];
  const index = week.findIndex(({ id }) => id === basket.id);
  week[index < 0 ? week.length : index] = basket;
  setWeek(state, basket.weekStart, week);
}

/**
 * `weeks` holds each week's baskets as the server last gave them, and `pending` the edits that it
 * has yet to answer. Screens see the second laid over the first, so a roll-back only drops an edit.
 * `crossedOff` holds copies of the lines that the Basket still shows in place.
 */
export const basketsSlice = createSlice({
  name: 'baskets',
  initialState: { viewed: null, weeks: {}, pending: [], crossedOff: [] },
  reducers: {
    weekViewed(state, { payload }) {
      state.viewed = payload;
    },
    weekLoaded(state, { payload: { weekStart, baskets } }) {
      setWeek(state, weekStart, baskets);
    },
    basketLoaded(state, { payload }) {
      put(state, payload);
    },
    editsMade(state, { payload }) {
      state.pending.push(payload);
    },
    editsSettled(state, { payload: { keys, basket } }) {
      state.pending = state.pending.filter(({ key }) => !keys.includes(key));
      if (basket) put(state, basket);
    },
    lineCrossedOff: {
      // Its edit follows at once, and screens need hear only of that.
      prepare: prepareAutoBatched(),
      reducer(state, { payload }) {
        // Lines merge and part, so an earlier copy of these items may be under another id.
        const isOther = ({ itemIds }) => !itemIds.some((id) => payload.itemIds.includes(id));
        state.crossedOff = [...original(state).crossedOff.filter(isOther), payload];
      },
    },
    crossedOffFolded(state) {
      state.crossedOff = [];
    },
  },
});

export const {
  weekViewed,
  weekLoaded,
  basketLoaded,
  editsMade,
  editsSettled,
  lineCrossedOff,
  crossedOffFolded,
} = basketsSlice.actions;

/** What stays on the device, so that recent baskets and their totals can be read offline. */
export const selectKeptBaskets = createSelector(
  [(state) => state.baskets.viewed, (state) => state.baskets.weeks],
  (viewed, weeks) => {
    const { from } = keptDays();
    const kept = Object.entries(weeks).filter(([weekStart]) => weekStart >= from);
    return { viewed, weeks: Object.fromEntries(kept) };
  },
);
