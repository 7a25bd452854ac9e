import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { colors } from '../../styles/theme';

/** A Material icon. It is decoration: the control that holds it carries the name. */
function Icon({ name, size = 24, color = colors.softInk, style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}

export default memo(Icon);
