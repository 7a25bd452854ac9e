import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { MAX_PRICE_LOOKUPS } from '../../core/basket/needs.js';
import { serverApi } from '../serverApi';

const KEPT_SECONDS = 300;

const merged = (replies) => ({
  ...replies.at(-1),
  shelves: Object.assign({}, ...replies.map((reply) => reply.shelves)),
});

export const { usePricesQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{retailerId, terms}`. Prices are never stored on the device. */
    prices: build.query({
      async queryFn({ terms }, _api, _options, request) {
        const replies = [];
        for (let from = 0; from === 0 || from < terms.length; from += MAX_PRICE_LOOKUPS) {
          const data = { terms: terms.slice(from, from + MAX_PRICE_LOOKUPS) };
          const reply = await request({ method: 'post', url: '/prices', data, shopping: true });
          if (reply.error) return reply;
          replies.push(reply.data);
        }
        return { data: merged(replies) };
      },
      providesTags: ['Prices'],
      keepUnusedDataFor: KEPT_SECONDS,
    }),
  }),
});

const selectReplies = createSelector(
  [(state) => state[serverApi.reducerPath].queries],
  (queries) =>
    Object.values(queries)
      .filter(({ endpointName, data }) => endpointName === 'prices' && data)
      .sort((a, b) => a.fulfilledTimeStamp - b.fulfilledTimeStamp)
      .map(({ data }) => data),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/**
 * `(state, retailerId)`: all the prices held for a supermarket, or null. Each reply adds to the others,
 * so a change of plan can be priced before its own has arrived.
 */
export const selectPricesAt = createSelector(
  [selectReplies, (_state, retailerId) => retailerId],
  (replies, retailerId) => {
    const theirs = replies.filter((reply) => reply.retailerId === retailerId);
    return theirs.length > 0 ? merged(theirs) : null;
  },
);
