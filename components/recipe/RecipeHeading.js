import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, shadows, space, type } from '../../styles/theme';
import HeartButton from './HeartButton';
import RecipeImage from './RecipeImage';
import { byline, labelsOf } from './recipeText';

const PLANT_BASED = ['Vegan', 'Vegetarian'];

/** The picture, and over its foot the top of the white sheet: heart, title, chef and tags. */
export default function RecipeHeading({ recipe }) {
  return (
    <View>
      <RecipeImage imageKey={recipe.imageKey} style={styles.picture} />
      <View style={styles.sheet}>
        <Text role="heading" style={styles.title}>
          {recipe.title}
        </Text>
        <Text style={styles.byline}>{byline(recipe)}</Text>
        <View style={styles.tags}>
          {labelsOf(recipe).map((label) => (
            <View key={label} style={[styles.tag, PLANT_BASED.includes(label) && styles.green]}>
              <Text style={styles.tagText}>{label}</Text>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.overPicture}>
        <HeartButton recipe={recipe} size={28} style={styles.heart} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 3 / 2 },
  overPicture: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 3 / 2,
    pointerEvents: 'box-none',
  },
  heart: {
    ...shadows.floating,
    position: 'absolute',
    right: space.xl,
    bottom: space.md,
    width: 52,
    height: 52,
    backgroundColor: colors.white,
  },
  sheet: {
    alignItems: 'center',
    gap: space.xs,
    marginTop: -radius.sheet,
    paddingHorizontal: space.lg,
    paddingTop: space.xl + space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  title: { ...type.display, textAlign: 'center' },
  byline: { ...type.subtitle, fontSize: 16, lineHeight: 22, textAlign: 'center' },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.sm,
  },
  tag: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.paleBlue,
  },
  green: { backgroundColor: colors.green },
  tagText: { ...type.label, fontSize: 13, color: colors.ink },
});
