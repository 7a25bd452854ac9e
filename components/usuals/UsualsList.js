import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { addingUsuals, isInExtras, usualsPence } from '../../core/basket/usuals.js';
import { formatPence } from '../../core/money.js';
import { costOf } from '../../core/spend/bill.js';
import { selectDraft } from '../../store/basket/selectors';
import { space } from '../../styles/theme';
import { counted, differenceText, packText } from '../basket/basketText';
import { useDraftEdit } from '../basket/useDraftEdit';
import CheckRow from '../controls/CheckRow';
import PillButton from '../controls/PillButton';
import SectionBar from '../layout/SectionBar';

/** The user's `usuals` to tick and add together. One-offs start unticked. */
export default function UsualsList({ usuals }) {
  const extras = useSelector((state) => selectDraft(state)?.extras) ?? [];
  const edit = useDraftEdit();
  const [ticks, setTicks] = useState({});

  function statusOf(usual) {
    if (!usual.available) return 'Sold out';
    return isInExtras(extras, usual) ? 'In your basket' : null;
  }
  const addable = usuals.filter((usual) => !statusOf(usual));
  const ticked = addable.filter((usual) => ticks[usual.productId] ?? usual.regular);
  const add = () =>
    edit(addingUsuals(ticked, nanoid), { done: `${counted(ticked.length, 'usual')} added` });

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      >
        <SectionBar title="Your usuals" />
        {usuals.map((usual) => (
          <CheckRow
            key={usual.productId}
            label={usual.productName}
            detail={[statusOf(usual) ?? packText(usual.qty, usual), differenceText(usual)]
              .filter(Boolean)
              .join('\n')}
            figure={!statusOf(usual) && formatPence(costOf(usual))}
            checked={ticked.includes(usual)}
            disabled={Boolean(statusOf(usual))}
            onPress={() => setTicks({ ...ticks, [usual.productId]: !ticked.includes(usual) })}
          />
        ))}
      </ScrollView>
      {ticked.length > 0 && (
        <View style={styles.footer}>
          <PillButton
            label={`Add ${ticked.length === addable.length ? 'all' : ticked.length} · ${formatPence(usualsPence(ticked))}`}
            onPress={add}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
