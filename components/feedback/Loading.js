import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, space, type } from '../../styles/theme';

export default function Loading({ label = 'Loading' }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.centre}>
      <ActivityIndicator aria-hidden size="large" color={colors.deepGreen} />
      <Text style={type.hint}>{label}…</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
