import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectShownLines } from '../../store/basket/crossedOff';
import { colors, space } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import { ASIDES } from './asides';
import { lineName } from './basketText';
import CoveringExtra from './CoveringExtra';
import LineControls from './LineControls';
import LineSummary, { LineHead, LineNotes } from './LineSummary';
import { useDraftEdit } from './useDraftEdit';

/**
 * A line reads itself from the store, so that a tap redraws only it and the spend bar. One that
 * has left its group goes at once, without waiting for the list to catch up.
 */
function BasketLine({ lineId, group }) {
  const line = useSelector(
    (state) => selectShownLines(state)?.[group].find(({ id }) => id === lineId),
    isEqual,
  );
  const edit = useDraftEdit();
  if (!line) return null;
  const folded = group !== 'main';
  const wayBack = ASIDES[group]?.back;
  const name = lineName(line);

  return (
    <View testID="basket-line" style={[styles.line, folded && styles.folded]}>
      {folded ? (
        <LineSummary folded line={line} />
      ) : (
        <>
          <LineHead line={line} />
          <LineControls line={line} edit={edit} />
          <LineNotes brief line={line} />
          {line.coveringExtra && <CoveringExtra line={line} edit={edit} />}
        </>
      )}
      {wayBack && (
        <PillButton
          compact
          variant="outline"
          label={wayBack.label}
          aria-label={`${wayBack.label}: ${name}`}
          onPress={() =>
            edit([{ itemIds: line.itemIds, ...wayBack.change }], {
              done: `${name} is back in the basket`,
            })
          }
        />
      )}
    </View>
  );
}

export default memo(BasketLine);

const styles = StyleSheet.create({
  line: {
    paddingTop: 6,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  folded: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
