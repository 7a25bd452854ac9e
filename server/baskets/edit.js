import { EditRefused } from '../../core/basket/editRefused.js';
import { applyEdits } from '../../core/basket/edits.js';
import { linesOf } from '../../core/basket/lines.js';
import { ApiError, notFound } from '../errors.js';
import { giveWay } from '../http/turns.js';
import { linkedPartner } from '../retailers/links.js';
import { productsFor } from '../retailers/shelves.js';
import { assertPricedBy } from '../slots/reserve.js';
import { withRightFor } from './rightExtras.js';
import { assertEditable, findBasket, retrying, saveBasket } from './store.js';

const KEYS_REMEMBERED = 50;

// Callers name products; the prices always come from the partner.
export async function withProducts(partner, edits) {
  const products =
    partner && (await productsFor(partner, edits.map((edit) => edit.productId).filter(Boolean)));
  return edits.map(({ productId, ...edit }) => {
    if (productId === undefined) return edit;
    const product = productId && products.get(productId);
    if (product !== undefined) return { ...edit, product };
    throw new ApiError(422, 'product_unavailable', "That product isn't available at the moment");
  });
}

/** A draft's contents after edits that have their products. */
async function applied(before, edits) {
  let contents = before;
  try {
    for (const edit of edits) {
      await giveWay();
      contents = applyEdits(contents, [edit]);
    }
    return contents;
  } catch (error) {
    if (!(error instanceof EditRefused)) throw error;
    throw new ApiError(error.code === 'not_found' ? 404 : 422, error.code, error.message);
  }
}

/** As `applied`, for edits that may bring in products of `partner`. */
export async function appliedAt(partner, before, edits) {
  const contents = await applied(before, edits);
  return { ...contents, extras: await withRightFor(partner, contents) };
}

async function edited(app, user, record, edits) {
  if (!edits.some((edit) => edit.productId))
    return applied(record.contents, await withProducts(null, edits));
  const { partner } = await linkedPartner(app, user);
  assertPricedBy(partner, record);
  return appliedAt(partner, record.contents, await withProducts(partner, edits));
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
    const contents = {
      ...(await edited(app, user, record, editsFor(record))),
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
