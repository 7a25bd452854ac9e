import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { packText, rangeText } from '../components/basket/basketText';
import LineSummary from '../components/basket/LineSummary';
import NoDraft from '../components/basket/NoDraft';
import { useDraftEdit } from '../components/basket/useDraftEdit';
import PillButton from '../components/PillButton';
import Screen from '../components/Screen';
import SectionBar from '../components/SectionBar';
import ChoiceRow from '../components/spend/ChoiceRow';
import DraftSpendBar from '../components/spend/DraftSpendBar';
import PricesMissing from '../components/spend/PricesMissing';
import { usePrices } from '../components/spend/usePrices';
import { itemFinder } from '../core/basket/lines.js';
import { formatPence } from '../core/money.js';
import { alternativesFor } from '../core/spend/swaps.js';
import { selectDraft, selectLine, selectPrices } from '../store/basket/selectors';
import { space, type } from '../styles/theme';

export default function Swap({ navigation, route }) {
  const { lineId } = route.params;
  const draft = useSelector(selectDraft);
  const line = useSelector((state) => selectLine(state, lineId));
  const prices = useSelector(selectPrices);
  const loading = usePrices();
  const edit = useDraftEdit();

  const alternatives = useMemo(() => {
    const known =
      line &&
      prices?.retailerId === draft.retailerId &&
      itemFinder(draft.items)(line).every(({ term }) => prices.shelves[term]);
    return known ? alternativesFor(draft.items, line, prices.shelves) : null;
  }, [draft, line, prices]);

  if (!line) return <NoDraft />;

  function choose({ edit: swap, product }) {
    if (edit([swap], `Swapped to ${product.productName}`)) navigation.goBack();
  }

  return (
    <Screen scroll bar={<DraftSpendBar />} contentStyle={styles.content}>
      <View>
        <LineSummary line={line} />
      </View>
      <View>
        <SectionBar title="Alternatives" />
        {!alternatives && (
          <View style={styles.none}>
            <PricesMissing prices={loading} />
          </View>
        )}
        {alternatives?.length === 0 && (
          <Text style={[type.body, styles.none]}>
            This supermarket has nothing else that is right for it.
          </Text>
        )}
        {alternatives?.map((option) => (
          <ChoiceRow
            key={option.product.productId}
            title={option.product.productName}
            details={[
              `${packText(option.qty, option.product)} = ${formatPence(option.costPence)}`,
              rangeText(option.product),
              option.checkAmount && 'Check amount',
            ]}
            figures={draft}
            changePence={option.changePence}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      <PillButton
        variant="outline"
        icon="magnify"
        label="Search for something else"
        onPress={() => navigation.navigate('ProductSearch', { lineId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs },
  none: { paddingTop: space.md },
});
