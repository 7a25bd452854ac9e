import { Pressable, StyleSheet } from 'react-native';

/** Anything tappable. It is a button unless given another `role`, and dims while pressed. */
export default function Touchable({ role = 'button', style, disabled, ...props }) {
  // In a browser, Pressable answers the space bar only as a button.
  function pressBySpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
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
