/**
 * A basket stores items, and its lines are derived from them. An item is one search term's need
 * for the week, or one extra, together with what the user decided about it:
 *
 * - `product`, and `picked` when the user chose it;
 * - `handQty`, a quantity set by hand, or null while packs are counted;
 * - `have`, the user's word on "already have", or null while the recipes' pantry flags decide;
 * - `removed`;
 * - `baseline`, the amounts when it was last put aside, to tell whether the need has grown;
 * - `recipeIds`, the recipes that it was last needed for;
 * - `outstanding`, the part of the need (0 to 1) that earlier orders don't cover.
 *
 * Keeping decisions on items lets lines merge and part again without losing any of them.
 */
const UNDECIDED = { picked: false, handQty: null, have: null, removed: false };

export const newNeedItem = (need) => ({
  id: `need-${need.term.replace(/ /g, '-')}`,
  ...UNDECIDED,
  product: null,
  baseline: need.amounts,
  ...need,
});

export const newExtraItem = (id, product, qty) => ({
  ...UNDECIDED,
  id,
  term: null,
  name: product.productName,
  product,
  handQty: qty,
  pantry: false,
  diet: null,
  uses: [],
  amounts: [],
  baseline: [],
  outstanding: 1,
});

export const isExtra = (item) => item.term === null;

/** A need that left the plan. It is kept, unseen, so that its decisions return with the meal. */
export const isDormant = (item) => !isExtra(item) && item.uses.length === 0;

/** Whether a rebuild keeps the item's product. A quantity set by hand counts packs of that one. */
export const isPinned = (item) => item.picked || item.handQty !== null;

export const pinnedProductIds = (items) => [
  ...new Set(items.filter((i) => i.product && isPinned(i)).map((item) => item.product.productId)),
];

export const withoutProduct = (item) => ({
  ...item,
  product: null,
  picked: false,
  handQty: isExtra(item) ? item.handQty : null,
});
