import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatWeek } from '../../core/calendar.js';
import { selectLimit, selectWeekStart } from '../../store/basket/selectors';
import { type } from '../../styles/theme';
import { counted } from '../basket/basketText';
import { useOnline } from '../hooks/useOnline';
import OverPill from '../spend/OverPill';
import { priceText } from './priceText';
import { useMealPrices } from './useMealPrices';

/** What one recipe adds to the week being planned, in full. Nothing shows until that is known. */
export default function MealPrice({ recipeId, servings }) {
  const price = useMealPrices([recipeId], servings)[recipeId];
  const limitPence = useSelector(selectLimit);
  const weekStart = useSelector(selectWeekStart);
  const online = useOnline();
  const [height, setHeight] = useState(0);
  // Its room is kept while the next price is on its way, so that the page doesn't jump.
  if (!price) return online && height > 0 && <View style={{ height }} />;

  const { change, warning, unpriced } = priceText(price, limitPence);
  return (
    <View
      accessible
      aria-live="polite"
      testID="meal-price"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.price}
    >
      <Text style={type.hint}>
        <Text style={styles.change}>{change}</Text> to {formatWeek(weekStart)}, for{' '}
        {counted(servings, 'serving')}
      </Text>
      {unpriced && <Text style={type.hint}>{unpriced}</Text>}
      <OverPill message={warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  price: { gap: 2 },
  change: { ...type.title, ...type.figures },
});
