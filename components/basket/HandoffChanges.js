import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatPence } from '../../core/money.js';
import { effectOf, standingOf, weekPenceOf } from '../../core/spend/standing.js';
import { selectLimit } from '../../store/basket/selectors';
import { colors, radius, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import ErrorText from '../feedback/ErrorText';
import OverPill from '../spend/OverPill';
import { changeText } from './basketText';
import { useBuildBasket } from './useBuildBasket';

/** What the supermarket changed at the last moment, with the new total against the limit. */
export default function HandoffChanges({ changes, draft }) {
  const navigation = useNavigation();
  const { build, busy } = useBuildBasket();
  const limitPence = useSelector(selectLimit);
  const { warning } = effectOf(0, draft, limitPence);
  const left = !warning && standingOf(weekPenceOf(draft), limitPence).message;

  return (
    <View style={styles.card}>
      <ErrorText style={type.strong}>Your basket has changed. Nothing is sent yet.</ErrorText>
      {changes.map((change, index) => (
        <Text key={index} style={type.body}>
          {changeText(change)}
        </Text>
      ))}
      <Text style={type.strong}>
        {[`New total ${formatPence(draft.totalPence)}`, left].filter(Boolean).join(', with ')}
      </Text>
      <OverPill message={warning} />
      {changes.some(({ kind }) => kind === 'stock') && (
        <PillButton
          compact
          variant="outline"
          label="Find replacements"
          busy={busy}
          onPress={() => build(() => navigation.popTo('Basket'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.paleBlue,
  },
});
