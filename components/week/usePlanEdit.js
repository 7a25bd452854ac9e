import { useDispatch } from 'react-redux';
import { isTemporary } from '../../api/errors';
import { addPlanEntry, changePlanEntry, removePlanEntry, restorePlanEntry } from '../../store/plan';
import { notify, notifyError } from '../feedback/notices';

/** Changes to the plan that show at once, and say so if they have to be rolled back. */
export function usePlanEdit() {
  const dispatch = useDispatch();

  function attempt(edit, { done, action } = {}) {
    const saved = dispatch(edit);
    if (done) notify(done, { action, reports: saved });
    return saved.catch((error) => {
      const outcome = error.unconfirmed ? 'may not have been' : "wasn't";
      const message = `Your plan ${outcome} changed. ${error.message}`;
      notifyError(
        { ...error, message },
        isTemporary(error) && (() => attempt(edit, { done, action })),
      );
    });
  }

  return {
    /** The options are `done`, a notice to show unless it is rolled back, and its `action`. */
    add: (meal, options) => attempt(addPlanEntry(meal), options),
    change: (meal, fields, options) => attempt(changePlanEntry(meal.id, fields), options),
    remove(meal) {
      const action = { label: 'Undo', onPress: () => attempt(restorePlanEntry(meal.id)) };
      attempt(removePlanEntry(meal.id), { done: `${meal.recipe.title} removed`, action });
    },
  };
}
