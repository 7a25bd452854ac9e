import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { latenessText, slotHours } from '../components/basket/basketText';
import NoDraft from '../components/basket/NoDraft';
import ShopError from '../components/basket/ShopError';
import { useShopFailure } from '../components/basket/useShopFailure';
import EmptyState from '../components/EmptyState';
import { useRefresh } from '../components/hooks/useRefresh';
import { useTask } from '../components/hooks/useTask';
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import SectionBar from '../components/SectionBar';
import ChoiceRow from '../components/spend/ChoiceRow';
import DraftSpendBar from '../components/spend/DraftSpendBar';
import { useWeek } from '../components/week/useWeek';
import { groupBy } from '../core/lists.js';
import { formatDay } from '../core/calendar.js';
import { londonDate } from '../core/london.js';
import { formatPence } from '../core/money.js';
import { mealsWaiting } from '../core/spend/delivery.js';
import { reserveSlot } from '../store/basket/actions';
import { selectDraft } from '../store/basket/selectors';
import { useSlotsQuery } from '../store/basket/shopApi';
import { space } from '../styles/theme';

const rowsOf = (slots) =>
  [...groupBy(slots, (slot) => londonDate(slot.start))].flatMap(([day, ofDay]) => [
    { id: day, day },
    ...ofDay,
  ]);

function SlotRow({ slot, draft, meals, reserving, onPress }) {
  const held = slot.id === draft.slot?.id;
  const free = slot.available || held;
  return (
    <ChoiceRow
      testID={`slot-${slot.id}`}
      title={slotHours(slot)}
      details={[
        `${formatPence(slot.pricePence)} delivery${held ? ' · Your slot' : ''}`,
        free && latenessText(slot, meals),
      ]}
      figures={draft}
      changePence={free && !reserving ? slot.pricePence - (draft.slot?.pricePence ?? 0) : undefined}
      status={reserving ? 'Reserving…' : 'Full'}
      disabled={!free}
      onPress={onPress}
    />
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

  const reserve = useTask(async (slotId, again) => {
    setChosenId(slotId);
    try {
      await dispatch(reserveSlot(draft.id, slotId));
      if (navigation.isFocused()) navigation.navigate('Handoff', undefined, { pop: true });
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
        contentContainerStyle={styles.list}
      />
    );
  }

  return <Screen bar={<DraftSpendBar />}>{body()}</Screen>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  day: { marginTop: space.md },
});
