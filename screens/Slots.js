import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { timingText, slotHours, slotText } from '../components/basket/basketText';
import NoDraft from '../components/basket/NoDraft';
import ShopError from '../components/basket/ShopError';
import { useShopFailure } from '../components/basket/useShopFailure';
import Banner from '../components/feedback/Banner';
import EmptyState from '../components/feedback/EmptyState';
import Loading from '../components/feedback/Loading';
import { useRefresh } from '../components/hooks/useRefresh';
import { useTask } from '../components/hooks/useTask';
import Screen from '../components/layout/Screen';
import SectionBar from '../components/layout/SectionBar';
import ChoiceRow from '../components/spend/ChoiceRow';
import DraftSpendBar from '../components/spend/DraftSpendBar';
import StartWeekOffer from '../components/week/StartWeekOffer';
import { useWeek } from '../components/week/useWeek';
import { formatDay } from '../core/calendar.js';
import { groupBy } from '../core/lists.js';
import { londonDate } from '../core/london.js';
import { formatPence } from '../core/money.js';
import { billOf } from '../core/spend/bill.js';
import { changeTo } from '../core/spend/change.js';
import { mealsJoinedBy, mealsWaiting, smallBasketGap } from '../core/spend/delivery.js';
import { giveUpSlot, reserveSlot } from '../store/basket/actions';
import { selectDraft } from '../store/basket/selectors';
import { useSlotsQuery } from '../store/basket/shopApi';
import { selectPlanEntries } from '../store/plan';
import { space } from '../styles/theme';

const rowsOf = (slots) =>
  [...groupBy(slots, (slot) => londonDate(slot.start))].flatMap(([day, ofDay]) => [
    { id: day, day },
    ...ofDay,
  ]);

function SlotRow({ slot, draft, meals, reserving, onPress }) {
  const held = slot.id === draft.slot?.id;
  const free = slot.available || held;
  const { deliveryPence } = billOf(draft.lines, slot, draft.deliveryTerms);
  return (
    <ChoiceRow
      testID={`slot-${slot.id}`}
      title={slotHours(slot)}
      details={[
        `${formatPence(deliveryPence)} delivery${held ? ' · Your slot' : ''}`,
        free && timingText(slot, meals),
      ]}
      figures={draft}
      changePence={free && !reserving ? changeTo(draft, { slot }) : undefined}
      status={reserving ? 'Reserving…' : 'Full'}
      disabled={!free}
      onPress={onPress}
    />
  );
}

/** What to know before choosing: a small-basket charge, and the slot that is already held. */
function SlotNotes({ draft }) {
  const dispatch = useDispatch();
  const fail = useShopFailure();
  const release = useTask(() => dispatch(giveUpSlot(draft.id)).catch(fail));
  const gap = smallBasketGap(draft);
  return (
    <View style={styles.notes}>
      {gap && (
        <Banner
          message={`These prices include a ${formatPence(gap.chargePence)} small-basket charge. ${formatPence(gap.morePence)} more shopping would avoid it.`}
        />
      )}
      {draft.slot && (
        <Banner
          icon="clock-outline"
          message={`You hold ${slotText(draft.slot)}`}
          action={{ label: 'Give up slot', busy: release.busy, onPress: release.run }}
        />
      )}
    </View>
  );
}

export default function Slots({ navigation }) {
  const dispatch = useDispatch();
  useWeek();
  const draft = useSelector(selectDraft);
  const { data: slots, error, refetch } = useSlotsQuery();
  useRefresh(refetch);
  const fail = useShopFailure();
  const [chosenId, setChosenId] = useState(null);
  const entries = useSelector(selectPlanEntries);
  const [offer, setOffer] = useState(null);

  function goOn() {
    setOffer(null);
    navigation.navigate('Handoff', undefined, { pop: true });
  }

  const reserve = useTask(async (slotId, again) => {
    setChosenId(slotId);
    try {
      const { slot, weekStart } = await dispatch(reserveSlot(draft.id, slotId));
      if (!navigation.isFocused()) return;
      const mealCount = mealsJoinedBy(slot, weekStart, entries).length;
      if (mealCount > 0) setOffer({ day: londonDate(slot.start), mealCount });
      else goOn();
    } catch (failure) {
      fail(failure, again);
      if (failure.code === 'slot_taken') refetch();
    }
  });
  const choose = (slotId) => reserve.run(slotId, () => choose(slotId));

  if (!draft) return <NoDraft />;
  const meals = mealsWaiting(draft);

  const renderRow = ({ item }) =>
    item.day ? (
      <SectionBar title={formatDay(item.day)} style={styles.day} />
    ) : (
      <SlotRow
        {...{ slot: item, draft, meals }}
        reserving={reserve.busy && item.id === chosenId}
        onPress={() => choose(item.id)}
      />
    );

  function body() {
    if (error) return <ShopError error={error} onRetry={refetch} />;
    if (!slots) return <Loading label="Finding slots" />;
    if (slots.length === 0) {
      return (
        <EmptyState icon="truck-outline" title="No slots in the next 7 days" onRetry={refetch} />
      );
    }
    return (
      <FlashList
        data={rowsOf(slots)}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.day ? 'day' : 'slot')}
        renderItem={renderRow}
        ListHeaderComponent={<SlotNotes draft={draft} />}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen bar={<DraftSpendBar />}>
      {body()}
      {offer && <StartWeekOffer {...offer} onDismiss={goOn} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  notes: { gap: space.sm },
  day: { marginTop: space.md },
});
