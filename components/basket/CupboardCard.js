import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { suggestedLines } from '../../core/cupboard/suggest.js';
import { formatPence } from '../../core/money.js';
import { costOf } from '../../core/spend/bill.js';
import { changeFrom } from '../../core/spend/change.js';
import { selectDraft } from '../../store/basket/selectors';
import { colors, radius, space, type } from '../../styles/theme';
import CheckRow from '../controls/CheckRow';
import PillButton from '../controls/PillButton';
import { counted, lineName, needText } from './basketText';
import { useDraftEdit } from './useDraftEdit';

const answersTo = (lines, unticked) =>
  lines.map(({ id, itemIds }) => ({ itemIds, haveAlready: !unticked.includes(id) }));

function offerOf(draft, unticked) {
  const lines = draft ? suggestedLines(draft.lines) : [];
  return { lines, savingPence: lines.length > 0 && -changeFrom(draft, answersTo(lines, unticked)) };
}

/** Asks about what earlier orders have probably left. Nothing leaves the basket until it is answered. */
export default function CupboardCard() {
  const [choosing, setChoosing] = useState(false);
  const [unticked, setUnticked] = useState([]);
  const { lines, savingPence } = useSelector(
    (state) => offerOf(selectDraft(state), unticked),
    isEqual,
  );
  const edit = useDraftEdit();
  if (lines.length === 0) return null;

  const tickedCount = lines.filter(({ id }) => !unticked.includes(id)).length;
  const toggle = (id) =>
    setUnticked(
      unticked.includes(id) ? unticked.filter((other) => other !== id) : [...unticked, id],
    );
  const accept = () =>
    edit(answersTo(lines, unticked), {
      done: `${counted(tickedCount, 'item')} left out as already had`,
    });
  const saving = savingPence > 0 ? ` · save ${formatPence(savingPence)}` : '';

  return (
    <View testID="cupboard" style={styles.card}>
      <Text role="heading" aria-level={2} style={styles.title}>
        Probably still in your cupboard{saving}
      </Text>
      <Text style={styles.names}>{lines.map(lineName).join(', ')}</Text>
      <View style={styles.actions}>
        <PillButton
          compact
          variant="outline"
          label="Not all of them"
          aria-expanded={choosing}
          onPress={() => setChoosing(!choosing)}
          style={styles.action}
        />
        <PillButton
          compact
          label={tickedCount > 0 ? 'I have these' : 'Buy them all'}
          onPress={accept}
          style={styles.action}
        />
      </View>
      {choosing && (
        <View>
          {lines.map((line) => (
            <CheckRow
              key={line.id}
              label={needText(line)}
              figure={line.productId && formatPence(costOf(line))}
              checked={!unticked.includes(line.id)}
              onPress={() => toggle(line.id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.greenTint,
  },
  title: { ...type.strong, fontSize: 15 },
  names: { ...type.hint, color: colors.softInk },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
  action: { flexGrow: 1 },
});
