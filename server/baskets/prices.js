import { isDeepStrictEqual } from 'node:util';
import { mergeChanges, productsIn, reprice } from '../../core/basket/reprice.js';
import { currentProducts } from '../retailers/currentProducts.js';
import { forgetShelves, shelvesFor } from '../retailers/shelves.js';
import { withContents } from './store.js';

/** What core's `buildContents` needs from a partner. */
export const pricesFrom = async (partner, terms) => ({
  retailerId: partner.id,
  deliveryTerms: partner.deliveryTerms,
  shelves: await shelvesFor(partner, terms),
});

/**
 * A draft at its partner's current prices and terms, unsaved, with the `changes` that the user would
 * notice. If nothing at all has moved, `record` is the very one that was given.
 */
export async function repriced(partner, record) {
  const stored = productsIn(record.contents);
  const current = await currentProducts(partner, stored);
  const { deliveryTerms } = partner;
  const hasMoved = ({ productId, unitPricePence }) => {
    const now = current.get(productId);
    return now?.productId !== productId || now.unitPricePence !== unitPricePence;
  };
  const productsMoved = stored.some(hasMoved);
  if (!productsMoved && isDeepStrictEqual(deliveryTerms, record.contents.deliveryTerms)) {
    return { record, changes: [] };
  }
  if (productsMoved) forgetShelves(partner);
  const { contents, changes } = reprice(record.contents, current, partner.id);
  return { record: withContents(record, { ...contents, deliveryTerms }), changes };
}

/** A changed draft, with its changes kept on it as a note. */
export const withNote = ({ record, changes }) =>
  changes.length === 0
    ? record
    : withContents(record, { priceChanges: mergeChanges(record.contents.priceChanges, changes) });
