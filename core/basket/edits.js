import { asideFor, decisionOn, isPutAside, productFor, withDecisions } from './decisions.js';
import { EditRefused } from './editRefused.js';
import { addExtra, changeExtra } from './extras.js';
import { handQuantityOf } from './handQuantity.js';
import { mealsById } from './plannedMeals.js';

/** A quantity counts packs of one product, for all the edit's needs that are on it. */
function handQuantityFields(need, needs, decisions, { product, qty }) {
  if (qty === undefined) return {};
  if (qty === null) return { byHand: null, countedProduct: null };
  const productOf = (one) => product ?? productFor(one, decisions);
  const countedProduct = productOf(need);
  if (!countedProduct) {
    throw new EditRefused('no_product', 'Choose a product for this line before its quantity');
  }
  const sharing = needs.filter((one) => productOf(one)?.productId === countedProduct.productId);
  return { byHand: handQuantityOf(qty, sharing, countedProduct), countedProduct };
}

function extraToUse(extras, id) {
  const { product } = extras.find((extra) => extra.id === id) ?? {};
  if (product) return { id, productId: product.productId };
  throw new EditRefused('not_found', 'That extra is no longer in the basket');
}

function decide(needs, { decisions, meals, extras }, edit) {
  const { product, haveAlready, removed, useExtra } = edit;
  const said = {
    ...(product !== undefined && { product }),
    ...(haveAlready !== undefined && { haveAlready, useExtra: null }),
    ...(useExtra !== undefined && { useExtra: useExtra && extraToUse(extras, useExtra) }),
    ...(removed !== undefined && { removed: removed || null }),
  };
  const changed = needs.map((need) => {
    const decision = {
      ...decisionOn(need, decisions),
      ...said,
      ...handQuantityFields(need, needs, decisions, edit),
    };
    if (haveAlready !== undefined)
      decision.fromCupboard = (haveAlready && need.probablyHave) || null;
    if (haveAlready || removed) decision.asideFor = asideFor(need, mealsById(meals));
    if (!isPutAside(decision)) decision.asideFor = null;
    return [need.id, decision];
  });
  return withDecisions(decisions, Object.fromEntries(changed));
}

function changeItems(contents, edit) {
  const isNamed = ({ id }) => edit.itemIds.includes(id);
  const needs = contents.needs.filter(isNamed);
  if (needs.length + contents.extras.filter(isNamed).length < new Set(edit.itemIds).size) {
    throw new EditRefused('not_found', 'That line is no longer in the basket');
  }
  return {
    ...contents,
    decisions: needs.length > 0 ? decide(needs, contents, edit) : contents.decisions,
    extras: contents.extras.map((extra) => (isNamed(extra) ? changeExtra(extra, edit) : extra)),
  };
}

function applyEdit(contents, edit) {
  if (edit.notesRead) return { ...contents, priceChanges: [], orderNotice: null };
  if ('usualsAnswered' in edit) return { ...contents, usualsAnswered: edit.usualsAnswered };
  // How a product differs is said before it is chosen. The server, given only its id, can't know.
  const { difference, ...product } = edit.product ?? {};
  const plain = edit.product ? { ...edit, product } : edit;
  if (edit.itemIds) return changeItems(contents, plain);
  return { ...contents, extras: addExtra(contents.extras, plain) };
}

/**
 * Applies edits to a draft's contents in order, on the phone and on the server alike. Only its
 * decisions, extras and notes change. An edit is one of:
 *
 * - `{extraId, product, qty}`, which adds an extra, or more of one;
 * - `{itemIds}` with any of `product`, `qty`, `haveAlready` and `removed`, where null takes a
 *   decision back. A need also takes `useExtra`, an extra's id, and an extra takes `fewer`;
 * - `{usualsAnswered}`, once the user has added or declined their usuals;
 * - `{notesRead: true}`, which clears the notes on prices and on an earlier order.
 */
export const applyEdits = (contents, edits) => edits.reduce(applyEdit, contents);

/** An edit as the server takes it: the product is named, and its price is left behind. */
export const asSent = ({ product, ...edit }) =>
  product === undefined ? edit : { ...edit, productId: product?.productId ?? null };
