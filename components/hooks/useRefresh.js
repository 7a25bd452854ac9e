import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { onConnectivityChange } from '../../api/connectivity';

/** Calls `listener` when the app returns to the foreground or reconnects; returns its undo. */
export function onResume(listener) {
  const appState = AppState.addEventListener('change', (next) => next === 'active' && listener());
  const stopWatching = onConnectivityChange((online) => online && listener());
  return () => {
    appState.remove();
    stopWatching();
  };
}

/**
 * Calls `refresh` whenever the screen comes into view, the first time included, and while it is
 * in view whenever the app returns to the foreground or reconnects.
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
