import { FlashList } from '@shopify/flash-list';
import { nanoid } from '@reduxjs/toolkit';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BASKET_OFFLINE } from '../api/errors';
import { needText, packText, PRICE_VARIES, rangeText } from '../components/basket/basketText';
import NoDraft from '../components/basket/NoDraft';
import ShopError from '../components/basket/ShopError';
import { useDraftEdit } from '../components/basket/useDraftEdit';
import SearchField from '../components/controls/SearchField';
import EmptyState from '../components/feedback/EmptyState';
import Loading from '../components/feedback/Loading';
import { useDebounced } from '../components/hooks/useDebounced';
import { useOnline } from '../components/hooks/useOnline';
import Screen from '../components/layout/Screen';
import ChoiceRow from '../components/spend/ChoiceRow';
import DraftSpendBar from '../components/spend/DraftSpendBar';
import UsualsList from '../components/usuals/UsualsList';
import { useUsuals } from '../components/usuals/useUsuals';
import { formatPence, sumOf } from '../core/money.js';
import { boughtLines } from '../core/spend/bill.js';
import { changeOfAdding } from '../core/spend/change.js';
import { swapTo } from '../core/spend/swaps.js';
import { unitPriceText } from '../core/unitPrice.js';
import { selectDraft, selectLine } from '../store/basket/selectors';
import { useProductsQuery } from '../store/basket/shopApi';
import { space, type } from '../styles/theme';

const ExtraResult = memo(function ExtraResult({ product, draft, edit }) {
  const held = boughtLines(draft.lines).filter((line) => line.productId === product.productId);
  const price = [
    product.packSize,
    formatPence(product.unitPricePence),
    unitPriceText(product),
    rangeText(product),
  ];
  const extra = () => ({ extraId: nanoid(), product, qty: 1 });
  return (
    <ChoiceRow
      title={product.productName}
      details={[
        price.filter(Boolean).join(' · '),
        product.priceVaries && PRICE_VARIES,
        held.length > 0 && `${sumOf(held, (line) => line.qty)} in your basket`,
      ]}
      icon="plus-circle"
      figures={draft}
      changePence={changeOfAdding(draft, product)}
      onPress={() => edit([extra()], { done: `${product.productName} added` })}
    />
  );
});

/** A tap changes what every result would do, and the new total must not wait for them. */
function DeferredExtraResult(props) {
  const draft = useDeferredValue(useSelector(selectDraft));
  return draft && <ExtraResult {...props} draft={draft} />;
}

function LineResult({ product, line, onChoose }) {
  const draft = useSelector(selectDraft);
  const swap = swapTo(draft, line, product);
  return (
    <ChoiceRow
      title={product.productName}
      details={[
        [packText(swap.result.qty, product), unitPriceText(product)].filter(Boolean).join(' · '),
        swap.result.checkAmount && 'Check amount',
        swap.result.unsuitableFor && `Not suitable for a ${swap.result.unsuitableFor} meal`,
      ]}
      figures={draft}
      changePence={swap.changePence}
      onPress={() => onChoose(swap)}
    />
  );
}

function Results({ query, usuals, renderProduct }) {
  const online = useOnline();
  const skip = query === '' || !online;
  const { data: products, error, isFetching, refetch } = useProductsQuery(query, { skip });

  if (!online) return <EmptyState error={BASKET_OFFLINE} />;
  if (query === '' && usuals.length > 0) return <UsualsList usuals={usuals} />;
  if (query === '') {
    const hint = 'Milk, bread, loo roll: one order can cover the whole shop.';
    return <EmptyState icon="magnify" title="Search the supermarket" hint={hint} />;
  }
  if (error && !isFetching) return <ShopError error={error} onRetry={refetch} />;
  if (!products?.length) {
    if (isFetching || !products) return <Loading label="Searching" />;
    return <EmptyState icon="magnify" title="No products found" hint="Try a simpler word." />;
  }
  return (
    <FlashList
      key={products[0].productId}
      data={products}
      keyExtractor={(product) => product.productId}
      renderItem={({ item }) => renderProduct(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.results}
    />
  );
}

/** Adds extras or, given a `lineId`, chooses that line's product. */
export default function ProductSearch({ navigation, route }) {
  const lineId = route.params?.lineId;
  const hasDraft = useSelector((state) => selectDraft(state) !== null);
  const line = useSelector((state) => selectLine(state, lineId));
  const [text, setText] = useState(line?.ingredientName?.split(',')[0] ?? line?.productName ?? '');
  const query = useDebounced(text.trim(), 150);
  const edit = useDraftEdit();
  const usuals = useUsuals();

  if (!hasDraft || (lineId && !line)) return <NoDraft />;

  function choose({ edit: swap, product }) {
    if (edit([swap], { done: `Now buying ${product.productName}` })) navigation.popTo('Basket');
  }

  const renderProduct = (product) =>
    line ? (
      <LineResult {...{ product, line }} onChoose={choose} />
    ) : (
      <DeferredExtraResult {...{ product, edit }} />
    );

  return (
    <Screen bar={<DraftSpendBar />}>
      <View style={styles.top}>
        <SearchField
          label="Search products"
          value={text}
          onChangeText={setText}
          autoFocus={!line && usuals.length === 0}
        />
        {line && (
          <Text style={type.hint}>
            {line.kind === 'need' ? needText(line) : `In place of ${line.productName}`}
          </Text>
        )}
      </View>
      <Results query={query} usuals={line ? [] : usuals} renderProduct={renderProduct} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  results: { paddingHorizontal: space.lg },
});
