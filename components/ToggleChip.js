import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { colors, radius, TOUCH } from '../styles/theme';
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
          icon={selected ? 'check' : undefined}
          theme={{ colors: { primary: colors.ink } }}
          style={[styles.chip, selected && styles.selected]}
          textStyle={[styles.label, !selected && styles.alone]}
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
  selected: { borderColor: colors.green, backgroundColor: colors.green },
  label: { color: colors.ink, fontWeight: '600', marginRight: 12 },
  alone: { marginLeft: 12 },
});
