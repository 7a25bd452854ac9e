import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';
import Icon from '../layout/Icon';

// The badge must fit a card's picture. The card's spoken name has the same words in full.
const BadgeText = (props) => <Text maxFontSizeMultiplier={1.3} {...props} />;

/** A `priceText` over the foot of a card's picture, where its arrival moves nothing. */
export default function PriceBadge({ text: { change, shortWarning, shortUnpriced } }) {
  const tone = shortWarning && styles.amber;
  return (
    <View testID="meal-price" style={[styles.badge, shortWarning && styles.over]}>
      <View style={styles.row}>
        {shortWarning && <Icon name="alert" size={14} color={colors.amber} />}
        <BadgeText style={[styles.change, tone]}>{change}</BadgeText>
      </View>
      {shortWarning && <BadgeText style={[styles.note, tone]}>{shortWarning}</BadgeText>}
      {shortUnpriced && (
        <BadgeText style={[styles.note, shortWarning && styles.white]}>{shortUnpriced}</BadgeText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.card - 2,
    backgroundColor: colors.white,
  },
  over: { backgroundColor: colors.ink },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  change: { ...type.strong, ...type.figures, fontSize: 15, lineHeight: 19 },
  note: { ...type.label, fontWeight: '400', color: colors.softInk },
  amber: { color: colors.amber },
  white: { color: colors.white },
});
