import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import BasketList from '../components/basket/BasketList';
import BasketNotes from '../components/basket/BasketNotes';
import { useBuildBasket } from '../components/basket/useBuildBasket';
import PillButton from '../components/controls/PillButton';
import EmptyState from '../components/feedback/EmptyState';
import Loading from '../components/feedback/Loading';
import Screen from '../components/layout/Screen';
import DraftSpendBar from '../components/spend/DraftSpendBar';
import { EstimateBarOf } from '../components/spend/EstimateSpendBar';
import { useCloseOnWeekChange } from '../components/week/useCloseOnWeekChange';
import { useWeek } from '../components/week/useWeek';
import {
  selectDraft,
  selectMeals,
  selectOrders,
  selectUnfinishedOrderId,
  selectWeekLoaded,
} from '../store/basket/selectors';
import { space } from '../styles/theme';

// No figures here: a change of quantity must not redraw the screen.
function selectShape(state) {
  const draft = selectDraft(state);
  return {
    loaded: selectWeekLoaded(state),
    hasDraft: draft !== null,
    hasSlot: Boolean(draft?.slot),
    nothingMore: draft?.orderedPence > 0 && !draft.buysSomething,
    hasOrder: selectOrders(state).length > 0,
    unfinishedOrderId: selectUnfinishedOrderId(state),
    hasMeals: selectMeals(state).length > 0,
  };
}

function noDraftWords({ hasOrder, unfinishedOrderId, hasMeals }) {
  if (unfinishedOrderId) {
    return {
      title: "Your checkout isn't finished",
      hint: 'Resume it, or take the order back to add to it.',
    };
  }
  if (hasOrder) {
    return { title: "This week's shop is sent", hint: 'Add groceries to start a top-up.' };
  }
  const hint = hasMeals
    ? "Build one from this week's meals."
    : 'Plan some meals and build it, or start with groceries.';
  return { title: 'No basket for this week yet', hint };
}

export default function Basket({ navigation, route }) {
  const week = useWeek();
  const { weekStart, error, refresh } = week;
  useCloseOnWeekChange(weekStart);
  const shape = useSelector(selectShape, shallowEqual);
  const { build, busy } = useBuildBasket();
  const { loaded, hasDraft, hasSlot, nothingMore, unfinishedOrderId } = shape;
  const showAll = () => navigation.setParams({ only: undefined });
  // Coming back to the tab shows the whole basket.
  useEffect(() => navigation.getParent().addListener('blur', showAll));
  const search = () => navigation.navigate('ProductSearch');

  const next = hasDraft
    ? {
        label: hasSlot ? 'Check out' : 'Choose slot',
        onPress: () => navigation.navigate(hasSlot ? 'Handoff' : 'Slots'),
      }
    : { label: unfinishedOrderId ? 'Finish order' : 'Build basket', busy, onPress: () => build() };

  const actions = (
    <>
      <PillButton
        compact
        variant="outline"
        label="Add groceries"
        onPress={hasDraft ? search : () => build(search)}
        style={styles.half}
      />
      {!nothingMore && <PillButton compact {...next} style={styles.half} />}
    </>
  );

  return (
    <Screen
      footer={loaded && actions}
      bar={hasDraft || shape.hasOrder ? <DraftSpendBar /> : <EstimateBarOf week={week} />}
    >
      {hasDraft ? (
        <BasketList only={route.params?.only} onShowAll={showAll} />
      ) : (
        <ScrollView contentContainerStyle={styles.notes}>
          <BasketNotes />
          {loaded && <EmptyState icon="basket-outline" {...noDraftWords(shape)} />}
          {!loaded && (error ? <EmptyState error={error} onRetry={refresh} /> : <Loading />)}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  notes: { flexGrow: 1, paddingHorizontal: space.lg },
});
