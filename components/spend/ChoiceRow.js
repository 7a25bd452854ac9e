import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { effectOf } from '../../core/spend/standing.js';
import { selectLimit } from '../../store/basket/selectors';
import { colors, space, type } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../layout/Icon';
import OverPill from './OverPill';

/**
 * Something to choose (a product, a slot, a saving) with what it would do to `figures`.
 * Without `changePence` it shows `status` instead, such as "Full".
 */
export default function ChoiceRow({
  title,
  details,
  icon,
  figures,
  changePence,
  status,
  ...press
}) {
  const limitPence = useSelector(selectLimit);
  const effect = changePence === undefined ? null : effectOf(changePence, figures, limitPence);
  const warning = effect?.crosses && effect.warning;
  const notes = details.filter(Boolean);
  const outcome = effect?.change ?? status;

  return (
    <Touchable
      aria-label={[title, ...notes, outcome, warning].filter(Boolean).join(', ')}
      style={styles.row}
      {...press}
    >
      <View style={styles.words}>
        <Text style={styles.title}>{title}</Text>
        {notes.map((note) => (
          <Text key={note} style={type.hint}>
            {note}
          </Text>
        ))}
        <OverPill message={warning} />
      </View>
      <Text style={[styles.outcome, changePence < 0 && styles.saving]}>{outcome}</Text>
      {icon && <Icon name={icon} color={colors.deepGreen} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1, gap: 2 },
  title: { ...type.strong, fontWeight: '600' },
  outcome: { ...type.strong, ...type.figures },
  saving: { color: colors.deepGreen },
});
