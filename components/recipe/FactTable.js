import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';

/** Two columns, from `[name, value]` rows. */
export default function FactTable({ rows }) {
  return (
    <View style={styles.table}>
      {rows.map(([name, value], index) => (
        <View accessible key={name} style={[styles.row, index > 0 && styles.ruled]}>
          <Text style={styles.name}>{name}</Text>
          <Text style={[type.strong, type.figures]}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  name: { ...type.body, flex: 1, color: colors.softInk },
});
