import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDay } from '../../core/calendar.js';
import { costOf, unpricedLines } from '../../core/spend/bill.js';
import { breakdownOf } from '../../core/spend/breakdown.js';
import { selectOrders } from '../../store/basket/selectors';
import { space, type } from '../../styles/theme';
import {
  lineName,
  orderText,
  packText,
  servingsText,
  slotText,
  smallBasketText,
} from '../basket/basketText';
import SectionBar from '../layout/SectionBar';
import MoneyRow from './MoneyRow';

/** The week's meals, extras and delivery, adding up to its total; then how much of that is ordered. */
export default function Breakdown({ figures }) {
  const orders = useSelector(selectOrders);
  const week = breakdownOf(figures, orders);
  const slots = [...orders, figures].map(({ slot }) => slotText(slot)).filter(Boolean);
  const unpriced = unpricedLines(figures.lines).map(lineName);

  return (
    <View testID="breakdown">
      <SectionBar title="Meals, extras and delivery" />
      {week.meals.map(({ entryId, title, date, servings, pence, perServingPence }) => (
        <MoneyRow
          key={entryId}
          label={title}
          detail={`${formatDay(date)} · ${servingsText(servings, perServingPence)}`}
          pence={pence}
        />
      ))}
      {week.extras.map((line, index) => (
        <MoneyRow
          key={index}
          label={lineName(line)}
          detail={`Extra · ${packText(line.qty, line)}`}
          pence={costOf(line)}
        />
      ))}
      <MoneyRow
        label="Delivery"
        detail={[...slots, smallBasketText(week)].filter(Boolean).join('\n')}
        pence={figures.slot || orders.length > 0 ? week.deliveryPence : null}
        blank="No slot yet"
      />
      <MoneyRow strong label="Total" pence={week.totalPence} />
      {orders.map((order) => (
        <MoneyRow
          key={order.orderId}
          label={orderText(order)}
          detail={slotText(order.slot)}
          pence={order.totalPence}
        />
      ))}
      {orders.length > 0 && figures.totalPence > 0 && (
        <MoneyRow label="Still to order" pence={figures.totalPence} />
      )}
      <Text style={styles.note}>
        {unpriced.length > 0 && `Not priced: ${unpriced.join(', ')}. `}A pack that meals share is
        split by how much each one uses.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ note: { ...type.hint, paddingTop: space.sm } });
