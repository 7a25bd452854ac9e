import { formatWeek } from '../../core/calendar.js';
import { formatPence, sumOf } from '../../core/money.js';
import { useOrdersInSlotQuery } from '../../store/basket/shopApi';
import Banner from '../feedback/Banner';

/** Names the user's other orders in a draft's slot, which the van brings and they pay for together. */
export default function SameSlotOrders({ draft: { slot, totalPence } }) {
  const { currentData: orders = [] } = useOrdersInSlotQuery(slot.id);
  if (orders.length === 0) return null;
  const named = orders.map(
    (order) => `${formatPence(order.totalPence)} for ${formatWeek(order.weekStart)}`,
  );
  const together = formatPence(totalPence + sumOf(orders, (order) => order.totalPence));
  return (
    <Banner
      icon="truck-outline"
      message={`Already ordered in this slot: ${named.join(', ')}. With this basket that makes ${together}.`}
    />
  );
}
