import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ChipRow from '../components/controls/ChipRow';
import SearchField from '../components/controls/SearchField';
import { useDebounced } from '../components/hooks/useDebounced';
import { useOnline } from '../components/hooks/useOnline';
import Screen from '../components/layout/Screen';
import AskOnceCard from '../components/recipe/AskOnceCard';
import CostSort from '../components/recipe/CostSort';
import RecipeResults from '../components/recipe/RecipeResults';
import EstimateSpendBar from '../components/spend/EstimateSpendBar';
import { CHIPS } from '../core/recipes.js';
import { selectCanShop } from '../store/basket/selectors';
import { selectAsksQuestions, selectUser } from '../store/me';
import { space } from '../styles/theme';

/** The chips start as the dietary defaults, and return to them when those change. */
function useChips() {
  const defaults = useSelector(selectUser)?.dietDefaults ?? [];
  const basis = defaults.join();
  const [picked, setPicked] = useState({ basis, chips: defaults });
  if (picked.basis !== basis) setPicked({ basis, chips: defaults });
  return [picked.chips, (chips) => setPicked({ basis, chips })];
}

export default function Home() {
  const [typed, setTyped] = useState('');
  const [chips, setChips] = useChips();
  const search = useDebounced(typed.trim());
  const [byCost, setByCost] = useState(false);
  const canShop = useSelector(selectCanShop);
  const online = useOnline();
  const hasPrices = canShop && online;
  const asks = useSelector(selectAsksQuestions);

  function clear() {
    setTyped('');
    setChips([]);
  }

  const header = (
    <>
      {asks && !search && <AskOnceCard />}
      {hasPrices && <CostSort on={byCost} onChange={setByCost} />}
    </>
  );

  return (
    <Screen bar={<EstimateSpendBar namesWeek />}>
      <SearchField
        label="Search recipes"
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
      >
        <ChipRow
          label="Filters"
          chips={CHIPS}
          selected={chips}
          onChange={setChips}
          style={styles.chips}
        />
      </ScrollView>
      <RecipeResults
        search={search}
        chips={chips}
        byCost={byCost && canShop}
        header={header}
        onClear={clear}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.xs },
  chipScroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexWrap: 'nowrap', paddingHorizontal: space.lg },
});
