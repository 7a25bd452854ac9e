import { StyleSheet, Text, View } from 'react-native';
import { colors, space, TOUCH, type } from '../../styles/theme';
import Icon from '../layout/Icon';
import Touchable from './Touchable';

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

/** A row to tick, or with `role="radio"` to choose. `figure` stands at its right, as a price does. */
export default function CheckRow({ role = 'checkbox', label, detail, figure, checked, ...press }) {
  return (
    <Touchable role={role} aria-checked={checked} style={styles.row} {...press}>
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        color={checked ? colors.deepGreen : colors.muted}
      />
      <View style={styles.words}>
        <Text numberOfLines={3} style={type.body}>
          {label}
        </Text>
        {Boolean(detail) && <Text style={type.hint}>{detail}</Text>}
      </View>
      {Boolean(figure) && <Text style={[type.strong, type.figures]}>{figure}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, paddingVertical: space.xs },
});
