import { EditRefused } from './editRefused.js';
import { MAX_HAND_QTY, qtyInOtherPacks } from './handQuantity.js';

// An extra is a grocery that no recipe asked for: `{id, name, product, qty, haveAlready, removed}`.
// One whose product has sold out, or been exchanged at another shop, also has its `original`,
// `{retailerId, product, qty}`, so that it can have that back.

export const MAX_EXTRAS = 200;
const REMOVED_EXTRAS_KEPT = 50;

/** The extra that more of a product would be added to. */
export const extraHolding = (extras, { productId }) =>
  extras.find((one) => one.product?.productId === productId && !one.removed && !one.haveAlready);

export function addExtra(extras, { extraId, product, qty }) {
  const held = extraHolding(extras, product);
  if (held) {
    if (held.qty + qty > MAX_HAND_QTY) {
      throw new EditRefused('too_many', `A line can hold at most ${MAX_HAND_QTY} packs`);
    }
    return extras.map((one) => (one === held ? changeExtra(one, { qty: one.qty + qty }) : one));
  }
  if (extras.filter((extra) => !extra.removed).length >= MAX_EXTRAS) {
    throw new EditRefused('too_many', `A basket can hold at most ${MAX_EXTRAS} extras`);
  }
  if (extras.some((extra) => extra.id === extraId)) {
    throw new EditRefused('duplicate_line', 'That line is already in the basket');
  }
  const forgotten = extras.filter((extra) => extra.removed).slice(0, -REMOVED_EXTRAS_KEPT);
  return [
    ...extras.filter((extra) => !forgotten.includes(extra)),
    { id: extraId, name: product.productName, product, qty, haveAlready: false, removed: false },
  ];
}

/** The extras of two baskets that become one: a line for each product, and no id twice. */
export function joinExtras(kept, others) {
  const extras = [...kept];
  for (const other of others) {
    const isBought = other.product && !other.removed && !other.haveAlready;
    const held = isBought && extraHolding(extras, other.product);
    if (held && held.qty + other.qty <= MAX_HAND_QTY) {
      extras[extras.indexOf(held)] = changeExtra(held, { qty: held.qty + other.qty });
      continue;
    }
    let { id } = other;
    for (let count = 1; extras.some((one) => one.id === id); count += 1) id = `joined-${count}`;
    extras.push({ ...other, id });
  }
  return extras;
}

export function changeExtra(extra, { product, qty, fewer, haveAlready, removed }) {
  const next = { ...extra };
  if (product !== undefined) {
    next.product = product;
    delete next.rightFor;
    if (product) next.name = product.productName;
    if (product && extra.product) next.qty = qtyInOtherPacks(extra.qty, extra.product, product);
    if (product) delete next.original;
  }
  if (qty !== undefined) next.qty = qty ?? 1;
  if (fewer >= next.qty) next.removed = true;
  else if (fewer) next.qty -= fewer;
  if (next.original && next.qty !== extra.qty) next.original = { ...next.original, qty: next.qty };
  if (haveAlready !== undefined) next.haveAlready = Boolean(haveAlready);
  if (removed !== undefined) next.removed = removed;
  return next;
}

/** What the user first chose for an extra that is now in a basket of `retailerId`, if that is known. */
export const originalOf = ({ original, product, qty }, retailerId) =>
  original ?? (product && { retailerId, product, qty });
