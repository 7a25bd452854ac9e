import isEqual from 'fast-deep-equal';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { weekDays } from '../../core/calendar.js';
import { selectMeals } from '../../store/basket/selectors';
import { space } from '../../styles/theme';
import RowList from '../layout/RowList';
import EmptyDay from './EmptyDay';
import MealRow from './MealRow';

/** Rows name their meals and hold no figures, so a change of servings leaves the list as it is. */
const rowsOf = (days, meals) =>
  days.flatMap((date) => {
    const planned = meals.filter((meal) => meal.date === date);
    if (planned.length === 0) return { key: date, emptyDate: date };
    return planned.map(({ key }, index) => ({ key, isFirst: index === 0 }));
  });

/** The week's seven days, each with its meals, under `header`. */
export default function MealList({ weekStart, header, onMove }) {
  const days = weekDays(weekStart);
  const rows = useSelector((state) => rowsOf(days, selectMeals(state)), isEqual);
  const renderRow = ({ item: { key, emptyDate, isFirst } }) =>
    emptyDate ? <EmptyDay date={emptyDate} /> : <MealRow mealKey={key} {...{ isFirst, onMove }} />;

  return (
    <RowList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg } });
