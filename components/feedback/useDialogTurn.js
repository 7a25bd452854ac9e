import { useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { createSharedState, useSharedState } from '../hooks/useSharedState';

// iOS won't present a Modal while another is closing, and React Native doesn't try again. A Modal
// that is unmounted reports nothing when it has gone, so the next waits for longer than that takes.
const CLOSING_MS = 350;

// The first in line is on screen, or still closing.
const line = createSharedState([]);

function joinLine(id) {
  const place = { id };
  const leave = () => line.set(line.get().filter((other) => other !== place));
  line.set([...line.get(), place]);
  return () => {
    place.id = null;
    if (Platform.OS === 'ios' && line.get()[0] === place) setTimeout(leave, CLOSING_MS);
    else leave();
  };
}

/** Whether a dialog that is `wanted` may show. Dialogs show one at a time, in the order asked. */
export function useDialogTurn(wanted) {
  const id = useId();
  useLayoutEffect(() => (wanted ? joinLine(id) : undefined), [wanted, id]);
  return useSharedState(line, ([first]) => first?.id === id) && Boolean(wanted);
}

/** For tests, whose faked timers may never end a dialog's turn. */
export const forgetDialogs = () => line.set([]);
