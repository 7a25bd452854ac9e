import { applyEdits } from '../basket/edits.js';
import { linesOf, sharingKey } from '../basket/lines.js';
import { billOf } from './bill.js';

// `figures` is a draft or an estimate from `summarise`.

/** The lines after edits. Only a line that a need left or joined can differ, so only those are recounted. */
export function linesAfter(figures, edits) {
  const after = applyEdits(figures, edits);
  const named = new Set(edits.flatMap((edit) => edit.itemIds ?? []));
  const keys = new Set(
    figures.needs
      // A need that is taken from an extra is bought again if that extra no longer covers it.
      .filter((need) => named.has(need.id) || after.decisions[need.id]?.useExtra)
      .flatMap((need) => [sharingKey(need, figures.decisions), sharingKey(need, after.decisions)]),
  );
  const needs = figures.needs.filter((need) => keys.has(sharingKey(need, after.decisions)));
  const recounted = new Set(needs.map((need) => need.id));
  return [
    ...figures.lines.filter((line) => line.kind === 'need' && !recounted.has(line.id)),
    ...linesOf({ ...after, needs }).lines,
  ];
}

/** The bill with other `lines`, or in another `slot`, less the bill as it stands. */
export const changeTo = (figures, { lines = figures.lines, slot = figures.slot }) =>
  billOf(lines, slot, figures.deliveryTerms).totalPence - figures.totalPence;

/** The real change in the total that edits would make. */
export const changeFrom = (figures, edits) =>
  changeTo(figures, { lines: linesAfter(figures, edits) });

/** The change in the total from adding a product as an extra. */
export const changeOfAdding = (figures, product, qty = 1) =>
  changeTo(figures, { lines: [...figures.lines, { ...product, qty }] });
