import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { packText, PRICE_VARIES, rangeText } from '../components/basket/basketText';
import LineSummary from '../components/basket/LineSummary';
import NoDraft from '../components/basket/NoDraft';
import { useDraftEdit } from '../components/basket/useDraftEdit';
import PillButton from '../components/controls/PillButton';
import Screen from '../components/layout/Screen';
import SectionBar from '../components/layout/SectionBar';
import { capitalise } from '../components/recipe/recipeText';
import ChoiceRow from '../components/spend/ChoiceRow';
import DraftSpendBar from '../components/spend/DraftSpendBar';
import PricesMissing from '../components/spend/PricesMissing';
import { usePrices } from '../components/spend/usePrices';
import { needFinder } from '../core/basket/lines.js';
import { formatPence } from '../core/money.js';
import { costOf } from '../core/spend/bill.js';
import { alternativesFor, alternativesForExtra } from '../core/spend/swaps.js';
import { unitPriceText } from '../core/unitPrice.js';
import { useEquivalentsQuery } from '../store/basket/savings';
import { selectDraft, selectLine, selectPrices } from '../store/basket/selectors';
import { space, type } from '../styles/theme';

function Alternatives({ title, options, draft, onChoose }) {
  if (options.length === 0) return null;
  return (
    <View>
      <SectionBar title={title} />
      {options.map((option) => {
        const { product, result, difference, changePence } = option;
        return (
          <ChoiceRow
            key={`${product.productId} ${difference}`}
            title={product.productName}
            details={[
              difference && capitalise(difference),
              `${packText(result.qty, product)} = ${formatPence(costOf(result))}`,
              [unitPriceText(product), rangeText(product)].filter(Boolean).join(' · '),
              product.priceVaries && PRICE_VARIES,
              result.checkAmount && 'Check amount',
            ]}
            figures={draft}
            changePence={changePence}
            onPress={() => onChoose(option)}
          />
        );
      })}
    </View>
  );
}

function Choices({ options, ...props }) {
  if (options.length === 0)
    return <Text style={type.body}>This supermarket has nothing else that is right for it.</Text>;
  return (
    <>
      <Alternatives
        title="Alternatives"
        options={options.filter((one) => !one.difference)}
        {...props}
      />
      <Alternatives
        title="Not quite the same"
        options={options.filter((one) => one.difference)}
        {...props}
      />
    </>
  );
}

function ChoicesForNeed({ line, draft, onChoose }) {
  const prices = useSelector(selectPrices);
  const loading = usePrices();
  const isPriced =
    prices?.retailerId === draft.retailerId &&
    needFinder(draft.needs)(line).every(({ term }) => prices.shelves[term]);
  if (!isPriced) return <PricesMissing prices={loading} />;
  return (
    <Choices options={alternativesFor(draft, line, prices.shelves)} {...{ draft, onChoose }} />
  );
}

function ChoicesForExtra({ line, draft, onChoose }) {
  // The line's product changes as this screen closes, which is no reason to look again.
  const [productId] = useState(line.productId);
  const { data, error, refetch } = useEquivalentsQuery(productId);
  if (!data) return <PricesMissing prices={{ error, retry: refetch }} />;
  return <Choices options={alternativesForExtra(draft, line, data)} {...{ draft, onChoose }} />;
}

export default function Swap({ navigation, route }) {
  const { lineId } = route.params;
  const draft = useSelector(selectDraft);
  const line = useSelector((state) => selectLine(state, lineId));
  const edit = useDraftEdit();
  if (!line) return <NoDraft />;
  const ChoicesFor = line.kind === 'need' ? ChoicesForNeed : ChoicesForExtra;

  function onChoose({ edit: swap, product }) {
    if (edit([swap], { done: `Swapped to ${product.productName}` })) navigation.goBack();
  }

  return (
    <Screen scroll bar={<DraftSpendBar />} contentStyle={styles.content}>
      <View>
        <LineSummary line={line} />
      </View>
      <PillButton
        compact
        variant="outline"
        icon="magnify"
        label="Search for something else"
        onPress={() => navigation.navigate('ProductSearch', { lineId })}
      />
      <ChoicesFor {...{ line, draft, onChoose }} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.xs } });
