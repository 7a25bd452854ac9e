import { serverApi } from './serverApi';

const saveTo =
  (collection) =>
  ({ id, key, ...data }) =>
    id
      ? { method: 'PUT', url: `${collection}/${id}`, data }
      : { method: 'POST', url: collection, data, headers: { 'Idempotency-Key': key } };

// A form starts from the server's newest copy, never from a cached one.
const freshCopyFrom = (collection) => ({
  query: (id) => ({ url: `${collection}/${id}` }),
  keepUnusedDataFor: 0,
});

const moveRecipe = (move) => ({
  query: (id) => ({ method: 'POST', url: `/recipes/${id}/${move}` }),
  invalidatesTags: ['Recipes'],
});

/** The editor's calls. Each change reloads the lists that it touches, Home's among them. */
export const editorApi = serverApi.enhanceEndpoints({ addTagTypes: ['Chefs'] }).injectEndpoints({
  endpoints: (build) => ({
    chefs: build.query({
      query: () => ({ url: '/chefs' }),
      transformResponse: ({ items }) => items,
      providesTags: ['Chefs'],
    }),
    chefToEdit: build.query(freshCopyFrom('/chefs')),
    saveChef: build.mutation({ query: saveTo('/chefs'), invalidatesTags: ['Chefs', 'Recipes'] }),
    deleteChef: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/chefs/${id}` }),
      invalidatesTags: ['Chefs'],
    }),
    recipeToEdit: build.query(freshCopyFrom('/recipes')),
    saveRecipe: build.mutation({ query: saveTo('/recipes'), invalidatesTags: ['Recipes'] }),
    publishRecipe: build.mutation(moveRecipe('publish')),
    withdrawRecipe: build.mutation(moveRecipe('withdraw')),
  }),
});

export const {
  useChefsQuery,
  useChefToEditQuery,
  useLazyChefToEditQuery,
  useSaveChefMutation,
  useDeleteChefMutation,
  useRecipeToEditQuery,
  useLazyRecipeToEditQuery,
  useSaveRecipeMutation,
  usePublishRecipeMutation,
  useWithdrawRecipeMutation,
} = editorApi;
