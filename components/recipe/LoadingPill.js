import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, radius, shadows, space, type } from '../../styles/theme';

/** Floats over a list that is about to be replaced, and so moves nothing. */
export default function LoadingPill({ label }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.pill}>
      <ActivityIndicator aria-hidden color={colors.deepGreen} />
      <Text style={type.hint}>{label}…</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...shadows.floating,
    position: 'absolute',
    top: space.xxl + space.xl,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
});
