import { EditRefused } from '../../core/basket/editRefused.js';
import { applyEdits } from '../../core/basket/edits.js';
import { linesOf } from '../../core/basket/lines.js';
import { ApiError, notFound } from '../errors.js';
import { linkedPartner } from '../retailers/links.js';
import { productsFor } from '../retailers/shelves.js';
import { assertPricedBy } from '../slots/reserve.js';
import { assertEditable, findBasket, retrying, saveBasket } from './store.js';

const KEYS_REMEMBERED = 50;

// Callers name products; the prices always come from the partner.
async function withProducts(app, user, record, edits) {
  const ids = edits.map((edit) => edit.productId).filter(Boolean);
  let products;
  if (ids.length > 0) {
    const { partner } = await linkedPartner(app, user);
    assertPricedBy(partner, record);
    products = await productsFor(partner, ids);
  }
  return edits.map(({ productId, ...edit }) => {
    if (productId === undefined) return edit;
    const product = productId && products.get(productId);
    if (product !== undefined) return { ...edit, product };
    throw new ApiError(422, 'product_unavailable', "That product isn't available at the moment");
  });
}

function edited(contents, edits) {
  try {
    return applyEdits(contents, edits);
  } catch (error) {
    if (!(error instanceof EditRefused)) throw error;
    throw new ApiError(error.code === 'not_found' ? 404 : 422, error.code, error.message);
  }
}

/**
 * Applies all of `editsFor(record)` or none, and returns a failed basket to draft. A `key` that the
 * basket has already seen changes nothing, so a request whose reply was lost can be sent again.
 */
export function editBasket(app, user, basketId, editsFor, key) {
  return retrying(async () => {
    const record = await findBasket(app.db, user.id, basketId);
    const { editKeys = [] } = record.contents;
    if (editKeys.includes(key)) return record;
    assertEditable(record);
    const edits = await withProducts(app, user, record, editsFor(record));
    const contents = {
      ...edited(record.contents, edits),
      editKeys: key ? [...editKeys, key].slice(-KEYS_REMEMBERED) : editKeys,
    };
    return saveBasket(app.db, { ...record, status: 'draft', contents });
  });
}

export function editLine(app, user, { id, lineId }, changes) {
  return editBasket(app, user, id, ({ contents }) => {
    const line = linesOf(contents).lines.find(({ itemIds }) => itemIds.includes(lineId));
    if (!line) throw notFound('line');
    return [{ itemIds: line.itemIds, ...changes }];
  });
}
