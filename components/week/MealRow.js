import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { isAvailable } from '../../core/basket/needs.js';
import { formatPence } from '../../core/money.js';
import { MAX_SERVINGS } from '../../core/validation/plan.js';
import { selectMeals, selectMealShares } from '../../store/basket/selectors';
import { colors, space, type } from '../../styles/theme';
import { servingsText } from '../basket/basketText';
import RowAction from '../controls/RowAction';
import RowControls from '../controls/RowControls';
import Stepper from '../controls/Stepper';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import RecipeCard from '../recipe/RecipeCard';
import { usePlanEdit } from './usePlanEdit';

function useOpen({ recipe, servings }) {
  const navigation = useNavigation();
  return (screen) => () => navigation.navigate(screen, { recipeId: recipe.id, servings });
}

/** `share` is the meal's part of the week's spend, when that is known. */
const Card = memo(function Card({ meal, share }) {
  const open = useOpen(meal);
  const { pence, perServingPence } = share ?? {};
  return (
    <RecipeCard
      recipe={meal.recipe}
      labels={isAvailable(meal) ? [servingsText(meal.servings, perServingPence)] : undefined}
      edge={colors.green}
      trailing={<Text style={styles.share}>{pence > 0 ? formatPence(pence) : ''}</Text>}
      onPress={open('RecipeDetail')}
    />
  );
});

const Controls = memo(function Controls({ meal, onMove }) {
  const open = useOpen(meal);
  const plan = usePlanEdit();
  const { title } = meal.recipe;
  const stepper = (
    <Stepper
      label={`servings of ${title}`}
      value={meal.servings}
      max={MAX_SERVINGS}
      onChange={(servings) => plan.change(meal, { servings })}
    />
  );
  return (
    <RowControls main={stepper}>
      <RowAction icon="chef-hat" label="Cook" subject={title} onPress={open('CookMode')} />
      <RowAction
        icon="calendar-arrow-right"
        label="Move"
        subject={title}
        onPress={() => onMove(meal)}
      />
      <RowAction
        icon="delete-outline"
        label="Remove"
        subject={title}
        onPress={() => plan.remove(meal)}
      />
    </RowControls>
  );
});

/** A planned meal. It reads itself from the store, so a tap needn't redraw the list. */
function MealRow({ mealKey, onMove }) {
  const meal = useSelector((state) => selectMeals(state).find(({ key }) => key === mealKey));
  const share = useFocusedSelector((state) => selectMealShares(state).get(meal?.id), shallowEqual);
  // Shared packs move other meals' shares too, and the new total must not wait for their cards.
  const cardMeal = useDeferredValue(meal);
  const cardShare = useDeferredValue(share);
  if (!meal) return null;

  return (
    <View testID="meal" style={styles.meal}>
      {cardMeal && <Card meal={cardMeal} share={cardShare} />}
      <Controls meal={meal} onMove={onMove} />
    </View>
  );
}

export default memo(MealRow);

const styles = StyleSheet.create({
  meal: { gap: space.sm, paddingBottom: space.sm },
  share: { ...type.strong, ...type.figures, paddingHorizontal: space.sm, fontSize: 14 },
});
