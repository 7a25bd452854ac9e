import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatPence } from '../../core/money.js';
import { selectOrders } from '../../store/basket/selectors';
import Banner from '../feedback/Banner';
import { orderText, slotText } from './basketText';

/** The orders placed for the week in view, each leading to its Order screen. */
export default function OrderBanners() {
  const navigation = useNavigation();
  const orders = useSelector(selectOrders);
  return orders.map(({ orderId, ...order }) => (
    <Banner
      key={orderId}
      icon="truck-outline"
      message={[`${orderText(order)}: ${formatPence(order.totalPence)}`, slotText(order.slot)]
        .filter(Boolean)
        .join(', ')}
      action={{ label: 'View order', onPress: () => navigation.navigate('Order', { orderId }) }}
    />
  ));
}
