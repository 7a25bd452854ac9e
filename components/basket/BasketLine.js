import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_HAND_QTY } from '../../core/basket/edits.js';
import { selectDraft, selectLine } from '../../store/basket/selectors';
import { colors, space } from '../../styles/theme';
import PillButton from '../PillButton';
import RowAction from '../RowAction';
import RowControls from '../RowControls';
import Stepper from '../Stepper';
import { foldOf } from './basketRows';
import { lineName } from './basketText';
import LineSummary from './LineSummary';
import { useDraftEdit } from './useDraftEdit';

const WAYS_BACK = {
  have: { label: 'Need it', change: { haveAlready: false } },
  removed: { label: 'Put back', change: { removed: false } },
};

function Controls({ line, change }) {
  const navigation = useNavigation();
  const name = lineName(line);
  const open = (screen) => () => navigation.navigate(screen, { lineId: line.id });
  // Back at the counted quantity, a line follows the recipes again.
  const setQty = (qty) =>
    change({ qty: line.recipeId && qty === line.countedQty ? null : Math.min(qty, MAX_HAND_QTY) });
  const main = line.productId ? (
    <Stepper label={`quantity of ${name}`} value={line.qty} max={MAX_HAND_QTY} onChange={setQty} />
  ) : (
    <PillButton
      compact
      variant="outline"
      label="Search manually"
      aria-label={`Search manually: ${name}`}
      onPress={open('ProductSearch')}
    />
  );

  return (
    <RowControls main={main}>
      {line.productId && (
        <RowAction
          icon="swap-horizontal"
          label="Swap"
          subject={name}
          onPress={open(line.recipeId ? 'Swap' : 'ProductSearch')}
        />
      )}
      <RowAction
        icon="home-outline"
        label="Have it"
        subject={name}
        onPress={() => change({ haveAlready: true }, `${name} moved to Already have`)}
      />
      <RowAction
        icon="delete-outline"
        label="Remove"
        subject={name}
        onPress={() => change({ removed: true }, `${name} removed`)}
      />
    </RowControls>
  );
}

// A line that has moved to another group goes at once, without waiting for the list to catch up.
function selectLineIn(state, lineId, fold) {
  const line = selectLine(state, lineId);
  return line && foldOf(selectDraft(state), line) === fold ? line : null;
}

/** A line reads itself from the store, so that a tap redraws only it and the spend bar. */
function BasketLine({ lineId, fold }) {
  const line = useSelector((state) => selectLineIn(state, lineId, fold), isEqual);
  const edit = useDraftEdit();
  if (!line) return null;
  const change = (fields, done) => edit([{ itemIds: line.itemIds, ...fields }], done);
  const wayBack = WAYS_BACK[fold];

  return (
    <View testID="basket-line" style={[styles.line, fold && styles.folded]}>
      <LineSummary line={line} aside={Boolean(fold)} />
      {!fold && <Controls line={line} change={change} />}
      {wayBack && (
        <PillButton
          compact
          variant="outline"
          label={wayBack.label}
          aria-label={`${wayBack.label}: ${lineName(line)}`}
          onPress={() => change(wayBack.change, `${lineName(line)} is back in the basket`)}
        />
      )}
    </View>
  );
}

export default memo(BasketLine);

const styles = StyleSheet.create({
  line: {
    gap: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  folded: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
