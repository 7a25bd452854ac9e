import { hideMessage, showMessage } from 'react-native-flash-message';
import { announce } from './announce';

const BRIEF_MS = 3000;
const LONG_MS = 8000;

/**
 * Shows a brief notice at the top of the screen, replacing the last one.
 * `action` is `{label, onPress}`, such as Undo. A `sticky` notice stays until it is dismissed.
 */
export function notify(message, { action, tone = 'info', sticky = false } = {}) {
  const duration = action || tone === 'error' ? LONG_MS : BRIEF_MS;
  showMessage({ message, action, tone, duration, autoHide: !sticky });
  announce(message);
}

/** Shows what the client rejected with, offering Retry when given a way to. */
export function notifyError(error, retry) {
  if (error.code === 'signed_out') return;
  const action = retry ? { label: 'Retry', onPress: retry } : undefined;
  notify(error.message, { tone: 'error', action });
}

export const dismissNotice = () => hideMessage();
