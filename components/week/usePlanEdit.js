import { useDispatch } from 'react-redux';
import { isTemporary } from '../../api/errors';
import { addPlanEntry, changePlanEntry, removePlanEntry, restorePlanEntry } from '../../store/plan';
import { notify, notifyError } from '../feedback/notices';

/** Changes to the plan that show at once, and say so if they have to be rolled back. */
export function usePlanEdit() {
  const dispatch = useDispatch();
  const attempt = (action) =>
    dispatch(action).catch((error) => {
      const message = `Your plan wasn't changed. ${error.message}`;
      notifyError({ ...error, message }, isTemporary(error) && (() => attempt(action)));
    });

  return {
    add: (meal) => attempt(addPlanEntry(meal)),
    change: (meal, fields) => attempt(changePlanEntry(meal.id, fields)),
    remove(meal) {
      const action = { label: 'Undo', onPress: () => attempt(restorePlanEntry(meal.id)) };
      notify(`${meal.recipe.title} removed`, { action });
      attempt(removePlanEntry(meal.id));
    },
  };
}
