import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../components/Banner';
import OrderBanners from '../components/basket/OrderBanners';
import { useBuildBasket } from '../components/basket/useBuildBasket';
import ConfirmDialog from '../components/ConfirmDialog';
import EmptyState from '../components/EmptyState';
import { useFocusedSelector } from '../components/hooks/useFocusedSelector';
import { useOnline } from '../components/hooks/useOnline';
import Loading from '../components/Loading';
import PillButton from '../components/PillButton';
import Screen from '../components/Screen';
import SpendBar from '../components/spend/SpendBar';
import { usePrices } from '../components/spend/usePrices';
import DayHeading from '../components/week/DayHeading';
import DayPicker from '../components/week/DayPicker';
import MealCard from '../components/week/MealCard';
import RebuildQuestion from '../components/week/RebuildQuestion';
import { useCloseOnWeekChange } from '../components/week/useCloseOnWeekChange';
import { usePlanEdit } from '../components/week/usePlanEdit';
import { useWeek } from '../components/week/useWeek';
import WeekSwitcher from '../components/week/WeekSwitcher';
import { weekDays } from '../core/calendar.js';
import { breakdownOf } from '../core/spend/breakdown.js';
import { selectEstimate, selectMeals } from '../store/basket/selectors';
import { selectPlanLoaded } from '../store/plan';
import { space } from '../styles/theme';

function Days({ weekStart, estimate, onMove }) {
  const meals = useSelector(selectMeals);
  const shares = useMemo(() => (estimate ? breakdownOf(estimate).meals : []), [estimate]);

  return weekDays(weekStart).map((date) => {
    const planned = meals.filter((meal) => meal.date === date);
    return (
      <View key={date}>
        <DayHeading date={date} empty={planned.length === 0} />
        {planned.map((meal) => {
          const { pence, perServingPence } = shares.find((s) => s.entryId === meal.id) ?? {};
          return <MealCard key={meal.key} {...{ meal, pence, perServingPence, onMove }} />;
        })}
      </View>
    );
  });
}

export default function WeekPlan({ navigation }) {
  const { weekStart, error, refresh } = useWeek();
  useCloseOnWeekChange(weekStart);
  const online = useOnline();
  const loaded = useSelector(selectPlanLoaded);
  usePrices();
  const estimate = useFocusedSelector((state) => (online ? selectEstimate(state) : null));
  const plan = usePlanEdit();
  const [moving, setMoving] = useState(null);
  const { build, busy } = useBuildBasket();

  const buildAndOpen = () =>
    build(() => navigation.navigate('BasketTab', { screen: 'Basket', pop: true }));

  function moveTo(date) {
    plan.change(moving, { date });
    setMoving(null);
  }

  if (!loaded) return error ? <EmptyState error={error} onRetry={refresh} /> : <Loading />;
  return (
    <Screen
      footer={
        <PillButton
          icon="basket-outline"
          label="Build basket"
          busy={busy}
          onPress={buildAndOpen}
          style={styles.wide}
        />
      }
      bar={
        estimate && (
          <SpendBar
            estimated
            figures={estimate}
            onPress={() => navigation.navigate('Spend', { estimated: true })}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <WeekSwitcher />
        <View style={styles.notes}>
          {error && online && (
            <Banner
              tone="error"
              message={error.message}
              action={{ label: 'Retry', onPress: refresh }}
            />
          )}
          <OrderBanners />
        </View>
        <Days weekStart={weekStart} estimate={estimate} onMove={setMoving} />
      </ScrollView>
      <ConfirmDialog
        visible={moving !== null}
        title={`Move ${moving?.recipe.title}`}
        onDismiss={() => setMoving(null)}
      >
        <DayPicker verb="Move to" icon="arrow-right" except={moving?.date} onPick={moveTo} />
      </ConfirmDialog>
      <RebuildQuestion onRebuild={buildAndOpen} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  notes: { gap: space.sm, paddingBottom: space.xs },
  wide: { flex: 1 },
});
