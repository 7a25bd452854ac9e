import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';

/** The green bar over a section. `detail`, such as a subtotal, sits on the right. */
export default function SectionBar({ title, detail, style }) {
  return (
    <View style={[styles.bar, style]}>
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && <Text style={styles.detail}>{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.green,
  },
  title: { ...type.strong, flex: 1, fontSize: 15, letterSpacing: 0.4, textTransform: 'uppercase' },
  detail: { ...type.strong, ...type.figures, fontSize: 15 },
});
