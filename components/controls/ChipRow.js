import { StyleSheet, View } from 'react-native';
import ToggleChip from './ToggleChip';

/** `chips` are `{id, label}`; `selected` and `onChange` deal in their ids. */
export default function ChipRow({ label, chips, selected, onChange, style }) {
  const toggle = (id) =>
    onChange(selected.includes(id) ? selected.filter((other) => other !== id) : [...selected, id]);

  return (
    <View role="group" aria-label={label} style={[styles.row, style]}>
      {chips.map((chip) => (
        <ToggleChip
          key={chip.id}
          label={chip.label}
          selected={selected.includes(chip.id)}
          onPress={() => toggle(chip.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
