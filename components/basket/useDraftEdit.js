import { useMemo } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { editDraft } from '../../store/basket/actions';
import { selectWeekStart } from '../../store/basket/selectors';
import { notify, notifyError } from '../feedback/notices';
import { useShopFailure } from './useShopFailure';

/**
 * Gives `edit(edits, options?)`, which changes the draft at once and answers whether it could.
 * The option `done` is a notice to show, with Undo; the others are `editDraft`'s. A roll-back says
 * so, and offers Retry where that may help.
 */
export function useDraftEdit() {
  const dispatch = useDispatch();
  const store = useStore();
  const fail = useShopFailure();

  return useMemo(() => {
    function edit(weekStart, edits, { done, ...options } = {}) {
      function rolledBack({ unsent, ...error }) {
        const outcome = error.unconfirmed ? 'may not have been saved' : 'was undone';
        const message = `That change ${outcome}. ${error.message}`;
        fail({ ...error, message }, () => edit(weekStart, unsent.edits, { retryKey: unsent.key }));
      }
      try {
        const { undo, saved } = dispatch(editDraft(weekStart, edits, options));
        const action = { label: 'Undo', onPress: () => edit(weekStart, undo) };
        saved.catch(rolledBack);
        if (done) notify(done, { action, reports: saved });
        return true;
      } catch (error) {
        notifyError(error);
        return false;
      }
    }

    return (edits, options) => edit(selectWeekStart(store.getState()), edits, options);
  }, [dispatch, fail, store]);
}
