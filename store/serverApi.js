import { createApi } from '@reduxjs/toolkit/query/react';
import { client } from '../api/client';

/** Lists that are shown from the server and not kept offline. A `query` is an axios request. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: (request) =>
    client.request(request).then(
      ({ data }) => ({ data }),
      (error) => ({ error }),
    ),
  tagTypes: ['Prices', 'Recipes'],
  endpoints: (build) => ({
    /** Takes the query string of `GET /recipes`, less the cursor. */
    recipePages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/recipes',
        params: { limit: 20, ...queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ['Recipes'],
    }),
    retailers: build.query({
      query: (postcode) => ({ url: '/retailers', params: { postcode } }),
      transformResponse: ({ items }) => items,
    }),
  }),
});

export const { useRecipePagesInfiniteQuery, useRetailersQuery } = serverApi;
