import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { selectShownLines } from '../../store/basket/crossedOff';
import { selectDraft } from '../../store/basket/selectors';
import { colors, radius, space, TOUCH, type } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import Icon from '../layout/Icon';
import RowList from '../layout/RowList';
import SectionBar from '../layout/SectionBar';
import BasketLine from './BasketLine';
import BasketNotes from './BasketNotes';
import { attentionRows, basketRows } from './basketRows';

const LAYOUT_WAIT_MS = 100;
const FOLLOW_END_MS = 1500;

function FoldBar({ title, count, grownCount, open, onPress }) {
  return (
    <Touchable aria-expanded={open} onPress={onPress} style={styles.fold}>
      <View style={styles.foldWords}>
        <Text style={styles.foldTitle}>{`${title} (${count})`}</Text>
        {grownCount > 0 && <Text style={type.hint}>The week now needs more of {grownCount}</Text>}
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

const NothingYet = () => (
  <EmptyState
    icon="basket-outline"
    title="Nothing in this basket"
    hint="Plan some meals for the week, or add groceries."
  />
);

/**
 * Extras are at the foot of a long list, so one added from the search is brought into view. The
 * list grows as its rows are first drawn, so this gives the props that follow it until a touch.
 */
function useShowNewExtra(listRef) {
  const store = useStore();
  const seen = useRef(Infinity);
  const followUntil = useRef(0);
  const show = useCallback(() => {
    followUntil.current = Date.now() + FOLLOW_END_MS;
    listRef.current?.getScrollResponder().scrollToEnd({ animated: false });
  }, [listRef]);

  useFocusEffect(
    useCallback(() => {
      const countExtras = () =>
        selectDraft(store.getState())?.lines.filter((line) => line.kind === 'extra').length ?? 0;
      // The list can scroll only once it has been laid out again.
      const timer = countExtras() > seen.current && setTimeout(show, LAYOUT_WAIT_MS);
      return () => {
        clearTimeout(timer);
        seen.current = countExtras();
      };
    }, [show, store]),
  );
  return {
    onContentSizeChange: () => Date.now() < followUntil.current && show(),
    onTouchStart: () => (followUntil.current = 0),
  };
}

/** With `only`, a key of ATTENTION, it shows just those lines for as long as there are any. */
export default function BasketList({ only, onShowAll }) {
  const listRef = useRef(null);
  const [openFolds, setOpenFolds] = useState({});
  const latestRows = useSelector(
    (state) =>
      attentionRows(selectShownLines(state), only) ??
      basketRows(selectShownLines(state), selectDraft(state)?.meals, openFolds),
    isEqual,
  );
  // A change to the rows redraws every row's frame, which the new total must not wait for.
  const rows = useDeferredValue(latestRows);
  const followEnd = useShowNewExtra(listRef);

  const isFiltered = rows[0]?.type === 'only';

  function renderRow({ item: { key, ...row } }) {
    if (row.type === 'line') return <BasketLine lineId={row.lineId} group={row.group} />;
    if (row.type === 'only')
      return (
        <Banner
          icon="filter-outline"
          message={row.title}
          action={{ label: 'Show all', onPress: onShowAll }}
        />
      );
    if (row.type === 'section') return <SectionBar title={row.title} style={styles.section} />;
    return (
      <FoldBar {...row} onPress={() => setOpenFolds((now) => ({ ...now, [key]: !now[key] }))} />
    );
  }

  return (
    <RowList
      key={isFiltered ? only : 'all'}
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      {...followEnd}
      ListHeaderComponent={isFiltered ? null : BasketNotes}
      ListEmptyComponent={NothingYet}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  section: { marginTop: space.sm },
  fold: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.mist,
  },
  foldWords: { flex: 1 },
  foldTitle: { ...type.strong, fontSize: 15, textTransform: 'uppercase' },
});
