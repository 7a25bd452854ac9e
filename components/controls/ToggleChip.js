import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { colors, radius, TOUCH } from '../../styles/theme';
import Touchable from './Touchable';

/** Paper's Chip inside a 44-point button that tells assistive technology whether it is on. */
export default function ToggleChip({ label, selected, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={styles.target}
    >
      <View aria-hidden style={styles.inert}>
        <Chip
          mode="outlined"
          accessibilityRole="none"
          style={[styles.chip, selected && styles.selected]}
          textStyle={styles.label}
        >
          {label}
        </Chip>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  chip: { borderRadius: radius.pill, borderColor: colors.faint, backgroundColor: colors.white },
  // The width stays the same, so that the other chips never move under a thumb.
  selected: { borderColor: colors.ink, backgroundColor: colors.green },
  label: { color: colors.ink, fontWeight: '600', marginLeft: 12, marginRight: 12 },
});
