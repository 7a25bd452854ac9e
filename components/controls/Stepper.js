import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, type } from '../../styles/theme';
import { announce } from '../feedback/announce';
import IconButton from './IconButton';

/** With `label="servings"` its buttons are "Decrease servings" and "Increase servings". */
export default function Stepper({
  label,
  value,
  onChange,
  min = 1,
  max = Infinity,
  disabled,
  style,
}) {
  function step(by) {
    onChange(value + by);
    announce(`${label}: ${value + by}`);
  }

  return (
    <View role="group" aria-label={label} style={[styles.pill, style]}>
      <IconButton
        countsEveryTap
        icon="minus"
        label={`Decrease ${label}`}
        size={20}
        color={colors.deepGreen}
        disabled={disabled || value <= min}
        onPress={() => step(-1)}
      />
      <Text aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        countsEveryTap
        icon="plus"
        label={`Increase ${label}`}
        size={20}
        color={colors.deepGreen}
        disabled={disabled || value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.greenTint,
  },
  value: { ...type.strong, ...type.figures, minWidth: 24, textAlign: 'center' },
});
