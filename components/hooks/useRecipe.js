import { useDispatch, useSelector } from 'react-redux';
import { loadRecipe, selectRecipe } from '../../store/recipes';
import { useRefresh } from './useRefresh';
import { useTask } from './useTask';

/** A whole recipe: the held copy at once, refreshed when the server can be reached. */
export function useRecipe(recipeId) {
  const dispatch = useDispatch();
  const recipe = useSelector((state) => selectRecipe(state, recipeId));
  const load = useTask(() => dispatch(loadRecipe(recipeId)));
  useRefresh(load.run);
  return { recipe, error: load.error, retry: load.run };
}
