import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';
import Icon from '../layout/Icon';

/** An over-the-limit message on a white screen. Amber is only readable on ink, so it brings its own. */
export default function OverPill({ message }) {
  if (!message) return null;
  return (
    <View style={styles.pill}>
      <Icon name="alert" size={14} color={colors.amber} />
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  message: { ...type.label, flexShrink: 1, color: colors.amber },
});
