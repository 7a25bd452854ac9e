import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BASKET_OFFLINE } from '../../api/errors';
import { formatPence } from '../../core/money.js';
import { selectDraft } from '../../store/basket/selectors';
import { space } from '../../styles/theme';
import Banner from '../Banner';
import { useOnline } from '../hooks/useOnline';
import WeekSwitcher from '../week/WeekSwitcher';
import { slotText } from './basketText';
import OrderBanners from './OrderBanners';
import StaleBanner from './StaleBanner';

function selectNotes(state) {
  const { status, slot, slotNotice, leftOut = [], orderedPence } = selectDraft(state) ?? {};
  return { status, slot, slotNotice, leftOut, isTopUp: orderedPence > 0 };
}

/** The head of the Basket: which week it is, and what to know before reading its lines. */
export default function BasketNotes() {
  const navigation = useNavigation();
  const online = useOnline();
  const { status, slot, slotNotice, leftOut, isTopUp } = useSelector(selectNotes, isEqual);
  const goTo = (label, screen) => ({ label, onPress: () => navigation.navigate(screen) });

  return (
    <View style={styles.notes}>
      <WeekSwitcher />
      {!online && <Banner icon="cloud-off-outline" message={BASKET_OFFLINE.message} />}
      {status === 'failed' && (
        <Banner
          tone="error"
          message="This order failed, so nothing was ordered. Your basket is kept."
          action={goTo('Retry', slot ? 'Handoff' : 'Slots')}
        />
      )}
      <OrderBanners />
      {isTopUp && (
        <Banner message="Your earlier order stands. This basket buys only the shortfall." />
      )}
      <StaleBanner />
      {leftOut.length > 0 && (
        <Banner message={`Left out, as no longer available: ${leftOut.join(', ')}`} />
      )}
      {slot ? (
        <Banner
          icon="clock-outline"
          message={`Delivery ${slotText(slot)}, ${formatPence(slot.pricePence)}`}
          action={goTo('Change slot', 'Slots')}
        />
      ) : (
        slotNotice && <Banner icon="clock-alert-outline" message={slotNotice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.sm } });
