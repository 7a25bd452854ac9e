import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDefaultServings } from '../../store/me';
import { space, type } from '../../styles/theme';
import ToggleChip from '../controls/ToggleChip';

/** Says what the cards' prices are for, and switches the order by them on and off. */
export default function CostSort({ on, onChange }) {
  const servings = useSelector(selectDefaultServings);
  return (
    <View style={styles.row}>
      <Text style={styles.note}>What each adds, for {servings}</Text>
      <ToggleChip label="Cheapest for this week" selected={on} onPress={() => onChange(!on)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  note: { ...type.hint, flex: 1, fontSize: 13, lineHeight: 17 },
});
