import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { onConnectivityChange } from '../../api/connectivity';
import { onCatchUp } from '../../api/lostReplies';

/**
 * Calls `listener` when the app returns to the foreground, reconnects, or reaches the server after
 * a change that it never confirmed. Returns the function that stops it.
 */
export function onResume(listener) {
  const appState = AppState.addEventListener('change', (next) => next === 'active' && listener());
  const stopWatching = onConnectivityChange((online) => online && listener());
  const stopCatchingUp = onCatchUp(listener);
  return () => {
    appState.remove();
    stopCatchingUp();
    stopWatching();
  };
}

/**
 * Calls `refresh` whenever the screen comes into view, the first time included, and while it is
 * in view at each `onResume`.
 */
export function useRefresh(refresh) {
  const latest = useRef(refresh);
  useEffect(() => {
    latest.current = refresh;
  });

  useFocusEffect(
    useCallback(() => {
      latest.current();
      return onResume(() => latest.current());
    }, []),
  );
}
