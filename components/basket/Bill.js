import { View } from 'react-native';
import { boughtLines, totalOf } from '../../core/spend/total.js';
import MoneyRow from '../spend/MoneyRow';
import { counted, slotText } from './basketText';

/** Groceries, delivery and their total. */
export default function Bill({ lines, slot, totalLabel }) {
  return (
    <View>
      <MoneyRow
        label="Groceries"
        detail={counted(boughtLines(lines).length, 'product')}
        pence={totalOf(lines)}
      />
      <MoneyRow
        label="Delivery"
        detail={slot && slotText(slot)}
        pence={slot?.pricePence ?? null}
        blank="No slot"
      />
      <MoneyRow strong label={totalLabel} pence={totalOf(lines, slot)} />
    </View>
  );
}
