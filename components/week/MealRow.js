import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { isAvailable } from '../../core/basket/needs.js';
import { formatPence } from '../../core/money.js';
import { MAX_SERVINGS } from '../../core/servings.js';
import { selectMeals, selectMealShares } from '../../store/basket/selectors';
import { colors, radius, shadows, space, TOUCH, type } from '../../styles/theme';
import { servingsText } from '../basket/basketText';
import PillButton from '../controls/PillButton';
import RowAction from '../controls/RowAction';
import RowControls from '../controls/RowControls';
import Stepper from '../controls/Stepper';
import Touchable from '../controls/Touchable';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOnline } from '../hooks/useOnline';
import RecipeImage from '../recipe/RecipeImage';
import { NO_LONGER_AVAILABLE, NOT_ON_DEVICE } from '../recipe/recipeText';
import DayLabel from './DayLabel';
import { usePlanEdit } from './usePlanEdit';

function useOpen({ recipe, servings }) {
  const navigation = useNavigation();
  return (screen) => () => navigation.navigate(screen, { recipeId: recipe.id, servings });
}

function detailOf(meal, perServingPence, isUnreadable) {
  if (!isAvailable(meal)) return NO_LONGER_AVAILABLE;
  if (isUnreadable) return NOT_ON_DEVICE;
  return meal.leftOut ? 'Left out of the basket' : servingsText(meal.servings, perServingPence);
}

/** The meal, with its part of the week's spend when that is known. */
function Card({ meal }) {
  const open = useOpen(meal);
  const { title, chefName, imageKey } = meal.recipe;
  const { pence, perServingPence } =
    useFocusedSelector((state) => selectMealShares(state).get(meal.id), shallowEqual) ?? {};
  const online = useOnline();
  const detail = detailOf(meal, perServingPence, !online && !meal.recipe.ingredients);
  const share = pence > 0 ? formatPence(pence) : '';
  return (
    <Touchable
      aria-label={[title, chefName, detail, share].filter(Boolean).join(', ')}
      onPress={open('RecipeDetail')}
      style={styles.card}
    >
      <RecipeImage imageKey={imageKey} size="thumb" style={styles.picture} />
      <View style={styles.words}>
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text style={styles.detail}>{detail}</Text>
      </View>
      <Text style={styles.share}>{share}</Text>
      <View style={styles.edge} />
    </Touchable>
  );
}

function Controls({ meal, onMove }) {
  const open = useOpen(meal);
  const plan = usePlanEdit();
  const { title } = meal.recipe;
  const main = meal.leftOut ? (
    <PillButton
      compact
      variant="outline"
      label="Shop for it"
      aria-label={`Shop for it: ${title}`}
      onPress={() => plan.change(meal, { leftOut: false })}
    />
  ) : (
    <Stepper
      label={`servings of ${title}`}
      value={meal.servings}
      max={MAX_SERVINGS}
      onChange={(servings) => plan.change(meal, { servings })}
    />
  );
  return (
    <RowControls main={main}>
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
}

/** A planned meal, which `isFirst` of its day or not. It reads itself from the store, so a tap needn't redraw the list. */
function MealRow({ mealKey, isFirst, onMove }) {
  const meal = useSelector((state) => selectMeals(state).find(({ key }) => key === mealKey));
  if (!meal) return null;
  return (
    <View testID="meal" style={[styles.meal, isFirst && styles.firstOfDay]}>
      <View style={styles.head}>
        <DayLabel date={meal.date} isFirst={isFirst} />
        <Card meal={meal} />
      </View>
      <Controls meal={meal} onMove={onMove} />
    </View>
  );
}

export default memo(MealRow);

const styles = StyleSheet.create({
  meal: { gap: space.xs, paddingTop: 6, paddingBottom: space.xs },
  firstOfDay: { borderTopWidth: 1, borderTopColor: colors.hairline },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  card: {
    ...shadows.card,
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  picture: { width: 55, alignSelf: 'stretch', borderRadius: radius.card },
  words: { flex: 1, paddingVertical: 2 },
  title: { ...type.strong, fontSize: 15, lineHeight: 18 },
  detail: { ...type.subtitle, fontSize: 12, lineHeight: 16 },
  share: { ...type.strong, ...type.figures, fontSize: 14 },
  edge: { width: 4, alignSelf: 'stretch', backgroundColor: colors.green },
});
