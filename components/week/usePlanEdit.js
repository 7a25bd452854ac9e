import { nanoid } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { isTemporary } from '../../api/errors';
import { addPlanEntry, changePlanEntry, removePlanEntry } from '../../store/plan';
import { notify, notifyError } from '../notices';

/** Changes to the plan that show at once, and say so if they have to be rolled back. */
export function usePlanEdit() {
  const dispatch = useDispatch();
  const attempt = (action) =>
    dispatch(action).catch((error) => {
      const message = `Your plan wasn't changed. ${error.message}`;
      notifyError({ ...error, message }, isTemporary(error) && (() => attempt(action)));
    });
  const add = ({ recipe, date, servings }) =>
    attempt(addPlanEntry({ recipe, date, servings, key: nanoid() }));

  return {
    add,
    change: (meal, fields) => attempt(changePlanEntry(meal.id, fields)),
    remove(meal) {
      // A withdrawn recipe can't be planned again.
      const undo = meal.recipe.status === 'published' && {
        label: 'Undo',
        onPress: () => add(meal),
      };
      notify(`${meal.recipe.title} removed`, { action: undo || undefined });
      attempt(removePlanEntry(meal.id));
    },
  };
}
