import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDay } from '../../core/calendar.js';
import { breakdownOf } from '../../core/spend/breakdown.js';
import { unpricedLines } from '../../core/spend/total.js';
import { selectOrders } from '../../store/basket/selectors';
import { space, type } from '../../styles/theme';
import { lineName, orderText, servingsText, slotText } from '../basket/basketText';
import SectionBar from '../SectionBar';
import MoneyRow from './MoneyRow';

/** Meals, extras and delivery, adding up to the total; then the week's earlier orders. */
export default function Breakdown({ figures }) {
  const orders = useSelector(selectOrders);
  const { meals, extras, extrasPence, deliveryPence } = useMemo(
    () => breakdownOf(figures),
    [figures],
  );
  const unpriced = unpricedLines(figures.lines).map(lineName);

  return (
    <View testID="breakdown">
      <SectionBar title="Meals, extras and delivery" />
      {meals.map(({ entryId, title, date, servings, pence, perServingPence }) => (
        <MoneyRow
          key={entryId}
          label={title}
          detail={`${formatDay(date)} · ${servingsText(servings, perServingPence)}`}
          pence={pence}
        />
      ))}
      <MoneyRow label="Extras" detail={extras.map(lineName).join(', ')} pence={extrasPence} />
      <MoneyRow
        label="Delivery"
        detail={figures.slot && slotText(figures.slot)}
        pence={deliveryPence}
        blank="No slot yet"
      />
      <MoneyRow strong label="Total" pence={figures.totalPence} />
      {orders.map((order) => (
        <MoneyRow
          key={order.orderId}
          label={orderText(order)}
          detail={slotText(order.slot)}
          pence={order.totalPence}
        />
      ))}
      {orders.length > 0 && (
        <MoneyRow strong label="The whole week" pence={figures.totalPence + figures.orderedPence} />
      )}
      <Text style={styles.note}>
        {unpriced.length > 0 && `Not priced: ${unpriced.join(', ')}. `}A pack that meals share is
        split by how much each one uses.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ note: { ...type.hint, paddingTop: space.sm } });
