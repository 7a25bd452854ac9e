import { createSelector } from '@reduxjs/toolkit';
import { undoFor } from '../../core/basket/edits.js';
import { itemFinder } from '../../core/basket/lines.js';
import { selectDraft, selectLine } from './selectors';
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
  const line = selectLine(getState(), lineId);
  const edits = [{ itemIds: line.itemIds, ...FOLDS[fold].change }];
  const undo = undoFor(itemFinder(draft.items)(line), edits);
  dispatch(lineCrossedOff({ ...line, crossedOff: { fold, undo, build: buildOf(draft) } }));
  return edits;
};

/** A copy shows only while its edit stands, so Undo and a roll-back bring the real line back. */
function standingCopies(draft, copies) {
  const itemsOf = itemFinder(draft.items);
  const build = buildOf(draft);
  return copies.filter(
    (line) =>
      line.crossedOff.build === build &&
      itemsOf(line).every((item) => item && FOLDS[line.crossedOff.fold].holds(item)),
  );
}

function inItemOrder(lines, items) {
  const places = new Map(items.map(({ id }, place) => [id, place]));
  return lines.sort((a, b) => places.get(a.id) - places.get(b.id));
}

/** The draft's lines as the Basket shows them: `main`, then one list for each folded group. */
export const selectShownLines = createSelector(
  [selectDraft, (state) => state.baskets.crossedOff],
  (draft, crossedOff) => {
    if (!draft) return null;
    const copies = standingCopies(draft, Object.values(crossedOff));
    const inPlace = new Set(copies.flatMap((line) => line.itemIds));
    const isFolded = (line) => line.itemIds.some((id) => !inPlace.has(id));
    const toBuy = draft.lines.filter((line) => !line.haveAlready);
    return {
      main: inItemOrder([...toBuy, ...copies], draft.items),
      have: draft.lines.filter((line) => line.haveAlready && isFolded(line)),
      removed: draft.removedLines.filter(isFolded),
      ordered: draft.coveredLines,
    };
  },
);
