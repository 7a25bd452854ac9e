import { Platform } from 'react-native';

/** A tap this soon after the last, and this near it, is the second half of a double tap. */
const DOUBLE_TAP_MS = 400;
const SAME_SPOT = 24;

let lastTap = null;
let presses = 0;

/**
 * Where and when the finger lifted, by the device's clock, which a slow redraw doesn't delay.
 * A press from a keyboard or an accessibility service has no place.
 */
function tapOf(event) {
  const { pageX, pageY, timestamp, timeStamp, detail } = event?.nativeEvent ?? {};
  const byPointer = Platform.OS === 'web' ? detail > 0 : pageX !== undefined;
  return byPointer ? { x: pageX, y: pageY, at: timestamp ?? timeStamp } : null;
}

const isDouble = (first, second) =>
  Math.abs(second.at - first.at) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT;

/**
 * Whether a press should act. The second half of a double tap doesn't, whatever has come under the
 * finger by then, unless both halves were on one `counter`: a control that counts every tap.
 */
export function acceptPress(event, counter) {
  const tap = tapOf(event);
  const counted = Boolean(counter) && counter === lastTap?.counter;
  if (tap && lastTap && isDouble(lastTap, tap) && !counted) return false;
  lastTap = tap && { ...tap, counter };
  presses += 1;
  return true;
}

/** How many presses have acted so far. It tells one action of the user's from the next. */
export const pressCount = () => presses;
