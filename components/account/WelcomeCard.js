import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';

export default function WelcomeCard() {
  return (
    <View style={styles.card}>
      <View style={[styles.bubble, styles.low]} />
      <View style={[styles.bubble, styles.high]} />
      <View style={styles.words}>
        <Text role="heading" style={styles.name}>
          Recipe Grocery
        </Text>
        <Text style={styles.promise}>Plan the week. Know what it costs. Cook.</Text>
      </View>
      <Image
        source={require('../../assets/splash-icon.png')}
        accessibilityLabel=""
        style={styles.art}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 176,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colors.green,
  },
  bubble: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.bubble },
  low: { width: 220, height: 220, left: -60, bottom: -140 },
  high: { width: 210, height: 210, right: -56, top: -48 },
  words: { flex: 1, gap: space.sm, paddingLeft: space.xl, paddingVertical: space.xl },
  name: { ...type.display, lineHeight: 30, fontWeight: '800', textTransform: 'uppercase' },
  promise: { ...type.body, fontSize: 15, lineHeight: 20 },
  art: { width: '38%', maxWidth: 140, aspectRatio: 1, marginRight: space.md },
});
