import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { colors, radius, space, TOUCH, type } from '../../styles/theme';
import Icon from '../layout/Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { ground: colors.deepGreen, edge: colors.deepGreen, ink: colors.white },
  outline: { ground: colors.white, edge: colors.deepGreen, ink: colors.deepGreen },
  text: { ground: colors.clear, edge: colors.clear, ink: colors.deepGreen },
  danger: { ground: colors.danger, edge: colors.danger, ink: colors.white },
  onDark: { ground: colors.green, edge: colors.green, ink: colors.ink },
};

/** The label wraps in large text, where Paper's Button would cut it off. `busy` ignores taps. */
export default function PillButton({
  label,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  onPress,
  style,
  ...props
}) {
  const { ground, edge, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.pill,
        compact && styles.compact,
        { backgroundColor: ground, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text style={[styles.label, compact && styles.compactLabel, { color: ink }]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  compact: { minHeight: TOUCH, minWidth: TOUCH, gap: space.xs, paddingHorizontal: space.md },
  label: { ...type.strong, flexShrink: 1, textAlign: 'center' },
  compactLabel: { fontSize: 14, lineHeight: 19 },
});
