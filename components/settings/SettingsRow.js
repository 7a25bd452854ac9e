import { StyleSheet, Text, View } from 'react-native';
import { colors, space, type } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../layout/Icon';

/** An icon row over a hairline. `value` is the setting as it stands. */
export default function SettingsRow({ icon, label, value, destructive, onPress }) {
  const ink = destructive ? colors.danger : colors.ink;
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={destructive ? colors.danger : colors.softInk} />
      <View style={styles.words}>
        <Text style={[type.body, { color: ink }]}>{label}</Text>
        {Boolean(value) && <Text style={type.hint}>{value}</Text>}
      </View>
      {!destructive && <Icon name="chevron-right" color={colors.outline} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1 },
});
