import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ChipRow from '../components/controls/ChipRow';
import SearchField from '../components/controls/SearchField';
import { useDebounced } from '../components/hooks/useDebounced';
import Screen from '../components/layout/Screen';
import RecipeResults from '../components/recipe/RecipeResults';
import { CHIPS } from '../core/recipes.js';
import { selectUser } from '../store/me';
import { space } from '../styles/theme';

/** The chips start as the dietary defaults, and return to them when those change. */
function useChips() {
  const defaults = useSelector(selectUser)?.dietDefaults ?? [];
  const [picked, setPicked] = useState(null);
  const basis = defaults.join();
  return [
    picked?.basis === basis ? picked.chips : defaults,
    (chips) => setPicked({ basis, chips }),
  ];
}

export default function Home() {
  const [typed, setTyped] = useState('');
  const [chips, setChips] = useChips();
  const search = useDebounced(typed.trim());

  function clear() {
    setTyped('');
    setChips([]);
  }

  return (
    <Screen>
      <View style={styles.filters}>
        <SearchField label="Search recipes" value={typed} onChangeText={setTyped} />
        <ChipRow label="Filters" chips={CHIPS} selected={chips} onChange={setChips} />
      </View>
      <RecipeResults search={search} chips={chips} onClear={clear} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
