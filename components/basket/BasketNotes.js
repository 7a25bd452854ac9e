import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BASKET_OFFLINE } from '../../api/errors';
import { selectDraft } from '../../store/basket/selectors';
import { space } from '../../styles/theme';
import Banner from '../feedback/Banner';
import { useOnline } from '../hooks/useOnline';
import UsualsOffer from '../usuals/UsualsOffer';
import CupboardCard from './CupboardCard';
import LateMeals from './LateMeals';
import OrderBanners from './OrderBanners';
import ShopNotes from './ShopNotes';
import SlotBanner from './SlotBanner';
import StaleBanner from './StaleBanner';

const TOP_UP = 'Your earlier order stands. This basket buys only the shortfall.';
const NOTHING_MORE = 'Nothing more to buy. Your earlier order stands.';

function selectNotes(state) {
  const draft = selectDraft(state);
  if (!draft) return { leftOut: [] };
  const { status, orderNotice, hasSlot, leftOut, orderedPence, buysSomething } = draft;
  const topUp = buysSomething ? TOP_UP : NOTHING_MORE;
  const failure = status === 'failed' && (orderNotice ?? 'This order failed.');
  return { failure, hasSlot, leftOut, topUp: orderedPence > 0 && topUp };
}

/** The head of the Basket: what to know before reading its lines. */
export default function BasketNotes() {
  const navigation = useNavigation();
  const online = useOnline();
  const { failure, hasSlot, leftOut, topUp } = useSelector(selectNotes, isEqual);

  return (
    <View style={styles.notes}>
      <CupboardCard />
      {!online && <Banner icon="cloud-off-outline" message={BASKET_OFFLINE.message} />}
      {failure && (
        <Banner
          tone="error"
          message={`${failure} Nothing was ordered, and your basket is kept.`}
          action={{
            label: 'Retry',
            onPress: () => navigation.navigate(hasSlot ? 'Handoff' : 'Slots'),
          }}
        />
      )}
      <OrderBanners />
      {topUp && <Banner message={topUp} />}
      <ShopNotes />
      <StaleBanner />
      {leftOut.length > 0 && (
        <Banner message={`Left out, as no longer available: ${leftOut.join(', ')}`} />
      )}
      <LateMeals />
      <UsualsOffer />
      <SlotBanner />
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.sm } });
