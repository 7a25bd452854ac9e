import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { counted } from '../components/basket/basketText';
import PillButton from '../components/controls/PillButton';
import Stepper from '../components/controls/Stepper';
import { useAnnouncement } from '../components/hooks/useAnnouncement';
import { useOnline } from '../components/hooks/useOnline';
import Screen from '../components/layout/Screen';
import OverPill from '../components/spend/OverPill';
import { usePrices } from '../components/spend/usePrices';
import DayPicker from '../components/week/DayPicker';
import { usePlanEdit } from '../components/week/usePlanEdit';
import { useWeek } from '../components/week/useWeek';
import { ViewedWeekSwitcher } from '../components/week/WeekSwitcher';
import { formatDay, weekdayName } from '../core/calendar.js';
import { formatPence } from '../core/money.js';
import { costOfAdding } from '../core/spend/meals.js';
import { effectOf, omissionsOf, standingOf, weekPenceOf } from '../core/spend/standing.js';
import { MAX_SERVINGS } from '../core/servings.js';
import { viewWeek } from '../store/basket/actions';
import {
  selectLimit,
  selectOrders,
  selectPricedWeek,
  selectSoughtDate,
} from '../store/basket/selectors';
import { selectRecipe } from '../store/recipes';
import { colors, radius, space, type } from '../styles/theme';

function MealCost({ cost: { before, after, changePence, unpricedCount } }) {
  const limitPence = useSelector(selectLimit);
  const { warning } = effectOf(changePence, before, limitPence);
  const weekPence = weekPenceOf(after);
  const left = !warning && standingOf(weekPence, limitPence).message;
  useAnnouncement(warning && `Warning: ${warning}`);
  const notes = omissionsOf({ ...after, unpricedCount });

  return (
    <View accessible aria-live="polite" style={styles.cost}>
      <Text style={type.title}>Adds {formatPence(changePence)} to the week</Text>
      <Text style={type.body}>
        {[`The week comes to ${formatPence(weekPence)}`, left].filter(Boolean).join(', with ')}
      </Text>
      <OverPill message={warning} />
      {notes.length > 0 && <Text style={type.hint}>{notes.join(' · ')}</Text>}
    </View>
  );
}

export default function AddToWeek({ navigation, route: { params } }) {
  const recipe = useSelector((state) => selectRecipe(state, params.recipeId));
  const [servings, setServings] = useState(params.servings);
  const { weekStart } = useWeek();
  usePrices(recipe);
  const online = useOnline();
  const week = useSelector(selectPricedWeek);
  const hasOrder = useSelector((state) => selectOrders(state).length > 0);
  const plan = usePlanEdit();
  const soughtDate = useSelector(selectSoughtDate);
  const added = useRef(false);

  // Looking at another week here changes the week in view only if the meal is added to it.
  const dispatch = useDispatch();
  const [firstWeek] = useState(weekStart);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => !added.current && dispatch(viewWeek(firstWeek))),
    [dispatch, navigation, firstWeek],
  );

  // The day makes no difference to the cost, so it can be shown before one is chosen.
  const cost = useMemo(
    () => online && week && costOfAdding(week, { id: 'new', date: weekStart, servings, recipe }),
    [online, week, weekStart, servings, recipe],
  );

  function addOn(date) {
    if (added.current) return;
    added.current = true;
    const meal = { recipe, date, servings };
    const done = `Added to ${formatDay(date)}`;
    const showWeek = () => navigation.popTo('Tabs', { screen: 'WeekTab' });
    if (soughtDate) {
      plan.add(meal, { done });
      return showWeek();
    }
    const question = hasOrder ? ". This week's order is already sent. Rebuild the basket?" : '';
    plan.add(meal, { done: done + question, action: { label: 'View week', onPress: showWeek } });
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        soughtDate && (
          <PillButton
            label={`Add to ${weekdayName(soughtDate)}`}
            onPress={() => addOn(soughtDate)}
            style={styles.words}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.meal}>
          <View style={styles.words}>
            <Text style={type.strong}>{recipe.title}</Text>
            <Text style={type.subtitle}>{counted(servings, 'serving')}</Text>
          </View>
          <Stepper label="servings" value={servings} max={MAX_SERVINGS} onChange={setServings} />
        </View>
        {cost && <MealCost cost={cost} />}
        <ViewedWeekSwitcher />
        <DayPicker weekStart={weekStart} verb="Add to" icon="plus-circle-outline" onPick={addOn} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
  meal: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  cost: { gap: 2, padding: space.md, borderRadius: radius.card, backgroundColor: colors.mist },
});
