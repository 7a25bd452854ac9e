import isEqual from 'fast-deep-equal';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { weekDays } from '../../core/calendar.js';
import { selectMeals } from '../../store/basket/selectors';
import { space } from '../../styles/theme';
import RowList from '../layout/RowList';
import DayHeading from './DayHeading';
import MealRow from './MealRow';

/** Rows name their meals and hold no figures, so a change of servings leaves the list as it is. */
const rowsOf = (days, meals) =>
  days.flatMap((date) => {
    const planned = meals.filter((meal) => meal.date === date);
    return [
      { key: date, date, empty: planned.length === 0 },
      ...planned.map(({ key }) => ({ key })),
    ];
  });

/** The week's seven days, each with its meals, under `header`. */
export default function MealList({ weekStart, header, onMove }) {
  const days = useMemo(() => weekDays(weekStart), [weekStart]);
  const rows = useSelector((state) => rowsOf(days, selectMeals(state)), isEqual);
  const renderRow = useCallback(
    ({ item: { key, date, empty } }) =>
      date ? <DayHeading date={date} empty={empty} /> : <MealRow mealKey={key} onMove={onMove} />,
    [onMove],
  );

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
