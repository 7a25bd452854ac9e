import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, shadows, space, type } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import HeartButton from './HeartButton';
import PriceBadge from './PriceBadge';
import RecipeImage from './RecipeImage';
import { byline, labelsOf, NO_LONGER_AVAILABLE } from './recipeText';

// None is orange, which beside a price could be taken for the over-limit amber.
const EDGES = { quick: colors.green, cookbook: colors.deepGreen, restaurant: colors.heart };

/**
 * The row card for a recipe or its summary. `price` is a `priceText`. `trailing` replaces the heart,
 * and `labels` the tags.
 */
export default function RecipeCard({ recipe, price, onPress, trailing, labels, style }) {
  const withdrawn = recipe.status === 'withdrawn';
  const shown = labels ?? (withdrawn ? [NO_LONGER_AVAILABLE] : labelsOf(recipe));
  const [first, ...others] = shown;
  const spokenPrice = price ? [`${price.change} to the week`, price.warning, price.unpriced] : [];

  return (
    <View style={[styles.card, style]}>
      <Touchable
        aria-label={[recipe.title, byline(recipe), ...shown, ...spokenPrice]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        style={styles.main}
      >
        <RecipeImage imageKey={recipe.imageKey} size="thumb" style={styles.picture} />
        {price && <PriceBadge text={price} />}
        <View style={styles.words}>
          <Text numberOfLines={3} style={styles.title}>
            {recipe.title}
          </Text>
          <Text style={styles.byline}>{byline(recipe)}</Text>
          <View style={styles.tags}>
            {Boolean(first) && <Text style={styles.tag}>{first}</Text>}
            {others.length > 0 && <Text style={[styles.tag, styles.more]}>+{others.length}</Text>}
          </View>
        </View>
      </Touchable>
      {trailing === undefined ? <HeartButton recipe={recipe} /> : trailing}
      <View style={[styles.edge, { backgroundColor: EDGES[recipe.source] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  main: { flex: 1, flexDirection: 'row' },
  picture: { width: '36%', maxWidth: 120, minHeight: 96, borderRadius: radius.card },
  words: { flex: 1, justifyContent: 'center', paddingLeft: space.md, paddingVertical: 6 },
  title: { ...type.strong, lineHeight: 20 },
  byline: { ...type.subtitle, fontSize: 13, lineHeight: 18 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
  tag: {
    ...type.label,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.faint,
    borderRadius: 6,
  },
  more: { paddingHorizontal: 6, borderRadius: radius.pill },
  edge: { width: 4, alignSelf: 'stretch' },
});
