import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useSelector } from 'react-redux';
import NoDraft from '../components/basket/NoDraft';
import StaleBanner from '../components/basket/StaleBanner';
import Banner from '../components/feedback/Banner';
import { useFocusedSelector } from '../components/hooks/useFocusedSelector';
import { useOnline } from '../components/hooks/useOnline';
import Screen from '../components/layout/Screen';
import Breakdown from '../components/spend/Breakdown';
import PricesMissing from '../components/spend/PricesMissing';
import SavingOffers from '../components/spend/SavingOffers';
import SpendBar from '../components/spend/SpendBar';
import { usePrices } from '../components/spend/usePrices';
import { useSavings } from '../components/spend/useSavings';
import { useWeek } from '../components/week/useWeek';
import { standingOf, weekPenceOf } from '../core/spend/standing.js';
import {
  selectBasketFigures,
  selectEstimate,
  selectIsStale,
  selectLimit,
  selectPricedWeek,
} from '../store/basket/selectors';
import { space, type } from '../styles/theme';

function WayBack({ figures, overPence, estimated, savings, prices }) {
  const online = useOnline();
  // The estimate exists once every price that the week needs is here.
  const week = useFocusedSelector((state) => selectEstimate(state) && selectPricedWeek(state));
  const stale = useSelector(selectIsStale);

  if (!online || !week) return <PricesMissing prices={prices} />;
  return (
    <SavingOffers
      {...{ figures, week, overPence }}
      canDropMeals={estimated || !stale}
      busy={savings.busy}
      onTake={savings.take}
    />
  );
}

/** Where the draft's total goes (or, from Week Plan, the estimate's), and how to get back under. */
export default function Spend({ route }) {
  const estimated = Boolean(route.params?.estimated);
  const { weekStart } = useWeek();
  const prices = usePrices();
  const figures = useFocusedSelector(estimated ? selectEstimate : selectBasketFigures);
  const limitPence = useSelector(selectLimit);
  const savings = useSavings(weekStart, estimated);

  // What was just done, and its Undo, are at the top.
  const scroller = useRef(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0 });
  }, [savings.taken.length]);

  if (!figures) {
    return estimated ? (
      <Screen scroll>
        <PricesMissing prices={prices} />
      </Screen>
    ) : (
      <NoDraft />
    );
  }
  const { over, overPence } = standingOf(weekPenceOf(figures), limitPence);

  return (
    <Screen bar={<SpendBar figures={figures} estimated={estimated} />}>
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        {!estimated && <StaleBanner />}
        {savings.taken.map((entry, index) => (
          <Banner
            key={index}
            icon="check-circle-outline"
            message={entry.message}
            action={{
              label: 'Undo',
              'aria-label': `Undo: ${entry.message}`,
              onPress: () => savings.undo(entry),
            }}
          />
        ))}
        {over && figures.buysSomething && (
          <>
            <Text role="heading" style={type.title}>
              Get back under
            </Text>
            <WayBack {...{ figures, overPence, estimated, savings, prices }} />
          </>
        )}
        <Breakdown figures={figures} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
