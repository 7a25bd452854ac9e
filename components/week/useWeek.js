import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { syncWeek } from '../../store/basket/actions';
import { selectDraft, selectWeekStart } from '../../store/basket/selectors';
import { syncMe } from '../../store/me';
import { syncPlan } from '../../store/plan';
import { onResume } from '../hooks/useRefresh';

const selectHoldEnd = (state) => selectDraft(state)?.slot?.holdExpiresAt;
const HOLD_CHECK_MS = 5000;
const RETRY_MS = 5000;

/**
 * Keeps the week in view fresh while a screen shows it: its plan, its baskets and the limit, any
 * of which may have changed on another device. `error` is why the last refresh failed; it tries again.
 */
export function useWeek() {
  const dispatch = useDispatch();
  const store = useStore();
  const weekStart = useSelector(selectWeekStart);
  const [failure, setFailure] = useState(null);

  const refresh = useCallback(() => {
    dispatch(syncMe()).catch(() => {});
    Promise.all([dispatch(syncWeek(weekStart)), dispatch(syncPlan(weekStart))]).then(
      () => setFailure(null),
      (error) => setFailure({ error, weekStart }),
    );
  }, [dispatch, weekStart]);

  useFocusEffect(
    useCallback(() => {
      refresh();
      const stopResuming = onResume(refresh);
      // When a slot's hold runs out, the server takes the slot and its price off the basket.
      const holdWatch = setInterval(() => {
        if (Date.parse(selectHoldEnd(store.getState())) <= Date.now()) refresh();
      }, HOLD_CHECK_MS);
      return () => {
        stopResuming();
        clearInterval(holdWatch);
      };
    }, [refresh, store]),
  );

  const error = failure?.weekStart === weekStart ? failure.error : null;
  useFocusEffect(
    useCallback(() => {
      const timer = error && setTimeout(refresh, RETRY_MS);
      return () => clearTimeout(timer);
    }, [error, refresh]),
  );

  return { weekStart, refresh, error };
}
