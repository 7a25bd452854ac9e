import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { acceptPress } from './taps';

/**
 * Anything tappable. It is a button unless given another `role`, and dims while pressed.
 * A double tap acts once, unless it `countsEveryTap`.
 */
export default function Touchable({
  role = 'button',
  countsEveryTap = false,
  style,
  disabled,
  onPress,
  ...props
}) {
  const id = useId();

  function press(event) {
    if (acceptPress(event, countsEveryTap && id)) onPress?.(event);
  }

  // In a browser, Pressable answers the space bar only as a button.
  function pressBySpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressBySpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
