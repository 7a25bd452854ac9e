import { StyleSheet, Text, View } from 'react-native';
import { formatPence } from '../../core/money.js';
import { costOf } from '../../core/spend/bill.js';
import { unitPriceText } from '../../core/unitPrice.js';
import { colors, space, type } from '../../styles/theme';
import Icon from '../layout/Icon';
import { asideOf } from './asides';
import { counted, differenceText, lineName, needText, packText, PRICE_VARIES } from './basketText';

// The parts of a line, in words. A line that is `folded` away isn't being bought; one that is only
// crossed off keeps its rows of text, and so its height.

const struckOf = (line, folded) => !folded && asideOf(line) && styles.struck;

export function LineHead({ line, folded }) {
  const struck = struckOf(line, folded);
  return (
    <View accessible style={styles.head}>
      <Text style={[styles.name, struck]}>{line.productName ?? lineName(line)}</Text>
      {line.productId && !folded && (
        <Text style={[styles.price, struck]}>{formatPence(costOf(line))}</Text>
      )}
    </View>
  );
}

/** How much is needed, and how much is bought. */
export function LineAmounts({ line, folded }) {
  const isBought = line.productId && !folded;
  const details = [
    line.kind === 'need' && needText(line),
    isBought && packText(line.qty, line),
    isBought && line.kind === 'extra' && unitPriceText(line),
  ];
  return (
    <View accessible style={styles.amounts}>
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} style={styles.detail}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

const remarksOf = (line, folded) =>
  [
    line.usedExtra && folded && `From your ${line.usedExtra.productName}`,
    line.chosen && !folded && 'Your choice',
    line.priceVaries && !folded && PRICE_VARIES,
    line.partlyOrdered && !folded && 'Part of this is already ordered',
    line.alsoFor.length > 0 && `Also for ${line.alsoFor.join(', ')}`,
  ].filter(Boolean);

const cautionsOf = (line, folded) =>
  [
    !line.productId && !folded && 'Not found — search manually',
    line.needGrew && 'The week now needs more of this',
    line.unsuitableFor && `Not suitable for a ${line.unsuitableFor} meal`,
    !folded && differenceText(line),
    !folded && line.checkAmount && 'Check amount',
    line.qty < line.countedQty && `The recipes need ${counted(line.countedQty, 'pack')}`,
  ].filter(Boolean);

/** What else to know of a line. With `brief`, its remarks keep to one row. */
export function LineNotes({ line, folded, brief }) {
  const struck = struckOf(line, folded);
  const remarks = remarksOf(line, folded).join(' · ');
  return (
    <>
      {remarks !== '' && (
        <Text numberOfLines={brief ? 1 : undefined} style={styles.detail}>
          {remarks}
        </Text>
      )}
      {cautionsOf(line, folded).map((caution) => (
        <View key={caution} style={styles.cautionRow}>
          <Icon
            name="alert-circle-outline"
            size={16}
            color={struck ? colors.muted : colors.danger}
          />
          <Text style={[styles.caution, struck]}>{caution}</Text>
        </View>
      ))}
    </>
  );
}

/** A whole line, without its controls. */
export default function LineSummary(props) {
  return (
    <View style={styles.summary}>
      <LineHead {...props} />
      <LineAmounts {...props} />
      <LineNotes {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  head: { flexDirection: 'row', gap: space.md },
  name: { ...type.strong, flex: 1, fontSize: 15, lineHeight: 19, fontWeight: '600' },
  price: { ...type.strong, ...type.figures, fontSize: 15, lineHeight: 19 },
  amounts: { flexGrow: 1, flexShrink: 1 },
  detail: { ...type.hint, fontSize: 13, lineHeight: 16 },
  cautionRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  caution: { ...type.error, flexShrink: 1, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  struck: { color: colors.muted, textDecorationLine: 'line-through' },
});
