import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import OrderBanners from '../components/basket/OrderBanners';
import ShopNotes from '../components/basket/ShopNotes';
import { useBuildBasket } from '../components/basket/useBuildBasket';
import PillButton from '../components/controls/PillButton';
import Banner from '../components/feedback/Banner';
import EmptyState from '../components/feedback/EmptyState';
import Loading from '../components/feedback/Loading';
import { useOnline } from '../components/hooks/useOnline';
import Screen from '../components/layout/Screen';
import { EstimateBarOf } from '../components/spend/EstimateSpendBar';
import UsualsOffer from '../components/usuals/UsualsOffer';
import MealList from '../components/week/MealList';
import MoveDialog from '../components/week/MoveDialog';
import RebuildQuestion from '../components/week/RebuildQuestion';
import RepeatOffer from '../components/week/RepeatOffer';
import { useCloseOnWeekChange } from '../components/week/useCloseOnWeekChange';
import { useWeek } from '../components/week/useWeek';
import { mealSought } from '../store/basket/slice';
import { selectPlanLoaded } from '../store/plan';
import { space } from '../styles/theme';

export default function WeekPlan({ navigation }) {
  const dispatch = useDispatch();
  const week = useWeek();
  const { weekStart, error, refresh } = week;
  useCloseOnWeekChange(weekStart);
  const online = useOnline();
  const loaded = useSelector(selectPlanLoaded);
  const [moving, setMoving] = useState(null);
  const { build, busy } = useBuildBasket();
  useFocusEffect(useCallback(() => void dispatch(mealSought(null)), [dispatch]));

  const buildAndOpen = () =>
    build(() => navigation.navigate('BasketTab', { screen: 'Basket', pop: true }));

  const header = (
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
      <RepeatOffer weekStart={weekStart} />
      <UsualsOffer />
    </View>
  );

  if (!loaded) return error ? <EmptyState error={error} onRetry={refresh} /> : <Loading />;
  return (
    <Screen
      footer={
        <PillButton
          compact
          icon="basket-outline"
          label="Build basket"
          busy={busy}
          onPress={buildAndOpen}
          style={styles.wide}
        />
      }
      bar={<EstimateBarOf week={week} />}
    >
      <MealList weekStart={weekStart} header={header} onMove={setMoving} />
      {moving && <MoveDialog meal={moving} onDismiss={() => setMoving(null)} />}
      <RebuildQuestion onRebuild={buildAndOpen} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm, paddingBottom: space.xs },
  wide: { flex: 1 },
});
