import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { matchesChip } from '../../core/recipes.js';
import { selectWeekStart } from '../../store/basket/selectors';
import { selectDefaultServings, selectUser } from '../../store/me';
import { selectPricesVersion } from '../../store/mealPrices';
import { serverApi, useRecipePagesInfiniteQuery } from '../../store/serverApi';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useRefresh } from '../hooks/useRefresh';

const ALWAYS_FRESH = { refetchOnMountOrArgChange: true };

const filtersFor = (search, chips) => ({
  status: 'published',
  q: search || undefined,
  tag: chips.join() || undefined,
});

/** Asks for the page that Home opens with. */
export const prefetchFirstRecipes = () => (dispatch, getState) => {
  const filters = filtersFor('', selectUser(getState())?.dietDefaults ?? []);
  dispatch(serverApi.endpoints.recipePages.initiate(filters, { subscribe: false }));
};

/** The list in order of cost, which is fetched again, as far as it was read, when the week changes. */
function useByCost(filters, wanted) {
  const pricedFor = useSelector(selectWeekStart);
  const servings = useSelector(selectDefaultServings);
  const version = useFocusedSelector(selectPricesVersion);
  const query = useRecipePagesInfiniteQuery(
    wanted ? { ...filters, pricedFor, servings, sort: 'cost' } : skipToken,
    ALWAYS_FRESH,
  );
  const { refetch, isUninitialized } = query;
  useEffect(() => {
    if (version && !isUninitialized) refetch();
  }, [version, isUninitialized, refetch]);
  return query;
}

/**
 * The published recipes that match a search and every chip, a page at a time. Until new ones arrive
 * the list is `outdated`: it holds those of the last that fit the chips, so that typing doesn't make
 * it flash. If sorting by cost fails, the list is the plain one, with a `sortError`.
 */
export function useRecipePages({ search, chips, byCost }) {
  const filters = filtersFor(search, chips);
  const plain = useRecipePagesInfiniteQuery(filters, ALWAYS_FRESH);
  const sorted = useByCost(filters, byCost);
  const query = byCost && sorted.currentData ? sorted : plain;
  const refetch = () => Promise.all([plain.refetch(), !sorted.isUninitialized && sorted.refetch()]);
  useRefresh(refetch);
  const dispatch = useDispatch();
  const refetchWithPrices = () => {
    dispatch(serverApi.util.invalidateTags(['Prices']));
    return refetch();
  };

  const { isFetching, currentData, hasNextPage } = query;
  const pages = (isFetching ? query.data : currentData)?.pages;
  const recipes = pages?.flatMap(({ items }) => items) ?? [];
  const awaitsSort = byCost && query === plain;
  return {
    // A recipe whose price changed between two pages may be on both.
    recipes: [...new Map(recipes.map((recipe) => [recipe.id, recipe])).values()].filter((recipe) =>
      chips.every((chip) => matchesChip(recipe, chip)),
    ),
    catalogueEmpty: Boolean(pages?.[0].catalogueEmpty),
    outdated: !currentData || (awaitsSort && !sorted.error),
    error: isFetching ? undefined : query.error,
    sortError: awaitsSort ? sorted.error : undefined,
    loadingMore: hasNextPage && isFetching,
    loadMore: () => hasNextPage && query.fetchNextPage(),
    refetch: refetchWithPrices,
  };
}
