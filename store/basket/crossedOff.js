import { createSelector } from '@reduxjs/toolkit';
import { undoFor } from '../../core/basket/edits.js';
import { selectDraft } from './selectors';
import { lineCrossedOff } from './slice';

// A line marked "Have it" or "Remove" stays where it is for now, crossed off and with its own Undo.
// Nothing slides under the finger, and nothing but that line and the spend bar is drawn again.

const FOLDS = {
  have: { change: { haveAlready: true }, holds: (item) => item.have === true && !item.removed },
  removed: { change: { removed: true }, holds: (item) => item.removed },
};

// A rebuild changes what lines say, so copies made before it are of no use.
const buildOf = ({ id, retailerId, planKey }) => `${id} ${retailerId} ${planKey}`;

/** Keeps a copy of the line to show in its place, and answers with the edits that cross it off. */
export const crossOff = (lineId, fold) => (dispatch, getState) => {
  const draft = selectDraft(getState());
  const line = draft.lines.find(({ id }) => id === lineId);
  const items = draft.items.filter(({ id }) => line.itemIds.includes(id));
  const edits = [{ itemIds: line.itemIds, ...FOLDS[fold].change }];
  const crossedOff = { fold, undo: undoFor(items, edits), build: buildOf(draft) };
  dispatch(lineCrossedOff({ ...line, crossedOff }));
  return edits;
};

/** The draft's lines as the Basket shows them: `main`, then one list for each folded group. */
export const selectShownLines = createSelector(
  [selectDraft, (state) => state.baskets.crossedOff],
  (draft, crossedOff) => {
    if (!draft) return null;
    const places = new Map();
    draft.items.forEach(({ id }, place) => places.set(id, place));
    const latestBuild = buildOf(draft);
    // A copy shows only while its edit stands, so Undo and a roll-back bring the real line back.
    const copies = crossedOff.filter(
      ({ itemIds, crossedOff: { fold, build } }) =>
        build === latestBuild &&
        itemIds.every((id) => places.has(id) && FOLDS[fold].holds(draft.items[places.get(id)])),
    );
    const inPlace = new Set(copies.flatMap((line) => line.itemIds));
    const isFolded = (line) => line.itemIds.some((id) => !inPlace.has(id));
    const toBuy = draft.lines.filter((line) => !line.haveAlready);
    return {
      main: [...toBuy, ...copies].sort((a, b) => places.get(a.id) - places.get(b.id)),
      have: draft.lines.filter((line) => line.haveAlready && isFolded(line)),
      removed: draft.removedLines.filter(isFolded),
      ordered: draft.coveredLines,
    };
  },
);
