import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MAX_HAND_QTY } from '../../core/basket/handQuantity.js';
import { colors, space, TOUCH, type } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import PillButton from '../controls/PillButton';
import Stepper from '../controls/Stepper';
import Icon from '../layout/Icon';
import { asideOf, ASIDES } from './asides';
import { lineName } from './basketText';
import LineActions from './LineActions';
import { LineAmounts } from './LineSummary';

function MainControl({ line, edit }) {
  const navigation = useNavigation();
  const name = lineName(line);
  if (!line.productId) {
    return (
      <PillButton
        compact
        variant="outline"
        label="Search manually"
        aria-label={`Search manually: ${name}`}
        onPress={() => navigation.navigate('ProductSearch', { lineId: line.id })}
      />
    );
  }

  function setQty(wanted) {
    // Back at the counted quantity, a line follows the recipes again.
    const qty =
      line.kind === 'need' && wanted === line.countedQty ? null : Math.min(wanted, MAX_HAND_QTY);
    edit([{ itemIds: line.itemIds, qty }]);
  }
  return (
    <Stepper label={`quantity of ${name}`} value={line.qty} max={MAX_HAND_QTY} onChange={setQty} />
  );
}

function AsideState({ line }) {
  const { icon, state } = ASIDES[asideOf(line)];
  return (
    <View style={styles.state}>
      <Icon name={icon} size={20} />
      <Text style={styles.stateWords}>{line.usedExtra ? 'From your extras' : state}</Text>
    </View>
  );
}

/**
 * The row under a line's name: its amounts and quantity, or after More its other actions, which take
 * their place so that the list stays short. `edit` comes from `useDraftEdit`.
 */
export default function LineControls({ line, edit }) {
  const [more, setMore] = useState(false);
  const isAside = asideOf(line) !== null;
  const showsActions = more || isAside;
  return (
    <View style={styles.row}>
      {isAside && <AsideState line={line} />}
      {showsActions && <LineActions line={line} edit={edit} onLeave={() => setMore(false)} />}
      {!showsActions && <LineAmounts line={line} />}
      {!showsActions && <MainControl line={line} edit={edit} />}
      {!isAside && (
        <IconButton
          icon={more ? 'close' : 'dots-vertical'}
          size={20}
          label={`More: ${lineName(line)}`}
          aria-expanded={more}
          onPress={() => setMore(!more)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  more: { marginRight: -space.md },
  state: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stateWords: { ...type.strong, flexShrink: 1, fontSize: 14, color: colors.softInk },
});
