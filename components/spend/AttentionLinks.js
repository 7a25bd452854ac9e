import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { selectDraft, selectIsStale } from '../../store/basket/selectors';
import { colors, space, TOUCH, type } from '../../styles/theme';
import { ATTENTION } from '../basket/attention';
import { useBuildBasket } from '../basket/useBuildBasket';
import Touchable from '../controls/Touchable';
import Icon from '../layout/Icon';
import { BarText } from './BarFrame';

function AttentionLink({ kind, count, estimated }) {
  const navigation = useNavigation();
  const store = useStore();
  const { build } = useBuildBasket();
  const show = () =>
    navigation.navigate('BasketTab', { screen: 'Basket', params: { only: kind }, pop: true });

  // An estimate's lines are in the Basket once it is built.
  function open() {
    const state = store.getState();
    return estimated && (!selectDraft(state) || selectIsStale(state)) ? build(show) : show();
  }

  return (
    <Touchable onPress={open} style={styles.link}>
      <BarText style={styles.words}>{ATTENTION[kind].label(count)}</BarText>
      <Icon name="chevron-right" size={16} color={colors.green} />
    </Touchable>
  );
}

/** The foot of the spend bar: a way to the lines that are unpriced or whose amount needs checking. */
export default function AttentionLinks({ lines, estimated }) {
  const links = Object.entries(ATTENTION)
    .map(([kind, { linesIn }]) => ({ kind, count: linesIn(lines).length }))
    .filter(({ count }) => count > 0);
  if (links.length === 0) return null;
  return (
    <View style={styles.row}>
      {links.map((link) => (
        <AttentionLink key={link.kind} {...link} estimated={estimated} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.softInk,
  },
  link: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
  words: { ...type.label, fontSize: 13, color: colors.green },
});
