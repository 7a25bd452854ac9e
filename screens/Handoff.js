import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { lineName, PRICE_VARIES, timingText } from '../components/basket/basketText';
import Bill from '../components/basket/Bill';
import HandoffChanges from '../components/basket/HandoffChanges';
import LateMeals from '../components/basket/LateMeals';
import NoDraft from '../components/basket/NoDraft';
import { openCheckout } from '../components/basket/openCheckout';
import SameSlotOrders from '../components/basket/SameSlotOrders';
import ShopNotes from '../components/basket/ShopNotes';
import StaleBanner from '../components/basket/StaleBanner';
import { needsLinking, useShopFailure } from '../components/basket/useShopFailure';
import PillButton from '../components/controls/PillButton';
import Banner from '../components/feedback/Banner';
import { useTask } from '../components/hooks/useTask';
import Screen from '../components/layout/Screen';
import DraftSpendBar from '../components/spend/DraftSpendBar';
import { useWeek } from '../components/week/useWeek';
import { formatWeek } from '../core/calendar.js';
import { londonTime } from '../core/london.js';
import { boughtLines, unpricedLines } from '../core/spend/bill.js';
import { daysTooEarly, mealsWaiting } from '../core/spend/delivery.js';
import { submitBasket } from '../store/basket/actions';
import { selectDraft, selectIsStale, selectOrders } from '../store/basket/selectors';
import { selectLink } from '../store/me';
import { space, type } from '../styles/theme';

function Cautions({ draft }) {
  const names = (lines) => lines.map(lineName).join(', ');
  const unpriced = unpricedLines(draft.lines);
  const unsure = draft.lines.filter((line) => line.checkAmount && !line.haveAlready);
  const weighed = boughtLines(draft.lines).filter((line) => line.priceVaries);
  const grown = [...draft.lines, ...draft.removedLines].filter((line) => line.needGrew);
  const meals = mealsWaiting(draft);
  const early = draft.slot && daysTooEarly(draft.slot, meals) && timingText(draft.slot, meals);
  return (
    <>
      {unpriced.length > 0 && <Banner message={`Not priced, so not ordered: ${names(unpriced)}`} />}
      {unsure.length > 0 && <Banner message={`Check the amount of: ${names(unsure)}`} />}
      {weighed.length > 0 && <Banner message={`${PRICE_VARIES}: ${names(weighed)}`} />}
      {grown.length > 0 && (
        <Banner message={`Not being bought, but the week now needs more: ${names(grown)}`} />
      )}
      <LateMeals />
      {early && <Banner icon="clock-alert-outline" message={early} />}
      {draft.slot && <SameSlotOrders draft={draft} />}
      {!draft.slot && draft.slotNotice && (
        <Banner icon="clock-alert-outline" message={draft.slotNotice} />
      )}
    </>
  );
}

export default function Handoff({ navigation }) {
  const dispatch = useDispatch();
  const { refresh } = useWeek();
  const draft = useSelector(selectDraft);
  const stale = useSelector(selectIsStale);
  const link = useSelector(selectLink);
  const fail = useShopFailure();
  const [changes, setChanges] = useState(null);

  const showOrder = (orderId) =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Basket' }, { name: 'Order', params: { orderId } }],
    });

  const send = useTask(async () => {
    try {
      const { orderId, checkoutUrl } = await dispatch(submitBasket(draft, stale));
      showOrder(orderId);
      if (checkoutUrl) openCheckout(checkoutUrl);
    } catch (error) {
      refresh();
      if (error.code === 'total_changed') setChanges(error.details.changes);
      else if (needsLinking(error)) fail(error);
      else throw error;
    }
  });

  // What went wrong last time no longer holds once the user has gone to put it right.
  const forget = useEffectEvent(() => {
    setChanges(null);
    send.reset();
  });
  useEffect(() => navigation.addListener('blur', () => forget()), [navigation]);

  // When every reply to a submit is lost, its order turns up as the week is read again.
  const [basketId] = useState(draft?.id);
  const sentId = useSelector(
    (state) => selectOrders(state).find(({ id }) => id === basketId)?.orderId,
  );
  const showSent = useEffectEvent(() => navigation.isFocused() && showOrder(sentId));
  useEffect(() => {
    if (sentId) showSent();
  }, [sentId]);

  if (!draft) return <NoDraft />;

  function nextStep() {
    if (!draft.slot) {
      return {
        label: 'Choose slot',
        onPress: () => navigation.navigate('Slots', undefined, { pop: true }),
      };
    }
    const step = { busy: send.busy, onPress: send.run };
    if (stale) return { ...step, label: 'Keep this basket and send' };
    if (send.error || draft.status === 'failed') return { ...step, label: 'Retry' };
    return { ...step, label: changes ? 'Confirm and send' : 'Send basket' };
  }

  const failure = send.error?.message ?? (draft.status === 'failed' && draft.orderNotice);
  const shop = link?.retailerName ?? 'your supermarket';
  return (
    <Screen
      scroll
      contentStyle={styles.content}
      footer={<PillButton {...nextStep()} style={styles.wide} />}
      bar={<DraftSpendBar />}
    >
      {draft.status === 'failed' && <Text style={type.title}>Order failed</Text>}
      {Boolean(failure) && <Banner tone="error" message={failure} />}
      {changes && <HandoffChanges changes={changes} draft={draft} />}
      <ShopNotes />
      <StaleBanner />
      <Text role="heading" style={type.title}>
        Your order from {shop}
      </Text>
      <Text style={type.subtitle}>For the week of {formatWeek(draft.weekStart)}</Text>
      <Bill of={draft} totalLabel="Total" />
      <Cautions draft={draft} />
      <Text style={type.hint}>
        {"You finish at the supermarket's own checkout. "}
        {draft.slot && `Your slot is held until ${londonTime(draft.slot.holdExpiresAt)}. `}
        {link?.standIn && 'It is a stand-in: it takes no money and delivers nothing.'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.xs },
  wide: { flex: 1 },
});
