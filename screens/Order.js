import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { packText } from '../components/basket/basketText';
import Bill from '../components/basket/Bill';
import { openCheckout } from '../components/basket/openCheckout';
import PillButton from '../components/controls/PillButton';
import Banner from '../components/feedback/Banner';
import EmptyState from '../components/feedback/EmptyState';
import Loading from '../components/feedback/Loading';
import { useAnnouncement } from '../components/hooks/useAnnouncement';
import { useTask } from '../components/hooks/useTask';
import Icon from '../components/layout/Icon';
import Screen from '../components/layout/Screen';
import SectionBar from '../components/layout/SectionBar';
import MoneyRow from '../components/spend/MoneyRow';
import { boughtLines, costOf } from '../core/spend/bill.js';
import { syncWeek, takeBackOrder } from '../store/basket/actions';
import { selectOrderedBasket } from '../store/basket/selectors';
import { useOrderQuery } from '../store/basket/shopApi';
import { colors, space, type } from '../styles/theme';

const POLL_MS = 2000;

const STATUSES = {
  pending: {
    icon: 'clock-outline',
    title: 'Waiting for checkout',
    hint: "Nothing is ordered until you confirm at the supermarket's checkout.",
  },
  unknown: {
    icon: 'help-circle-outline',
    title: 'Checking with the supermarket',
    hint: "It hasn't answered yet. We keep asking, and won't order twice.",
  },
  confirmed: { icon: 'check-circle', color: colors.deepGreen, title: 'Order confirmed' },
  cancelled: { icon: 'close-circle', color: colors.danger, title: 'Order failed' },
};

// What the device's copy of the basket says, for when the server can't be asked.
const STATUS_OF_BASKET = { submitted: 'pending', checkedOut: 'confirmed' };

function useOrder(orderId) {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const { data: order, error, refetch } = useOrderQuery(orderId);
  const settled = ['confirmed', 'cancelled'].includes(order?.status);
  useOrderQuery(orderId, { pollingInterval: focused && !settled ? POLL_MS : 0 });

  const weekStart = order?.basket.weekStart;
  useEffect(() => {
    if (settled) dispatch(syncWeek(weekStart)).catch(() => {});
  }, [dispatch, settled, weekStart]);

  useAnnouncement(STATUSES[order?.status]?.title);
  return { order, error, refetch };
}

export default function Order({ navigation, route }) {
  const { orderId } = route.params;
  const { order, error, refetch } = useOrder(orderId);
  const held = useSelector((state) => selectOrderedBasket(state, orderId));
  const dispatch = useDispatch();
  // This order is then over, and mustn't be what the user finds on coming back to its tab.
  function inBasketTab(screen) {
    navigation.popToTop();
    navigation.navigate('BasketTab', { screen, pop: true, initial: false });
  }
  const takeBack = useTask(async () => {
    await dispatch(takeBackOrder(orderId));
    inBasketTab('Basket');
  });
  const basket = order?.basket ?? (held?.open ? null : held);
  if (!basket) return error ? <EmptyState error={error} onRetry={refetch} /> : <Loading />;

  const status = order?.status ?? STATUS_OF_BASKET[basket.status];
  const { icon, color, title, hint } = STATUSES[status];
  // A failed basket may have been edited since, so the order's own lines come first.
  const sent = order ?? basket;

  function nextStep() {
    if (order?.checkoutUrl) {
      return { label: 'Resume checkout', onPress: () => openCheckout(order.checkoutUrl) };
    }
    if (order?.needsLink) {
      return { label: 'Link supermarket', onPress: () => navigation.navigate('SupermarketSetup') };
    }
    if (status !== 'cancelled') return null;
    if (!basket.open) return { label: 'Open the basket', onPress: () => inBasketTab('Basket') };
    return { label: 'Retry', onPress: () => inBasketTab('Handoff') };
  }
  const step = nextStep();

  return (
    <Screen scroll footer={step && <PillButton {...step} style={styles.wide} />}>
      <View accessible aria-live="polite" style={styles.status}>
        <Icon name={icon} size={56} color={color} />
        <Text style={[type.title, styles.centred]}>{title}</Text>
        {Boolean(order?.reason ?? hint) && (
          <Text style={[type.body, styles.centred]}>{order?.reason ?? hint}</Text>
        )}
        {order && (
          <Text style={[type.hint, styles.centred]}>
            {[order.retailerName, order.retailerOrderRef].filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      {status === 'pending' && (
        <Banner
          tone={takeBack.error ? 'error' : 'info'}
          message={
            takeBack.error?.message ??
            'To add or change anything, take this order back. You keep your slot, and pay for one delivery.'
          }
          action={{ label: 'Take it back', busy: takeBack.busy, onPress: takeBack.run }}
        />
      )}
      {error && (
        <Banner icon="cloud-off-outline" message={`This may be out of date. ${error.message}`} />
      )}
      <Bill of={sent} totalLabel="Total as sent" />
      <View>
        <SectionBar title="What was sent" />
        {boughtLines(sent.lines).map((line, index) => (
          <MoneyRow
            key={index}
            label={line.productName}
            detail={packText(line.qty, line)}
            pence={costOf(line)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: space.xs },
  centred: { textAlign: 'center' },
  wide: { flex: 1 },
});
