import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { client } from '../../api/client';
import { createQueue } from '../../api/queue';
import { MAX_PRICE_LOOKUPS } from '../../core/validation/basket.js';

/** The linked supermarket's prices, from which the device estimates. They are never stored. */
export const pricesSlice = createSlice({
  name: 'prices',
  initialState: { retailerId: null, shelves: {}, products: {} },
  reducers: {
    pricesLoaded(state, { payload }) {
      if (state.retailerId !== payload.retailerId) return payload;
      // Prices that haven't moved leave the state as it is, so nothing is estimated again.
      const held = original(state);
      return copyWithStructuralSharing(held, {
        ...held,
        shelves: { ...held.shelves, ...payload.shelves },
        products: { ...held.products, ...payload.products },
      });
    },
  },
});

const inOrder = createQueue();

export const loadPrices = (terms, productIds) => (dispatch) =>
  inOrder(async () => {
    const count = Math.max(1, terms.length, productIds.length);
    for (let from = 0; from < count; from += MAX_PRICE_LOOKUPS) {
      const part = (list) => list.slice(from, from + MAX_PRICE_LOOKUPS);
      const body = { terms: part(terms), productIds: part(productIds) };
      const { data } = await client.post('/prices', body, { shopping: true });
      dispatch(pricesSlice.actions.pricesLoaded(data));
    }
  });
