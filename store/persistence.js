import { AppState } from 'react-native';
import { writeCache } from './deviceCache';
import { followSessionEnds } from './sessionEnd';
import { USER_SLICES } from './userSlices';

export const WRITE_DELAY_MS = 250;

/**
 * Writes changed slices to the device shortly after a change, so that a tap never waits for
 * storage, and at once when the app leaves the foreground. Returns the function that stops it.
 */
export function persist(store) {
  const written = new Map();
  let timer = null;

  function flush() {
    clearTimeout(timer);
    timer = null;
    const state = store.getState();
    if (state.session.status !== 'signedIn') return written.clear();

    for (const { slice, stored } of USER_SLICES) {
      const value = stored ? stored(state) : state[slice.name];
      if (written.get(slice.name) === value) continue;
      written.set(slice.name, value);
      // If the device is full, the app carries on from memory and tries again on the next change.
      writeCache(slice.name, state.session.userId, value).catch(() => written.delete(slice.name));
    }
  }

  const unsubscribe = store.subscribe(() => {
    if (store.getState().session.status === 'signedIn') timer ??= setTimeout(flush, WRITE_DELAY_MS);
    else flush();
  });
  const appState = AppState.addEventListener('change', (next) => next !== 'active' && flush());
  const stopFollowing = followSessionEnds(store);

  return () => {
    clearTimeout(timer);
    unsubscribe();
    appState.remove();
    stopFollowing();
  };
}
