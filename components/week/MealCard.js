import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { isAvailable } from '../../core/basket/needs.js';
import { formatPence } from '../../core/money.js';
import { MAX_SERVINGS } from '../../core/validation/plan.js';
import { colors, space, type } from '../../styles/theme';
import { servingsText } from '../basket/basketText';
import RecipeCard from '../RecipeCard';
import RowAction from '../RowAction';
import RowControls from '../RowControls';
import Stepper from '../Stepper';
import { usePlanEdit } from './usePlanEdit';

/** A planned meal. `pence` and `perServingPence` are its share of the estimate, when there is one. */
function MealCard({ meal, pence, perServingPence, onMove }) {
  const navigation = useNavigation();
  const plan = usePlanEdit();
  const { recipe, servings } = meal;
  const open = (screen) => () => navigation.navigate(screen, { recipeId: recipe.id, servings });

  const stepper = (
    <Stepper
      label={`servings of ${recipe.title}`}
      value={servings}
      max={MAX_SERVINGS}
      onChange={(value) => plan.change(meal, { servings: value })}
    />
  );
  return (
    <View testID="meal" style={styles.meal}>
      <RecipeCard
        recipe={recipe}
        labels={isAvailable(meal) ? [servingsText(servings, perServingPence)] : undefined}
        edge={colors.green}
        trailing={<Text style={styles.share}>{pence > 0 ? formatPence(pence) : ''}</Text>}
        onPress={open('RecipeDetail')}
      />
      <RowControls main={stepper}>
        <RowAction icon="chef-hat" label="Cook" subject={recipe.title} onPress={open('CookMode')} />
        <RowAction
          icon="calendar-arrow-right"
          label="Move"
          subject={recipe.title}
          onPress={() => onMove(meal)}
        />
        <RowAction
          icon="delete-outline"
          label="Remove"
          subject={recipe.title}
          onPress={() => plan.remove(meal)}
        />
      </RowControls>
    </View>
  );
}

// Any change to the plan gives every meal a new object.
export default memo(MealCard, isEqual);

const styles = StyleSheet.create({
  meal: { gap: space.sm, paddingBottom: space.sm },
  share: { ...type.strong, ...type.figures, paddingHorizontal: space.sm, fontSize: 14 },
});
