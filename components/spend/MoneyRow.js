import { StyleSheet, Text, View } from 'react-native';
import { formatChange, formatPence } from '../../core/money.js';
import { colors, space, type } from '../../styles/theme';

/** A row of a bill. With no `pence` it shows `blank`. A change in a bill is `signed`. */
export default function MoneyRow({ label, detail, pence, blank, strong = false, signed }) {
  const format = signed ? formatChange : formatPence;
  const face = strong ? type.strong : type.body;
  return (
    <View accessible style={styles.row}>
      <View style={styles.words}>
        <Text style={face}>{label}</Text>
        {Boolean(detail) && <Text style={type.hint}>{detail}</Text>}
      </View>
      <Text style={[face, type.figures]}>{pence === null ? blank : format(pence)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1 },
});
