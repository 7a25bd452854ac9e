import { serverApi } from '../serverApi';

// Prices and places go out of date, so little here outlives the screen that asked for it.
const list = (request) => ({
  query: (argument) => ({ ...request(argument), shopping: true }),
  transformResponse: ({ items }) => items,
  keepUnusedDataFor: 0,
});

export const {
  useProductsQuery,
  useSlotsQuery,
  useOrderQuery,
  useOrdersInSlotQuery,
  useUsualsQuery,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    products: build.query(list((q) => ({ url: '/products', params: { q } }))),
    slots: build.query(list(() => ({ url: '/slots' }))),
    ordersInSlot: build.query(list((slotId) => ({ url: '/orders', params: { slotId } }))),
    // Its argument only tells one supermarket's and one week's list from another.
    usuals: build.query({ ...list(() => ({ url: '/usuals' })), keepUnusedDataFor: 300 }),
    order: build.query({ query: (id) => ({ url: `/orders/${id}` }), keepUnusedDataFor: 0 }),
  }),
});
