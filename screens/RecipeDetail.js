import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import PillButton from '../components/controls/PillButton';
import Stepper from '../components/controls/Stepper';
import Banner from '../components/feedback/Banner';
import { useRecipe } from '../components/hooks/useRecipe';
import Screen from '../components/layout/Screen';
import SectionBar from '../components/layout/SectionBar';
import FactTable from '../components/recipe/FactTable';
import IngredientList from '../components/recipe/IngredientList';
import MealPrice from '../components/recipe/MealPrice';
import RecipeHeading from '../components/recipe/RecipeHeading';
import { formatMinutes, NO_LONGER_AVAILABLE } from '../components/recipe/recipeText';
import RecipeUnavailable from '../components/recipe/RecipeUnavailable';
import StepList from '../components/recipe/StepList';
import { hasTimes, totalMinutes } from '../core/recipes.js';
import { MAX_SERVINGS, MIN_SERVINGS } from '../core/servings.js';
import { selectDefaultServings } from '../store/me';
import { colors, space, type } from '../styles/theme';

const timesOf = (recipe) => [
  ['Preparation', formatMinutes(recipe.prepMin)],
  ['Cooking', formatMinutes(recipe.cookMin)],
  ['Total', formatMinutes(totalMinutes(recipe))],
];

const nutritionOf = ({ kcal, proteinG, fatG, carbG }) => [
  ['Energy', `${kcal} kcal`],
  ['Protein', `${proteinG} g`],
  ['Fat', `${fatG} g`],
  ['Carbohydrate', `${carbG} g`],
];

export default function RecipeDetail({ navigation, route }) {
  const { recipeId } = route.params;
  const { recipe, error, retry } = useRecipe(recipeId);
  const defaultServings = useSelector(selectDefaultServings);
  const [chosenServings, setServings] = useState(route.params.servings);
  const servings = chosenServings ?? defaultServings;

  if (!recipe) return <RecipeUnavailable error={error} onRetry={retry} />;

  const canPlan = recipe.status === 'published';
  const open = (screen) => () => navigation.navigate(screen, { recipeId, servings });
  // The price is above the buttons, so that neither they nor the stepper move when it arrives.
  const footer = (
    <View style={styles.footer}>
      {canPlan && <MealPrice recipeId={recipeId} servings={servings} />}
      <View style={styles.actions}>
        <PillButton
          variant={canPlan ? 'outline' : 'primary'}
          icon="chef-hat"
          label="Cook"
          onPress={open('CookMode')}
          style={styles.action}
        />
        {canPlan && (
          <PillButton
            icon="calendar-plus"
            label="Add to week"
            onPress={open('AddToWeek')}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen scroll contentStyle={styles.page} footer={footer}>
      <RecipeHeading recipe={recipe} />
      <View style={styles.body}>
        {recipe.status === 'withdrawn' && (
          <Banner icon="book-off-outline" message={NO_LONGER_AVAILABLE} />
        )}
        {Boolean(recipe.summary) && <Text style={styles.summary}>{recipe.summary}</Text>}

        <SectionBar title="Ingredients" style={styles.section} />
        <View style={styles.servings}>
          <Text style={styles.servingsLabel}>Servings</Text>
          <Stepper
            label="servings"
            value={servings}
            min={MIN_SERVINGS}
            max={MAX_SERVINGS}
            onChange={setServings}
          />
        </View>
        <IngredientList
          ingredients={recipe.ingredients}
          servings={servings}
          baseServings={recipe.baseServings}
        />

        <SectionBar title="Steps" style={styles.section} />
        <StepList steps={recipe.steps} />

        {hasTimes(recipe) && (
          <>
            <SectionBar title="Time" style={styles.section} />
            <FactTable rows={timesOf(recipe)} />
          </>
        )}

        {recipe.nutritionPerServing && (
          <>
            <SectionBar title="Nutrition per serving" style={styles.section} />
            <FactTable rows={nutritionOf(recipe.nutritionPerServing)} />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: 0, gap: 0 },
  body: { gap: space.md, padding: space.lg, paddingBottom: space.xl },
  summary: { ...type.body, color: colors.softInk, textAlign: 'center' },
  section: { marginTop: space.md },
  servings: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  servingsLabel: { ...type.strong, flex: 1 },
  footer: { flex: 1, gap: space.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  action: { flexGrow: 1, flexShrink: 1 },
});
