import { StyleSheet } from 'react-native';
import { radius, TOUCH } from '../../styles/theme';
import Icon from '../layout/Icon';
import Touchable from './Touchable';

/** `label` is what a screen reader says. */
export default function IconButton({ icon, label, color, size, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
