import { StyleSheet, View } from 'react-native';
import { TOUCHABLE } from '../styles/browserRules';

// As on a phone, a finger presses without moving the focus. The browser then skips the mouse events
// that it would make up for the touch, and still sends the click.
const skipMouseEvents = (event) => event.pointerType === 'touch' && event.preventDefault();

/**
 * The browser's Touchable: a real button, dimmed by CSS. Pressable would draw it again for each
 * hover, focus and press, all of them ahead of the tap's own result.
 */
export default function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
  function press(event) {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  }

  // Only a button is worked by the keyboard without help.
  function pressByKey(event) {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    press(event);
  }

  return (
    <View
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...TOUCHABLE}
      onPointerDown={skipMouseEvents}
      onClick={press}
      onKeyDown={role === 'button' ? undefined : pressByKey}
      style={[style, disabled ? styles.disabled : styles.enabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' },
  disabled: { opacity: 0.4 },
});
