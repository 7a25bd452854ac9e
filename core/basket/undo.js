import { groupBy } from '../lists.js';
import { decisionOn, productFor } from './decisions.js';
import { applyEdits } from './edits.js';
import { extraHolding } from './extras.js';
import { MAX_HAND_QTY, quantityOf } from './handQuantity.js';

/** Of a need's decision or an extra, the fields that an edit sets, as they were before it. */
const earlierFields = (before, { product, haveAlready, removed, useExtra }) => ({
  ...(product !== undefined && { product: before.product ?? null }),
  ...(haveAlready !== undefined && { haveAlready: before.haveAlready ?? null }),
  ...((useExtra !== undefined || (haveAlready !== undefined && before.useExtra)) && {
    useExtra: before.useExtra?.id ?? null,
  }),
  ...(removed !== undefined && { removed: Boolean(before.removed) }),
});

/** A quantity was set for some needs together, and goes back to them together. */
function earlierQuantities(needs, decisions) {
  const setTogether = groupBy(needs, (need) => decisionOn(need, decisions).byHand?.needIds.join());
  return [...setTogether].map(([wasSet, some]) => {
    const product = productFor(some[0], decisions);
    const qty =
      wasSet && product ? Math.min(MAX_HAND_QTY, quantityOf(some, decisions, product).qty) : null;
    return { itemIds: some.map((need) => need.id), qty };
  });
}

function undoOne({ needs, decisions, extras, usualsAnswered = false }, edit) {
  if ('usualsAnswered' in edit) return [{ usualsAnswered }];
  if (edit.extraId) {
    return [{ itemIds: [extraHolding(extras, edit.product)?.id ?? edit.extraId], fewer: edit.qty }];
  }
  const isNamed = ({ id }) => edit.itemIds?.includes(id);
  const setsQty = edit.qty !== undefined;
  return [
    ...needs.filter(isNamed).map((need) => ({
      itemIds: [need.id],
      ...earlierFields(decisionOn(need, decisions), edit),
    })),
    ...(setsQty ? earlierQuantities(needs.filter(isNamed), decisions) : []),
    ...extras.filter(isNamed).map((extra) => ({
      itemIds: [extra.id],
      ...earlierFields(extra, edit),
      ...((setsQty || edit.product) && { qty: extra.qty }),
    })),
  ];
}

/** The edits that take back `edits`. They touch only what those did, so they can come after others. */
export function undoFor(contents, edits) {
  const undo = [];
  let now = contents;
  for (const edit of edits) {
    undo.unshift(...undoOne(now, edit));
    now = applyEdits(now, [edit]);
  }
  return undo;
}
