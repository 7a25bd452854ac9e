import { EditRefused } from '../../core/basket/editRefused.js';
import { applyEdits } from '../../core/basket/edits.js';
import { withRightFor } from '../baskets/rightExtras.js';
import { ApiError } from '../errors.js';
import { productsFor } from '../retailers/shelves.js';

/** Edits as they were sent, each with the partner's own `product` in place of its id. */
export async function withProducts(partner, edits) {
  const products = await productsFor(
    partner,
    edits.flatMap(({ productId }) => productId ?? []),
  );
  return edits.map(({ productId, ...edit }) => {
    if (productId && !products.has(productId)) {
      throw new ApiError(422, 'product_unavailable', 'A product in that saving has just sold out');
    }
    return productId === undefined ? edit : { ...edit, product: products.get(productId) ?? null };
  });
}

function applied(contents, edits) {
  try {
    return applyEdits(contents, edits);
  } catch (error) {
    const status = error.code === 'not_found' ? 404 : 422;
    throw error instanceof EditRefused ? new ApiError(status, error.code, error.message) : error;
  }
}

export async function edited(partner, before, edits) {
  const contents = applied(before, edits);
  return { ...contents, extras: await withRightFor(partner, contents) };
}
