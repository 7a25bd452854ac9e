import { isExtra, newExtraItem } from './items.js';

export const MAX_HAND_QTY = 99;
export const MAX_EXTRAS = 200;
const REMOVED_EXTRAS_KEPT = 50;

/** An edit that can't be made. Its message is fit to show. */
export class EditRefused extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

function addExtra(items, { extraId, product, qty }) {
  const extras = items.filter((item) => isExtra(item) && !item.removed);
  const twin = extras.find((item) => item.product?.productId === product.productId && !item.have);
  if (twin) {
    const handQty = twin.handQty + qty;
    if (handQty > MAX_HAND_QTY) {
      throw new EditRefused('too_many', `A line can hold at most ${MAX_HAND_QTY} packs`);
    }
    return items.map((item) => (item === twin ? { ...twin, product, handQty } : item));
  }
  if (extras.length >= MAX_EXTRAS) {
    throw new EditRefused('too_many', `A basket can hold at most ${MAX_EXTRAS} extras`);
  }
  if (items.some((item) => item.id === extraId)) {
    throw new EditRefused('duplicate_line', 'That line is already in the basket');
  }
  // Removed extras are kept only for Undo, so the oldest can go.
  const forgotten = items.filter((i) => isExtra(i) && i.removed).slice(0, -REMOVED_EXTRAS_KEPT);
  return [...items.filter((i) => !forgotten.includes(i)), newExtraItem(extraId, product, qty)];
}

function changed(item, { product, picked = true, qty, haveAlready, removed, undoing }) {
  const next = { ...item };
  if (product !== undefined) {
    next.product = product;
    next.picked = picked && product !== null;
    if (isExtra(item)) next.name = product?.productName ?? item.name;
    else next.handQty = null;
  }
  if (qty !== undefined) {
    if (qty !== null && !next.product && !isExtra(item)) {
      throw new EditRefused('no_product', 'Choose a product for this line before its quantity');
    }
    next.handQty = isExtra(item) ? (qty ?? 1) : qty;
  }
  if (haveAlready !== undefined) next.have = haveAlready;
  if (removed !== undefined) next.removed = removed;
  if ((haveAlready || removed) && !undoing) next.baseline = item.amounts;
  return next;
}

function changeItems(items, edit) {
  if (!edit.itemIds.every((id) => items.some((item) => item.id === id))) {
    throw new EditRefused('not_found', 'That line is no longer in the basket');
  }
  return items.map((item) => (edit.itemIds.includes(item.id) ? changed(item, edit) : item));
}

/**
 * Applies edits in order, on the phone and on the server alike. Untouched items keep their identity.
 * An edit is `{extraId, product, qty}`, which adds an extra, or `{itemIds}` with any of `product`,
 * `qty` (null to count packs again), `haveAlready` and `removed`.
 */
export const applyEdits = (items, edits) =>
  edits.reduce((now, edit) => (edit.itemIds ? changeItems(now, edit) : addExtra(now, edit)), items);

function undoOne(before, after) {
  if (!before) return { itemIds: [after.id], removed: true };
  const swapped =
    before.product?.productId !== after.product?.productId || before.picked !== after.picked;
  return {
    itemIds: [after.id],
    undoing: true,
    ...(swapped && { product: before.product, picked: before.picked }),
    ...((swapped || before.handQty !== after.handQty) && { qty: before.handQty }),
    ...(before.have !== after.have && { haveAlready: before.have }),
    ...(before.removed !== after.removed && { removed: before.removed }),
  };
}

/** The edits that take back `edits`, touching only what those changed. */
export function undoFor(items, edits) {
  const before = new Map(items.map((item) => [item.id, item]));
  return applyEdits(items, edits)
    .filter((item) => item !== before.get(item.id))
    .map((item) => undoOne(before.get(item.id), item));
}

/** An edit as the server takes it: the product is named, and its price is left behind. */
export const asSent = ({ product, ...edit }) =>
  product === undefined ? edit : { ...edit, productId: product?.productId ?? null };
