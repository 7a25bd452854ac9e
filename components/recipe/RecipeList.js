import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLimit } from '../../store/basket/selectors';
import { selectDefaultServings } from '../../store/me';
import { space } from '../../styles/theme';
import { useTask } from '../hooks/useTask';
import { priceText } from './priceText';
import RecipeCard from './RecipeCard';
import { useMealPrices } from './useMealPrices';

const keyOf = ({ id }) => id;
// Left on, a recipe added at the top would arrive out of sight.
const FROM_THE_TOP = { disabled: true };
const STRETCH = 20;

/** The ids of the stretch of cards in view and of those either side, and the handler that follows it. */
function useIdsNearView(recipes) {
  const [stretch, setStretch] = useState(0);
  const onViewableItemsChanged = useCallback(({ viewableItems: [first] }) => {
    if (first) setStretch(Math.floor(first.index / STRETCH));
  }, []);
  const from = Math.min(stretch * STRETCH, recipes.length);
  const near = recipes.slice(Math.max(0, from - STRETCH), from + 2 * STRETCH);
  return [near.map(keyOf).sort(), onViewableItemsChanged];
}

/**
 * Priced cards that open Recipe Detail. Pulling down calls `onRefresh`, and `labelsFor(recipe)` may
 * replace a card's tags. Other props go to FlashList.
 */
export default function RecipeList({ recipes, onRefresh, labelsFor, ...props }) {
  const navigation = useNavigation();
  const pull = useTask(onRefresh);
  const [ids, onViewableItemsChanged] = useIdsNearView(recipes);
  const prices = useMealPrices(ids, useSelector(selectDefaultServings));
  const limitPence = useSelector(selectLimit);

  return (
    <FlashList
      data={recipes}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <RecipeCard
          recipe={item}
          labels={labelsFor?.(item)}
          price={prices[item.id] && priceText(prices[item.id], limitPence)}
          onPress={() => navigation.navigate('RecipeDetail', { recipeId: item.id })}
          style={styles.card}
        />
      )}
      onViewableItemsChanged={onViewableItemsChanged}
      refreshing={pull.busy}
      onRefresh={pull.run}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.sm },
  card: { marginHorizontal: space.lg, marginVertical: 6 },
});
