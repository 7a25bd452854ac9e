import { billOf, NO_DELIVERY_TERMS } from '../spend/bill.js';

// A usual is a product from the extras of recent orders, with its `qty`, whether it is `available`,
// and whether it is `regular` rather than a one-off.

export const isInExtras = (extras, { productId }) =>
  extras.some((extra) => !extra.removed && extra.product?.productId === productId);

/** The usuals that a week without an order still lacks, until the user adds or declines them. */
export const missingUsuals = (usuals, draft) =>
  draft?.usualsAnswered
    ? []
    : usuals.filter(
        (usual) => usual.regular && usual.available && !isInExtras(draft?.extras ?? [], usual),
      );

export const usualsPence = (usuals) => billOf(usuals, null, NO_DELIVERY_TERMS).totalPence;

/** The edits that add some usuals and settle the question. `newId()` names each extra. */
export const addingUsuals = (usuals, newId) => [
  ...usuals.map(({ qty, available, regular, ...product }) => ({ extraId: newId(), product, qty })),
  { usualsAnswered: true },
];
