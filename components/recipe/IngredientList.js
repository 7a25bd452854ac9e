import { StyleSheet, Text, View } from 'react-native';
import { formatAmount, scaleIngredient } from '../../core/amounts.js';
import { colors, radius, shadows, space, type } from '../../styles/theme';

/** Ingredients scaled to `servings`, as numbered cards, or in Cook Mode as `large` ones. */
export default function IngredientList({ ingredients, servings, baseServings, large = false }) {
  return (
    <View role="list" aria-label="Ingredients" style={styles.list}>
      {ingredients.map((ingredient, index) => (
        <View accessible role="listitem" key={index} style={styles.card}>
          {!large && (
            <Text aria-hidden style={styles.number}>
              {index + 1}
            </Text>
          )}
          <Text style={[styles.name, large && styles.large]}>{ingredient.name}</Text>
          <Text style={[styles.amount, large && styles.large]}>
            {formatAmount(scaleIngredient(ingredient, servings, baseServings))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  card: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  number: { ...type.label, ...type.figures, minWidth: 16, color: colors.deepGreen },
  name: { ...type.body, flex: 1 },
  amount: { ...type.strong, ...type.figures },
  large: { fontSize: 20, lineHeight: 28 },
});
