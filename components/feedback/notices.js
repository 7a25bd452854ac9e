import { retryOnline } from '../../api/client';
import { pressCount } from '../controls/taps';
import { createSharedState } from '../hooks/useSharedState';
import { announce } from './announce';

const BRIEF_MS = 3000;
const LONG_MS = 8000;
const PLACES = 3;
// A change of screen this soon after a notice, with no press between, is part of the same action.
const SAME_ACTION_MS = 2000;

/** The notice or null in each place, from the bottom up. A notice never moves to another. */
export const places = createSharedState(Array(PLACES).fill(null));

let lastId = 0;

const keepOnly = (keeps) =>
  places.set(places.get().map((notice) => (notice && keeps(notice) ? notice : null)));

const isPlain = ({ action, tone, sticky }) => !action && tone === 'info' && !sticky;
const replaces = (next, shown) =>
  isPlain(shown) || (shown.tone === 'error' && shown.message === next.message);

function placeFor(next) {
  const shown = places.get();
  const replaced = shown.findIndex((notice) => notice && replaces(next, notice));
  if (replaced >= 0) return replaced;
  if (shown.includes(null)) return shown.indexOf(null);
  const oldestId = Math.min(...shown.map(({ id }) => id));
  return shown.findIndex(({ id }) => id === oldestId);
}

/**
 * Shows a brief notice on the screen in view, or on the one that the same action leads to.
 * `action` is `{label, onPress}`, such as Undo. A `sticky` notice stays until it is dismissed.
 * One that `reports` a change still under way, given as a promise, is withdrawn if that fails.
 */
export function notify(message, { action, tone = 'info', sticky = false, reports } = {}) {
  const duration = action || tone === 'error' ? LONG_MS : BRIEF_MS;
  const raised = { id: ++lastId, at: Date.now(), press: pressCount() };
  const next = { message, action, tone, sticky, duration, ...raised };
  const place = placeFor(next);
  places.set(places.get().map((notice, index) => (index === place ? next : notice)));
  announce(message);
  reports?.catch(() => removeNotice(next.id));
}

/** Shows what the client rejected with, offering Retry when given a way to. */
export function notifyError(error, retry) {
  if (error.code === 'signed_out') return;
  const action = retry ? { label: 'Retry', onPress: () => retryOnline(retry) } : undefined;
  notify(error.message, { tone: 'error', action });
}

/** Clears every notice. */
export const dismissNotice = () => keepOnly(() => false);

export const removeNotice = (id) => keepOnly((notice) => notice.id !== id);

/** Clears the notices of the screen that was left. */
export const screenChanged = () =>
  keepOnly(
    ({ sticky, press, at }) =>
      sticky || (press === pressCount() && Date.now() - at < SAME_ACTION_MS),
  );
