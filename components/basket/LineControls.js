import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { MAX_HAND_QTY } from '../../core/basket/handQuantity.js';
import { colors, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import RowControls from '../controls/RowControls';
import Stepper from '../controls/Stepper';
import Icon from '../layout/Icon';
import { asideOf, ASIDES } from './asides';
import { lineName } from './basketText';
import LineActions from './LineActions';

function MainControl({ line, edit }) {
  const navigation = useNavigation();
  const name = lineName(line);
  if (asideOf(line)) {
    const { icon, state } = ASIDES[asideOf(line)];
    return (
      <View style={styles.state}>
        <Icon name={icon} size={20} />
        <Text style={styles.stateWords}>{state}</Text>
      </View>
    );
  }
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

/** What can be done to a line in the main list. `edit` comes from `useDraftEdit`. */
export default function LineControls({ line, edit }) {
  return (
    <RowControls main={<MainControl line={line} edit={edit} />}>
      <LineActions line={line} edit={edit} />
    </RowControls>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stateWords: { ...type.strong, fontSize: 14, color: colors.softInk },
});
