import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { formatPence } from '../../core/money.js';
import { selectDraft } from '../../store/basket/selectors';
import Banner from '../feedback/Banner';
import { slotText, smallBasketText } from './basketText';

function selectWords(state) {
  const { slot, slotNotice, bill } = selectDraft(state) ?? {};
  if (!slot) return { slotNotice };
  const delivery = `Delivery ${slotText(slot)}, ${formatPence(bill.deliveryPence)}`;
  return { held: [delivery, smallBasketText(bill)].filter(Boolean).join('. ') };
}

/** The draft's slot and what it costs, or why it has lost it. */
export default function SlotBanner() {
  const navigation = useNavigation();
  const { held, slotNotice } = useSelector(selectWords, shallowEqual);
  if (!held) return slotNotice && <Banner icon="clock-alert-outline" message={slotNotice} />;
  const action = { label: 'Change slot', onPress: () => navigation.navigate('Slots') };
  return <Banner icon="clock-outline" message={held} action={action} />;
}
