import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say something. Browsers read `role="alert"` and `aria-live`. */
export const announce = (message) => AccessibilityInfo.announceForAccessibility(message);
