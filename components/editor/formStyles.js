import { StyleSheet } from 'react-native';
import { colors, space, type } from '../../styles/theme';

export const formStyles = StyleSheet.create({
  field: { gap: space.xs },
  label: { ...type.strong, fontSize: 14, color: colors.softInk },
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  half: { flex: 1, minWidth: 0 },
});
