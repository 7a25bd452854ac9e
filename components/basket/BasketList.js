import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import isEqual from 'fast-deep-equal';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { selectDraft } from '../../store/basket/selectors';
import { colors, radius, space, TOUCH, type } from '../../styles/theme';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import SectionBar from '../SectionBar';
import Touchable from '../Touchable';
import BasketLine from './BasketLine';
import BasketNotes from './BasketNotes';
import { basketRows } from './basketRows';

const LAYOUT_WAIT_MS = 100;

const rowKey = (row) => row.key;
const rowType = (row) => `${row.type} ${Boolean(row.fold)}`;
// A note that appears above the lines must push them down, not hide above the top edge.
const FOLLOW_THE_TOP = { disabled: true };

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

/** Extras are at the foot of a long list, so one added from the search is brought into view. */
function useShowNewExtra(listRef) {
  const store = useStore();
  const seen = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const extraIds = () =>
        selectDraft(store.getState())
          ?.lines.filter((l) => !l.recipeId)
          .map(({ id }) => id) ?? [];
      const added = seen.current && extraIds().findLast((id) => !seen.current.includes(id));
      const index = listRef.current?.props.data.findIndex((row) => row.key === added);
      // The list can scroll only once it has been laid out again.
      const show = () => listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
      const timer = index >= 0 && setTimeout(show, LAYOUT_WAIT_MS);
      return () => {
        clearTimeout(timer);
        seen.current = extraIds();
      };
    }, [listRef, store]),
  );
}

export default function BasketList() {
  const listRef = useRef(null);
  const [openFolds, setOpenFolds] = useState({});
  const rows = useSelector((state) => basketRows(selectDraft(state), openFolds), isEqual);
  useShowNewExtra(listRef);

  const renderRow = useCallback(({ item: { key, ...row } }) => {
    if (row.type === 'line') return <BasketLine lineId={key} fold={row.fold} />;
    if (row.type === 'section') return <SectionBar title={row.title} style={styles.section} />;
    return (
      <FoldBar {...row} onPress={() => setOpenFolds((now) => ({ ...now, [key]: !now[key] }))} />
    );
  }, []);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={rowKey}
      getItemType={rowType}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      ListHeaderComponent={BasketNotes}
      ListEmptyComponent={NothingYet}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  section: { marginTop: space.md },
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
