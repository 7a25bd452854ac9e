import { Fragment, memo } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, radius, shadows, space, type } from '../../styles/theme';
import IngredientList from '../recipe/IngredientList';

// A recipe gives one amount for an ingredient, however many steps use some of it.
const isShared = ({ stepRefs }) => stepRefs.length > 1;

function StepCard({ recipe, step, servings, width, inView }) {
  const used = recipe.ingredients.filter(({ stepRefs }) => stepRefs.includes(step.order));
  const lists = [
    {
      caption: `For ${servings} ${servings === 1 ? 'serving' : 'servings'}`,
      ingredients: used.filter((ingredient) => !isShared(ingredient)),
    },
    { caption: 'Recipe total, shared with other steps', ingredients: used.filter(isShared) },
  ].filter(({ ingredients }) => ingredients.length > 0);

  return (
    <View aria-hidden={!inView} style={{ width, height: '100%' }}>
      <ScrollView tabIndex={inView ? 0 : -1} contentContainerStyle={styles.page}>
        <View style={styles.card}>
          <Text role="heading" aria-level={2} style={styles.band}>
            Step {step.order} of {recipe.steps.length}
          </Text>
          <View style={styles.ground}>
            <Text style={styles.text}>{step.text}</Text>
          </View>
        </View>
        {lists.map(({ caption, ingredients }) => (
          <Fragment key={caption}>
            <Text style={styles.caption}>{caption}</Text>
            <IngredientList
              large
              ingredients={ingredients}
              servings={servings}
              baseServings={recipe.baseServings}
            />
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

// A running countdown redraws the screen several times a second.
export default memo(StepCard);

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { ...shadows.card, flexGrow: 1, overflow: 'hidden', borderRadius: radius.card },
  band: {
    ...type.title,
    padding: space.sm,
    textAlign: 'center',
    textTransform: 'uppercase',
    backgroundColor: colors.green,
  },
  ground: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.amber,
  },
  text: { fontSize: 24, lineHeight: 33, fontWeight: '500', color: colors.ink, textAlign: 'center' },
  caption: { ...type.label, marginTop: space.sm, textTransform: 'uppercase' },
});
