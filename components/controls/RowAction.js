import { StyleSheet, Text } from 'react-native';
import { colors, space, TOUCH, type } from '../../styles/theme';
import Icon from '../layout/Icon';
import Touchable from './Touchable';

/** A small icon over its label, for the actions of a list row. `subject` completes its spoken name. */
export default function RowAction({ icon, label, subject, color = colors.softInk, onPress }) {
  return (
    <Touchable aria-label={`${label}: ${subject}`} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={20} color={color} />
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: TOUCH + space.xs,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  label: { ...type.label, fontSize: 11, lineHeight: 14, fontWeight: '600' },
});
