import { useSyncExternalStore } from 'react';

/** A value that is kept outside React, and read with `useSharedState`. */
export function createSharedState(value) {
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** What `select` picks from a shared state. The component is redrawn only when that changes. */
export const useSharedState = (state, select = (value) => value) =>
  useSyncExternalStore(state.subscribe, () => select(state.get()));
