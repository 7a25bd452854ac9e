import { View } from 'react-native';
import { boughtLines } from '../../core/spend/bill.js';
import MoneyRow from '../spend/MoneyRow';
import { counted, slotText, smallBasketText } from './basketText';

/** Groceries, delivery and their total, of a draft or an order. */
export default function Bill({ of: { lines, slot, bill }, totalLabel }) {
  return (
    <View>
      <MoneyRow
        label="Groceries"
        detail={counted(boughtLines(lines).length, 'product')}
        pence={bill.groceriesPence}
      />
      <MoneyRow
        label="Delivery"
        detail={[slotText(slot), smallBasketText(bill)].filter(Boolean).join('\n')}
        pence={slot || bill.deliveryPence > 0 ? bill.deliveryPence : null}
        blank="No slot"
      />
      <MoneyRow strong label={totalLabel} pence={bill.totalPence} />
    </View>
  );
}
