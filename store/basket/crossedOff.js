import { createSelector } from '@reduxjs/toolkit';
import { selectDraft } from './selectors';

/**
 * The draft's lines as the Basket shows them: `main`, then one list for each folded group. A line
 * marked "Have it" or "Remove" stays in `main` for now, crossed off, so nothing slides under the finger.
 */
export const selectShownLines = createSelector(
  [selectDraft, (state) => state.baskets.crossedOff],
  (draft, crossedOff) => {
    if (!draft) return null;
    const places = new Map([...draft.needs, ...draft.extras].map(({ id }, place) => [id, place]));
    const isFolded = (line) =>
      (line.haveAlready || line.removed) && !line.itemIds.some((id) => crossedOff.includes(id));
    return {
      main: [...draft.lines, ...draft.removedLines]
        .filter((line) => !isFolded(line))
        .sort((a, b) => places.get(a.id) - places.get(b.id)),
      have: draft.lines.filter(isFolded),
      removed: draft.removedLines.filter(isFolded),
      ordered: draft.coveredLines,
    };
  },
);
