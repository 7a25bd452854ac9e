import { nanoid } from '@reduxjs/toolkit';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'react-redux';
import { addingUsuals, usualsPence } from '../../core/basket/usuals.js';
import { formatPence } from '../../core/money.js';
import { selectDraft } from '../../store/basket/selectors';
import { colors, radius, space, type } from '../../styles/theme';
import { counted } from '../basket/basketText';
import { useBuildBasket } from '../basket/useBuildBasket';
import { useDraftEdit } from '../basket/useDraftEdit';
import IconButton from '../controls/IconButton';
import PillButton from '../controls/PillButton';
import { useMissingUsuals, useUsuals } from './useUsuals';

/** Offers a new week its usual extras in one tap, until they are added or declined. */
export default function UsualsOffer() {
  const store = useStore();
  const missing = useMissingUsuals();
  const soldOut = useUsuals().filter(({ regular, available }) => regular && !available);
  const edit = useDraftEdit();
  const { build, busy } = useBuildBasket();
  if (missing.length === 0) return null;

  function answer(usuals, done) {
    const make = () => edit(addingUsuals(usuals, nanoid), { done });
    return selectDraft(store.getState()) ? make() : build(make);
  }
  const howMany = counted(missing.length, 'usual');

  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Text style={styles.title}>Your {howMany}</Text>
        {soldOut.length > 0 && (
          <Text style={type.hint}>
            Sold out: {soldOut.map(({ productName }) => productName).join(', ')}
          </Text>
        )}
      </View>
      <PillButton
        compact
        label={`Add all · ${formatPence(usualsPence(missing))}`}
        busy={busy}
        onPress={() => answer(missing, `${howMany} added`)}
      />
      <IconButton
        icon="close"
        size={20}
        label="No usuals this week"
        onPress={() => answer([], 'No usuals this week')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.greenTint,
  },
  words: { flex: 1, paddingRight: space.sm },
  title: { ...type.strong, fontSize: 15 },
});
