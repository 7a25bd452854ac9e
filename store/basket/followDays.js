import { AppState } from 'react-native';
import { today } from '../../core/calendar.js';
import { appReopened } from './slice';

// Longer than a visit to the supermarket's checkout.
const AWAY_MS = 60 * 60_000;

/** Opens on the right week after a long time away, but never changes it under the user. Returns its undo. */
export function followDays(store) {
  let leftAt = Infinity;
  const subscription = AppState.addEventListener('change', (next) => {
    if (next !== 'active') leftAt = Math.min(leftAt, Date.now());
    else {
      if (Date.now() - leftAt > AWAY_MS) store.dispatch(appReopened(today()));
      leftAt = Infinity;
    }
  });
  return () => subscription.remove();
}
