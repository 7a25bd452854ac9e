import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';

export default function StepList({ steps }) {
  return (
    <View role="list" aria-label="Steps" style={styles.list}>
      {steps.map((step, index) => (
        <View accessible role="listitem" key={index} style={styles.step}>
          <View style={styles.badge}>
            <Text style={styles.number}>{index + 1}</Text>
          </View>
          <Text style={styles.text}>{step.text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  badge: {
    minWidth: 28,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.greenTint,
  },
  number: { ...type.hint, fontWeight: '700', color: colors.deepGreen, textAlign: 'center' },
  text: { ...type.body, flex: 1, paddingTop: 2 },
});
