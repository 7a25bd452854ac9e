import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { editDraft } from '../../store/basket/actions';
import { notify, notifyError } from '../notices';
import { useShopFailure } from './useShopFailure';

/**
 * Gives `edit(edits, done?)`, which changes the draft at once and answers whether it could.
 * `done` is a notice to show, with Undo. A roll-back says so, and offers Retry where that may help.
 */
export function useDraftEdit() {
  const dispatch = useDispatch();
  const fail = useShopFailure();

  return useMemo(() => {
    function rolledBack({ unsent, ...error }) {
      const message = `That change was undone. ${error.message}`;
      fail({ ...error, message }, () => edit(unsent.edits, null, unsent.key));
    }

    function edit(edits, done, retryKey) {
      try {
        const { undo, saved } = dispatch(editDraft(edits, retryKey));
        saved.catch(rolledBack);
        if (done) notify(done, { action: { label: 'Undo', onPress: () => edit(undo) } });
        return true;
      } catch (error) {
        notifyError(error);
        return false;
      }
    }

    return edit;
  }, [dispatch, fail]);
}
