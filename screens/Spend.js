import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import NoDraft from '../components/basket/NoDraft';
import StaleBanner from '../components/basket/StaleBanner';
import { useFocusedSelector } from '../components/hooks/useFocusedSelector';
import Screen from '../components/layout/Screen';
import TakenSavings from '../components/savings/TakenSavings';
import { useSavings } from '../components/savings/useSavings';
import WayBack from '../components/savings/WayBack';
import Breakdown from '../components/spend/Breakdown';
import PricesMissing from '../components/spend/PricesMissing';
import SpendBar from '../components/spend/SpendBar';
import { usePrices } from '../components/spend/usePrices';
import { useWeek } from '../components/week/useWeek';
import { selectBasketFigures, selectEstimate, selectIsStale } from '../store/basket/selectors';
import { space } from '../styles/theme';

/** Where the draft's total goes (or, from Week Plan, the estimate's), and how to get back under. */
export default function Spend({ route }) {
  const estimated = Boolean(route.params?.estimated);
  const { weekStart, refresh } = useWeek();
  const prices = usePrices();
  const figures = useFocusedSelector(estimated ? selectEstimate : selectBasketFigures);
  // Savings are on the total in view, and the Basket's stays behind the plan until it is rebuilt.
  const keepStale = useFocusedSelector((state) => !estimated && selectIsStale(state));
  const savings = useSavings(weekStart, keepStale);

  // What was just done, and its Undo, are at the top.
  const scroller = useRef(null);
  const settledCount = savings.waiting.length === 0 ? savings.taken.length : null;
  useEffect(() => {
    if (settledCount > 0) scroller.current?.scrollTo({ y: 0 });
  }, [settledCount]);

  if (!figures) {
    return estimated ? (
      <Screen scroll>
        <PricesMissing prices={prices} />
      </Screen>
    ) : (
      <NoDraft />
    );
  }
  return (
    <Screen bar={<SpendBar figures={figures} estimated={estimated} />}>
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        {!estimated && <StaleBanner />}
        <TakenSavings savings={savings} />
        <WayBack {...{ weekStart, keepStale, figures, savings }} refreshWeek={refresh} />
        <Breakdown figures={figures} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
