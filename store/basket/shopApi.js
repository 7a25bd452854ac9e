import { serverApi } from '../serverApi';

// Prices and places go out of date, so nothing here outlives the screen that asked for it.
const list = (request) => ({
  query: (argument) => ({ ...request(argument), shopping: true }),
  transformResponse: ({ items }) => items,
  keepUnusedDataFor: 0,
});

export const { useProductsQuery, useSlotsQuery, useOrderQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    products: build.query(list((q) => ({ url: '/products', params: { q } }))),
    slots: build.query(list(() => ({ url: '/slots' }))),
    order: build.query({ query: (id) => ({ url: `/orders/${id}` }), keepUnusedDataFor: 0 }),
  }),
});
