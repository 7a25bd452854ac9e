import { StyleSheet, Text, View } from 'react-native';
import { formatPence } from '../../core/money.js';
import { costOf } from '../../core/spend/bill.js';
import { colors, space, type } from '../../styles/theme';
import Icon from '../layout/Icon';
import { asideOf } from './asides';
import { counted, lineName, needText, packText, PRICE_VARIES } from './basketText';

const cautionsOf = (line, folded) =>
  [
    line.needGrew && 'The week now needs more of this',
    line.unsuitableFor && `Not suitable for a ${line.unsuitableFor} meal`,
    !folded && line.difference && `Not quite the same: ${line.difference}`,
    !folded && line.checkAmount && 'Check amount',
    line.qty < line.countedQty && `The recipes need ${counted(line.countedQty, 'pack')}`,
  ].filter(Boolean);

/** A line's product, pack, need and price. A line that is `folded` away isn't being bought. */
export default function LineSummary({ line, folded = false }) {
  const priced = line.productId !== null;
  const details = [
    line.kind === 'need' && needText(line),
    priced && !folded && packText(line.qty, line),
    line.priceVaries && !folded && PRICE_VARIES,
    line.alsoFor.length > 0 && `Also for ${line.alsoFor.join(', ')}`,
    line.partlyOrdered && !folded && 'Part of this is already ordered',
  ].filter(Boolean);
  const cautions = [
    !priced && !folded && 'Not found — search manually',
    ...cautionsOf(line, folded),
  ];
  // A crossed-off line keeps every row of text, and so its height.
  const struck = !folded && asideOf(line) && styles.struck;

  return (
    <View accessible style={styles.summary}>
      <View style={styles.head}>
        <Text style={[styles.name, struck]}>{line.productName ?? lineName(line)}</Text>
        {priced && !folded && (
          <Text style={[styles.price, struck]}>{formatPence(costOf(line))}</Text>
        )}
      </View>
      {details.map((detail) => (
        <Text key={detail} style={styles.detail}>
          {detail}
        </Text>
      ))}
      {cautions.filter(Boolean).map((caution) => (
        <View key={caution} style={styles.cautionRow}>
          <Icon
            name="alert-circle-outline"
            size={16}
            color={struck ? colors.muted : colors.danger}
          />
          <Text style={[styles.caution, struck]}>{caution}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  head: { flexDirection: 'row', gap: space.md },
  name: { ...type.strong, flex: 1, fontWeight: '600' },
  price: { ...type.strong, ...type.figures },
  detail: { ...type.hint, fontSize: 13, lineHeight: 18 },
  cautionRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  caution: { ...type.error, flexShrink: 1, fontSize: 13, fontWeight: '600' },
  struck: { color: colors.muted, textDecorationLine: 'line-through' },
});
