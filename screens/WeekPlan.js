import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import OrderBanners from '../components/basket/OrderBanners';
import ShopNotes from '../components/basket/ShopNotes';
import { useBuildBasket } from '../components/basket/useBuildBasket';
import PillButton from '../components/controls/PillButton';
import Banner from '../components/feedback/Banner';
import ConfirmDialog from '../components/feedback/ConfirmDialog';
import EmptyState from '../components/feedback/EmptyState';
import Loading from '../components/feedback/Loading';
import { useOnline } from '../components/hooks/useOnline';
import Screen from '../components/layout/Screen';
import EstimateSpendBar from '../components/spend/EstimateSpendBar';
import { usePrices } from '../components/spend/usePrices';
import DayPicker from '../components/week/DayPicker';
import MealList from '../components/week/MealList';
import RebuildQuestion from '../components/week/RebuildQuestion';
import { useCloseOnWeekChange } from '../components/week/useCloseOnWeekChange';
import { usePlanEdit } from '../components/week/usePlanEdit';
import { useWeek } from '../components/week/useWeek';
import WeekSwitcher from '../components/week/WeekSwitcher';
import { selectPlanLoaded } from '../store/plan';
import { space } from '../styles/theme';

export default function WeekPlan({ navigation }) {
  const { weekStart, error, refresh } = useWeek();
  useCloseOnWeekChange(weekStart);
  const online = useOnline();
  const loaded = useSelector(selectPlanLoaded);
  usePrices();
  const plan = usePlanEdit();
  const [moving, setMoving] = useState(null);
  const { build, busy } = useBuildBasket();

  const buildAndOpen = () =>
    build(() => navigation.navigate('BasketTab', { screen: 'Basket', pop: true }));

  function moveTo(date) {
    plan.change(moving, { date });
    setMoving(null);
  }

  const header = (
    <>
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
        <ShopNotes />
      </View>
    </>
  );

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
      bar={<EstimateSpendBar />}
    >
      <MealList weekStart={weekStart} header={header} onMove={setMoving} />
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
  notes: { gap: space.sm, paddingBottom: space.xs },
  wide: { flex: 1 },
});
